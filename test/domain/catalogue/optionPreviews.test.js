import { layOutDrawing } from '../../../domain/catalogue/drawing/layOutDrawing.js';
import { createChoicePreviewer } from '../../../domain/catalogue/options/createChoicePreviewer.js';
import { listChoices } from '../../../domain/catalogue/options/model/selections.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { listSelectionLines, summarizeSelections } from '../../../domain/catalogue/options/selectionLines.js';
import {
  formatDepotStatus,
  formatStockStatus,
  getItemStockStatus,
} from '../../../domain/catalogue/options/stockStatus.js';
import { assembleGriddle } from '../../support/optionFamilies.js';
import { selectChoices, SUITE } from '../../support/optionProducts.js';

const griddle = assembleGriddle();
const selectGriddle = (choiceIds) => selectChoices(griddle, ...choiceIds);

test.each([
  ['natural', [], 1, [5000, 5000, 'In stock']],
  ['lpg', ['narrow', 'natural'], 1, [0, -5000, 'Back-order, 5 working days']],
  ['wide', ['narrow', 'natural'], 1, [80_000, 80_000, 'Collection only']],
  ['natural', ['narrow'], 4, [5000, 5000, 'Only 3 left']],
  ['hose', [], 2, [10_000, 10_000, 'In stock']],
  ['hose', ['hose'], 3, [10_000, 0, 'Only 2 left']],
  ['install', [], 1, [20_000, 20_000, null]],
])('the choice %s beside %j, for %i units, shows %j', (choiceId, selectedIds, qty, expected) => {
  const { option, choice } = listChoices(griddle).find((entry) => entry.choice.id === choiceId);
  const previewChoice = createChoicePreviewer(griddle, selectGriddle(selectedIds), qty);
  const { priceDeltaPence, priceDifferencePence, stockStatus } = previewChoice(option, choice);
  expect([priceDeltaPence, priceDifferencePence, stockStatus && formatStockStatus(stockStatus)]).toEqual(
    expected,
  );
});

test.each([
  [['narrow', 'natural'], {}, ['inStock', 3, null, { leeds: 2, bristol: 1 }]],
  [['narrow', 'natural', 'hose'], {}, ['inStock', 2, null, { leeds: 1 }]],
  [['narrow', 'natural', 'install'], {}, ['inStock', 3, null, {}]],
  [['narrow', 'lpg', 'hose'], { stock: 1, backorderDays: 8 }, ['backorder', 0, 8, {}]],
  [['narrow', 'lpg', 'hose'], { stock: 1 }, ['soldOut', 0, null, {}]],
])('the item %j with a hose of %j has the stock of its scarcest part', (choiceIds, hoseFields, expected) => {
  const status = getItemStockStatus(assembleGriddle({ 'HOSE-1': hoseFields }), selectGriddle(choiceIds));
  expect([status.delivery, status.availableQty, status.backorderDays, status.depotQuantities]).toEqual(
    expected,
  );
});

test.each([
  [['narrow', 'natural'], 'At 2 depots'],
  [['wide', 'natural'], 'At 1 depot'],
  [['narrow', 'lpg'], 'Delivery only'],
  [['wide', 'natural', 'hose'], null],
])('%j for collection is %j', (choiceIds, expected) => {
  expect(formatDepotStatus(getItemStockStatus(griddle, selectGriddle(choiceIds)))).toBe(expected);
});

test('add-ons whose labels hold commas are priced on a line each', () => {
  const item = resolveSelections(griddle, selectGriddle(['narrow', 'lpg', 'hose', 'regulator']));
  expect(listSelectionLines(item.selections).slice(2)).toMatchObject([
    { optionName: 'Fitting', label: 'Two hoses, 1 m', priceDeltaPence: 10_000, isFirstOfOption: true },
    { optionName: 'Fitting', label: 'Regulator, 37 mbar', priceDeltaPence: 3000, isFirstOfOption: false },
  ]);
  expect(summarizeSelections(item)).toBe('Narrow · LPG · 2 more');
});

test("a suite's drawing survives JSON, and gives its summary", () => {
  const { selections } = resolveSelections(SUITE, selectChoices(SUITE, 'lpg', 'burners', 'fryer', 'castors'));
  const drawing = layOutDrawing(SUITE, selections);
  expect(JSON.parse(JSON.stringify(drawing))).toEqual(drawing);
  expect(summarizeSelections({ selections, drawing })).toBe('2 modules · 1200 mm wide · 4 choices');
});
