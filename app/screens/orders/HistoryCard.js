import { getHistoryLabel, listOrderHistory } from '@hobandhatch/domain/orders/amendments.js';
import { Card } from '../../components/Card.js';
import { StatusTimeline } from '../../components/StatusTimeline.js';

export function HistoryCard({ order }) {
  return (
    <Card title="History">
      <StatusTimeline
        events={listOrderHistory(order)}
        getLabel={(status) => getHistoryLabel(order, status)}
      />
    </Card>
  );
}
