import { useOrderQuery } from '../../api/orders.js';
import { useOrderFormsQuery } from '../../api/serviceForms.js';
import { QueryScreen } from '../../components/QueryState.js';
import { OrderChooser } from './OrderChooser.js';
import { ServiceFormEditor } from './ServiceFormEditor.js';

const TITLE = 'Return or claim';

function OrderFormsLoader({ order, initialKind }) {
  return (
    <QueryScreen title={TITLE} query={useOrderFormsQuery(order)}>
      {(orderForms) => (
        <ServiceFormEditor title={TITLE} order={order} {...orderForms} initialKind={initialKind} />
      )}
    </QueryScreen>
  );
}

function OrderLoader({ orderId, initialKind }) {
  return (
    <QueryScreen title={TITLE} query={useOrderQuery(orderId)}>
      {(order) => <OrderFormsLoader order={order} initialKind={initialKind} />}
    </QueryScreen>
  );
}

export function ServiceFormNewScreen({ navigation, route }) {
  const { orderId, kind } = route.params ?? {};
  if (orderId) return <OrderLoader key={`${orderId} ${kind}`} orderId={orderId} initialKind={kind} />;
  return <OrderChooser onSelectOrder={(order) => navigation.setParams({ orderId: order.id })} />;
}
