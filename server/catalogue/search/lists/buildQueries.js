/**
 * "600 mm, on a plug, in stock" must hold of one build of a product. A row of BUILD_ROWS has the column names of
 * `scope`, so a filter's condition means the same for both.
 */
import { buildStockColumns } from './scopeQueries.js';

export const BUILD_FILTERS = ['powerType', 'electricalSupply', 'size', 'inStock', 'depotId'];

const BUILD_ROWS = `(SELECT *, ${buildStockColumns('list_item_locations(stock_item_id)')} FROM unnest(builds)) AS build`;

export const listBuildConditions = (conditions) => BUILD_FILTERS.flatMap((name) => conditions[name] || []);

/** Selects `columns` from the builds of a product that pass `conditions`. */
export function selectBuilds(columns, conditions) {
  return `SELECT ${columns} FROM ${BUILD_ROWS} WHERE ${listBuildConditions(conditions).join(' AND ')}`;
}
