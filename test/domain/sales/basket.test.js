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
