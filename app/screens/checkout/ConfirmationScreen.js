import { getOrderStatusLabel } from '@hobandhatch/domain/orders/orderStatus.js';
import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { useOrderQuery } from '../../api/orders.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Notice } from '../../components/Notice.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { isOrderPlaced } from '../../purchase/draftOrder.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { useUser } from '../../stores/sessionStore.js';
import { createStyles } from '../../theme/theme.js';
import { createDirectionsAction } from '../collection/createDirectionsAction.js';
import { ItemsCard } from './ItemsCard.js';
import { OrderDetailRows, OrderTotals } from './OrderDetails.js';

function describeOutcome(order, user) {
  // A link can open this screen for any order, and only the server's status may confirm one.
  if (!isOrderPlaced(order)) return { icon: 'alert', tone: 'warning', title: getOrderStatusLabel(order) };
  if (order.status === 'pending') {
    return { title: getOrderStatusLabel(order), message: "We'll check it and email you what happens next." };
  }
  return { title: 'Order confirmed', message: `We're emailing your confirmation to ${user?.email}.` };
}

function CollectionNotice({ depot }) {
  return (
    <Notice
      icon="storefront-outline"
      title="We'll email you when it's ready"
      message={['Bring your order number.', ...depot.openingHours].join('\n')}
      actions={[createDirectionsAction(depot)]}
    />
  );
}

export function ConfirmationScreen({ navigation, route }) {
  const styles = useStyles();
  const user = useUser();
  const { orderId } = route.params;
  const footer = (
    <Row gap="sm" isWrapping>
      <Button
        label="View order"
        variant="outline"
        onPress={() => navigation.popTo('Order', { orderId })}
        style={styles.action}
      />
      <Button label="Keep shopping" onPress={() => navigateToTab('Home')} style={styles.action} />
    </Row>
  );
  return (
    <QueryScreen title="Your order" query={useOrderQuery(orderId)}>
      {(order) => (
        <Screen
          title={isOrderPlaced(order) ? 'Thank you' : 'Your order'}
          sidebar={
            <Card title="Summary">
              <OrderTotals order={order} />
            </Card>
          }
          footer={footer}
        >
          <Receipt {...describeOutcome(order, user)} amount={formatPence(order.totals.total)}>
            <OrderDetailRows order={order} />
            <DetailRow label="Payment" value={describeOrderPayment(order)} />
            {Boolean(order.poNumber) && <DetailRow label="PO number" value={order.poNumber} />}
            {Boolean(order.customerReference) && (
              <DetailRow label="Your reference" value={order.customerReference} />
            )}
            {order.depot && isOrderPlaced(order) && <CollectionNotice depot={order.depot} />}
          </Receipt>
          <ItemsCard lines={order.lines} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const useStyles = createStyles(() => ({ action: { flexGrow: 1 } }));
