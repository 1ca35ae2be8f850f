import { useNavigation } from '@react-navigation/native';
import { hasUnresolvedPayment } from '../../purchase/draftOrder.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { OrderDetailRows, OrderTotals } from './OrderDetails.js';
import { PayFooter } from './payment/PayFooter.js';
import { PaymentSection } from './payment/PaymentSection.js';
import { usePaymentChoice } from './payment/usePaymentChoice.js';
import { confirmSecondPurchase, UnresolvedOrders } from './UnresolvedOrders.js';

const TITLE = 'Pay for your order';

function PendingOrderForm({ purchase, selection, unresolvedOrders }) {
  const { order } = purchase;
  const totalPence = order.totals.total;
  const choice = usePaymentChoice(selection, { totalPence, isOnlineOnly: true });
  const submitPayment = async () => {
    if (await confirmSecondPurchase(unresolvedOrders)) purchase.submitPurchase(choice.payment);
  };
  return (
    <CheckoutLayout
      title={TITLE}
      lines={order.lines}
      isLocked={Boolean(purchase.step)}
      summary={<OrderTotals order={order} />}
      footer={
        <PayFooter purchase={purchase} choice={choice} totalPence={totalPence} onPress={submitPayment} />
      }
    >
      <UnresolvedOrders orders={unresolvedOrders} />
      <Card>
        <OrderDetailRows order={order} />
      </Card>
      <PaymentSection choice={choice} />
    </CheckoutLayout>
  );
}

function UnpayableOrder() {
  const navigation = useNavigation();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="receipt-outline"
        title="This order can't be paid"
        message="It has been cancelled, or it belongs to another account."
        action={{ label: 'See your orders', onPress: () => navigation.popTo('Orders') }}
      />
    </Screen>
  );
}

/** Pays an existing order, whose lines, fulfilment and total are fixed. */
export function PendingOrderCheckout(props) {
  return (
    <QueryScreen title={TITLE} query={props.purchase.ordersQuery}>
      {({ order, unpaidOrders }) =>
        order?.status === 'pending' ? (
          <PendingOrderForm {...props} unresolvedOrders={unpaidOrders.filter(hasUnresolvedPayment)} />
        ) : (
          <UnpayableOrder />
        )
      }
    </QueryScreen>
  );
}
