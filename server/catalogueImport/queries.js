import { queryRows } from '../database/query.js';

export async function upsertCategories(transaction, categories) {
  await queryRows(
    transaction,
    `INSERT INTO categories (id, name, parent_id, image_url, sort_index)
     SELECT * FROM ROWS FROM (jsonb_to_recordset($1) AS (id text, name text, "parentId" text, "imageUrl" text)) WITH ORDINALITY
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, parent_id = excluded.parent_id, image_url = excluded.image_url`,
    [JSON.stringify(categories)],
  );
}

const PRODUCT_COLUMNS =
  `sku type title description category_id brand part_number price_ex_vat_pence vat_rate barcodes
  images dimensions_mm weight_kg power_type power_kw gas_kw duty_hours_per_day options configurable documents
  compatible_with reviews faq_items rating_avg rating_count is_discontinued is_made_to_order lead_time_days`.split(
    /\s+/,
  );

export async function upsertProducts(transaction, products) {
  const rows = products.map((product) =>
    Object.fromEntries(
      Object.entries(product).map(([name, value]) => [name.replace(/[A-Z]/g, '_$&').toLowerCase(), value]),
    ),
  );
  await queryRows(
    transaction,
    `INSERT INTO products (${PRODUCT_COLUMNS}) SELECT ${PRODUCT_COLUMNS} FROM jsonb_populate_recordset(NULL::products, $1)
     ON CONFLICT (sku) DO UPDATE SET ${PRODUCT_COLUMNS.map((column) => `${column} = excluded.${column}`)}`,
    [JSON.stringify(rows)],
  );
}
