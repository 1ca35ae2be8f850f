import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { Text } from '../../components/Text.js';
import { RequestCard } from '../customerRequests/RequestCard.js';
import { getStatusAppearance } from './statusWording.js';

/** Names what a search can match beside the number and items. */
function describeOrderReferences(order) {
  const { depot, deliveryAddress, poNumber, customerReference } = order;
  const destination = depot ? `${depot.name} depot` : getSiteName(deliveryAddress);
  return [destination, poNumber ?? describeOrderPayment(order), customerReference]
    .filter(Boolean)
    .join(' · ');
}

export function OrderCard({ order, onPress }) {
  return (
    <RequestCard
      title={order.number}
      totalPence={order.totals.total}
      status={getStatusAppearance(order)}
      caption={formatDate(order.createdAt)}
      lines={listRemainingLines(order.lines)}
      onPress={onPress}
    >
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {describeOrderReferences(order)}
      </Text>
    </RequestCard>
  );
}
