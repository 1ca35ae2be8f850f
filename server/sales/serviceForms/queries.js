import { queryRow, queryRows } from '../../platform/database/query.js';
import { createRequestQueries } from '../customerRequests/queries.js';

export const serviceFormQueries = createRequestQueries({
  table: 'service_forms',
  columns: `kind, order_id AS "orderId", (SELECT number FROM orders WHERE id = request.order_id) AS "orderNumber",
    line ->> 'lineId' AS "lineId", line, quantity AS qty, reason, description, photo_keys AS "photoKeys"`,
});

/** Returns the forms about an order, oldest first. */
export function listOrderForms(database, orderId) {
  return queryRows(
    database,
    `${serviceFormQueries.selectRequests} WHERE order_id = $1 ORDER BY request.created_at, request.number`,
    [orderId],
  );
}

export async function insertServiceForm(transaction, form) {
  const { id, userId, status, kind, orderId, line, qty, reason, description, photoKeys, createdAt } = form;
  await queryRow(
    transaction,
    `INSERT INTO service_forms
       (id, user_id, status, kind, order_id, line, quantity, reason, description, photo_keys, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [id, userId, status, kind, orderId, line, qty, reason, description, photoKeys, createdAt],
  );
}

export async function getRestockedQty(database, formId) {
  const { qty } = await queryRow(
    database,
    'SELECT restocked_quantity AS qty FROM service_forms WHERE id = $1',
    [formId],
  );
  return qty;
}

export async function addRestockedQty(transaction, formId, qty) {
  await queryRow(
    transaction,
    'UPDATE service_forms SET restocked_quantity = restocked_quantity + $2 WHERE id = $1',
    [formId, qty],
  );
}
