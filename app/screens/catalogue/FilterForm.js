import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { useFacetsQuery } from '../../api/catalogue.js';
import { Button } from '../../components/Button.js';
import { Checkbox } from '../../components/Checkbox.js';
import { QueryState } from '../../components/QueryState.js';
import { Row, Stack } from '../../components/Stack.js';
import { FacetChips } from './FacetChips.js';
import {
  countActiveFilters,
  countCategoryProducts,
  formatProductCount,
  getFacetCount,
  listSubcategories,
} from './filters.js';
import { PriceRangeFields } from './PriceRangeFields.js';

function SubcategoryChips({ categories, categoryId, categoryFacet, selectedId, onChange }) {
  const facet = listSubcategories(categories, categoryId)
    .map(({ id }) => ({ value: id, count: countCategoryProducts(categories, categoryFacet, id) }))
    .filter(({ count }) => count > 0);
  return (
    <FacetChips
      title="Subcategory"
      facet={facet}
      selectedValues={selectedId ? [selectedId] : []}
      getLabel={(id) => categories.find((category) => category.id === id).name}
      onToggle={(id) => onChange({ subcategoryId: id === selectedId ? undefined : id })}
    />
  );
}

function FilterFields({ categories, categoryId, facets, filters, onChange }) {
  const getListProps = (name) => ({
    facet: facets[name],
    selectedValues: filters[name],
    onToggle(value) {
      const otherValues = filters[name].filter((selectedValue) => selectedValue !== value);
      onChange({ [name]: filters[name].includes(value) ? otherValues : [...otherValues, value] });
    },
  });
  return (
    <>
      <SubcategoryChips
        categories={categories}
        categoryId={categoryId}
        categoryFacet={facets.categoryId}
        selectedId={filters.subcategoryId}
        onChange={onChange}
      />
      <FacetChips title="Brand" {...getListProps('brand')} />
      <PriceRangeFields filters={filters} onChange={onChange} />
      <FacetChips
        title="Power type"
        getLabel={(value) => POWER_TYPE_LABELS[value]}
        {...getListProps('powerType')}
      />
      <Checkbox
        label={`In stock only (${getFacetCount(facets.inStock, true)})`}
        isChecked={Boolean(filters.inStock)}
        onChange={(isChecked) => onChange({ inStock: isChecked || undefined })}
      />
    </>
  );
}

/** The content of the filter sheet. `onChange(changes)` applies at once, so closing the sheet loses nothing. */
export function FilterForm({ onClear, onClose, ...fieldProps }) {
  const { categoryId, filters } = fieldProps;
  const query = useFacetsQuery({ categoryId, ...filters });
  const hasCount = query.data !== undefined && !query.isPaused;
  return (
    <Stack gap="lg">
      <QueryState query={query} offlineTitle="Filters need a connection">
        {({ facets }) => <FilterFields facets={facets} {...fieldProps} />}
      </QueryState>
      <Row gap="sm">
        <Button
          label="Clear all"
          variant="outline"
          isDisabled={countActiveFilters(filters) === 0}
          onPress={onClear}
        />
        <Button
          label={hasCount ? `Show ${formatProductCount(query.data.totalCount)}` : 'Show products'}
          onPress={onClose}
          style={{ flex: 1 }}
        />
      </Row>
    </Stack>
  );
}
