export const CURRENCY = 'GBP';

const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns the VAT on `netPence`, rounded half up. Basis points keep the product an exact integer. */
export function calculateVat(netPence, vatRate) {
  const basisPoints = Math.round(vatRate * BASIS_POINTS_PER_UNIT);
  return Math.floor((netPence * basisPoints + BASIS_POINTS_PER_UNIT / 2) / BASIS_POINTS_PER_UNIT);
}

/** Returns a priced line's amount ex VAT. */
export function calculateLineNet({ unitExVatPence, qty }) {
  return unitExVatPence * qty;
}

/** Returns how much less `line` costs, ex VAT, than it would at `regularUnitExVatPence`. */
export function calculateLineSaving(line, regularUnitExVatPence) {
  return calculateLineNet({ unitExVatPence: regularUnitExVatPence - line.unitExVatPence, qty: line.qty });
}

export function addVat(netPence, vatRate) {
  return netPence + calculateVat(netPence, vatRate);
}

/** Returns `[vatRate, netPence]` pairs, highest rate first. */
function sumNetByRate(lines) {
  const netPenceByRate = new Map();
  for (const line of lines) {
    netPenceByRate.set(line.vatRate, (netPenceByRate.get(line.vatRate) ?? 0) + calculateLineNet(line));
  }
  return [...netPenceByRate].sort(([leftRate], [rightRate]) => rightRate - leftRate);
}

/**
 * Returns `[{ vatRate, netPence, vatPence }]`, highest rate first, rounded once per rate.
 * `deliveryPence` is apportioned over the rates by the net value of their lines, and the shares sum to it exactly.
 */
export function calculateVatBreakdown(lines, deliveryPence) {
  let remainingGoodsPence = calculateSubtotal(lines);
  let remainingDeliveryPence = deliveryPence;
  return sumNetByRate(lines).map(([vatRate, goodsPence]) => {
    const deliverySharePence =
      goodsPence === remainingGoodsPence
        ? remainingDeliveryPence
        : Math.round((remainingDeliveryPence * goodsPence) / remainingGoodsPence);
    remainingGoodsPence -= goodsPence;
    remainingDeliveryPence -= deliverySharePence;
    const netPence = goodsPence + deliverySharePence;
    return { vatRate, netPence, vatPence: calculateVat(netPence, vatRate) };
  });
}

export function calculateSubtotal(lines) {
  return lines.reduce((sum, line) => sum + calculateLineNet(line), 0);
}

/** Returns `{ subtotal, delivery, vat, total }` in pence for lines of `{ unitExVatPence, qty, vatRate }`. */
export function calculateTotals(lines, deliveryPence) {
  const subtotal = calculateSubtotal(lines);
  const vat = calculateVatBreakdown(lines, deliveryPence).reduce((sum, rate) => sum + rate.vatPence, 0);
  return { subtotal, delivery: deliveryPence, vat, total: subtotal + deliveryPence + vat };
}

const currencyFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: CURRENCY });

export function formatPence(pence) {
  return currencyFormat.format(pence / 100);
}

export function formatPenceDelta(pence) {
  return `${pence < 0 ? '−' : '+'}${formatPence(Math.abs(pence))}`;
}

/** Formats non-negative `pence` as plain decimal pounds: 129900 gives "1299.00". */
export function formatDecimalPounds(pence) {
  return `${Math.floor(pence / 100)}.${String(pence % 100).padStart(2, '0')}`;
}

/** Parses pounds such as "1299", "1299.5" or "£1,299.00" into pence. Returns null for any other text. */
export function parsePounds(text) {
  const match = /^£?\s*(\d{1,10}|[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{1,2}))?$/.exec(text.trim());
  if (!match) return null;
  const [, pounds, fraction = ''] = match;
  return Number(pounds.replaceAll(',', '') + fraction.padEnd(2, '0'));
}
