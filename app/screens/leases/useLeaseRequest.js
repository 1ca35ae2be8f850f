import { MIN_LEASE_TOTAL_MESSAGE, MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';
import { useCreateLeaseMutation } from '../../api/leases.js';
import { useBasketLines } from '../../stores/basketStore.js';
import { useFulfilment } from '../checkout/useFulfilment.js';

function findBasketProblem({ changes, totals }) {
  if (changes.length > 0) return changes[0].message;
  if (totals.total < MIN_LEASE_TOTAL_PENCE) return MIN_LEASE_TOTAL_MESSAGE;
}

/**
 * Prices and sends a lease request for `quote`, or without one the basket.
 * `totalPence` is undefined until the price is current. `basketProblem` says why the items cannot be leased.
 */
export function useLeaseRequest({ quote, replacesOrderId }) {
  const basketLines = useBasketLines();
  const fulfilment = useFulfilment({ quote });
  const mutation = useCreateLeaseMutation();
  const isSending = mutation.isPending || mutation.isSuccess;
  // A request whose response was lost may have emptied the basket or taken the quote. It must stay retryable.
  const isOutcomeUnknown = mutation.isError && !mutation.error.isRefusal;
  const sentLines = isSending || isOutcomeUnknown ? mutation.variables.lines : undefined;
  const lines = quote?.lines ?? sentLines ?? basketLines;

  const checkout = { ...(quote ? { quoteId: quote.id } : { lines }), ...fulfilment.request, replacesOrderId };
  const priceQuery = useBasketPriceQuery(checkout, { enabled: lines.length > 0 && !isSending });
  const isPriceCurrent = (priceQuery.isSuccess || isOutcomeUnknown) && !priceQuery.isPlaceholderData;
  const basket = isPriceCurrent ? priceQuery.data : undefined;
  const totalPence = basket?.totals.total;
  const basketProblem = basket && findBasketProblem(basket);

  const sendRequest = (application, onSuccess) =>
    mutation.mutate(
      { ...checkout, ...application, expectedTotalPence: totalPence },
      { onSuccess, onError: (error) => error.code === 'basket_changed' && priceQuery.refetch() },
    );
  const canSend = Boolean(basket) && !basketProblem && fulfilment.isComplete;
  return {
    lines,
    fulfilment,
    priceQuery,
    totalPence,
    basketProblem,
    mutation,
    isSending,
    canSend,
    sendRequest,
  };
}
