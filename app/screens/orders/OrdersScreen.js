import { getOrderStatusLabel } from '@hobandhatch/domain/orderStatus.js';
import { useOrdersQuery } from '../../api/orders.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LineItemList } from '../../components/LineItem.js';
import { PagedList } from '../../components/PagedList.js';
import { Pill } from '../../components/Pill.js';
import { Screen } from '../../components/Screen.js';

export function OrdersScreen() {
  return (
    <Screen title="Orders" isScrollable={false}>
      <PagedList
        query={useOrdersQuery()}
        empty={<EmptyState icon="receipt-outline" title="No orders yet" />}
        renderItem={({ item: order }) => (
          <Card title={order.number} action={<Pill label={getOrderStatusLabel(order)} />}>
            <LineItemList lines={order.lines} />
          </Card>
        )}
      />
    </Screen>
  );
}
