import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../hooks/useServices.js';
import { deleteDraft } from '../stores/checkoutStore.js';
import { getAccountQueryKey, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { hasUnresolvedPayment, isOrderPlaced, readCheckoutOrders } from './purchase/draftOrder.js';
import { PURCHASE_MUTATION_KEY, recoverDrafts } from './purchase/finishPurchase.js';
import { cancelAttempt, completeAttempt } from './purchase/payOrder.js';
import { submitPurchase } from './purchase/submitPurchase.js';
import { queryClient } from './queryClient.js';

const POLL_INTERVAL_MS = 3000;
const APPLICATION_POLL_INTERVAL_MS = 10_000;

/** Prices `basket`, the body of POST /basket/price. The previous result stands in while the next one loads. */
export function useBasketPriceQuery(basket, { enabled }) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['basketPrice', basket],
    queryFn: ({ signal }) => api.post('/basket/price', basket, { signal }),
    enabled: enabled && isFocused,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

/** `data` is `[{ method, ...clientOptions }]` for the methods that both the server and this device support. */
export function usePaymentMethodsQuery() {
  const { applePay } = useServices();
  return useQuery({
    queryKey: ['paymentMethods'],
    async queryFn({ signal }) {
      const { items } = await api.get('/payment-methods', { signal });
      const applePayItem = items.find(({ method }) => method === 'applePay');
      const hasApplePay = applePayItem && (await applePay.checkAvailability(applePayItem).catch(() => false));
      return items.filter((item) => item !== applePayItem || hasApplePay);
    },
  });
}

function getPollInterval({ state }) {
  if (state.status === 'error') return !state.error.isRefusal && POLL_INTERVAL_MS;
  const order = state.data?.order;
  if (!hasUnresolvedPayment(order)) return false;
  return order.latestPaymentAttempt.isApplicationOpen ? APPLICATION_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** `data` is `{ order, unpaidOrders }` for `source`, a `{ sourceId, orderId? }`. It polls an unresolved payment. */
export function useCheckoutOrdersQuery(source, { shouldPoll = false } = {}) {
  return useAccountQuery({
    queryKey: ['checkout', source.sourceId],
    queryFn: () => readCheckoutOrders(source),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: shouldPoll && getPollInterval,
    refetchOnWindowFocus: shouldPoll,
  });
}

/**
 * Runs the purchase of `source`. After any result but success, it forgets the order and reads it again, so
 * `ordersQuery.data` is absent for as long as the outcome is unknown.
 * `step` is null, 'submitting', 'awaitingCustomer' or 'confirming'.
 */
export function usePurchase(source) {
  const { applePay } = useServices();
  const [step, onStep] = useState(null);
  const queryKey = getAccountQueryKey(['checkout', source.sourceId]);
  const mutation = useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: ({ operation }) => operation(),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSettled: (result) =>
      isOrderPlaced(result?.order)
        ? queryClient.setQueryData(queryKey, { order: result.order, unpaidOrders: [] })
        : queryClient.resetQueries({ queryKey }),
  });
  // A purchase from a checkout screen that has been closed may still be running.
  const backgroundStep = useIsMutating({ mutationKey: PURCHASE_MUTATION_KEY }) ? 'submitting' : null;
  const ordersQuery = useCheckoutOrdersQuery(source, { shouldPoll: !mutation.isPending });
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
    /** `purchase` holds the fields of a payment and, unless an existing order is being paid, `checkout`. */
    submit: (purchase) =>
      runOperation(() =>
        submitPurchase({ ...purchase, sourceId: source.sourceId, draftOrder: order, applePay, onStep }),
      ),
    reopenPaymentPage: () =>
      runOperation(() => completeAttempt(order, order.latestPaymentAttempt.actionUrl, onStep)),
    cancelPayment: () => runOperation(() => cancelAttempt(order)),
    /** Leaves the order to its unresolved payment, so that the source can be bought separately. */
    detachOrder() {
      deleteDraft(source.sourceId);
      mutation.reset();
      queryClient.resetQueries({ queryKey });
    },
  };
}
