import { memo } from 'react';
import { useSearchQuery } from '../../api/catalogue.js';
import { ChipRow } from '../../components/ChipRow.js';
import { CompactChip } from '../../components/CompactChip.js';
import { LiveText } from '../../components/LiveText.js';
import { Spinner } from '../../components/Spinner.js';
import { Text } from '../../components/Text.js';
import { withStablePress } from '../../components/withStablePress.js';
import { useOpenCategory } from '../catalogue/categories/useOpenCategory.js';
import { ActiveFilters, UnknownSizeNote } from '../catalogue/filters/ActiveFilters.js';
import { listActiveFilters } from '../catalogue/filters/filters.js';
import { ProductList } from '../catalogue/ProductList.js';
import { NoResults } from './NoResults.js';

// The keyboard covers the rows below these.
const LEADING_ROW_COUNT = 2;

const CategoryChip = withStablePress(CompactChip);

const MatchingCategories = memo(({ categories }) => {
  const openCategory = useOpenCategory();
  return (
    <ChipRow>
      {categories.map(({ id, name }, index) => (
        <CategoryChip
          // Keys by position let each keystroke reuse the chips.
          key={index}
          label={name}
          aria-label={`Category: ${name}`}
          trailingIcon="chevron-forward"
          variant="tinted"
          onPress={() => openCategory(id)}
        />
      ))}
    </ChipRow>
  );
});

/** Shows while the results on screen are still those of the previous request. */
export function SearchProgress({ request }) {
  return useSearchQuery(request).isPlaceholderData && <Spinner label="Searching" />;
}

/** The matches of `request`. Those of the previous text stay until the new ones arrive. */
export function SearchResults({ request, filters, onChangeFilters, onChangeType }) {
  const query = useSearchQuery(request);
  const { typeCounts, correctedQuery, categories = [], unknownSizeCount } = query.data ?? {};
  // Opening a category would lose the filters.
  const hasCategories = categories.length > 0 && listActiveFilters(filters).length === 0;
  const header = (
    <>
      {Boolean(correctedQuery) && (
        <LiveText variant="caption" color="secondary" announcement={`Showing results for ${correctedQuery}`}>
          No exact match. Showing results for <Text variant="captionStrong">{`“${correctedQuery}”`}</Text>
        </LiveText>
      )}
      {hasCategories && <MatchingCategories categories={categories} />}
      <ActiveFilters filters={filters} onChange={onChangeFilters} />
      <UnknownSizeNote count={unknownSizeCount} />
    </>
  );
  return (
    <ProductList
      query={query}
      scrollResetKey={JSON.stringify(request)}
      leadingRowCount={LEADING_ROW_COUNT}
      header={header}
      filters={filters}
      onChangeFilters={onChangeFilters}
      empty={
        <NoResults text={request.q} type={request.type} typeCounts={typeCounts} onChangeType={onChangeType} />
      }
    />
  );
}
