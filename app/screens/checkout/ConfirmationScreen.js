import { formatPence } from '@hobandhatch/domain/money.js';
import { useOrderQuery } from '../../api/orders.js';
import { DetailRow } from '../../components/DetailRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';

export function ConfirmationScreen({ route }) {
  return (
    <Screen title="Thank you">
      <QueryState query={useOrderQuery(route.params.orderId)}>
        {(order) => (
          <Receipt title="Order confirmed" amount={formatPence(order.totals.total)}>
            <DetailRow label="Order number" value={order.number} />
          </Receipt>
        )}
      </QueryState>
    </Screen>
  );
}
