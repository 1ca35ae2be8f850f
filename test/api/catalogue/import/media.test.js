import { mkdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { storeImage } from '../../../../server/platform/media/storeMedia.js';
import { findProductBySku, setUpDirectory } from '../../../support/catalogueFiles.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const directory = setUpDirectory();

const PDF = '%PDF-1.4\n%%EOF\n';
const createSvg = (colour) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 20"><circle cx="20" cy="10" r="5" fill="${colour}"/></svg>`;
const createPhoto = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function importProduct(fields, categoryFields) {
  const catalogue = {
    categories: [{ id: 'ovens', name: 'Ovens', ...categoryFields }],
    products: [{ title: 'Oven', categoryId: 'ovens', ...fields }],
  };
  return importCatalogueFile(
    shop.context,
    await directory.writeFile('range/catalogue.json', JSON.stringify(catalogue)),
  );
}

test.each([
  ['thumbnail', 200],
  ['card', 520],
  ['full', 1200],
])('serves an SVG at size %s as a transparent WebP that can be cached for a year', async (size, width) => {
  const url = await storeImage(shop.context.pool, Buffer.from(createSvg('red')));
  const response = await shop.guest.get(url, { size });
  expect(response.headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
  expect(await sharp(response.body).metadata()).toMatchObject({
    format: 'webp',
    width,
    height: width / 2,
    hasAlpha: true,
  });
});

test('applies the EXIF orientation of a photo and never enlarges it', async () => {
  const photo = await createPhoto(300, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const response = await shop.guest.get(await storeImage(shop.context.pool, photo));
  expect(await sharp(response.body).metadata()).toMatchObject({ width: 100, height: 300 });
});

test('refuses an unknown hash and an unknown size', async () => {
  await shop.guest.get('/media/0123').expect(404);
  await shop.guest.get('/media/0123', { size: 'poster' }).expect(400);
});

test('stores product, category and choice images and documents, and keeps HTTPS links', async () => {
  await directory.writeFile('range/images/oven.svg', createSvg('blue'));
  await directory.writeFile('range/images/copy.svg', createSvg('blue'));
  await directory.writeFile('range/manual.pdf', PDF);
  const choices = [{ id: 'glass', label: 'Glass', imageUrl: 'images/copy.svg' }];
  await importProduct(
    {
      sku: 'OVEN-1',
      images: ['images\\oven.svg', 'https://images.example.test/oven.jpg'],
      documents: [{ kind: 'manual', title: 'Manual', url: 'manual.pdf' }],
      options: [{ id: 'door', name: 'Door', kind: 'addon', choices }],
    },
    { imageUrl: './images/oven.svg' },
  );

  const { images, documents, options } = await findProductBySku(shop, 'OVEN-1');
  const { body: categories } = await shop.guest.get('/categories');
  expect(images).toEqual([expect.stringMatching(/^\/media\//), 'https://images.example.test/oven.jpg']);
  expect([options[0].choices[0].imageUrl, categories.items[0].imageUrl]).toEqual([images[0], images[0]]);
  await shop.guest.get(images[0]).expect(200);
  const manual = await shop.guest.get(documents[0].url).expect('Content-Type', 'application/pdf');
  expect(manual.body.toString()).toBe(PDF);
});

describe('a refused reference imports nothing', () => {
  beforeAll(async () => {
    const outsidePath = await directory.writeFile('range-archive/old.svg', createSvg('green'));
    await mkdir(join(directory.path, 'range/empty'), { recursive: true });
    await symlink(outsidePath, join(directory.path, 'range/link.svg'));
    await symlink(join(directory.path, 'range-archive'), join(directory.path, 'range/archive'));
    await directory.writeFile('range/notes.png', 'not an image');
    await directory.writeFile('range/valid.svg', createSvg('orange'));
    const photo = await createPhoto(2000, 2000).jpeg().toBuffer();
    await directory.writeFile('range/truncated.jpg', photo.subarray(0, photo.length / 2));
  });

  test.each([
    ['../range-archive/old.svg', 'outside'],
    ['link.svg', 'outside'],
    ['archive/old.svg', 'outside'],
    ['missing.png', 'does not exist'],
    ['empty', 'not a regular file'],
    ['notes.png', 'JPEG, PNG, WebP or SVG'],
    ['truncated.jpg', 'damaged'],
    ['http://images.example.test/oven.jpg', 'https://'],
  ])('%s', async (reference, expectedCause) => {
    const countMedia = async () => (await shop.context.pool.query('SELECT FROM media_files')).rowCount;
    const mediaCount = await countMedia();
    await expect(importProduct({ sku: 'OVEN-2', images: ['valid.svg', reference] })).rejects.toMatchObject({
      problems: [
        { location: 'products[0].images[1] (SKU "OVEN-2")', message: expect.stringContaining(expectedCause) },
      ],
    });
    expect(await findProductBySku(shop, 'OVEN-2')).toBeUndefined();
    expect(await countMedia()).toBe(mediaCount);
  });

  test('a document that is not a PDF', async () => {
    const documents = [{ kind: 'manual', title: 'Manual', url: 'valid.svg' }];
    await expect(importProduct({ sku: 'OVEN-2', documents })).rejects.toThrow('must be a PDF');
  });
});
