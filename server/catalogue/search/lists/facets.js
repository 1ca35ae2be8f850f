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

/** These have so few combinations that one grouping by all of them is faster than a grouping by each. */
const COMBINED_COLUMNS = ['power_types', 'electrical_supplies', 'is_in_stock', 'depot_ids', 'is_on_sale'];

/** Returns the `column` of a facet over only the builds of a product that pass `conditions`. */
function narrowToBuilds({ column, isList }, conditions) {
  const buildValues = isList
    ? `ARRAY(${selectBuilds(`DISTINCT unnest(${column})`, conditions)})`
    : `(${selectBuilds(`bool_or(${column})`, conditions)})`;
  return `CASE WHEN builds IS NULL THEN ${column} ELSE ${buildValues} END`;
}

/** A facet ignores its own filter, so each count is the number of results with that value selected. */
function buildFacetQuery(filter, conditions, filteredRows) {
  const { column, value = column } = FACET_GROUPS[filter];
  const otherConditions = { ...conditions, [filter]: null };
  const rows = conditions[filter] ? `scope WHERE ${joinConditions(otherConditions)}` : filteredRows;
  const groupRows = (count, source) =>
    `SELECT json_build_array(${value}, ${count}) FROM ${source} GROUP BY ${column}`;
  if (BUILD_FILTERS.includes(filter) && listBuildConditions(otherConditions).length > 0) {
    const narrowedColumn = narrowToBuilds(FACET_GROUPS[filter], otherConditions);
    return groupRows('count(*)', `(SELECT ${narrowedColumn} AS ${column} FROM ${rows}) AS product`);
  }
  const isCombined = !conditions[filter] && COMBINED_COLUMNS.includes(column);
  return isCombined ? groupRows('sum(product_count)', 'combinations') : groupRows('count(*)', rows);
}

export function buildFacetGroupsColumn(conditions) {
  const filteredRows = `filtered WHERE ${joinConditions([conditions.type])}`;
  const entries = Object.keys(FACET_GROUPS).map(
    (filter) => `'${filter}', ARRAY(${buildFacetQuery(filter, conditions, filteredRows)})`,
  );
  return `(
    WITH combinations AS MATERIALIZED (
      SELECT ${COMBINED_COLUMNS}, count(*) AS product_count FROM ${filteredRows} GROUP BY ${COMBINED_COLUMNS}
    ) SELECT json_build_object(${entries})
  ) AS "facetGroups"`;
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
