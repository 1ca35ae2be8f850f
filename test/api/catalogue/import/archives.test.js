import { zipSync } from 'fflate';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { buildWorkbook } from '../../../support/workbooks.js';
import { expectProblem, setUpImports, setUpUploads } from './support.js';

const shop = setUpShop();
const { importFile } = setUpImports(shop);
const { uploadFile, decideUpload } = setUpUploads(shop);

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8"/></svg>';
const PDF = '%PDF-1.4 manual';
const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02', 'latin1');
const CENTRAL_HEADER_OFFSETS = { flags: 8, expandedSize: 24 };

const buildCsv = (reference) => `SKU,Title,Category,Images\nZ-1,Fryer,Fryers,${reference}`;
const previewArchive = (bytes) => importFile(bytes, 'range.zip', { isPreview: true });

function buildArchive(contentsByPath) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    Uint8Array.from(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** Overwrites a field in the directory record of the last entry. */
function editLastEntry(bytes, field, value) {
  const offset = bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + CENTRAL_HEADER_OFFSETS[field];
  bytes.writeUIntLE(value, offset, field === 'flags' ? 2 : 4);
  return bytes;
}

test("uploads a directory that macOS has zipped, with the workbook's images and documents", async () => {
  const workbook = await buildWorkbook({
    Products: [
      ['SKU', 'Title', 'Category', 'Images', 'Documents'],
      ['Z-2', 'Fryer', 'Fryers', 'images/fryer.svg', 'User manual: manual.pdf'],
    ],
  });
  const archive = buildArchive({
    'Range/range.xlsx': workbook,
    'Range/~$range.xlsx': 'lock',
    'Range/Read me.txt': 'Notes',
    'Range/.DS_Store': 'metadata',
    'Range/images/fryer.svg': SVG,
    'Range/manual.pdf': PDF,
    '__MACOSX/Range/._range.xlsx': 'resource fork',
  });
  await decideUpload(await uploadFile(archive, 'Range.ZIP'), 'apply');
  const { images, documents } = await findProductBySku(shop, 'Z-2');
  await shop.guest.get(images[0]).expect(200).expect('Content-Type', 'image/webp');
  expect((await shop.guest.get(documents[0].url)).body.toString()).toBe(PDF);
});

test.each([
  ['.\\Images\\Fryer.SVG', 'range.csv', 'images/fryer.svg'],
  ['images/fryer.svg', 'Range\\range.csv', 'Range\\Images\\FRYER.svg'],
  ['../images/fryer.svg', 'sheets/range.csv', 'images/fryer.svg'],
  ['fryer.svg', 'range.csv', 'photos/2027/fryer.svg'],
  ['images/café.svg', 'Café/range.csv'.normalize('NFD'), 'Café/images/café.svg'.normalize('NFD')],
])('finds %s, named in %s, at %s', async (reference, cataloguePath, imagePath) => {
  const archive = buildArchive({ [cataloguePath]: buildCsv(reference), [imagePath]: `${SVG} ` });
  expect(await previewArchive(editLastEntry(archive, 'flags', 0))).toMatchObject({ newMediaCount: 1 });
});

test.each([
  ['oven.svg', 'does not exist in the ZIP file'],
  ['../range.zip', 'does not exist in the ZIP file'],
  ['fryer.svg', '"a/fryer.svg", "b/fryer.svg"'],
])('refuses the reference %s', (reference, expectedCause) => {
  const archive = buildArchive({ 'range.csv': buildCsv(reference), 'a/fryer.svg': SVG, 'b/fryer.svg': SVG });
  return expectProblem(previewArchive(archive), 'row 2, column "Images"', expectedCause);
});

describe('limits', () => {
  const buildRange = (otherFiles) => buildArchive({ 'range.csv': buildCsv('a.svg'), ...otherFiles });
  function claimEntryCount(bytes, count) {
    bytes.writeUInt16LE(count, bytes.length - 12);
    return bytes;
  }

  test.each([
    ['holds none', buildArchive({ 'a.svg': SVG })],
    ['"range.csv", "old.xlsx"', buildRange({ 'old.xlsx': '' })],
    ['invalid relative path', buildRange({ '../a.svg': SVG })],
    ['absolute path', buildRange({ 'C:\\a.svg': SVG })],
    ['limit of 500 characters', buildRange({ ['a'.repeat(501)]: SVG })],
    ['limit of 50,000 files', claimEntryCount(buildRange(), 50_001)],
    ['limit of 1,000 MB', editLastEntry(buildRange({ 'a.svg': SVG }), 'expandedSize', 2 ** 30)],
    ['the limit is 100 MB', editLastEntry(buildRange(), 'expandedSize', 2 ** 27)],
    ['too many bytes', editLastEntry(buildRange(), 'expandedSize', 5)],
    ['password-protected', editLastEntry(buildRange(), 'flags', 1)],
    ['cannot be read as a ZIP file', buildRange().subarray(0, 50)],
  ])('refuses a file with: %s', (expectedCause, archive) =>
    expectProblem(previewArchive(archive), 'file', expectedCause),
  );

  test('refuses an oversized image without expanding it', () => {
    const archive = editLastEntry(buildRange({ 'a.svg': SVG }), 'expandedSize', 2 ** 25);
    return expectProblem(previewArchive(archive), 'row 2, column "Images"', 'The limit is 10 MB');
  });
});
