import { calculateSubtotal } from '../platform/money.js';
import { parsePostcode, parsePostcodeRange } from '../platform/postcodes.js';
import { addDays, addWorkingDays, getUkClock, isWorkingDay } from './calendar.js';
import { classifyOrder } from './deliveryClasses.js';

export const MAX_DELIVERY_DELAY_DAYS = 60;

function containsPostcode(rangeText, { area, district }) {
  // The prefix test skips the parsing of nearly every range.
  const range = rangeText.startsWith(area) ? parsePostcodeRange(rangeText) : null;
  return range?.area === area && district >= range.firstDistrict && district <= range.lastDistrict;
}

/** Returns the zone that lists `postcode`, else the default zone, which is the one with no postcodes. */
function findDeliveryZone(zones, postcode) {
  const destination = postcode && parsePostcode(postcode);
  const listedZone =
    destination && zones.find((zone) => zone.postcodes.some((range) => containsPostcode(range, destination)));
  return listedZone || zones.find((zone) => zone.postcodes.length === 0);
}

/**
 * Prices the delivery of `lines` to `postcode`, or to the default zone when `postcode` is absent.
 * Returns `{ zoneName, isPallet, chargePence, transitDays }`; `chargePence` is null where delivery is by quote.
 */
export function calculateDelivery(deliverySettings, lines, postcode) {
  const zone = findDeliveryZone(deliverySettings.zones, postcode);
  const deliveryClass = classifyOrder(deliverySettings, lines);
  const isPallet = deliveryClass !== 'parcel';
  const tariff = deliveryClass === 'quote' ? null : zone?.[deliveryClass];
  if (!tariff) return { zoneName: zone?.name ?? null, isPallet, chargePence: null, transitDays: null };

  const isFree = lines.length === 0 || calculateSubtotal(lines) >= (zone.freeFromPence ?? Infinity);
  return {
    zoneName: zone.name,
    isPallet,
    chargePence: isFree ? 0 : tariff.chargePence,
    transitDays: tariff.transitDays,
  };
}

/** Returns the working days before `line` can be dispatched. */
export function countWaitDays({ leadTimeDays, backorderDays }) {
  return (leadTimeDays ?? 0) + (backorderDays ?? 0);
}

/** Returns the first working day whose cut-off is after `now`. */
export function findCutoffDate(deliverySettings, now) {
  const { date, hour } = getUkClock(now);
  const isBeforeCutoff = hour < deliverySettings.cutoffHour && isWorkingDay(deliverySettings, date);
  return isBeforeCutoff ? date : addWorkingDays(deliverySettings, date, 1);
}

/**
 * Returns the earliest ISO arrival date. An order is dispatched complete, when its last line is ready.
 * Returns null when `transitDays` is null, as it is for a delivery without a tariff.
 */
export function estimateArrivalDate(deliverySettings, { lines, transitDays, now }) {
  if (transitDays === null) return null;
  const waitDays = Math.max(0, ...lines.map(countWaitDays));
  return addWorkingDays(deliverySettings, findCutoffDate(deliverySettings, now), waitDays + transitDays);
}

/** Returns the ISO dates that a customer may request for an order that can arrive on `earliestDate`. */
export function listDeliveryDates(deliverySettings, earliestDate) {
  if (!earliestDate) return [];
  const dates = Array.from({ length: MAX_DELIVERY_DELAY_DAYS + 1 }, (_, index) =>
    addDays(earliestDate, index),
  );
  return dates.filter((date) => isWorkingDay(deliverySettings, date));
}
