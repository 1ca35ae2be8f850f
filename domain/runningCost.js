const DAYS_PER_YEAR = 365;

/** Returns the yearly electricity cost in whole pence, or null without a load, its hours or a kWh price. */
export function calculateYearlyCostPence({ powerKw, dutyHoursPerDay }, kwhPricePence) {
  if (!powerKw || !dutyHoursPerDay || !kwhPricePence) return null;
  return Math.round(powerKw * dutyHoursPerDay * DAYS_PER_YEAR * kwhPricePence);
}
