import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { hasUnresolvedPayment, isAwaitingProvider, isOrderPlaced } from '../../purchase/draftOrder.js';
import { finishPurchase } from '../../purchase/finishPurchase.js';
import { usePurchase } from '../../purchase/usePurchase.js';
import { getSource, markOrderReported, useCheckoutStore } from '../../stores/checkoutStore.js';
import { showWaitToast } from '../../stores/feedbackStore.js';
import { NewOrderCheckout } from './NewOrderCheckout.js';
import { PaymentProgress } from './PaymentProgress.js';
import { usePaymentSelection } from './payment/usePaymentChoice.js';
import { PendingOrderCheckout } from './PendingOrderCheckout.js';
import { replaceCheckout } from './replaceCheckout.js';

/** Opens the confirmation of a placed order, and records that any other result is on screen. */
function useReportResult(navigation, { order, step }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || step || !order) return;
    if (isOrderPlaced(order)) {
      finishPurchase(order);
      replaceCheckout(navigation, 'Confirmation', { orderId: order.id });
    } else if (!isAwaitingProvider(order)) {
      markOrderReported(order.id);
    }
  }, [isFocused, navigation, order, step]);
}

/** Checks out the basket or the quote `quoteId`, or pays the pending order `orderId`. */
export function CheckoutScreen({ navigation, route }) {
  const { quoteId, orderId } = route.params ?? {};
  const source = getSource({ quoteId, orderId });
  const purchase = usePurchase(source);
  const selection = usePaymentSelection();
  const hasUnreportedPayment = useCheckoutStore(
    ({ drafts, unreportedOrderId }) => drafts[source.sourceId]?.orderId === unreportedOrderId,
  );
  const { order, ordersQuery, mutation, step } = purchase;
  usePreventRemove(mutation.isPending, () => showWaitToast('Please wait while we finish your order'));
  useReportResult(navigation, purchase);

  const isOutcomeUnknown = step ? step !== 'submitting' : hasUnreportedPayment && !ordersQuery.data;
  if (isOutcomeUnknown || isOrderPlaced(order) || hasUnresolvedPayment(order)) {
    const isBasket = !quoteId && !orderId;
    return <PaymentProgress purchase={purchase} onStartSeparateOrder={isBasket && purchase.detachOrder} />;
  }
  return orderId ? (
    <PendingOrderCheckout purchase={purchase} selection={selection} />
  ) : (
    <NewOrderCheckout quoteId={quoteId} purchase={purchase} selection={selection} />
  );
}
