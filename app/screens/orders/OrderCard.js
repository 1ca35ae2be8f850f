import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { RequestCard } from '../customerRequests/RequestCard.js';
import { getStatusAppearance } from './statusWording.js';

export function OrderCard({ order, onPress }) {
  return (
    <RequestCard
      title={order.number}
      totalPence={order.totals.total}
      status={getStatusAppearance(order)}
      caption={formatDate(order.createdAt)}
      lines={order.lines}
      onPress={onPress}
    />
  );
}
