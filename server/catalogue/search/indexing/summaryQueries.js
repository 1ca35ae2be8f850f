import { buildJsonColumns, LOWEST_PRICE_FIELDS } from '../../products/queries.js';

const PRICE_FIELDS = ['priceExVatPence', 'regularPriceExVatPence', 'saleEndsOn', ...LOWEST_PRICE_FIELDS];
const OVERVIEW_FIELDS = [
  'imageUrl',
  'isDiscontinued',
  'isMadeToOrder',
  'backorderDays',
  'sizeRanges',
  'gasTypes',
  'electricalSupplies',
];

const JSON_MEMBERS = `ARRAY(SELECT substr(left(to_json(summary)::text, -1), 2) FROM (
  SELECT id, sku, title, type, brand, category_id AS "categoryId", rating_avg AS "ratingAvg", rating_count AS "ratingCount",
    vat_rate AS "vatRate", configurable, power_type AS "powerType", warranty_months AS "warrantyMonths",
    jsonb_path_query_array(specifications, '$[0 to 1]') AS specifications,
    ${buildJsonColumns('period', PRICE_FIELDS)}, ${buildJsonColumns('overview', OVERVIEW_FIELDS)}
  FROM jsonb_array_elements(price_periods) AS period
) AS summary)`;

const STOCK_ITEM_IDS = `CASE WHEN has_variants
  THEN ARRAY(SELECT id FROM products WHERE family_id = product.id AND NOT is_discontinued ORDER BY id) ELSE ARRAY[id] END`;

const SUMMARY_COLUMNS = 'product_id, has_variants, stock_item_ids, price_change_dates, json_members';

/** Upserts the summaries of the products whose ids are in $1. */
export const UPSERT_SUMMARIES = `INSERT INTO product_summaries AS stored (${SUMMARY_COLUMNS})
  SELECT id, has_variants, ${STOCK_ITEM_IDS}, price_change_dates, ${JSON_MEMBERS}
  FROM unnest($1::uuid[]) AS listed_id CROSS JOIN LATERAL (SELECT * FROM products WHERE id = listed_id LIMIT 1) AS product
  ON CONFLICT (product_id) DO UPDATE SET (${SUMMARY_COLUMNS}) = ROW(excluded.*) WHERE stored IS DISTINCT FROM excluded`;
