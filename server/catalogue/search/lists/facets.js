import { joinConditions } from './filters.js';

/** Maps the filter of each facet to the column that is grouped, and to the value of a group. */
const FACET_GROUPS = {
  subcategoryId: {
    column: 'category_set_id',
    value:
      '(SELECT json_build_array(category_ids, path_ids) FROM category_sets WHERE id = category_set_id LIMIT 1)',
  },
  brand: { column: 'brand' },
  powerType: { column: 'power_type' },
  electricalSupply: { column: 'electrical_supplies' },
  inStock: { column: 'is_in_stock' },
  depotId: { column: 'depot_ids' },
  onSale: { column: 'is_on_sale' },
};

export const FACET_COLUMNS = Object.values(FACET_GROUPS).map(({ column }) => column);

/** A facet ignores its own filter, so each count is the number of results with that value selected. */
export function buildFacetGroupsColumn(conditions) {
  const entries = Object.entries(FACET_GROUPS).map(([filter, { column, value = column }]) => {
    const rows = conditions[filter]
      ? `scope WHERE ${joinConditions({ ...conditions, [filter]: null })}`
      : `filtered WHERE ${joinConditions([conditions.type])}`;
    return `'${filter}', ARRAY(SELECT json_build_array(${value}, count(*)) FROM ${rows} GROUP BY ${column})`;
  });
  return `json_build_object(${entries}) AS "facetGroups"`;
}

/** Adds up `groups`, each `[value or values, count]`, to a sorted list of `{ value, count }`. */
function countValues(groups) {
  const countsByValue = new Map();
  for (const [values, count] of groups) {
    for (const value of [values ?? []].flat())
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + count);
  }
  return [...countsByValue.keys()].sort().map((value) => ({ value, count: countsByValue.get(value) }));
}

/** Converts the column of `buildFacetGroupsColumn` to the response's `facets`. */
export function buildFacets({ subcategoryId: setGroups, ...otherGroups }) {
  return {
    categoryId: countValues(setGroups.map(([[categoryIds], count]) => [categoryIds, count])),
    subcategoryId: countValues(setGroups.map(([[, pathIds], count]) => [pathIds, count])),
    ...Object.fromEntries(
      Object.entries(otherGroups).map(([filter, groups]) => [filter, countValues(groups)]),
    ),
  };
}
