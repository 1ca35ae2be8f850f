/**
 * Builds a credit, the `{ lines, vatBreakdown }` of a credit note, from an order's `invoices` (see invoices.js).
 * A credited line with its invoice line's title credits whole units. Any other credits only money.
 */
import { setLineQuantity } from '../catalogue/basketPricing.js';
import { calculateLineNet, calculateSubtotal } from '../platform/money.js';
import {
  allocateCredit,
  calculateUncreditedBreakdown,
  listChargedLines,
  listDifferenceLines,
  sumGrossPence,
} from './invoices.js';
import { summarizeLines } from './lineSummary.js';

/** Returns `{ line, qty, netPence }` for each charged line: its units and its net amount that are not credited. */
export function listLineBalances([invoice, ...creditNotes]) {
  if (!invoice) return [];
  const creditedLines = creditNotes.flatMap((creditNote) => creditNote.lines);
  return listChargedLines(invoice).map((line) => {
    const credits = creditedLines.filter(
      ({ lineId, vatRate }) => lineId === line.lineId && vatRate === line.vatRate,
    );
    return {
      line,
      qty: credits.reduce((qty, credit) => qty - (credit.title === line.title ? credit.qty : 0), line.qty),
      netPence: calculateLineNet(line) - calculateSubtotal(credits),
    };
  });
}

/** Returns the VAT breakdown of `netPence` at `vatRate`, or of as much of it as `uncreditedBreakdown` holds. */
function allocateNet(uncreditedBreakdown, vatRate, requestedNetPence) {
  const rate = uncreditedBreakdown.find((candidate) => candidate.vatRate === vatRate);
  const netPence = Math.min(requestedNetPence, rate?.netPence ?? 0);
  if (netPence <= 0) return [];
  return [{ vatRate, netPence, vatPence: Math.round((netPence * rate.vatPence) / rate.netPence) }];
}

/**
 * Returns the charged lines that are not fully credited, with the delivery charge as one line whatever its rates.
 * Each has the `vatBreakdown` of what is left of it, and that amount with VAT as `remainingPence`.
 */
export function listCreditableLines(invoices) {
  const uncreditedBreakdown = calculateUncreditedBreakdown(invoices);
  const linesById = new Map();
  for (const { line, netPence } of listLineBalances(invoices)) {
    const vatBreakdown = [
      ...(linesById.get(line.lineId)?.vatBreakdown ?? []),
      ...allocateNet(uncreditedBreakdown, line.vatRate, netPence),
    ];
    linesById.set(line.lineId, { ...line, vatBreakdown, remainingPence: sumGrossPence(vatBreakdown) });
  }
  return [...linesById.values()].filter((line) => line.remainingPence > 0);
}

export function findCreditableLine(invoices, lineId) {
  return listCreditableLines(invoices).find((line) => line.lineId === lineId);
}

/** Returns the credit notes that may be for the remaining units of an order's `line`, and not for its removed ones. */
export function listCreditNotesForUnits([, ...creditNotes], { lineId, title, qty, remainingQty }) {
  let creditedQty = 0;
  return creditNotes.filter(({ lines }) => {
    const credit = lines.find((line) => line.lineId === lineId);
    if (!credit) return lines.some((line) => !line.lineId);
    if (credit.title !== title) return true;
    creditedQty += credit.qty;
    return creditedQty > qty - remainingQty;
  });
}

/**
 * Credits `amountPence`, which includes VAT and is at most the line's `remainingPence`.
 * It names whole units where the amount equals their price.
 */
export function buildLineCredit(invoices, { lineId, amountPence }) {
  const vatBreakdown = allocateCredit(findCreditableLine(invoices, lineId).vatBreakdown, amountPence);
  const chargedLines = listChargedLines(invoices[0]).filter((line) => line.lineId === lineId);
  const lines = vatBreakdown.map(({ vatRate, netPence }) => {
    const line = chargedLines.find((candidate) => candidate.vatRate === vatRate);
    const qty = netPence / line.unitExVatPence;
    if (Number.isInteger(qty) && qty > 0) return setLineQuantity(line, qty);
    return {
      ...line,
      title: `Part credit for ${line.title}`,
      components: [],
      qty: 1,
      unitExVatPence: netPence,
    };
  });
  return { lines, vatBreakdown };
}

/** Credits all that is left of the invoice, and names its units. */
export function buildRemainderCredit(invoices) {
  const vatBreakdown = calculateUncreditedBreakdown(invoices);
  const lines = listLineBalances(invoices)
    .filter(({ line, qty }) => qty > 0 && vatBreakdown.some(({ vatRate }) => vatRate === line.vatRate))
    .map(({ line, qty }) => setLineQuantity(line, qty));
  const deductions = listDifferenceLines(lines, vatBreakdown, { title: 'Less earlier credits' });
  return { lines: [...lines, ...deductions], vatBreakdown };
}

/** Credits `amountPence`, which includes VAT and is at most what is left, at every rate in proportion. */
export function buildOrderCredit(invoices, { amountPence }) {
  const uncreditedBreakdown = calculateUncreditedBreakdown(invoices);
  if (amountPence === sumGrossPence(uncreditedBreakdown)) return buildRemainderCredit(invoices);
  const vatBreakdown = allocateCredit(uncreditedBreakdown, amountPence);
  const chargedLines = listChargedLines(invoices[0]);
  const lines = vatBreakdown.map(({ vatRate, netPence }) => ({
    title: `Part credit for ${summarizeLines(chargedLines.filter((line) => line.vatRate === vatRate))}`,
    qty: 1,
    unitExVatPence: netPence,
    vatRate,
  }));
  return { lines, vatBreakdown };
}

/** The units of a line share its earlier part credits equally. */
function buildUnitCredit(uncreditedBreakdown, balance, qty) {
  const { lineId, title, vatRate } = balance.line;
  const netPence = Math.round((balance.netPence * qty) / balance.qty);
  const vatBreakdown = allocateNet(uncreditedBreakdown, vatRate, netPence);
  if (vatBreakdown.length === 0) return { lines: [], vatBreakdown };
  const lines = [setLineQuantity(balance.line, qty)];
  const deduction = { lineId, title: `Less earlier credit for ${title}` };
  return { lines: [...lines, ...listDifferenceLines(lines, vatBreakdown, deduction)], vatBreakdown };
}

/**
 * Credits each line in `keptQuantities`, a Map from `lineId`, down to that many units.
 * Units that an earlier credit note names are not credited again, so the credit may be empty.
 */
export function buildRemovalCredit(invoices, keptQuantities) {
  const initialBalance = { vatBreakdown: calculateUncreditedBreakdown(invoices) };
  const credits = [];
  const calculateBalance = () => calculateUncreditedBreakdown([initialBalance, ...credits]);
  for (const balance of listLineBalances(invoices)) {
    const qty = balance.qty - (keptQuantities.get(balance.line.lineId) ?? balance.qty);
    if (qty > 0) credits.push(buildUnitCredit(calculateBalance(), balance, qty));
  }
  return {
    lines: credits.flatMap((credit) => credit.lines),
    vatBreakdown: calculateUncreditedBreakdown([initialBalance, { vatBreakdown: calculateBalance() }]),
  };
}
