import { queryRows } from '../../platform/database/query.js';

/**
 * Returns the products with `productIds` and every other member of their families. Each adds `variants`, and a
 * variant its `family`. `stockLevels` maps a location's id to `{ onHand, reserved, available }`.
 */
export async function listStaffProducts(database, productIds) {
  const products = await queryRows(
    database,
    `WITH listed AS (SELECT ARRAY(SELECT coalesce(family_id, id) FROM products WHERE id = ANY($1)) AS ids)
     SELECT id, sku, title, family_id AS "familyId", variant_label AS "variantLabel", sale, vat_rate AS "vatRate",
       price_ex_vat_pence AS "priceExVatPence", inherits_price AS "inheritsPrice", is_discontinued AS "isDiscontinued",
       (SELECT json_object_agg(location_id, json_build_object(
          'onHand', on_hand_quantity, 'reserved', reserved_quantity, 'available', available_quantity
        )) FROM stock_levels WHERE product_id = id) AS "stockLevels"
     FROM products WHERE id = ANY((TABLE listed)::uuid[]) OR family_id = ANY((TABLE listed)::uuid[]) ORDER BY sku`,
    [productIds],
  );
  const productsById = new Map(
    products.map((product) => [product.id, Object.assign(product, { variants: [] })]),
  );
  for (const product of products.filter(({ familyId }) => familyId)) {
    product.family = productsById.get(product.familyId);
    product.family.variants.push(product);
  }
  return productIds.flatMap((id) => productsById.get(id) ?? []);
}

export async function countLinkingProducts(database, sku) {
  const [{ count }] = await queryRows(
    database,
    `SELECT count(*) FROM products WHERE linked_skus <> '{}' AND linked_skus @> ARRAY[$1]`,
    [sku],
  );
  return count;
}
