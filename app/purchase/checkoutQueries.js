import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccountQuery } from '../api/accountQueries.js';
import { api } from '../api/client.js';
import { useServices } from '../services/useServices.js';
import { hasUnresolvedPayment, readCheckoutOrders } from './draftOrder.js';
import { refreshPurchaseState } from './startPurchaseSync.js';

/** How often a screen looks for changes made on another device or by a provider. */
export const REMOTE_POLL_INTERVAL_MS = 15_000;

/** Syncs the basket store while the screen is focused. `data` is true once a sync has succeeded. */
export function useBasketSyncQuery() {
  return useAccountQuery({
    queryKey: ['basketSync'],
    queryFn: () => refreshPurchaseState().then(() => true),
    staleTime: 0,
    refetchInterval: REMOTE_POLL_INTERVAL_MS,
  });
}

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

/** `data` is `{ order, unpaidOrders }` for `source`, a `{ sourceId, orderId? }`. */
export function useCheckoutOrdersQuery(source, options) {
  return useAccountQuery({
    queryKey: ['checkout', source.sourceId],
    queryFn: () => readCheckoutOrders(source),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.unpaidOrders.some(hasUnresolvedPayment)) && REMOTE_POLL_INTERVAL_MS,
    // The app regains focus when a provider's page closes, and the running purchase reads that result itself.
    refetchOnWindowFocus: false,
    ...options,
  });
}
