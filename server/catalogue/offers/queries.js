import { queryRow, queryRows } from '../../platform/database/query.js';
import { normalizeSku } from '../import/validation/checkCodes.js';

// An offer without an image of its own shows that of its product, that product's family, or its category.
const PUBLIC_COLUMNS = `offers.id, offers.title, body, starts_at AS "startsAt", ends_at AS "endsAt",
  product_id AS "productId", products.sku AS "productSku", offers.category_id AS "categoryId",
  coalesce(offers.image_url, products.images ->> 0, listed.overview ->> 'imageUrl', categories.image_url) AS "imageUrl",
  coalesce(products.title, listed.title, categories.name) AS "targetName"`;

const OFFERS_WITH_TARGETS = `offers LEFT JOIN products ON products.id = product_id
  LEFT JOIN products AS listed ON listed.id = coalesce(products.family_id, products.id)
  LEFT JOIN categories ON categories.id = offers.category_id`;

const SELECT_OFFER = `SELECT ${PUBLIC_COLUMNS}, offers.image_url AS "ownImageUrl", is_push_requested AS "isPushRequested"
  FROM ${OFFERS_WITH_TARGETS} WHERE offers.id = $1`;

export function listCurrentOffers(database, now) {
  return queryRows(
    database,
    `SELECT ${PUBLIC_COLUMNS} FROM ${OFFERS_WITH_TARGETS} WHERE $1 BETWEEN starts_at AND ends_at
     ORDER BY starts_at DESC, sequence_number DESC LIMIT 100`,
    [now],
  );
}

export function listRecentOffers(database) {
  return queryRows(
    database,
    `SELECT ${PUBLIC_COLUMNS} FROM ${OFFERS_WITH_TARGETS} ORDER BY sequence_number DESC LIMIT 200`,
  );
}

export function findOffer(database, offerId) {
  return queryRow(database, SELECT_OFFER, [offerId]);
}

export function lockOffer(transaction, offerId) {
  return queryRow(transaction, `${SELECT_OFFER} FOR NO KEY UPDATE OF offers`, [offerId]);
}

export async function upsertOffer(
  database,
  { id, title, body, ownImageUrl, startsAt, endsAt, productId, categoryId },
) {
  await queryRow(
    database,
    `INSERT INTO offers (id, title, body, image_url, starts_at, ends_at, product_id, category_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET title = $2, body = $3, image_url = $4,
       starts_at = $5, ends_at = $6, product_id = $7, category_id = $8`,
    [id, title, body, ownImageUrl, startsAt, endsAt, productId, categoryId],
  );
}

/** Returns `{ productId, categoryId }`, each null when `sku`, in any case, or `categoryId` names nothing. */
export function findOfferTarget(database, { sku = '', categoryId }) {
  return queryRow(
    database,
    `SELECT (SELECT id FROM products WHERE sku_key = $1 ORDER BY sku = $2 DESC LIMIT 1) AS "productId",
       (SELECT id FROM categories WHERE id = $3) AS "categoryId"`,
    [normalizeSku(sku), sku, categoryId],
  );
}
