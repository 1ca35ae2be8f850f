import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { hasCommonProduct } from '@hobandhatch/domain/sales/basketEdits.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice.js';
import { showPrompt } from '../../stores/feedbackStore.js';

function describeUnresolvedOrder(order) {
  return `The payment of ${formatPence(order.totals.total)} for order ${order.number} hasn't finished.`;
}

/** Resolves to whether `lines` may be bought. It asks only when one of `unresolvedOrders` has one of their products. */
export async function confirmSecondPurchase({ unresolvedOrders, lines }) {
  const similarOrders = unresolvedOrders.filter((order) => hasCommonProduct(order.lines, lines));
  if (similarOrders.length === 0) return true;
  return showPrompt({
    icon: 'time-outline',
    tone: 'warning',
    title: 'Start a second purchase?',
    message: `${similarOrders.map(describeUnresolvedOrder).join(' ')} If you carry on, you could pay for both.`,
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
      message={`${describeUnresolvedOrder(order)} A new order leaves its items out.`}
      actions={[{ label: 'Check that payment', onPress: () => openPayment(order) }]}
    />
  ));
}
