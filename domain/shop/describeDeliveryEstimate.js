import { toUkTime } from '../platform/ukTime.js';
import { addDays, getUkClock } from './calendar.js';
import { calculateDelivery, estimateArrivalDate, findCutoffDate } from './delivery.js';

const HOUR_NAMES = { 0: 'midnight', 12: 'midday', 24: 'midnight' };

export function formatDeliveryDate(date) {
  return toUkTime(date).toFormat('EEE d MMM');
}

function describeCutoff(deliverySettings, now) {
  const { cutoffHour } = deliverySettings;
  const time = HOUR_NAMES[cutoffHour] ?? `${cutoffHour % 12} ${cutoffHour < 12 ? 'am' : 'pm'}`;
  // Hour 0 is the midnight that ends the previous day.
  const date = addDays(findCutoffDate(deliverySettings, now), cutoffHour === 0 ? -1 : 0);
  const today = getUkClock(now).date;
  if (date === today) return time;
  return `${time} ${date === addDays(today, 1) ? 'tomorrow' : formatDeliveryDate(date)}`;
}

/**
 * Returns text such as "Delivery Tue 12 Jan, order by 2 pm" for `lines`, or null where delivery is by quote.
 * Without `postcode` it is for the default zone.
 */
export function describeDeliveryEstimate(deliverySettings, { lines, postcode, now }) {
  const { transitDays } = calculateDelivery(deliverySettings, lines, postcode);
  const arrivalDate = estimateArrivalDate(deliverySettings, { lines, transitDays, now });
  if (!arrivalDate) return null;
  return `Delivery ${formatDeliveryDate(arrivalDate)}, order by ${describeCutoff(deliverySettings, now)}`;
}
