import { getLineItemId } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { Fragment } from 'react';
import { useReviewedProductIdsQuery } from '../../api/reviews.js';
import { Card } from '../../components/Card.js';
import { Divider } from '../../components/Stack.js';
import { OrderLine } from './OrderLine.js';

export function ItemsCard({ order }) {
  const reviewedIds = useReviewedProductIdsQuery(order).data ?? [];
  return (
    <Card title="Items">
      {order.lines.map((line, index) => (
        <Fragment key={line.lineId}>
          {index > 0 && <Divider />}
          <OrderLine order={order} lineIndex={index} isReviewed={reviewedIds.includes(getLineItemId(line))} />
        </Fragment>
      ))}
    </Card>
  );
}
