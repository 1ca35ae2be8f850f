import { calculateSubtotal } from '../platform/money.js';
import { parsePostcode, parsePostcodeRange } from '../platform/postcodes.js';
import { toUkTime } from '../platform/ukTime.js';

const WEEKEND_DAY_INDEXES = [0, 6];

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

function formatUtcDate(day) {
  return day.toISOString().split('T')[0];
}

/**
 * Prices the delivery of `lines` to `postcode`, or to the default zone when `postcode` is absent.
 * Returns `{ zoneName, isPallet, chargePence, transitDays }`; `chargePence` is null where delivery is by quote.
 */
export function calculateDelivery(deliverySettings, lines, postcode) {
  const zone = findDeliveryZone(deliverySettings.zones, postcode);
  const isPallet = lines.some((line) => line.weightKg > deliverySettings.maxParcelWeightKg);
  const tariff = isPallet ? zone?.pallet : zone?.parcel;
  if (!tariff) return { zoneName: zone?.name ?? null, isPallet, chargePence: null, transitDays: null };

  const isFree = lines.length === 0 || calculateSubtotal(lines) >= (zone.freeFromPence ?? Infinity);
  return {
    zoneName: zone.name,
    isPallet,
    chargePence: isFree ? 0 : tariff.chargePence,
    transitDays: tariff.transitDays,
  };
}

/**
 * Returns the ISO arrival date: the longest lead time of `lines` plus `transitDays`, both in working days.
 * Returns null when `transitDays` is null, as it is for a zone without a tariff.
 */
export function estimateArrivalDate({ cutoffHour, nonWorkingDates }, { lines, transitDays, now }) {
  if (transitDays === null) return null;
  const isWorkingDay = (day) =>
    !WEEKEND_DAY_INDEXES.includes(day.getUTCDay()) && !nonWorkingDates.includes(formatUtcDate(day));
  const orderTime = toUkTime(now);
  // Every basket price runs this loop, and a UTC Date steps through days much faster than Luxon.
  const day = new Date(orderTime.toISODate());
  const missesTodaysDispatch = !isWorkingDay(day) || orderTime.hour >= cutoffHour;
  const leadTimeDays = Math.max(0, ...lines.map((line) => line.leadTimeDays ?? 0));

  let remainingDays = leadTimeDays + transitDays + (missesTodaysDispatch ? 1 : 0);
  while (remainingDays > 0) {
    day.setUTCDate(day.getUTCDate() + 1);
    if (isWorkingDay(day)) remainingDays -= 1;
  }
  return formatUtcDate(day);
}
