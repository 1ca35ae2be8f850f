import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getAccountQueryKey, invalidateAccountQueries } from '../api/accountQueries.js';
import { refreshBasket } from '../api/basketSync.js';
import { invalidateCards } from '../api/cards.js';
import { queryClient } from '../api/queryClient.js';
import { useServices } from '../services/useServices.js';
import { deleteCheckoutDraft, useCheckoutStore } from '../stores/checkoutStore.js';
import { REMOTE_POLL_INTERVAL_MS, useCheckoutOrdersQuery } from './checkoutQueries.js';
import { hasUnresolvedPayment, isOrderPlaced } from './draftOrder.js';
import { cancelAttempt, completeAttempt } from './payOrder.js';
import { PURCHASE_MUTATION_KEY, recoverDrafts } from './recoverDrafts.js';
import { submitPurchase } from './submitPurchase.js';
import { usePasswordRequest } from './usePasswordRequest.js';

const PAYMENT_POLL_INTERVAL_MS = 3000;

function getPollInterval({ state }) {
  if (state.status === 'error') return !state.error.isRefusal && PAYMENT_POLL_INTERVAL_MS;
  const order = state.data?.order;
  if (!hasUnresolvedPayment(order)) return false;
  return order.latestPaymentAttempt.isApplicationOpen ? REMOTE_POLL_INTERVAL_MS : PAYMENT_POLL_INTERVAL_MS;
}

/** A decline can change a card. Any other refusal can mean that the basket, a price or an address has changed. */
export function refreshAfterRefusal(error) {
  if (!error.isRefusal) return undefined;
  if (error.code === 'payment_declined') return invalidateCards();
  refreshBasket();
  queryClient.invalidateQueries({ queryKey: ['basketPrice'] });
  invalidateAccountQueries([]);
}

/**
 * Runs the purchase of `source`. After any result but success, it clears the cached order and reads it again, so
 * `ordersQuery.data` is absent for as long as the outcome is unknown.
 * `step` is null, 'submitting', 'awaitingCustomer' or 'confirming'.
 * `wasInterrupted` when the screen opened on a payment whose end the customer had not seen.
 */
export function usePurchase(source) {
  const { applePay, deviceAuthentication } = useServices();
  const { passwordRequest, sendAuthenticated } = usePasswordRequest();
  const [step, onStep] = useState(null);
  const [interruptedOrderId] = useState(() => useCheckoutStore.getState().unreportedOrderId);
  const queryKey = getAccountQueryKey(['checkout', source.sourceId]);
  const mutation = useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: ({ operation }) => operation(),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onError: refreshAfterRefusal,
    onSettled: (result) =>
      isOrderPlaced(result?.order)
        ? queryClient.setQueryData(queryKey, { order: result.order, unpaidOrders: [] })
        : queryClient.resetQueries({ queryKey }),
  });
  // A purchase outlives its screen when the session expires.
  const backgroundStep = useIsMutating({ mutationKey: PURCHASE_MUTATION_KEY }) ? 'submitting' : null;
  const ordersQuery = useCheckoutOrdersQuery(source, {
    refetchInterval: !mutation.isPending && getPollInterval,
    refetchOnWindowFocus: !mutation.isPending,
  });
  const order = ordersQuery.data?.order;

  const runOperation = (operation) => {
    // A second tap can arrive before the button renders as busy.
    if (queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY })) return;
    onStep('submitting');
    mutation
      .mutateAsync({ operation, previousAttemptId: order?.latestPaymentAttempt?.id })
      .then(recoverDrafts, recoverDrafts);
  };
  return {
    ordersQuery,
    order,
    mutation,
    step: mutation.isPending ? step : backgroundStep,
    wasInterrupted: mutation.isIdle && order?.id === interruptedOrderId,
    passwordRequest,
    /** `purchase` holds `checkout` and the fields of a payment. */
    submitPurchase: (purchase) =>
      runOperation(() =>
        submitPurchase({
          ...purchase,
          ...source,
          draftOrder: order,
          applePay,
          deviceAuthentication,
          sendAuthenticated,
          onStep,
        }),
      ),
    reopenPaymentPage: () => runOperation(() => completeAttempt(order, order.latestPaymentAttempt, onStep)),
    cancelPayment: () => runOperation(() => cancelAttempt(order)),
    /** Leaves the order to its unresolved payment, so that the source can be bought separately. */
    detachOrder() {
      deleteCheckoutDraft(source.sourceId);
      mutation.reset();
      queryClient.resetQueries({ queryKey });
    },
  };
}
