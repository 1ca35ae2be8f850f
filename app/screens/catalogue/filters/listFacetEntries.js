import { listSubcategories } from '@hobandhatch/domain/catalogue/categories.js';
import { listActiveFilters } from './filters.js';

const listFacetValues = (facet) => facet.map(({ value }) => value);

const sortByCount = (entries) => entries.sort((left, right) => right.count - left.count);

/** A category offers its children. Any other list offers the categories that its products are filed in. */
function listCategoryIds({ facets, categories, categoryId }) {
  if (!categoryId) return listFacetValues(facets.categoryId);
  const childIds = listSubcategories(categories, categoryId).map(({ id }) => id);
  return listFacetValues(facets.subcategoryId).filter((id) => childIds.includes(id));
}

/**
 * Returns the `{ name, value, count }` entries of each section of the filter sheet. An active value is always listed.
 * The short sections take their values from `unfilteredFacets`, so that no field moves while it is typed in.
 */
export function listFacetEntries({ facets, unfilteredFacets, filters, categories, categoryId }) {
  const activeFilters = listActiveFilters(filters);
  const listEntries = (name, values = listFacetValues(unfilteredFacets[name])) => {
    const activeValues = listFacetValues(activeFilters.filter((filter) => filter.name === name));
    const countsByValue = new Map(facets[name].map(({ value, count }) => [value, count]));
    // The facet of a switch also counts the value false.
    return [...new Set([...values.filter(Boolean), ...activeValues])].map((value) => ({
      name,
      value,
      count: countsByValue.get(value) ?? 0,
    }));
  };
  return {
    availability: ['inStock', 'onSale'].flatMap((name) => listEntries(name)),
    depot: listEntries('depotId'),
    electricalSupply: listEntries('electricalSupply'),
    powerType: listEntries('powerType'),
    category: sortByCount(listEntries('subcategoryId', listCategoryIds({ facets, categories, categoryId }))),
    brand: sortByCount(listEntries('brand', listFacetValues(facets.brand))),
  };
}
