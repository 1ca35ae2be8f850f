import { useEffect } from 'react';
import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';
import { navigateToTab } from '../../services/rootNavigation.js';

/** Describes what the customer must change before this checkout can be paid, if anything. */
function describeRequirement(fulfilment, { isDeliveryByQuote, hasChanges }) {
  if (!fulfilment.addressesQuery.data) return undefined;
  if (!fulfilment.isComplete)
    return `We need your ${fulfilment.isCollection ? 'billing' : 'delivery'} address first`;
  if (isDeliveryByQuote) return 'This address needs a quote first';
  if (hasChanges) return "Some items aren't available";
}

/** Prices the checkout, and returns to the basket, where they are marked, when its lines have changed. */
export function usePricedCheckout(source, fulfilment, purchase) {
  const { quoteId, lines, replacesOrderId } = source;
  const request = { ...(quoteId ? { quoteId } : { lines }), ...fulfilment.request, replacesOrderId };
  const enabled = Boolean(fulfilment.addressesQuery.data && purchase.ordersQuery.data && !purchase.step);
  const priceQuery = useBasketPriceQuery(request, { enabled });
  const isCurrent = priceQuery.isSuccess && !priceQuery.isPlaceholderData;
  const hasChanges = isCurrent && priceQuery.data.changes.length > 0;
  const isDeliveryByQuote = priceQuery.error?.code === 'delivery_by_quote';

  const shouldReturnToBasket = hasChanges && !quoteId && !priceQuery.isFetching;
  useEffect(() => {
    if (shouldReturnToBasket) navigateToTab('Basket');
  }, [shouldReturnToBasket]);
  return {
    request,
    priceQuery,
    // A total that could not be refreshed is not shown.
    totalPence: priceQuery.isError ? undefined : priceQuery.data?.totals.total,
    failedQuery: priceQuery.isError && !isDeliveryByQuote ? priceQuery : undefined,
    requirement: describeRequirement(fulfilment, { isDeliveryByQuote, hasChanges }),
    isPricing: !isCurrent && (priceQuery.isFetching || purchase.ordersQuery.isLoading),
    isPayable: isCurrent && !hasChanges && fulfilment.isComplete,
  };
}
