import { useNavigation } from '@react-navigation/native';
import { EmptyBasket } from '../../components/EmptyBasket.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useBasketItemCount } from '../../stores/basketStore.js';
import { UnresolvedOrders } from './UnresolvedOrders.js';

function EmptySource({ source }) {
  const navigation = useNavigation();
  const basketItemCount = useBasketItemCount();
  if (source.isBasket) {
    if (basketItemCount === 0) return <EmptyBasket />;
    return (
      <>
        <UnresolvedOrders orders={source.unresolvedOrders} />
        <EmptyState
          icon="basket-outline"
          title="Nothing else to order"
          message="Everything in your basket is already being paid for."
        />
      </>
    );
  }
  const wording = source.params.orderId
    ? {
        title: "This order can't be paid",
        message: 'It has been cancelled, or it belongs to another account.',
      }
    : {
        title: 'Nothing to check out',
        message: 'This item has been ordered, or was chosen on another device.',
      };
  return (
    <EmptyState
      icon="receipt-outline"
      {...wording}
      action={{ label: 'See your orders', onPress: () => navigation.popTo('Orders') }}
    />
  );
}

/** Shows `children` once `source` has lines, and until then why it has none, below the optional `notice`. */
export function CheckoutSourceScreen({ title, source, notice, children }) {
  if (source.lines.length > 0) return children;
  const renderEmptyScreen = () => (
    <Screen title={title}>
      {notice}
      <EmptySource source={source} />
    </Screen>
  );
  if (!source.linesQuery) return renderEmptyScreen();
  return (
    <QueryScreen title={title} query={source.linesQuery}>
      {renderEmptyScreen}
    </QueryScreen>
  );
}
