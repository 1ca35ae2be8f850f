import {
  canCustomerCancelOrder,
  isAwaitingLeaseDecision,
  isAwaitingOnlinePayment,
  isOrderOpen,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { useNavigation } from '@react-navigation/native';
import { useCancelOrderMutation, useReadOrderMutation } from '../../api/orders.js';
import { Button } from '../../components/Button.js';
import { showError, showPrompt, showToast } from '../../stores/feedbackStore.js';
import { describeCancellationEffect } from './cancellationWording.js';

function getPaymentLabel({ totals, latestPaymentAttempt: attempt }) {
  if (!isAttemptUnresolved(attempt)) return `Continue to pay ${formatPence(totals.total)}`;
  return attempt.status === 'processing' ? 'Check payment' : 'Finish payment';
}

export function MainOrderAction({ order }) {
  const { navigate } = useNavigation();
  const { id: orderId, leaseId } = order;
  if (isAwaitingOnlinePayment(order)) {
    return (
      <Button
        label={getPaymentLabel(order)}
        requiresConnection
        onPress={() => navigate('Checkout', { orderId })}
      />
    );
  }
  if (isAwaitingLeaseDecision(order)) {
    return <Button label="View or withdraw request" onPress={() => navigate('Lease', { leaseId })} />;
  }
  return (
    <Button
      label="Reorder"
      icon="repeat-outline"
      variant={isOrderOpen(order) ? 'tinted' : 'primary'}
      requiresConnection
      onPress={() => navigate('Reorder', { orderId })}
    />
  );
}

function confirmCancellation(order) {
  return showPrompt({
    icon: 'close-circle-outline',
    tone: 'danger',
    title: 'Cancel this order?',
    message: describeCancellationEffect(order),
    confirmLabel: 'Cancel order',
    cancelLabel: 'Keep order',
  });
}

export function CancelOrderButton({ order, onCancelled }) {
  const readMutation = useReadOrderMutation(order.id);
  const cancelMutation = useCancelOrderMutation(order.id);
  if (!canCustomerCancelOrder(order)) return null;

  const cancelOrder = async () => {
    try {
      if (!(await confirmCancellation(await readMutation.mutateAsync()))) return;
      await cancelMutation.mutateAsync();
    } catch (error) {
      showError("We couldn't cancel your order", error);
      return;
    }
    showToast('Order cancelled');
    onCancelled();
  };
  return (
    <Button
      label="Cancel order"
      variant="danger"
      isBusy={readMutation.isPending || cancelMutation.isPending}
      requiresConnection
      onPress={cancelOrder}
    />
  );
}
