import { POWER_TYPE_LABELS } from '@hobandhatch/domain/powerTypes.js';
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

/** The content of the filter sheet. `onChange(changes)` applies at once, so closing the sheet loses nothing. */
export function FilterForm({ categories, categoryId, filters, onChange, onClear, onClose }) {
  const query = useFacetsQuery({ categoryId, ...filters });
  const getListProps = (name) => ({
    facet: query.data.facets[name],
    selectedValues: filters[name],
    onToggle(value) {
      const otherValues = filters[name].filter((selectedValue) => selectedValue !== value);
      onChange({ [name]: filters[name].includes(value) ? otherValues : [...otherValues, value] });
    },
  });
  return (
    <QueryState query={query} offlineTitle="Filters need a connection">
      {({ facets, totalCount }) => (
        <Stack gap="lg">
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
          <Row gap="sm">
            <Button
              label="Clear"
              variant="outline"
              isDisabled={countActiveFilters(filters) === 0}
              onPress={onClear}
            />
            <Button label={`Show ${formatProductCount(totalCount)}`} onPress={onClose} style={{ flex: 1 }} />
          </Row>
        </Stack>
      )}
    </QueryState>
  );
}
