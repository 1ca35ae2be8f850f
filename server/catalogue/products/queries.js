import { queryRow, queryRows } from '../../platform/database/query.js';

const SHARED_COLUMNS = `products.id, sku, type, title, brand, category_id AS "categoryId",
  price_ex_vat_pence AS "priceExVatPence", vat_rate AS "vatRate", images ->> 0 AS "imageUrl",
  coalesce(available_quantity, 0) AS stock, rating_avg AS "ratingAvg", rating_count AS "ratingCount", configurable,
  power_type AS "powerType", is_discontinued AS "isDiscontinued", is_made_to_order AS "isMadeToOrder"`;

/** The most that any one depot has available. */
const COLLECTION_STOCK = `(SELECT coalesce(max(available_quantity), 0) FROM stock_levels
  WHERE product_id = products.id AND location_id <> 'warehouse')`;

// A list reads the depots only where they decide the stock status.
export const SUMMARY_COLUMNS = `${SHARED_COLUMNS},
  CASE WHEN coalesce(available_quantity, 0) = 0 THEN ${COLLECTION_STOCK} END AS "collectionStock"`;

export const PRODUCTS_WITH_STOCK = `products LEFT JOIN stock_levels
  ON stock_levels.product_id = products.id AND location_id = 'warehouse'`;

/** A category without an image borrows that of a product in it, or else of its nearest descendant with one. */
export function listCategories(database) {
  return queryRows(
    database,
    `WITH RECURSIVE image (id, parent_id, url, distance) AS (
       SELECT id, parent_id, coalesce(image_url, (
         SELECT images ->> 0 FROM products WHERE category_id = categories.id AND images <> '[]' ORDER BY type, sku LIMIT 1
       )), 0 FROM categories
       UNION ALL
       SELECT parent.id, parent.parent_id, url, distance + 1 FROM image JOIN categories AS parent ON parent.id = image.parent_id
     )
     SELECT id, name, parent_id AS "parentId", url AS "imageUrl" FROM categories
     JOIN (SELECT DISTINCT ON (id) id, url FROM image ORDER BY id, url IS NULL, distance, url) AS nearest USING (id)
     ORDER BY sort_index, name`,
  );
}

export async function findProduct(database, productId) {
  // One JSON value is faster for the driver to read than 30 typed columns.
  const row = await queryRow(
    database,
    `SELECT to_json(product) AS product FROM (
       SELECT ${SHARED_COLUMNS}, description, part_number AS "partNumber", barcodes, images,
         dimensions_mm AS "dimensionsMm", weight_kg AS "weightKg", power_kw AS "powerKw", gas_kw AS "gasKw",
         duty_hours_per_day AS "dutyHoursPerDay", options, documents, compatible_with AS "compatibleWith",
         faq_items AS "faqItems", lead_time_days AS "leadTimeDays", ${COLLECTION_STOCK} AS "collectionStock"
       FROM ${PRODUCTS_WITH_STOCK} WHERE products.id = $1
     ) AS product`,
    [productId],
  );
  return row?.product;
}

/** Returns up to `limit + 1` reviews after the review `cursor`, newest first, or undefined for an unknown product. */
export async function listReviews(database, productId, { limit, cursor }) {
  const row = await queryRow(
    database,
    `SELECT to_json(ARRAY(
       WITH numbered AS (
         SELECT review, row_number() OVER (ORDER BY review ->> 'createdAt' DESC NULLS LAST, file_index) AS review_index
         FROM jsonb_array_elements(reviews) WITH ORDINALITY AS element (review, file_index)
       )
       SELECT review || jsonb_build_object('productId', id) FROM numbered
       WHERE $2::text IS NULL OR review_index > (SELECT max(review_index) FROM numbered WHERE review ->> 'id' = $2)
       ORDER BY review_index LIMIT $3 + 1
     )) AS reviews FROM products WHERE id = $1`,
    [productId, cursor, limit],
  );
  return row?.reviews;
}
