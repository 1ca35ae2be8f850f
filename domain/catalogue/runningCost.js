import { formatPence } from '../platform/money.js';
import { formatCount } from '../platform/wording.js';

const DAYS_PER_YEAR = 365;
const WHOLE_POUNDS_THRESHOLD_PENCE = 1000;

/** Returns the yearly electricity cost in whole pence, or null without a load, its hours or a kWh price. */
export function calculateYearlyCostPence({ powerKw, dutyHoursPerDay }, kwhPricePence) {
  if (!powerKw || !dutyHoursPerDay || !kwhPricePence) return null;
  return Math.round(powerKw * dutyHoursPerDay * DAYS_PER_YEAR * kwhPricePence);
}

/** The cost is an estimate, so from £10 it is rounded to the pound. */
export function formatYearlyCost(costPence) {
  if (costPence < WHOLE_POUNDS_THRESHOLD_PENCE) return formatPence(costPence);
  return `£${formatCount(Math.round(costPence / 100))}`;
}
