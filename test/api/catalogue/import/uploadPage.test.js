import { findProductBySku } from '../../../support/catalogueFiles.js';
import { createProduct } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { setUpUploads } from './support.js';

const shop = setUpShop({ environment: { LOG_LEVEL: 'silent' } });
const { staff, uploadFile, decideUpload, readPage } = setUpUploads(shop);

const readPrice = async (sku) => (await findProductBySku(shop, sku)).priceExVatPence;

test('previews a file, imports it on confirmation, and never imports it again', async () => {
  const { sku } = await createProduct(shop);
  const path = await uploadFile(`SKU,Price ex VAT\n${sku},1250`, 'Café <b>.csv');
  expect(await readPage(path)).toMatch(/Ready to import.*£1,000\.00.*£1,250\.00/s);
  expect(await readPrice(sku)).toBe(100_000);

  await staff.post(`${path}/apply`).expect(303);
  expect(await readPage(path)).toContain('<progress');
  await decideUpload(path, 'apply');
  expect(await readPrice(sku)).toBe(125_000);
  expect(await readPage('/staff/catalogue')).toMatch(/Café &lt;b>\.csv.*Imported/s);

  await createProduct(shop, { sku, priceExVatPence: 90_000 });
  await decideUpload(path, 'apply');
  await shop.runJob('run-catalogue-upload', { id: path.split('/').at(-1), status: 'applying' });
  expect(await readPrice(sku)).toBe(90_000);
  expect((await shop.context.pool.query('SELECT FROM catalogue_upload_chunks')).rowCount).toBe(0);
});

test('imports a file of several chunks', async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => `BULK-${index},Shelf,Shelving,${'é'.repeat(1000)}`);
  await decideUpload(await uploadFile(['SKU,Title,Category,Description', ...rows].join('\n')), 'apply');
  expect((await findProductBySku(shop, 'BULK-1199')).description).toBe('é'.repeat(1000));
});

test('lists the problems of a refused file, which cannot be imported', async () => {
  const { sku } = await createProduct(shop);
  const path = await uploadFile(`SKU,Price ex VAT,Images\n${sku},5,package.json`);
  await decideUpload(path, 'apply');
  expect(await readPage(path)).toMatch(
    /Needs correcting.*row 2, column &quot;Images&quot;.*Upload a ZIP file/s,
  );
  expect(await readPrice(sku)).toBe(100_000);
});

test('validates again when the catalogue changed after the preview', async () => {
  const { sku } = await createProduct(shop);
  const path = await uploadFile(`SKU,Barcodes\n${sku},2000000000015`);
  await createProduct(shop, { barcodes: ['2000000000015'] });
  await decideUpload(path, 'apply');
  expect(await readPage(path)).toContain('already belongs to SKU');
});

test('a preview that is discarded, or a day old, cannot be imported', async () => {
  const { sku } = await createProduct(shop);
  const paths = [
    await uploadFile(`SKU,Price ex VAT\n${sku},5`),
    await uploadFile(`SKU,Price ex VAT\n${sku},6`),
  ];
  await decideUpload(paths[0], 'discard');
  shop.clock.advanceTime({ hours: 25 });
  await shop.runJob('discard-catalogue-previews');
  for (const path of paths) {
    await decideUpload(path, 'apply');
    expect(await readPage(path)).toContain('This file was discarded');
  }
  expect(await readPrice(sku)).toBe(100_000);
});

test('a database failure in the last step imports nothing and is shown', async () => {
  const { sku } = await createProduct(shop);
  const path = await uploadFile(`SKU,Price ex VAT,Stock\n${sku},5,13`);
  await shop.context.pool.query('ALTER TABLE stock_levels ADD CHECK (on_hand_quantity <> 13)');
  await decideUpload(path, 'apply');
  expect(await readPage(path)).toContain('The import stopped unexpectedly');
  expect(await readPrice(sku)).toBe(100_000);
});

test('refuses a file over 100 MB', async () => {
  const request = staff
    .postMultipart('/staff/catalogue/uploads')
    .attach('file', Buffer.alloc(100 * 2 ** 20 + 1), 'large.csv');
  expect((await request.expect(413)).text).toContain('The limit is 100 MB');
});

test('asks for a file when none was chosen', async () => {
  expect((await staff.postMultipart('/staff/catalogue/uploads').expect(400)).text).toContain('Choose a file');
});

test('the CSV template has a valid preview', async () => {
  const template = await staff.get('/staff/catalogue/template.csv').expect('Content-Type', /text\/csv/);
  expect(await readPage(await uploadFile(template.text))).toContain('Variant of EXAMPLE-RANGE');
});

test('the template imports as it is, with its family, set and rules', async () => {
  const template = await staff
    .get('/staff/catalogue/template.xlsx')
    .responseType('blob')
    .expect('Content-Type', /spreadsheetml/);
  const path = await uploadFile(template.body, 'template.xlsx');
  expect(await readPage(path)).not.toContain('notice tone-warning');
  await decideUpload(path, 'apply');

  const { variants, options } = await findProductBySku(shop, 'EXAMPLE-RANGE');
  expect(variants.map(({ sku, stock }) => [sku, stock])).toEqual([
    ['EXAMPLE-RANGE-N', 3],
    ['EXAMPLE-RANGE-P', 0],
  ]);
  expect(options.map(({ name }) => name)).toEqual([
    'Gas type',
    'Base',
    'Extras',
    'Asset tag',
    'Fitting',
    'Services',
  ]);
  expect(options[5].choices[0].requiresAnyOf).toEqual([options[4].choices[0].id]);
});
