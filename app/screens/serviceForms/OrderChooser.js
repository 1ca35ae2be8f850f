import { isOrderEligibleForForms } from '@hobandhatch/domain/sales/serviceFormWindows.js';
import { useNavigation } from '@react-navigation/native';
import { useOrdersQuery } from '../../api/orders.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { useLayout } from '../../hooks/useLayout.js';
import { OrderCard } from '../orders/OrderCard.js';

export function OrderChooser({ onSelectOrder }) {
  const navigation = useNavigation();
  return (
    <Screen title="Which order?" isWide isScrollable={false}>
      <PagedList
        query={useOrdersQuery({})}
        getItems={(orders) => orders.filter(isOrderEligibleForForms)}
        columnCount={useLayout().isTablet ? 2 : 1}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No confirmed orders"
            message="If you bought from us another way, get in touch and we’ll help."
            action={{ label: 'Contact us', onPress: () => navigation.navigate('Help') }}
          />
        }
        renderItem={({ item: order }) => <OrderCard order={order} onPress={() => onSelectOrder(order)} />}
      />
    </Screen>
  );
}
