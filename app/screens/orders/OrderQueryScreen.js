import { useNavigation } from '@react-navigation/native';
import { useOrderQuery } from '../../api/orders.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryState.js';

/** Renders `children(order)` once the order has loaded. */
export function OrderQueryScreen({ orderId, ...props }) {
  const navigation = useNavigation();
  const notFound = (
    <EmptyState
      icon="receipt-outline"
      title="We couldn't find that order"
      message="It may belong to another account."
      action={{ label: 'See your orders', onPress: () => navigation.replace('Orders') }}
    />
  );
  return <QueryScreen query={useOrderQuery(orderId)} notFound={notFound} {...props} />;
}
