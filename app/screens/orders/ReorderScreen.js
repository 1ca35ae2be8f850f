import { calculateTotals, formatPence } from '@hobandhatch/domain/platform/money.js';
import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { OrderQueryScreen } from './OrderQueryScreen.js';
import { ReorderItemCard } from './ReorderItemCard.js';
import { useReorder } from './useReorder.js';

const TITLE = 'Reorder';

function ReorderTotals({ lines }) {
  const { subtotal, total } = calculateTotals(lines, 0);
  return (
    <Stack gap="xs">
      <DetailRow label="Subtotal ex VAT" value={formatPence(subtotal)} />
      <DetailRow label="Inc VAT" value={formatPence(total)} />
    </Stack>
  );
}

function ReorderForm({ order, pricedBasket }) {
  const { isTablet } = useLayout();
  const { items, selectedLines, addSelectedItems } = useReorder(order, pricedBasket);
  const totals = <ReorderTotals lines={selectedLines} />;
  const footer =
    selectedLines.length === 0 ? (
      <Button label="Go to basket" variant="tinted" onPress={() => navigateToTab('Basket')} />
    ) : (
      <>
        {!isTablet && totals}
        <Button label="Add to basket" onPress={addSelectedItems} />
      </>
    );
  return (
    <Screen title={TITLE} sidebar={isTablet && <Card title="Summary">{totals}</Card>} footer={footer}>
      <Text color="secondary">{`The items from ${order.number}, with the same options, at today's prices.`}</Text>
      {items.map((item) => (
        <ReorderItemCard key={item.lineId} item={item} />
      ))}
    </Screen>
  );
}

function PricedReorder({ order }) {
  return (
    <QueryScreen title={TITLE} query={useBasketPriceQuery({ lines: order.lines }, { enabled: true })}>
      {(pricedBasket) => <ReorderForm order={order} pricedBasket={pricedBasket} />}
    </QueryScreen>
  );
}

export function ReorderScreen({ route }) {
  return (
    <OrderQueryScreen title={TITLE} orderId={route.params.orderId}>
      {(order) => <PricedReorder key={order.id} order={order} />}
    </OrderQueryScreen>
  );
}
