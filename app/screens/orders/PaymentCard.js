import { INVOICE_KIND_LABELS } from '@hobandhatch/domain/orders/invoices.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { OrderTotals } from '../checkout/OrderDetails.js';

function RefundNotice({ refund: { status, amountPence, completedAt } }) {
  const amount = formatPence(amountPence);
  if (status !== 'succeeded') {
    return <Notice title={`Refunding ${amount}`} message="We'll email you once it has been sent." />;
  }
  const message = `Sent on ${formatDate(completedAt)}. Allow a few working days for it to show on your statement.`;
  return <Notice tone="success" title={`Refunded ${amount}`} message={message} />;
}

export function PaymentCard({ order }) {
  const { navigate } = useNavigation();
  const { poNumber, refunds, invoices, leaseId, quoteId } = order;
  return (
    <Card title="Payment">
      <OrderTotals order={order} />
      <DetailRow label="Ordered" value={formatDate(order.createdAt)} />
      <DetailRow label="Method" value={describeOrderPayment(order)} />
      {Boolean(poNumber) && <DetailRow label="PO number" value={poNumber} />}
      {refunds.map((refund) => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      {invoices.map(({ kind, number, totalPence, url }) => (
        <MenuRow
          key={number}
          icon="document-text-outline"
          label={INVOICE_KIND_LABELS[kind]}
          description={`${number} · ${formatPence(totalPence)}`}
          onPress={() => navigate('Document', { title: number, url })}
        />
      ))}
      {Boolean(leaseId) && (
        <MenuRow
          icon="calendar-outline"
          label="Lease request"
          onPress={() => navigate('Lease', { leaseId })}
        />
      )}
      {Boolean(quoteId) && (
        <MenuRow
          icon="pricetag-outline"
          label="Original quote"
          onPress={() => navigate('Quote', { quoteId })}
        />
      )}
    </Card>
  );
}
