import { priceLines } from '@hobandhatch/domain/basketPricing.js';
import { calculateDelivery, estimateArrivalDate } from '@hobandhatch/domain/delivery.js';
import { calculateTotals } from '@hobandhatch/domain/money.js';
import { findAddress } from '../addresses/queries.js';
import { findDepot } from '../depots/queries.js';
import { ApiError, requireFound } from '../http/errors/ApiError.js';
import { getSettings } from '../settings/queries.js';
import { WAREHOUSE_ID } from '../stock/queries.js';
import { listPricingProducts } from './queries.js';

async function findDestination(database, user, { fulfilment, addressId, depotId }) {
  if (fulfilment === 'collect' && depotId) {
    return { depot: requireFound(await findDepot(database, depotId), { depotId }) };
  }
  if (fulfilment === 'delivery' && addressId) {
    return {
      deliveryAddress: requireFound(user && (await findAddress(database, user.id, addressId)), { addressId }),
    };
  }
  return {};
}

async function priceDelivery({ clock }, database, lines, postcode) {
  const { delivery: deliverySettings } = await getSettings(database, ['delivery']);
  const { transitDays, ...delivery } = calculateDelivery(deliverySettings, lines, postcode);
  if (delivery.chargePence === null) {
    if (postcode) throw new ApiError('delivery_by_quote', { postcode, ...delivery });
    return delivery;
  }
  const estimatedArrivalDate = estimateArrivalDate(deliverySettings, {
    lines,
    transitDays,
    now: clock.now(),
  });
  return { ...delivery, estimatedArrivalDate };
}

/**
 * Prices `basket` at current prices and stock for `user`, who is undefined for a guest.
 * Returns `{ lines, changes, totals, delivery, deliveryAddress?, depot? }`. Unpriced lines are not in the totals.
 */
export async function priceBasket(context, database, user, basket) {
  const destination = await findDestination(database, user, basket);
  const products = await listPricingProducts(database, {
    productIds: basket.lines.map((line) => line.productId),
    locationId: destination.depot?.id ?? WAREHOUSE_ID,
    replacesOrderId: basket.replacesOrderId,
    userId: user?.id,
  });
  const { lines, changes } = priceLines(basket.lines, products, basket.fulfilment);
  const pricedLines = lines.filter((line) => line.unitExVatPence !== null);
  const delivery =
    basket.fulfilment === 'delivery'
      ? await priceDelivery(context, database, pricedLines, destination.deliveryAddress?.postcode)
      : null;
  return {
    lines,
    changes,
    totals: calculateTotals(pricedLines, delivery?.chargePence ?? 0),
    delivery,
    ...destination,
  };
}
