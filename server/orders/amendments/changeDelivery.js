import { hasSameDeliveryDetails } from '@hobandhatch/domain/accounts/addresses.js';
import { isOutsideVatArea } from '@hobandhatch/domain/platform/postcodes.js';
import { formatWeekdayDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { isWorkingDay } from '@hobandhatch/domain/shop/calendar.js';
import { calculateDelivery, estimateArrivalDate } from '@hobandhatch/domain/shop/delivery.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { getSettings } from '../../shop/settings/queries.js';
import { updateDelivery } from '../amendmentQueries.js';
import { describeArrival, describeSite } from '../emailParagraphs.js';
import { announceAmendment, assertAmendable } from './announceAmendment.js';

const MAX_POSTPONEMENT_MONTHS = 12;

function assertDeliveryAmendable(order) {
  assertAmendable(order);
  if (!order.deliveryAddress) throw new ApiError('order_not_for_delivery', { fulfilment: order.fulfilment });
}

/** Sets the day on which the locked `order` is to arrive. `deliveryDate` is an ISO date. */
export async function changeDeliveryDate(context, transaction, order, { deliveryDate, staffId }) {
  assertDeliveryAmendable(order);
  if (deliveryDate === order.estimatedArrivalDate) throw new ApiError('order_unchanged');
  const { delivery: deliverySettings } = await getSettings(transaction, ['delivery']);
  const today = toUkTime(context.clock.now());
  const lastDate = today.plus({ months: MAX_POSTPONEMENT_MONTHS }).toISODate();
  const isInRange = deliveryDate > today.toISODate() && deliveryDate <= lastDate;
  if (!isInRange || !isWorkingDay(deliverySettings, deliveryDate)) {
    throw new ApiError('delivery_day_not_possible', { deliveryDate, maxMonths: MAX_POSTPONEMENT_MONTHS });
  }

  const dates = { estimatedArrivalDate: deliveryDate, requestedDeliveryDate: deliveryDate };
  await updateDelivery(transaction, { ...order, ...dates });
  const description = `Your delivery day is now ${formatWeekdayDate(deliveryDate)}.`;
  await announceAmendment(context, transaction, order, { kind: 'deliveryDate', description, staffId });
}

/**
 * Returns the delivery of `order` to `postcode`, or throws when its charge or VAT would differ.
 * Both postcodes are priced today, because the tariffs may have changed, or the charge may have been quoted.
 */
function getEquivalentDelivery(deliverySettings, { lines, deliveryAddress }, postcode) {
  if (isOutsideVatArea(postcode) !== isOutsideVatArea(deliveryAddress.postcode)) {
    throw new ApiError('address_changes_vat', { postcode });
  }
  const delivery = calculateDelivery(deliverySettings, lines, postcode);
  const { chargePence } = calculateDelivery(deliverySettings, lines, deliveryAddress.postcode);
  if (delivery.chargePence === null || delivery.chargePence !== chargePence) {
    throw new ApiError('address_changes_charge', { postcode });
  }
  return delivery;
}

/** Returns the dates of `order` that change when it goes to `postcode`, which may take longer to reach. */
async function rescheduleDelivery({ clock }, transaction, order, postcode) {
  if (postcode === order.deliveryAddress.postcode) return {};
  const { delivery: deliverySettings } = await getSettings(transaction, ['delivery']);
  const { transitDays } = getEquivalentDelivery(deliverySettings, order, postcode);
  const earliestDate = estimateArrivalDate(deliverySettings, { lines: [], transitDays, now: clock.now() });
  const isDelayed = order.estimatedArrivalDate && earliestDate > order.estimatedArrivalDate;
  return isDelayed ? { estimatedArrivalDate: earliestDate, requestedDeliveryDate: null } : {};
}

/** Replaces the fields in `address` on the locked `order`. Its invoice and the customer's saved site are unchanged. */
export async function changeDeliveryAddress(context, transaction, order, { address, staffId }) {
  assertDeliveryAmendable(order);
  const deliveryAddress = { ...order.deliveryAddress, ...address };
  const hasSameName = (deliveryAddress.name ?? null) === (order.deliveryAddress.name ?? null);
  if (hasSameName && hasSameDeliveryDetails(deliveryAddress, order.deliveryAddress)) {
    throw new ApiError('order_unchanged');
  }
  const dates = await rescheduleDelivery(context, transaction, order, address.postcode);
  const amendedOrder = { ...order, ...dates, deliveryAddress };
  await updateDelivery(transaction, amendedOrder);

  const { contactName, phone, instructions } = deliveryAddress;
  const sentences = [
    `We'll deliver your order to ${describeSite(deliveryAddress)}.`,
    `Contact: ${contactName}, ${phone}`,
    instructions && `Delivery instructions: ${instructions}`,
    describeArrival(amendedOrder),
  ];
  const description = sentences.filter(Boolean).join('\n');
  await announceAmendment(context, transaction, order, { kind: 'deliveryAddress', description, staffId });
}
