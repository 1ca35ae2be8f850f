import { findProductBySku } from '../../../support/catalogueFiles.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../../support/factories.js';
import { buildHoseOption, GAS_OPTION, importProducts, readStockLevel } from '../../../support/goods.js';
import { PURCHASE_ORDER } from '../../../support/orders.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { advanceOrder } from '../../../support/staffClient.js';
import { setUpUploads } from './support.js';

const shop = setUpShop();
const { staff, uploadFile, decideUpload, readPage } = setUpUploads(shop);

const readPrice = async (sku) => (await findProductBySku(shop, sku)).priceExVatPence;

async function dispatchUnits(product, qty) {
  const customer = await createCustomer(shop, { isPublicSector: true });
  const order = await createOrder(customer, [buildRequestLine(product, qty)], PURCHASE_ORDER);
  await advanceOrder(staff, order, ['processing', 'dispatched']);
}

test('takes the units that left after the upload off its counts', async () => {
  const products = [];
  for (let index = 0; index < 3; index += 1) products.push(await createProduct(shop, { stock: 6 }));
  await dispatchUnits(products[0], 1);
  const rows = [5, 10, 1].map((count, index) => `${products[index].sku},380,${count}`);
  const path = await uploadFile(['SKU,Price ex VAT,Stock', ...rows].join('\n'));
  for (const product of products) await dispatchUnits(product, 2);
  await decideUpload(path, 'apply');

  expect(await readPrice(products[0].sku)).toBe(38_000);
  const levels = await Promise.all(products.map(({ sku }) => readStockLevel(shop, sku)));
  expect(levels.map(({ onHand }) => onHand)).toEqual([3, 8, 0]);
});

test.each([
  ['a price that it replaces', { priceExVatPence: 89_900 }, /£899\.00.*£380\.00/s],
  ['a title that it left alone', { title: 'Renamed' }, /Renamed.*Oven/s],
  ['a stock count', { stock: 41 }, />41<.*>50</s],
])(
  'previews again when %s has changed, and refuses the approval of the first preview',
  async (name, edit, expectedChange) => {
    const { sku } = await createProduct(shop, { title: 'Oven', priceExVatPence: 37_200 });
    const path = await uploadFile(`SKU,Title,Price ex VAT,Stock\n${sku},Oven,380,50`);
    const firstForm = await staff.openForm(path, `${path}/apply`);
    await importProducts(shop, [{ sku, ...edit }]);
    await decideUpload(path, 'apply');
    expect(await readPage(path)).toContain('changed after the last preview');
    expect(await readPage(path)).toMatch(expectedChange);
    await firstForm.submit().expect(409);
    expect(await findProductBySku(shop, sku)).toMatchObject({ priceExVatPence: 37_200, ...edit });

    await decideUpload(path, 'apply');
    expect(await readPrice(sku)).toBe(38_000);
  },
);

test('names the option, choice and review that a shorter list removes', async () => {
  const reviews = ['Ana', 'Ben'].map((authorDisplay) => ({ authorDisplay, rating: 5 }));
  const fitting = buildHoseOption(undefined, { priceDeltaPence: 4899 });
  const choices = [...fitting.choices, { id: 'valve', label: 'Valve' }];
  const { sku } = await createProduct(shop, { options: [GAS_OPTION, { ...fitting, choices }], reviews });
  const options = [buildHoseOption(undefined, { priceDeltaPence: 549 })];
  const { changes } = await importProducts(shop, [{ sku, options, reviews: reviews.slice(1) }], {
    isPreview: true,
  });
  expect(changes).toMatchObject([
    { label: 'Gas type', before: 'Pick one: Natural gas, LPG', isRemoval: true },
    { label: 'Fitting: Valve', isRemoval: true },
    { label: 'Review by Ana', isRemoval: true },
    { label: 'Gas hose', before: '£48.99', after: '£5.49' },
  ]);
});

test('shows the part of a long description that changes', async () => {
  const description = `${'Stainless steel. '.repeat(40)}Holds 8 litres.`;
  const { sku } = await createProduct(shop, { description });
  const { changes } = await importProducts(shop, [{ sku, description: description.replace('8', '9') }], {
    isPreview: true,
  });
  expect(changes).toMatchObject([
    { before: expect.stringMatching(/^….{30}8 litres/), after: expect.stringContaining('9 litres') },
  ]);
});

test("shows every new and changed row, a page at a time, with a new product's VAT", async () => {
  const buildFile = (price) =>
    [
      'SKU,Title,Category,VAT rate,Price ex VAT',
      ...Array.from({ length: 201 }, (_, index) => `P-${index},Pan,Pans,2%,${price}`),
    ].join('\n');
  const readNextPage = async (path) =>
    readPage(/href="([^"]+)">Next page/.exec(await readPage(path))[1].replace('&amp;', '&'));

  const firstPath = await uploadFile(buildFile(5));
  expect(await readNextPage(firstPath)).toMatch(/other than 20%.*201 to 201 of 201.*>P-200<.*>2%</s);
  await decideUpload(firstPath, 'apply');
  expect(await readNextPage(await uploadFile(buildFile(6)))).toMatch(/>P-200<.*£5\.00.*£6\.00/s);
});
