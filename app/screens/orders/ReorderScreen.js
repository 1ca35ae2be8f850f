import { calculateSubtotal, formatPence } from '@hobandhatch/domain/money.js';
import { useBasketPriceQuery } from '../../api/checkout.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { navigateToTab } from '../../navigation/rootNavigation.js';
import { OrderQueryScreen } from './OrderQueryScreen.js';
import { ReorderItemCard } from './ReorderItemCard.js';
import { useReorder } from './useReorder.js';

const TITLE = 'Reorder';

function ReorderForm({ order, pricedBasket }) {
  const { items, selectedLines, addSelectedItems } = useReorder(order, pricedBasket);
  const footer =
    selectedLines.length === 0 ? (
      <Button label="Go to basket" variant="tinted" onPress={() => navigateToTab('Basket')} />
    ) : (
      <>
        <DetailRow label="Subtotal ex VAT" value={formatPence(calculateSubtotal(selectedLines))} />
        <Button label="Add to basket" onPress={addSelectedItems} />
      </>
    );
  return (
    <Screen title={TITLE} footer={footer}>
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
