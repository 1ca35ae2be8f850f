import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';
import { buildOrderRequest, buildPriceRequest } from '../../purchase/checkoutRequest.js';
import { acknowledgeSiteWarnings } from './CheckoutSiteWarnings.js';
import { useFulfilment } from './fulfilment/useFulfilment.js';
import { confirmSecondPurchase } from './UnresolvedOrders.js';

/** Describes what the customer must change before this checkout can be ordered, if anything. */
function describeRequirement(fulfilment, { isDeliveryByQuote, hasChanges }) {
  if (!fulfilment.addressesQuery.data) return undefined;
  if (!fulfilment.isComplete)
    return `We need your ${fulfilment.isCollection ? 'billing' : 'delivery'} address first`;
  if (isDeliveryByQuote) return 'This address needs a quote first';
  if (hasChanges) return 'Check what has changed in your order';
}

/**
 * Prices `source`, from `useCheckoutSource`, for the checkout or the lease form. `basket` is absent until the price
 * is current. With `allowsStalePrice`, it is the last price also when that could not be refreshed.
 * `confirmOrder()` asks what has to be asked, and resolves to the fields of the request, or to null.
 */
export function usePricedCheckout(source, { isEnabled, allowsStalePrice }) {
  const { ordersQuery } = source;
  const fulfilment = useFulfilment(source);
  const enabled = isEnabled && Boolean(ordersQuery.data && fulfilment.addressesQuery.data);
  const priceQuery = useBasketPriceQuery(buildPriceRequest(source, fulfilment), { enabled });
  const isCurrent = (priceQuery.isSuccess || allowsStalePrice) && !priceQuery.isPlaceholderData;
  const basket = isCurrent ? priceQuery.data : undefined;
  const hasChanges = basket?.changes.length > 0;
  const isDeliveryByQuote = priceQuery.error?.code === 'delivery_by_quote';
  return {
    source,
    fulfilment,
    priceQuery,
    basket,
    hasChanges,
    isDeliveryByQuote,
    failedQuery: [ordersQuery, !isDeliveryByQuote && priceQuery].find((query) => query.isError),
    isPricing: !basket && (priceQuery.isFetching || ordersQuery.isLoading),
    requirement: describeRequirement(fulfilment, { isDeliveryByQuote, hasChanges }),
    isOrderable: Boolean(basket) && !hasChanges && fulfilment.isComplete,
    async confirmOrder() {
      const isConfirmed =
        (await confirmSecondPurchase(source)) && (await acknowledgeSiteWarnings(source, basket));
      return isConfirmed ? buildOrderRequest(source, fulfilment, basket) : null;
    },
  };
}
