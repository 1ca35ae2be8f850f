/**
 * A credit note for the whole order names no line, yet staff may have meant it for particular units. Its amount is
 * unassigned until a removal is set against it. That removal's credit note deducts it in lines with `assignedVatPence`.
 */
import { buildRemovalCredit } from './creditNotes.js';
import { allocateCredit, sumGrossPence } from './invoices.js';

const negateRate = ({ vatRate, netPence, vatPence }) => ({
  vatRate,
  netPence: -netPence,
  vatPence: -vatPence,
});

/** Returns a VAT breakdown with one entry for each rate in `entries`. */
function sumByRate(entries) {
  const sumsByRate = new Map();
  for (const { vatRate, netPence, vatPence } of entries) {
    const sum = sumsByRate.get(vatRate) ?? { netPence: 0, vatPence: 0 };
    sumsByRate.set(vatRate, {
      vatRate,
      netPence: sum.netPence + netPence,
      vatPence: sum.vatPence + vatPence,
    });
  }
  return [...sumsByRate.values()];
}

function subtractBreakdown(vatBreakdown, deduction) {
  return sumByRate([...vatBreakdown, ...deduction.map(negateRate)]);
}

const hasAmount = (rate) => sumGrossPence([rate]) > 0;

function calculateUnassignedBreakdown([, ...creditNotes]) {
  const credited = creditNotes.flatMap(({ lines, vatBreakdown }) =>
    lines.some(({ lineId }) => lineId) ? [] : vatBreakdown,
  );
  const assigned = creditNotes
    .flatMap(({ lines }) => lines.filter((line) => 'assignedVatPence' in line))
    .map((line) => ({
      vatRate: line.vatRate,
      netPence: -line.unitExVatPence,
      vatPence: line.assignedVatPence,
    }));
  return subtractBreakdown(credited, assigned).filter(hasAmount);
}

/** Returns the unassigned credit of an order's `invoices`, including VAT. */
export function calculateUnassignedPence(invoices) {
  return sumGrossPence(calculateUnassignedBreakdown(invoices));
}

function allocateUpTo(vatBreakdown, maxPence) {
  return allocateCredit(vatBreakdown, Math.min(maxPence, sumGrossPence(vatBreakdown)));
}

/** Returns the part of `unassigned` that covers `vatBreakdown`. Its own rates come first, so none is overcredited. */
function allocateUnassigned(unassigned, vatBreakdown) {
  const atSameRates = vatBreakdown.flatMap((rate) =>
    allocateUpTo(
      unassigned.filter(({ vatRate }) => vatRate === rate.vatRate),
      sumGrossPence([rate]),
    ),
  );
  const atOtherRates = allocateUpTo(
    subtractBreakdown(unassigned, atSameRates).filter(hasAmount),
    sumGrossPence(vatBreakdown) - sumGrossPence(atSameRates),
  );
  return sumByRate([...atSameRates, ...atOtherRates]);
}

/** Like `buildRemovalCredit`, less the unassigned credit. It names the units even when its total is zero. */
export function buildAssignedRemovalCredit(invoices, keptQuantities) {
  const unassigned = calculateUnassignedBreakdown(invoices);
  const reversal = { lines: [], vatBreakdown: unassigned.map(negateRate) };
  const { lines, vatBreakdown } = buildRemovalCredit([...invoices, reversal], keptQuantities);
  const assigned = allocateUnassigned(unassigned, vatBreakdown);
  const deductions = assigned.map(({ vatRate, netPence, vatPence }) => ({
    title: 'Less earlier credit for these items',
    qty: 1,
    unitExVatPence: -netPence,
    vatRate,
    assignedVatPence: vatPence,
  }));
  return { lines: [...lines, ...deductions], vatBreakdown: subtractBreakdown(vatBreakdown, assigned) };
}
