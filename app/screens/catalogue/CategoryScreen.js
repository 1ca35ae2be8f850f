import { useState } from 'react';
import { useCategoriesQuery, useCategoryProductsQuery } from '../../api/catalogue.js';
import { BasketButton } from '../../components/BasketButton.js';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Sheet } from '../../components/Sheet.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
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

function ListControls({ productCount, children }) {
  return (
    <Row gap="xxs" isSpread isWrapping style={{ marginRight: -spacing.md, marginBottom: -spacing.sm }}>
      <Text color="secondary" aria-live="polite">
        {productCount !== undefined && formatProductCount(productCount)}
      </Text>
      <Row gap="xxs">{children}</Row>
    </Row>
  );
}

function CategoryContent({ categoryId }) {
  const { data: categories = [] } = useCategoriesQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const params = { categoryId, sort, ...filters };
  const query = useCategoryProductsQuery(params);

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
      <ListControls productCount={query.data?.totalCount}>
        <Button
          label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
          icon="options-outline"
          variant="text"
          isCompact
          onPress={() => setIsFilterOpen(true)}
        />
        <SortControl sort={sort} onChange={setSort} />
      </ListControls>
    </Stack>
  );
  const empty = (
    <EmptyState
      icon="funnel-outline"
      title="No products match"
      message={
        filterCount > 0 ? 'Try fewer filters, or a wider price range.' : 'Go back and try another category.'
      }
      action={filterCount > 0 && { label: 'Clear filters', onPress: clearFilters }}
    />
  );

  return (
    <Screen
      title={categories.find((category) => category.id === categoryId)?.name ?? 'Products'}
      actions={<BasketButton />}
      toolbar={toolbar}
      isWide
      isScrollable={false}
    >
      <ProductList query={query} scrollResetKey={JSON.stringify(params)} empty={empty} />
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
