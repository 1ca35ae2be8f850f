import { INVOICE_KIND_LABELS } from '@hobandhatch/domain/orders/invoices.js';
import { canRecordPayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { OrderTotals } from '../checkout/OrderDetails.js';

function RefundNotice({ refund: { status, amountPence, reason, completedAt } }) {
  const isSent = status === 'succeeded';
  const title = `${isSent ? 'Refunded' : 'Refunding'} ${formatPence(amountPence)}`;
  return (
    <Notice isPlain tone={isSent ? 'success' : 'info'} title={title}>
      {Boolean(reason) && <Text>{reason}</Text>}
      <Text variant="caption" color="secondary">
        {isSent
          ? `Sent on ${formatDate(completedAt)}. Allow a few working days for it to show on your statement.`
          : "We'll email you once it has been sent."}
      </Text>
    </Notice>
  );
}

function describeInvoicePayment(order) {
  if (order.paidOn) return `Paid on ${formatDate(order.paidOn)}`;
  const duePence = order.invoices.reduce(
    (pence, { kind, totalPence }) => pence + (kind === 'invoice' ? totalPence : -totalPence),
    0,
  );
  return canRecordPayment(order) && duePence > 0 && `${formatPence(duePence)} to pay`;
}

function PaymentDetails({ order }) {
  const details = {
    Ordered: formatDate(order.createdAt),
    Method: describeOrderPayment(order),
    'PO number': order.poNumber,
    'Your reference': order.customerReference,
    Invoice: describeInvoicePayment(order),
    'Returned by your payment provider': order.reversedPence && formatPence(order.reversedPence),
  };
  return Object.entries(details)
    .filter(([, value]) => value)
    .map(([label, value]) => <DetailRow key={label} label={label} value={value} />);
}

export function PaymentCard({ order }) {
  const { navigate } = useNavigation();
  const { refunds, invoices, leaseId, quoteId } = order;
  return (
    <Card title="Payment">
      <OrderTotals order={order} />
      <PaymentDetails order={order} />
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
