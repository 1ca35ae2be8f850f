import { listDeliveryDates } from '@hobandhatch/domain/shop/delivery.js';
import { useShopQuery } from '../../../api/shop.js';

/**
 * Returns the `dates` on which the priced `delivery` of `source` can arrive, and the customer's `requestedDate`,
 * which `isUnavailable` once the earliest date has moved past it. `request` holds their fields for POST /orders.
 */
export function useDeliveryDay(source, delivery) {
  const deliverySettings = useShopQuery().data?.delivery;
  const earliestDate = delivery?.earliestArrivalDate ?? null;
  const dates = earliestDate && deliverySettings ? listDeliveryDates(deliverySettings, earliestDate) : [];
  const requestedDate = earliestDate && source.choice.requestedDeliveryDate;
  return {
    dates,
    earliestDate,
    requestedDate,
    isUnavailable: Boolean(requestedDate) && dates.length > 0 && !dates.includes(requestedDate),
    selectDate: (requestedDeliveryDate) => source.updateChoice({ requestedDeliveryDate }),
    request: requestedDate ? { requestedDeliveryDate: requestedDate } : { expectedArrivalDate: earliestDate },
  };
}
