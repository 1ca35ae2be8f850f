import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice.js';
import { showPrompt } from '../../stores/feedbackStore.js';

function describeUnresolvedOrder(order) {
  return `The payment of ${formatPence(order.totals.total)} for order ${order.number} hasn't finished.`;
}

/** Resolves to whether a new purchase may start. It asks only when there are `unresolvedOrders`. */
export async function confirmSecondPurchase(unresolvedOrders) {
  if (unresolvedOrders.length === 0) return true;
  return showPrompt({
    icon: 'time-outline',
    tone: 'warning',
    title: 'Start a second purchase?',
    message: `${unresolvedOrders.map(describeUnresolvedOrder).join(' ')} If you carry on, you could pay for both.`,
    confirmLabel: 'Yes, this is a separate order',
    cancelLabel: 'Not now',
  });
}

export function UnresolvedOrders({ orders }) {
  const navigation = useNavigation();
  const openPayment = (order) => navigation.dispatch(StackActions.push('Checkout', { orderId: order.id }));
  return orders.map((order) => (
    <Notice
      key={order.id}
      tone="warning"
      icon="time-outline"
      title="A payment is in progress"
      message={describeUnresolvedOrder(order)}
      actions={[{ label: 'Check that payment', onPress: () => openPayment(order) }]}
    />
  ));
}
