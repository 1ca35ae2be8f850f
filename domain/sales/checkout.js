import { getStockDemand } from '../catalogue/basketPricing.js';
import { getLineKey } from '../catalogue/options/model/selections.js';
import { createTextRule } from '../platform/fieldRules.js';
import { countWaitDays } from '../shop/delivery.js';
import { getRequestedLineKey } from './basketEdits.js';

export const checkoutRules = { customerReference: createTextRule({ maxLength: 60 }) };

/** True when the line and kind of each of `siteWarnings` are among `acknowledgedWarnings`. */
export function areWarningsAcknowledged(siteWarnings, acknowledgedWarnings) {
  return siteWarnings.every(({ lineIndex, kind }) =>
    acknowledgedWarnings.some((warning) => warning.lineIndex === lineIndex && warning.kind === kind),
  );
}

function describeGoods(line) {
  return JSON.stringify([line.qty, line.unitExVatPence, [...getStockDemand([line])]]);
}

function isLineAsOrdered(line, orderedLine) {
  return (
    [getLineKey(line), getRequestedLineKey(line)].includes(getLineKey(orderedLine)) &&
    describeGoods(line) === describeGoods(orderedLine) &&
    countWaitDays(line) <= countWaitDays(orderedLine)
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
