import { DRAWING_PARTS } from '../../../domain/catalogue/drawing/drawingParts.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { requestQuote } from '../../support/customerRequests.js';
import { createCustomer, createProduct } from '../../support/factories.js';
import { DISHWASHER, selectChoices, SUITE } from '../../support/optionProducts.js';
import { readPdfPages } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const SUITE_SELECTIONS = selectChoices(SUITE, 'lpg', 'burners', 'fryer', 'castors');

async function shareConfiguration(fields, selections) {
  const { id: productId } = await createProduct(shop, fields);
  return readSuccessBody(shop.guest.post('/configurations', { productId, selections }));
}

const readSharedSheet = ({ shareCode }) =>
  readPdfPages(shop.guest.get(`/configurations/${shareCode}/fitter-sheet`));

test('a shared, saved or quoted suite has one page with its drawing, size, loads and choices, and no price', async () => {
  const shared = await shareConfiguration(SUITE, SUITE_SELECTIONS);
  const customer = await createCustomer(shop);
  const line = { productId: shared.productId, selections: SUITE_SELECTIONS, qty: 1 };
  const saved = await readSuccessBody(customer.post('/wishlist', line));
  const quote = await requestQuote(customer, [line]);
  const sheets = [
    await readSharedSheet(shared),
    await readPdfPages(customer.get(`/wishlist/${saved.id}/fitter-sheet`)),
    await readPdfPages(customer.get(`/quotes/${quote.id}/lines/0/fitter-sheet`)),
  ];
  const pattern =
    /800 400 1200 mm overall 900.*W 1200 × D 900 × H 900 mm.*28 kW.*9 kW.*LPG.*Four burners.*Electric fryer.*Castors/;
  expect(sheets).toEqual(Array(3).fill([expect.stringMatching(pattern)]));
  expect(sheets.join()).not.toMatch(/£|Shared/);
  expect(sheets.map(([text]) => text.match(/Per unit|Quantity \d+/)[0])).toEqual([
    'Per unit',
    'Per unit',
    'Quantity 1',
  ]);
  for (const lineIndex of ['1', 'length'])
    await customer.get(`/quotes/${quote.id}/lines/${lineIndex}/fitter-sheet`).expect(404);
});

test('an item of fixed size is outlined, and an unfinished one names its missing choice', async () => {
  const [text] = await readSharedSheet(
    await shareConfiguration(DISHWASHER, selectChoices(DISHWASHER, 'standard')),
  );
  expect(text).toMatch(/Front 580 Side 610 830.*Not ready to order.*Choose Electrical supply/);
});

test('every drawing part and 300 choices still fit one page', async () => {
  const choices = [
    ...DRAWING_PARTS.map((id) => ({ id, label: id, widthDeltaMm: 400, drawingParts: [id] })),
    ...Array.from({ length: 300 }, (_, index) => ({ id: `extra-${index}`, label: `Extra (${index})` })),
  ];
  const suite = { ...SUITE, options: [{ id: 'parts', name: 'Parts', kind: 'addon', choices }] };
  const pages = await readSharedSheet(
    await shareConfiguration(suite, selectChoices(suite, ...choices.map(({ id }) => id))),
  );
  expect([pages.length, choices.filter(({ label }) => !pages[0].includes(label))]).toEqual([1, []]);
});

test('the shared page has the drawing, size and loads, and links the sheet', async () => {
  const { shareCode } = await shareConfiguration(SUITE, SUITE_SELECTIONS);
  await shop.guest
    .get(`/c/${shareCode}`)
    .expect(
      200,
      /<svg[^>]+Four burners, 800 mm.*stroke-width=.*fitter-sheet.*W 1200 × D 900 × H 900 mm.*28 kW.*9 kW/,
    );
});
