import { markLineChanges } from '../../../domain/sales/basketChanges.js';
import { applyBasketEdit, deductLines } from '../../../domain/sales/basketEdits.js';

function createLine(productId, qty, choiceId) {
  return {
    productId,
    qty,
    unitExVatPence: 1000,
    selections: choiceId ? [{ optionId: 'gas', choiceId }] : [],
  };
}

const fryer = createLine('fryer', 2);
const naturalRange = createLine('range', 1, 'natural');
const lpgRange = createLine('range', 3, 'lpg');

describe('applyBasketEdit', () => {
  test.each([
    [
      'add stops at the quantity limit',
      { kind: 'add', line: createLine('fryer', 99) },
      [createLine('fryer', 99), lpgRange],
    ],
    [
      'restore returns a line to its index',
      { kind: 'restore', line: naturalRange, index: 1 },
      [fryer, naturalRange, lpgRange],
    ],
    ['restore does not double a line', { kind: 'restore', line: fryer, index: 1 }, [fryer, lpgRange]],
    [
      'replace keeps the index',
      { kind: 'replace', lineKey: 'fryer', line: naturalRange },
      [naturalRange, lpgRange],
    ],
    [
      'replace joins an identical line',
      { kind: 'replace', lineKey: 'fryer', line: lpgRange },
      [createLine('range', 6, 'lpg')],
    ],
    [
      'reprice changes neither quantities nor the set of lines',
      { kind: 'reprice', lines: [{ ...fryer, qty: 9, unitExVatPence: 1100 }, naturalRange] },
      [{ ...fryer, unitExVatPence: 1100 }, lpgRange],
    ],
  ])('%s', (title, edit, expectedLines) => {
    expect(applyBasketEdit([fryer, lpgRange], edit)).toEqual(expectedLines);
  });
});

test('deductLines matches selections and leaves no empty line', () => {
  const purchasedLines = [createLine('fryer', 5), createLine('range', 1, 'lpg'), createLine('mixer', 1)];
  expect(deductLines([fryer, naturalRange, lpgRange], purchasedLines)).toEqual([
    naturalRange,
    createLine('range', 2, 'lpg'),
  ]);
});

describe('markLineChanges', () => {
  const repricedFryer = { ...fryer, unitExVatPence: 1100 };
  const pricedBasket = {
    lines: [repricedFryer, naturalRange, lpgRange],
    changes: [
      { lineIndex: 0, kind: 'price' },
      { lineIndex: 1, kind: 'stock', availableQty: 3, stockItemId: 'range' },
      { lineIndex: 2, kind: 'stock', availableQty: 3, stockItemId: 'range' },
    ],
  };

  test("shares a product's stock between its lines, in whatever order they are now", () => {
    expect(markLineChanges([lpgRange, naturalRange, fryer], pricedBasket)).toMatchObject([
      { changes: [{ kind: 'stock', maxQty: 2 }] },
      { changes: [{ kind: 'stock', maxQty: 0 }] },
      { changes: [{ kind: 'price' }], currentLine: repricedFryer },
    ]);
  });

  test('omits the changes that later edits have resolved', () => {
    const markedLines = markLineChanges([repricedFryer, lpgRange], pricedBasket);
    expect(markedLines.flatMap(({ changes }) => changes)).toEqual([]);
  });
});

describe('lines with components', () => {
  const buildHoseComponents = (qty) => [{ productId: 'hose', sku: 'HOSE', title: 'Hose', qty }];
  const rangeWithHoses = { ...lpgRange, variantId: 'range-lpg', components: buildHoseComponents(6) };

  test('an edit scales the components with the quantity', () => {
    const [line] = applyBasketEdit([rangeWithHoses], { kind: 'add', line: rangeWithHoses });
    expect(line).toMatchObject({ qty: 6, components: buildHoseComponents(12) });
  });

  test('the stock of a component limits each line that takes it', () => {
    const lines = [rangeWithHoses, createLine('hose', 2)];
    const changes = [0, 1].map((lineIndex) => ({
      lineIndex,
      kind: 'stock',
      availableQty: 7,
      stockItemId: 'hose',
    }));
    expect(markLineChanges(lines, { lines, changes })).toMatchObject([
      { changes: [{ maxQty: 2 }] },
      { changes: [{ maxQty: 1 }] },
    ]);
  });
});

test('a line that names a variant takes the changes and price of its family’s line, without an ended sale', () => {
  const storedLine = { ...createLine('range-lpg', 1), regularUnitExVatPence: 1200 };
  const pricedLine = {
    ...createLine('range', 1, 'lpg'),
    unitExVatPence: 1200,
    requestedLineKey: 'range-lpg',
  };
  const pricedBasket = { lines: [pricedLine], changes: [{ lineIndex: 0, kind: 'price' }] };
  const [{ changes, currentLine }] = markLineChanges([storedLine], pricedBasket);
  expect(changes).toHaveLength(1);
  expect(applyBasketEdit([lpgRange, storedLine], { kind: 'reprice', lines: [currentLine] })).toEqual([
    { ...createLine('range', 4, 'lpg'), unitExVatPence: 1200 },
  ]);
});
