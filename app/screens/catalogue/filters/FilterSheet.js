import { formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { useCachedCategories, useFacetsQuery } from '../../../api/catalogue.js';
import { Button } from '../../../components/Button.js';
import { QueryState } from '../../../components/QueryState.js';
import { Sheet } from '../../../components/Sheet.js';
import { Row, Stack } from '../../../components/Stack.js';
import { UnknownSizeNote } from './ActiveFilters.js';
import { listActiveFilters, NO_FILTERS } from './filters.js';
import { FilterChips, FilterSection } from './FilterSection.js';
import { PriceFields, SizeFields } from './LimitFields.js';
import { listFacetEntries } from './listFacetEntries.js';
import { useFilterFormatter } from './useFilterFormatter.js';

function FilterFields({ facets, unfilteredFacets, scope, filters, onChange }) {
  const { categoryId } = scope;
  const categories = useCachedCategories();
  const formatLabel = useFilterFormatter();
  const sections = listFacetEntries({ facets, unfilteredFacets, filters, categories, categoryId });
  const renderSection = (title, entries) =>
    entries.length > 0 && (
      <FilterSection title={title}>
        <FilterChips
          entries={entries.map((entry) => ({ ...entry, label: formatLabel(entry) }))}
          filters={filters}
          onChange={onChange}
        />
      </FilterSection>
    );
  return (
    <>
      {renderSection(
        'Show only',
        sections.availability.filter(({ name }) => !(name in scope)),
      )}
      <SizeFields filters={filters} onChange={onChange} />
      {renderSection('Electrical supply', sections.electricalSupply)}
      {renderSection('Power type', sections.powerType)}
      {renderSection('In stock to collect', sections.depot)}
      <PriceFields filters={filters} onChange={onChange} />
      {renderSection(categoryId ? 'Subcategory' : 'Category', sections.category)}
      {renderSection('Brand', sections.brand)}
    </>
  );
}

/** Filters the list of the request `scope`. `onChange(filters)` applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ scope, filters, onChange, onClose }) {
  const query = useFacetsQuery({ ...scope, ...filters });
  const unfilteredList = useFacetsQuery(scope).data;
  const list = query.isPaused ? undefined : query.data;
  const footer = (
    <Stack gap="xs">
      <UnknownSizeNote count={list?.unknownSizeCount} />
      <Row gap="sm">
        <Button
          label="Clear all"
          variant="outline"
          isDisabled={listActiveFilters(filters).length === 0}
          onPress={() => onChange(NO_FILTERS)}
        />
        <Button
          label={list ? `Show ${formatProductCount(list.totalCount)}` : 'Show products'}
          onPress={onClose}
          style={{ flex: 1 }}
        />
      </Row>
    </Stack>
  );
  return (
    <Sheet isOpen title="Filter" footer={footer} onClose={onClose}>
      <QueryState query={query} offlineTitle="Filters need a connection">
        {({ facets }) => (
          <FilterFields
            facets={facets}
            unfilteredFacets={unfilteredList?.facets ?? facets}
            scope={scope}
            filters={filters}
            onChange={onChange}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
