import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { hasUnresolvedPayment, isAwaitingProvider, isOrderPlaced } from '../../purchase/draftOrder.js';
import { finishPurchase } from '../../purchase/finishPurchase.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { usePurchase } from '../../purchase/usePurchase.js';
import { getSource, markOrderReported, useCheckoutStore } from '../../stores/checkoutStore.js';
import { showWaitToast } from '../../stores/feedbackStore.js';
import { CheckoutForm } from './CheckoutForm.js';
import { CheckoutSourceScreen } from './CheckoutSourceScreen.js';
import { FailureNotice } from './payment/FailureNotice.js';
import { PasswordSheet } from './payment/PasswordSheet.js';
import { usePaymentSelection } from './payment/usePaymentChoice.js';
import { PaymentProgress } from './PaymentProgress.js';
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

function CheckoutContent({ source, purchase }) {
  const selection = usePaymentSelection();
  const hasUnreportedPayment = useCheckoutStore(
    ({ drafts, unreportedOrderId }) => drafts[source.sourceId]?.orderId === unreportedOrderId,
  );
  const { order, ordersQuery, mutation, step } = purchase;
  const hasLines = source.lines.length > 0;
  // The basket can sync after the server has taken the payment, and before its response arrives.
  const isOutcomeUnknown = step
    ? step !== 'submitting' || !hasLines
    : hasUnreportedPayment && !ordersQuery.data;
  if (isOutcomeUnknown || isOrderPlaced(order) || hasUnresolvedPayment(order)) {
    const canOrderSeparately = hasLines && !source.quoteId && !source.params.orderId;
    return (
      <PaymentProgress
        purchase={purchase}
        onStartSeparateOrder={canOrderSeparately && purchase.detachOrder}
      />
    );
  }
  const title = source.params.orderId ? 'Pay for your order' : 'Checkout';
  return (
    <CheckoutSourceScreen title={title} source={source} notice={<FailureNotice error={mutation.error} />}>
      <CheckoutForm title={title} source={source} purchase={purchase} selection={selection} />
    </CheckoutSourceScreen>
  );
}

/** Checks out the source that its route parameters name, as `useCheckoutSource` describes them. */
export function CheckoutScreen({ navigation, route }) {
  const source = useCheckoutSource(route.params);
  const purchase = usePurchase(getSource(source.params));
  usePreventRemove(purchase.mutation.isPending, () =>
    showWaitToast('Please wait while we finish your order'),
  );
  useReportResult(navigation, purchase);
  return (
    <>
      <CheckoutContent source={source} purchase={purchase} />
      {purchase.passwordRequest && <PasswordSheet {...purchase.passwordRequest} />}
    </>
  );
}
