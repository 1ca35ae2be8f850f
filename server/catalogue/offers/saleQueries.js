import { queryRow, queryRows } from '../../platform/database/query.js';

/** Returns `{ sku, priceExVatPence, sale }` for the product or variant, or each variant of a family, still sold. */
export function listOfferedItems(database, productId) {
  return queryRows(
    database,
    `SELECT item.sku, CASE WHEN item.inherits_price THEN listed.price_ex_vat_pence ELSE item.price_ex_vat_pence END
         AS "priceExVatPence",
       coalesce(item.sale, CASE WHEN item.inherits_price THEN listed.sale END) AS sale
     FROM products AS item JOIN products AS listed ON listed.id = coalesce(item.family_id, item.id)
     WHERE $1 IN (item.id, item.family_id) AND NOT (item.has_variants OR item.is_discontinued OR listed.is_discontinued)
     ORDER BY item.sku`,
    [productId],
  );
}

/** Counts the products under a category, and those on sale on any and on all of the UK dates in a range. */
export function countCategorySales(database, categoryId, { firstDate, lastDate }) {
  return queryRow(
    database,
    `SELECT count(*) AS "itemCount", count(*) FILTER (WHERE true = ANY(flags)) AS "saleCount",
       count(*) FILTER (WHERE true = ALL(flags)) AS "fullSaleCount"
     FROM (
       SELECT sale_flags[width_bucket($2::date, price_change_dates) + 1 : width_bucket($3::date, price_change_dates) + 1]
         AS flags
       FROM product_listings JOIN category_sets ON category_sets.id = category_set_id WHERE path_ids @> ARRAY[$1]
     ) AS listing`,
    [categoryId, firstDate, lastDate],
  );
}
