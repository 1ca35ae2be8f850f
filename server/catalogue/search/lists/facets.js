import { BUILD_FILTERS, listBuildConditions, selectBuilds } from './buildQueries.js';
import { joinConditions } from './filters.js';

/** Maps the filter of each facet to the column that is grouped, and to the value of a group. */
const FACET_GROUPS = {
  subcategoryId: {
    column: 'category_set_id',
    value:
      '(SELECT json_build_array(category_ids, path_ids) FROM category_sets WHERE id = category_set_id LIMIT 1)',
  },
  brand: { column: 'brand' },
  powerType: { column: 'power_types', isList: true },
  electricalSupply: { column: 'electrical_supplies', isList: true },
  inStock: { column: 'is_in_stock' },
  depotId: { column: 'depot_ids', isList: true },
  onSale: { column: 'is_on_sale' },
};

export const FACET_COLUMNS = [...Object.values(FACET_GROUPS).map(({ column }) => column), 'builds'];

/** Returns the `column` of a facet over only the builds of a product that pass `conditions`. */
function narrowToBuilds({ column, isList }, conditions) {
  const buildValues = isList
    ? `ARRAY(${selectBuilds(`DISTINCT unnest(${column})`, conditions)})`
    : `(${selectBuilds(`bool_or(${column})`, conditions)})`;
  return `CASE WHEN builds IS NULL THEN ${column} ELSE ${buildValues} END`;
}

/** A facet ignores its own filter, so each count is the number of results with that value selected. */
function buildFacetQuery(filter, conditions) {
  const { column, value = column, isList } = FACET_GROUPS[filter];
  const otherConditions = { ...conditions, [filter]: null };
  const rows = conditions[filter]
    ? `scope WHERE ${joinConditions(otherConditions)}`
    : `filtered WHERE ${joinConditions([conditions.type])}`;
  const isNarrowed = BUILD_FILTERS.includes(filter) && listBuildConditions(otherConditions).length > 0;
  // An empty list adds to no count, and skipping it is faster than grouping it.
  return `SELECT json_build_array(${value}, count(*)) FROM (
    SELECT ${isNarrowed ? narrowToBuilds(FACET_GROUPS[filter], otherConditions) : column} AS ${column}
    FROM ${rows} ${isList ? `AND cardinality(${column}) > 0` : ''}
  ) AS product GROUP BY ${column}`;
}

export function buildFacetGroupsColumn(conditions) {
  const entries = Object.keys(FACET_GROUPS).map(
    (filter) => `'${filter}', ARRAY(${buildFacetQuery(filter, conditions)})`,
  );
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
