/** Reads a product with its variants, option sets, linked products and all their stock, as one JSON value. */
import { assembleProduct } from '@hobandhatch/domain/catalogue/assembleProduct.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { getInheritedValues } from './getInheritedValues.js';

/** What pricing reads of anything that is stocked. */
const GOODS_COLUMNS = `id, sku, title, price_ex_vat_pence AS "priceExVatPence", sale, weight_kg AS "weightKg",
  lead_time_days AS "leadTimeDays", backorder_days AS "backorderDays", is_made_to_order AS "isMadeToOrder",
  is_discontinued AS "isDiscontinued"`;

/** What a line copies from its product or variant. */
const LINE_COLUMNS = `images, dimensions_mm AS "dimensionsMm", power_kw AS "powerKw", gas_kw AS "gasKw",
  gas_type AS "gasType", electrical_supply AS "electricalSupply", warranty_months AS "warrantyMonths"`;

const buildStockColumn = (table) =>
  `(SELECT json_object_agg(location_id, available_quantity) FROM stock_levels WHERE product_id = ${table}.id) AS stock`;

const buildDeliveryClassColumn = (table) =>
  `coalesce(delivery_class, (SELECT effective_delivery_class FROM categories WHERE id = ${table}.category_id LIMIT 1))
   AS "deliveryClass"`;

const LINKED_PRODUCT_COLUMNS = `${GOODS_COLUMNS}, ${buildStockColumn('linked')}, inherits_price AS "inheritsPrice",
  variant_label AS "variantLabel", delivery_class AS "deliveryClass", (
    SELECT to_json(family) FROM (
      SELECT ${GOODS_COLUMNS}, ${buildDeliveryClassColumn('listed')} FROM products AS listed
      WHERE id = coalesce(linked.family_id, linked.id)
    ) AS family
  ) AS family`;

/** Returns the select list on `products` that `assembleRow` takes. `extraColumns` are read for variants as well. */
export function buildProductColumns(...extraColumns) {
  const itemColumns = [GOODS_COLUMNS, LINE_COLUMNS, ...extraColumns];
  return `${itemColumns}, ${buildStockColumn('products')}, ${buildDeliveryClassColumn('products')},
    type, vat_rate AS "vatRate", configurable, options,
    CASE WHEN has_variants THEN (
      SELECT json_agg(variant ORDER BY sku COLLATE "C") FROM (
        SELECT ${itemColumns}, ${buildStockColumn('member')}, delivery_class AS "deliveryClass",
          choice_ids AS "choiceIds", inherits_price AS "inheritsPrice"
        FROM products AS member WHERE family_id = products.id
      ) AS variant
    ) END AS variants,
    CASE WHEN option_set_ids <> '{}' THEN (
      SELECT json_agg(option_sets ORDER BY array_position(option_set_ids, option_sets.id)) FROM option_sets
      WHERE option_sets.id = ANY(option_set_ids)
    ) END AS "optionSets",
    CASE WHEN linked_skus <> '{}' THEN (
      SELECT json_agg(link) FROM (
        SELECT ${LINKED_PRODUCT_COLUMNS} FROM products AS linked WHERE sku = ANY(products.linked_skus)
      ) AS link
    ) END AS "linkedProducts"`;
}

/** Converts the stock and price of a row in place. Copying the rows would take longer than pricing them. */
function parseItem(row) {
  const { [WAREHOUSE_ID]: stock, ...depotStock } = row.stock;
  if (row.inheritsPrice) row.priceExVatPence = undefined;
  return Object.assign(row, { stock, depotStock, inheritsPrice: undefined });
}

/** The `family` of a linked product that is not a variant is that product. */
function parseLinkedProduct(row) {
  Object.assign(row, getInheritedValues(parseItem(row), row.family), {
    family: undefined,
    variantLabel: undefined,
  });
}

/** Consumes a row of `buildProductColumns`, and returns its assembled product, priced on the UK date `today`. */
export function assembleRow(row, today) {
  row.variants?.forEach(parseItem);
  row.linkedProducts?.forEach(parseLinkedProduct);
  return assembleProduct(parseItem(row), today);
}
