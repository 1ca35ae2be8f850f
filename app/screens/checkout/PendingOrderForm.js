import { Card } from '../../components/Card.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { OrderDetailRows, OrderTotals } from './OrderDetails.js';
import { PayFooter } from './PayFooter.js';
import { PaymentSection } from './PaymentSection.js';
import { confirmSecondPurchase, UnresolvedOrders } from './UnresolvedOrders.js';
import { usePaymentChoice } from './usePaymentChoice.js';

/** Pays an existing order, whose lines, fulfilment and total are fixed. */
export function PendingOrderForm({ purchase, selection, unresolvedOrders }) {
  const { order } = purchase;
  const totalPence = order.totals.total;
  const choice = usePaymentChoice(selection, { totalPence, isOnlineOnly: true });
  const submitPayment = async () => {
    if (await confirmSecondPurchase(unresolvedOrders)) purchase.submit(choice.payment);
  };
  return (
    <CheckoutLayout
      title="Pay for your order"
      lines={order.lines}
      isLocked={Boolean(purchase.step)}
      summary={<OrderTotals order={order} />}
      footer={
        <PayFooter
          purchase={purchase}
          payment={choice.payment}
          totalPence={totalPence}
          onPress={submitPayment}
        />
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
