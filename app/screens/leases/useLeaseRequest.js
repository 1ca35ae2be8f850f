import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { useState } from 'react';
import { useCreateLeaseMutation } from '../../api/leases.js';
import { consumeOrderSource } from '../../purchase/finishPurchase.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { refreshAfterRefusal } from '../../purchase/usePurchase.js';
import { usePricedCheckout } from '../checkout/usePricedCheckout.js';

/** Prices and sends a lease request for the source that the route parameters `params` name. */
export function useLeaseRequest(params) {
  const currentSource = useCheckoutSource(params);
  const [sentSource, setSentSource] = useState(null);
  const mutation = useCreateLeaseMutation({
    onSuccess: ({ lines, quoteId }) =>
      consumeOrderSource({ lines, quoteId, isBuyNow: currentSource.isBuyNow }),
    onError: refreshAfterRefusal,
  });
  const isSending = mutation.isPending || mutation.isSuccess;
  // A request whose response was lost may have emptied the basket or taken the quote. It must stay retryable.
  const isOutcomeUnknown = mutation.isError && !mutation.error.isRefusal;
  const retriedSource = isOutcomeUnknown ? { ...sentSource, choice: currentSource.choice } : currentSource;
  const source = (isSending && sentSource) || retriedSource;
  const checkout = usePricedCheckout(source, {
    isEnabled: source.lines.length > 0 && !isSending,
    allowsStalePrice: isOutcomeUnknown,
  });

  async function sendRequest(application, onSuccess) {
    const request = await checkout.confirmOrder();
    if (!request) return;
    setSentSource(source);
    mutation.mutate({ ...request, ...application }, { onSuccess });
  }
  return {
    checkout,
    mutation,
    isSending,
    isBelowMinimum: checkout.basket?.totals.total < MIN_LEASE_TOTAL_PENCE,
    sendRequest,
  };
}
