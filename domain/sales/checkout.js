import { getLineKey } from '../catalogue/options/model/selections.js';
import { createTextRule } from '../platform/fieldRules.js';

export const checkoutRules = { customerReference: createTextRule({ maxLength: 60 }) };

/** True when the line and kind of each of `siteWarnings` are among `acknowledgedWarnings`. */
export function areWarningsAcknowledged(siteWarnings = [], acknowledgedWarnings) {
  return siteWarnings.every(({ lineIndex, kind }) =>
    acknowledgedWarnings.some((warning) => warning.lineIndex === lineIndex && warning.kind === kind),
  );
}

function describeGoods(line) {
  const components = (line.components ?? []).map(({ sku, qty }) => [sku, qty]);
  return JSON.stringify([getLineKey(line), line.sku, line.qty, line.unitExVatPence, components]);
}

function isLineAsOrdered(line, orderedLine) {
  return (
    describeGoods(line) === describeGoods(orderedLine) &&
    (line.leadTimeDays ?? 0) <= (orderedLine.leadTimeDays ?? 0)
  );
}

/** True when the priced `basket` has the goods and prices of `order`, takes no longer, and has no new site warning. */
export function hasSameTerms(basket, order) {
  return (
    basket.changes.length === 0 &&
    basket.totals.total === order.totals.total &&
    basket.lines.length === order.lines.length &&
    basket.lines.every((line, index) => isLineAsOrdered(line, order.lines[index])) &&
    areWarningsAcknowledged(basket.siteWarnings, order.siteWarnings)
  );
}
