import { useState } from 'react';
import { useCategoriesQuery, useCategoryProductsQuery } from '../../api/catalogue.js';
import { BasketButton } from '../../components/BasketButton.js';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LiveText } from '../../components/LiveText.js';
import { Screen } from '../../components/Screen.js';
import { Sheet } from '../../components/Sheet.js';
import { Row, Stack } from '../../components/Stack.js';
import { spacing } from '../../theme/metrics.js';
import { FilterForm } from './FilterForm.js';
import {
  countActiveFilters,
  DEFAULT_SORT,
  formatProductCount,
  listSubcategories,
  NO_FILTERS,
} from './filters.js';
import { ProductList } from './ProductList.js';
import { SortControl } from './SortControl.js';

const PREFETCHED_SCREEN_COUNT = 3;

function SubcategoryRow({ subcategories, selectedId, onChange }) {
  if (subcategories.length === 0) return null;
  return (
    <ChipRow>
      {[{ name: 'All' }, ...subcategories].map(({ id, name }) => (
        <Chip
          key={id ?? ''}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onChange({ subcategoryId: id })}
        />
      ))}
    </ChipRow>
  );
}

function ProductCount({ params }) {
  const totalCount = useCategoryProductsQuery(params).data?.totalCount;
  return <LiveText color="secondary">{totalCount !== undefined && formatProductCount(totalCount)}</LiveText>;
}

/** Holds the query, so that loading a page does not render the header and the toolbar again. */
function CategoryProducts({ params, hasFilters, onClearFilters }) {
  const empty = (
    <EmptyState
      icon="funnel-outline"
      title="No products match"
      message={
        hasFilters ? 'Try fewer filters, or a wider price range.' : 'Go back and try another category.'
      }
      action={hasFilters && { label: 'Clear filters', onPress: onClearFilters }}
    />
  );
  return (
    <ProductList
      query={useCategoryProductsQuery(params)}
      scrollResetKey={JSON.stringify(params)}
      onEndReachedThreshold={PREFETCHED_SCREEN_COUNT}
      empty={empty}
    />
  );
}

function CategoryContent({ categoryId }) {
  const { data: categories = [] } = useCategoriesQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const params = { categoryId, sort, ...filters };

  const filterCount = countActiveFilters(filters);
  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));
  const closeFilters = () => setIsFilterOpen(false);
  const clearFilters = () => {
    setFilters(NO_FILTERS);
    closeFilters();
  };

  const toolbar = (
    <Stack gap="xs">
      <SubcategoryRow
        subcategories={listSubcategories(categories, categoryId)}
        selectedId={filters.subcategoryId}
        onChange={changeFilters}
      />
      <Row gap="xxs" isSpread isWrapping style={{ marginRight: -spacing.md, marginBottom: -spacing.sm }}>
        <ProductCount params={params} />
        <Row gap="xxs">
          <Button
            label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
            icon="options-outline"
            variant="text"
            isCompact
            onPress={() => setIsFilterOpen(true)}
          />
          <SortControl sort={sort} onChange={setSort} />
        </Row>
      </Row>
    </Stack>
  );

  return (
    <Screen
      title={categories.find((category) => category.id === categoryId)?.name ?? 'Products'}
      actions={<BasketButton />}
      toolbar={toolbar}
      isWide
      isScrollable={false}
    >
      <CategoryProducts params={params} hasFilters={filterCount > 0} onClearFilters={clearFilters} />
      <Sheet isOpen={isFilterOpen} title="Filter" onClose={closeFilters}>
        <FilterForm
          categories={categories}
          categoryId={categoryId}
          filters={filters}
          onChange={changeFilters}
          onClear={clearFilters}
          onClose={closeFilters}
        />
      </Sheet>
    </Screen>
  );
}

export function CategoryScreen({ route }) {
  // A link can give the open screen another category, which must not inherit the filters.
  return <CategoryContent key={route.params.categoryId} categoryId={route.params.categoryId} />;
}
