import { queryRow, queryRows } from '../../platform/database/query.js';
import { deleteStatusEvents, insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { createRequestQueries } from '../customerRequests/queries.js';

const buildProductJoins = (idColumn) => `JOIN products AS item ON item.id = ${idColumn}
  JOIN products AS listed ON listed.id = coalesce(item.family_id, item.id)`;

export const reviewQueries = createRequestQueries({
  table: 'customer_reviews',
  joins: `${buildProductJoins('request.product_id')} JOIN orders ON orders.id = request.order_id`,
  columns: `listed.id AS "productId", listed.title, item.sku, orders.id AS "orderId", orders.number AS "orderNumber",
    rating, author_display AS "authorDisplay", body`,
});

/** Each product or variant that the account $1 has received, as a line or as a component of one. */
const SELECT_RECEIPTS = `SELECT coalesce(family_id, item_id) AS listed_id, item_id, order_id, orders.created_at
  FROM orders JOIN order_lines ON order_id = orders.id
  CROSS JOIN LATERAL (
    SELECT coalesce((details ->> 'variantId')::uuid, product_id)
    UNION ALL SELECT (component ->> 'productId')::uuid FROM jsonb_array_elements(components) AS component
  ) AS received (item_id)
  JOIN products ON products.id = item_id
  WHERE user_id = $1 AND status = 'completed' AND quantity > removed_quantity`;

/**
 * Returns `{ productId, title, imageUrl, receipt, review }` for each of `productIds` that exists, whose family counts
 * as one product. `receipt` is `{ productId, orderId }` or null, and `review` is that of `userId` or null.
 */
export function listReviewStates(database, userId, productIds) {
  return queryRows(
    database,
    `WITH receipts AS MATERIALIZED (${SELECT_RECEIPTS}),
     own_reviews AS MATERIALIZED (${reviewQueries.selectRequests} WHERE request.user_id = $1)
     SELECT requested_id AS "productId", listed.title, listed.overview -> 'imageUrl' AS "imageUrl",
       (SELECT json_build_object('productId', item_id, 'orderId', order_id) FROM receipts
        WHERE listed_id = listed.id ORDER BY item_id <> item.id, receipts.created_at DESC LIMIT 1) AS receipt,
       (SELECT to_json(own_reviews) FROM own_reviews
        WHERE "productId" = listed.id ORDER BY own_reviews.sku <> item.sku, "createdAt" LIMIT 1) AS review
     FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (requested_id, request_index) ${buildProductJoins('requested_id')}
     ORDER BY request_index`,
    [userId, [...new Set(productIds)]],
  );
}

export async function insertCustomerReview(transaction, review) {
  const { id, userId, status, productId, orderId, rating, authorDisplay, body, createdAt } = review;
  await queryRow(
    transaction,
    `INSERT INTO customer_reviews (id, user_id, status, product_id, order_id, rating, author_display, body, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, userId, status, productId, orderId, rating, authorDisplay, body, createdAt],
  );
}

/** A published review keeps only its stars, so no rating changes and erasure never waits for an import. */
export async function eraseUserReviews(transaction, userId) {
  const reviews = await queryRows(
    transaction,
    `UPDATE customer_reviews SET author_display = 'Former customer', body = '' WHERE user_id = $1
     RETURNING id, status, created_at AS "createdAt"`,
    [userId],
  );
  await queryRows(transaction, `DELETE FROM customer_reviews WHERE user_id = $1 AND status <> 'published'`, [
    userId,
  ]);
  // The notes in the events may name the customer.
  await deleteStatusEvents(transaction, reviews);
  for (const { id, ...event } of reviews.filter(({ status }) => status === 'published')) {
    await insertStatusEvent(transaction, { ...event, resourceId: id });
  }
}
