import { buildJsonColumns, buildPriceColumns } from '../../products/queries.js';

const PRICE_FIELDS = ['priceExVatPence', 'regularPriceExVatPence', 'saleEndsOn'];
const OVERVIEW_FIELDS = [
  'imageUrl',
  'isDiscontinued',
  'isMadeToOrder',
  'backorderDays',
  'sizeRanges',
  'gasTypes',
  'electricalSupplies',
];

const STOCK_QUERY = `SELECT coalesce(sum(available_quantity) FILTER (WHERE location_id = 'warehouse'), 0) AS stock,
    coalesce(max(available_quantity) FILTER (WHERE location_id <> 'warehouse'), 0) AS depot_stock
  FROM (
    SELECT product.id WHERE NOT product.has_variants
    UNION ALL SELECT id FROM products WHERE product.has_variants AND family_id = product.id AND NOT is_discontinued
  ) AS item CROSS JOIN LATERAL (SELECT * FROM stock_levels WHERE product_id = item.id OFFSET 0) AS level`;

/** The JSON summary of the product `page.id`. It has `collectionStock`, the most at one depot, where that can decide the stock status. */
export const SUMMARY_QUERY = `SELECT to_json(summary) FROM (
  SELECT id, sku, title, type, brand, category_id AS "categoryId", rating_avg AS "ratingAvg", rating_count AS "ratingCount",
    vat_rate AS "vatRate", configurable, power_type AS "powerType", warranty_months AS "warrantyMonths",
    jsonb_path_query_array(specifications, '$[0 to 1]') AS specifications,
    ${buildPriceColumns('$today::date', PRICE_FIELDS)},
    ${buildJsonColumns('overview', OVERVIEW_FIELDS)},
    stock, CASE WHEN has_variants OR stock = 0 THEN depot_stock END AS "collectionStock"
  FROM products AS product CROSS JOIN LATERAL (${STOCK_QUERY}) AS availability WHERE id = page.id
) AS summary`;
