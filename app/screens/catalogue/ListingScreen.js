import { formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { useState } from 'react';
import { useListingQuery } from '../../api/catalogue.js';
import { BasketButton } from '../../components/BasketButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LiveText } from '../../components/LiveText.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../theme/metrics.js';
import { ActiveFilters, UnknownSizeNote } from './filters/ActiveFilters.js';
import { NO_FILTERS } from './filters/filters.js';
import { ListToolbar } from './ListToolbar.js';
import { ProductList } from './ProductList.js';

const PREFETCHED_SCREEN_COUNT = 3;

function ProductCount({ request }) {
  const totalCount = useListingQuery(request).data?.totalCount;
  return (
    <LiveText variant="caption" color="secondary">
      {totalCount !== undefined && formatProductCount(totalCount)}
    </LiveText>
  );
}

/** Holds the query, so that loading a page does not render the screen's header and toolbar again. */
function ListingProducts({ request, header, emptyMessage, ...listProps }) {
  const query = useListingQuery(request);
  return (
    <ProductList
      query={query}
      scrollResetKey={JSON.stringify(request)}
      onEndReachedThreshold={PREFETCHED_SCREEN_COUNT}
      header={
        <>
          {header}
          <UnknownSizeNote count={query.data?.unknownSizeCount} />
          {query.data?.isPartial && (
            <Text variant="caption" color="secondary" style={{ paddingVertical: spacing.xs }}>
              These are saved on your device. Any others will load when you're back online.
            </Text>
          )}
        </>
      }
      empty={<EmptyState icon="grid-outline" title="No products here" message={emptyMessage} />}
      {...listProps}
    />
  );
}

/**
 * The products of the request `scope`, with filter and sort.
 * `Header` scrolls above them, and takes the `scope`, the `filters` and their `onChange`.
 */
export function ListingScreen({
  title,
  scope,
  initialFilters = NO_FILTERS,
  Header = ActiveFilters,
  emptyMessage,
}) {
  const [{ filters, sort }, setCriteria] = useState({ filters: initialFilters });
  const changeCriteria = (changes) => setCriteria((criteria) => ({ ...criteria, ...changes }));
  const changeFilters = (newFilters) => changeCriteria({ filters: newFilters });
  const request = { ...scope, ...filters, sort };
  const toolbar = (
    <ListToolbar
      scope={scope}
      filters={filters}
      sort={sort}
      status={<ProductCount request={request} />}
      onChange={changeCriteria}
    />
  );
  return (
    <Screen title={title} actions={<BasketButton />} toolbar={toolbar} isWide isScrollable={false}>
      <ListingProducts
        request={request}
        header={<Header scope={scope} filters={filters} onChange={changeFilters} />}
        emptyMessage={emptyMessage}
        filters={filters}
        onChangeFilters={changeFilters}
      />
    </Screen>
  );
}
