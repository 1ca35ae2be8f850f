import { queryRow, queryRows } from '../database/query.js';

const SUMMARY_COLUMNS = `products.id, sku, type, title, brand, category_id AS "categoryId",
  price_ex_vat_pence AS "priceExVatPence", vat_rate AS "vatRate", images ->> 0 AS "imageUrl",
  coalesce(available_quantity, 0) AS stock, rating_avg AS "ratingAvg", rating_count AS "ratingCount", configurable,
  is_discontinued AS "isDiscontinued", is_made_to_order AS "isMadeToOrder"`;

const PRODUCTS_WITH_STOCK = `products LEFT JOIN stock_levels ON product_id = products.id AND location_id = 'warehouse'`;

export function listCategories(database) {
  return queryRows(
    database,
    'SELECT id, name, parent_id AS "parentId", image_url AS "imageUrl" FROM categories ORDER BY sort_index, name',
  );
}

export function listProducts(database, { categoryId }) {
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS} FROM ${PRODUCTS_WITH_STOCK}
     WHERE $1::text IS NULL OR category_id IN (SELECT id FROM categories WHERE $1 IN (id, parent_id))
     ORDER BY title LIMIT 100`,
    [categoryId],
  );
}

export function findProduct(database, productId) {
  return queryRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, description, part_number AS "partNumber", barcodes, images,
       dimensions_mm AS "dimensionsMm", weight_kg AS "weightKg", power_type AS "powerType", power_kw AS "powerKw",
       gas_kw AS "gasKw", duty_hours_per_day AS "dutyHoursPerDay", options, documents,
       compatible_with AS "compatibleWith", faq_items AS "faqItems", lead_time_days AS "leadTimeDays"
     FROM ${PRODUCTS_WITH_STOCK} WHERE products.id = $1`,
    [productId],
  );
}
