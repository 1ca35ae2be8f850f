import { queryRow, queryRows } from '../../platform/database/query.js';

// An offer without an image of its own shows that of its product, that product's family, or its category.
const SELECT_OFFERS = `SELECT offers.id, offers.title, body, starts_at AS "startsAt", ends_at AS "endsAt",
    product_id AS "productId", products.sku AS "productSku", offers.category_id AS "categoryId",
    coalesce(offers.image_url, products.images ->> 0, listed.overview ->> 'imageUrl', categories.image_url) AS "imageUrl",
    coalesce(products.title, listed.title, categories.name) AS "targetName"
  FROM offers LEFT JOIN products ON products.id = product_id
    LEFT JOIN products AS listed ON listed.id = coalesce(products.family_id, products.id)
    LEFT JOIN categories ON categories.id = offers.category_id`;

export function listCurrentOffers(database, now) {
  return queryRows(
    database,
    `${SELECT_OFFERS} WHERE $1 BETWEEN starts_at AND ends_at ORDER BY starts_at DESC, offers.title LIMIT 100`,
    [now],
  );
}

export function listRecentOffers(database) {
  return queryRows(database, `${SELECT_OFFERS} ORDER BY ends_at DESC LIMIT 200`);
}

export function findOffer(database, offerId) {
  return queryRow(database, `${SELECT_OFFERS} WHERE offers.id = $1`, [offerId]);
}

/** Creates or replaces the offer `id`. An absent `imageUrl` keeps the stored image. */
export async function upsertOffer(
  database,
  { id, title, body, imageUrl, startsAt, endsAt, productId, categoryId },
) {
  await queryRow(
    database,
    `INSERT INTO offers (id, title, body, image_url, starts_at, ends_at, product_id, category_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET title = $2, body = $3, image_url = coalesce($4, offers.image_url),
       starts_at = $5, ends_at = $6, product_id = $7, category_id = $8`,
    [id, title, body, imageUrl, startsAt, endsAt, productId, categoryId],
  );
}

/** Returns `{ productId, categoryId }`, each null when `sku` or `categoryId` names nothing. */
export function findOfferTarget(database, { sku, categoryId }) {
  return queryRow(
    database,
    `SELECT (SELECT id FROM products WHERE sku = $1) AS "productId", (SELECT id FROM categories WHERE id = $2) AS "categoryId"`,
    [sku, categoryId],
  );
}
