/** The filters of a list, as conditions on the columns of `scope`. */

const SIZE_FILTERS = { w: 'maxWidthMm', d: 'maxDepthMm', h: 'maxHeightMm' };

export const joinConditions = (conditions) =>
  Object.values(conditions).filter(Boolean).join(' AND ') || 'true';

/** Selects the products in `categoryId` and its descendants. */
export function buildCategoryCondition(categoryId, { bindHidden }) {
  return `category_set_id = ANY(ARRAY(SELECT id FROM category_sets WHERE path_ids @> ${bindHidden([categoryId], 'text[]')}))`;
}

/** Selects the products with one build that passes `buildTest(axis, maxMm)` on every axis that `request` limits. */
function buildSizeCondition(request, buildTest, { bindHidden }) {
  const tests = Object.entries(SIZE_FILTERS)
    .filter(([, name]) => request[name] !== undefined)
    .map(([axis, name]) => `(${buildTest(`@.${axis}`, request[name])})`);
  return tests.length > 0 && `smallest_sizes @? ${bindHidden(`$[*] ? (${tests.join(' && ')})`, 'jsonpath')}`;
}

/** Selects the products that no known dimension rules out. */
export function buildPossibleSizeCondition(request, parameters) {
  const condition = buildSizeCondition(
    request,
    (axis, maxMm) => `${axis} == null || ${axis} <= ${maxMm}`,
    parameters,
  );
  return `(smallest_sizes = '[]' OR ${condition})`;
}

/** Maps each filter to its condition, or to a falsy value when `request` does not use it. */
export function buildFilterConditions(request, parameters) {
  const { type, subcategoryId, brand, powerType, electricalSupply, depotId, minPricePence, maxPricePence } =
    request;
  const { bindHidden } = parameters;
  return {
    type: type && `type = ${bindHidden(type)}`,
    subcategoryId: subcategoryId && buildCategoryCondition(subcategoryId, parameters),
    brand: brand && `brand = ANY(${bindHidden(brand, 'text[]')})`,
    powerType: powerType && `power_type = ANY(${bindHidden(powerType, 'text[]')})`,
    electricalSupply: electricalSupply && `electrical_supplies && ${bindHidden(electricalSupply, 'text[]')}`,
    inStock: request.inStock && 'is_in_stock',
    depotId: depotId && `${bindHidden(depotId)} = ANY(depot_ids)`,
    onSale: request.onSale && 'is_on_sale',
    minPrice: minPricePence !== undefined && `min_price_pence >= ${bindHidden(minPricePence, 'bigint')}`,
    maxPrice: maxPricePence !== undefined && `min_price_pence <= ${bindHidden(maxPricePence, 'bigint')}`,
    // A dimension of 0 is unknown.
    size: buildSizeCondition(request, (axis, maxMm) => `${axis} > 0 && ${axis} <= ${maxMm}`, parameters),
  };
}
