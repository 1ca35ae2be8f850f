/** The conditions of a list. Each applies when the request has a value of its name. */
import { listBuildConditions, selectBuilds } from './buildQueries.js';
import { hideParameter } from './runListStatement.js';

const SIZE_FILTERS = Object.entries({ w: 'maxWidthMm', d: 'maxDepthMm', h: 'maxHeightMm' });

const CATEGORY_FILTERS = ['categoryId', 'subcategoryId'];

/** Defines the category sets that the conditions of `names` read. A statement repeats a condition for each facet. */
export function listCategorySetExpressions(names) {
  return CATEGORY_FILTERS.filter((name) => names.includes(name)).map(
    (name) => `"${name}Sets" AS MATERIALIZED (
      SELECT id FROM category_sets WHERE path_ids @> (SELECT ARRAY[$${name}::text])
    )`,
  );
}

const buildCategoryCondition = (name) => `category_set_id = ANY(ARRAY(TABLE "${name}Sets"))`;

const buildSizeCondition = (name) => `smallest_sizes @? ${hideParameter(name, 'jsonpath')}`;

/** A family and its variants count as one product. */
function buildFamilyCondition(name) {
  const familyId = `(SELECT coalesce(family_id, id) FROM products WHERE id = ${hideParameter(name, 'uuid')})`;
  return `id = ${familyId} OR family_id = ${familyId}`;
}

const buildListedCondition = (condition) =>
  `product_id = ANY(ARRAY(SELECT coalesce(family_id, id) FROM products WHERE ${condition}))`;

/** Ranking and facets range over the products that pass these. */
export const SCOPE_CONDITIONS = {
  categoryId: buildCategoryCondition('categoryId'),
  productIds: `product_id = ANY(${hideParameter('productIds', 'uuid[]')})`,
  modelId: buildListedCondition(
    `compatible_with && ARRAY(SELECT sku FROM products WHERE ${buildFamilyCondition('modelId')})`,
  ),
  spareId: buildListedCondition(
    `sku = ANY(ARRAY(SELECT unnest(compatible_with) FROM products WHERE ${buildFamilyCondition('spareId')}))`,
  ),
};

export const FILTER_CONDITIONS = {
  type: `type = ${hideParameter('type')}`,
  subcategoryId: buildCategoryCondition('subcategoryId'),
  brand: `brand = ANY(${hideParameter('brand', 'text[]')})`,
  powerType: `power_types && ${hideParameter('powerType', 'text[]')}`,
  electricalSupply: `electrical_supplies && ${hideParameter('electricalSupply', 'text[]')}`,
  inStock: 'is_in_stock',
  depotId: `${hideParameter('depotId')} = ANY(depot_ids)`,
  onSale: 'is_on_sale',
  minPricePence: `min_price_pence >= ${hideParameter('minPricePence', 'bigint')}`,
  maxPricePence: `min_price_pence <= ${hideParameter('maxPricePence', 'bigint')}`,
  size: buildSizeCondition('size'),
};

export function joinConditions(conditions) {
  const sameBuildCondition =
    listBuildConditions(conditions).length > 1 &&
    `(builds IS NULL OR EXISTS (${selectBuilds('', conditions)}))`;
  return [...Object.values(conditions), sameBuildCondition].filter(Boolean).join(' AND ') || 'true';
}

/** Selects the products that fail only the size filter, although no known dimension rules them out. */
export function buildUnknownSizeCondition(conditions) {
  const size = `(smallest_sizes = '[]' OR ${buildSizeCondition('possibleSize')})`;
  return `${joinConditions({ ...conditions, size })} AND NOT (${joinConditions(conditions)})`;
}

/** Returns `{ size, possibleSize }`, the paths of the builds that fit `request` and that may, or undefined without a size filter. */
export function buildSizePaths(request) {
  const filters = SIZE_FILTERS.filter(([, name]) => request[name] !== undefined);
  if (filters.length === 0) return undefined;
  const buildPath = (buildTest) =>
    `$[*] ? (${filters.map(([axis, name]) => `(${buildTest(`@.${axis}`, request[name])})`).join(' && ')})`;
  return {
    // A dimension of 0 is unknown.
    size: buildPath((axis, maxMm) => `${axis} > 0 && ${axis} <= ${maxMm}`),
    possibleSize: buildPath((axis, maxMm) => `${axis} == null || ${axis} <= ${maxMm}`),
  };
}
