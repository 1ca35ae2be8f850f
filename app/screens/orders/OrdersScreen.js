import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useOrderCountsQuery, useOrdersQuery } from '../../api/orders.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { useLayout } from '../../hooks/useLayout.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { OrderCard } from './OrderCard.js';

const SEARCH_DEBOUNCE_MS = 250;
const GROUP_LABELS = { open: 'In progress', completed: 'Completed', cancelled: 'Cancelled' };

const NO_ORDERS_STATE = {
  icon: 'receipt-outline',
  title: 'No orders yet',
  message: 'Your orders and their VAT invoices will appear here.',
  action: { label: 'Browse equipment', onPress: () => navigateToTab('Home') },
};

function GroupChips({ group, onSelectGroup }) {
  const counts = useOrderCountsQuery().data;
  return (
    <ChipRow>
      <Chip label="All" isSelected={!group} onPress={() => onSelectGroup(undefined)} />
      {Object.entries(GROUP_LABELS).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          count={counts?.[value]}
          isSelected={group === value}
          onPress={() => onSelectGroup(value)}
        />
      ))}
    </ChipRow>
  );
}

export function OrdersScreen({ navigation }) {
  const { isTablet } = useLayout();
  const [group, setGroup] = useState();
  const [searchText, setSearchText] = useState('');
  const [q] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const query = useOrdersQuery({ group, q });
  const hasNoOrders = !group && !q && query.data?.length === 0;

  const clearFilters = () => {
    setGroup(undefined);
    setSearchText('');
  };
  const noMatchState = {
    icon: 'search-outline',
    title: 'No orders match',
    message: 'Try another status, or search by item, site, card, reference, order number or PO number.',
    action: { label: 'Show all orders', onPress: clearFilters },
  };
  const filters = (
    <>
      <GroupChips group={group} onSelectGroup={setGroup} />
      <SearchField
        label="Search your orders"
        placeholder="Item, site, card or reference"
        value={searchText}
        onChangeText={setSearchText}
      />
    </>
  );
  return (
    <Screen title="Orders" isWide isScrollable={false} toolbar={!hasNoOrders && filters}>
      <PagedList
        query={query}
        columnCount={isTablet ? 2 : 1}
        scrollResetKey={`${group} ${q}`}
        empty={<EmptyState {...(hasNoOrders ? NO_ORDERS_STATE : noMatchState)} />}
        renderItem={({ item: order }) => (
          <OrderCard order={order} onPress={() => navigation.navigate('Order', { orderId: order.id })} />
        )}
      />
    </Screen>
  );
}
