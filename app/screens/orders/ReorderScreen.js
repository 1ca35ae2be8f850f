import { findAddressChange } from '@hobandhatch/domain/orders/amendments.js';
import { calculateTotals, formatPence } from '@hobandhatch/domain/platform/money.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Notice } from '../../components/Notice.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { OrderQueryScreen } from './OrderQueryScreen.js';
import { ReorderItemCard } from './ReorderItemCard.js';
import { useReorderPriceQuery } from './reorderQueries.js';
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
  const { items, selectedLines, getAvailability, addSelectedItems } = useReorder(order, pricedBasket);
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
      {findAddressChange(order) && (
        <Notice message="We changed this order's address, but not the one that you have saved. Check it at checkout." />
      )}
      {items.map((item) => (
        <ReorderItemCard key={item.orderedLine.lineId} item={item} availability={getAvailability(item)} />
      ))}
    </Screen>
  );
}

function PricedReorder({ order }) {
  return (
    <QueryScreen title={TITLE} query={useReorderPriceQuery(order)}>
      {(pricedBasket) => <ReorderForm order={order} pricedBasket={pricedBasket} />}
    </QueryScreen>
  );
}

export function ReorderScreen({ route }) {
  return (
    <OrderQueryScreen title={TITLE} orderId={route.params.orderId}>
      {(order) => <PricedReorder key={order.lines.map(({ lineId }) => lineId).join()} order={order} />}
    </OrderQueryScreen>
  );
}
