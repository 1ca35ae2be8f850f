import { calculateSubtotal } from './money.js';
import { parsePostcode, parsePostcodeRange } from './postcodes.js';
import { toUkTime } from './ukTime.js';

const LAST_WORKING_WEEKDAY = 5;

/** Returns the zone that lists `postcode`, else the default zone, which is the one with no postcodes. */
function findDeliveryZone(zones, postcode) {
  const destination = postcode && parsePostcode(postcode);
  const containsDestination = ({ area, firstDistrict, lastDistrict }) =>
    area === destination.area &&
    destination.district >= firstDistrict &&
    destination.district <= lastDistrict;
  const listedZone =
    destination && zones.find((zone) => zone.postcodes.map(parsePostcodeRange).some(containsDestination));
  return listedZone || zones.find((zone) => zone.postcodes.length === 0);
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
    day.weekday <= LAST_WORKING_WEEKDAY && !nonWorkingDates.includes(day.toISODate());
  const orderTime = toUkTime(now);
  const missesTodaysDispatch = !isWorkingDay(orderTime) || orderTime.hour >= cutoffHour;
  const leadTimeDays = Math.max(0, ...lines.map((line) => line.leadTimeDays ?? 0));

  // Calendar arithmetic in UTC avoids a time zone lookup per day.
  let day = orderTime.setZone('utc', { keepLocalTime: true });
  let remainingDays = leadTimeDays + transitDays + (missesTodaysDispatch ? 1 : 0);
  while (remainingDays > 0) {
    day = day.plus({ days: 1 });
    if (isWorkingDay(day)) remainingDays -= 1;
  }
  return day.toISODate();
}
