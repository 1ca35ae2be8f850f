import { queryRow, queryRows } from '../platform/database/query.js';

/** Adds to the order's history, and raises its version. */
export async function recordAmendment(transaction, orderId, { kind, description, staffId, createdAt }) {
  await queryRow(
    transaction,
    `WITH amendment AS (
       INSERT INTO order_amendments (order_id, kind, description, staff_id, created_at) VALUES ($1, $2, $3, $4, $5)
     )
     UPDATE orders SET version = version + 1 WHERE id = $1`,
    [orderId, kind, description, staffId, createdAt],
  );
}

/** Returns the order's amendments, oldest first, with the name of the staff member who made each. */
export function listStaffAmendments(database, orderId) {
  return queryRows(
    database,
    `SELECT kind, description, name AS "staffName", order_amendments.created_at AS "createdAt"
     FROM order_amendments JOIN staff_accounts ON staff_accounts.id = staff_id
     WHERE order_id = $1 ORDER BY order_amendments.id`,
    [orderId],
  );
}

export async function updateTracking(transaction, orderId, tracking) {
  await queryRow(transaction, 'UPDATE orders SET tracking = $2 WHERE id = $1', [orderId, tracking]);
}

export async function updatePaidOn(transaction, orderId, paidOn) {
  await queryRow(transaction, 'UPDATE orders SET paid_on = $2 WHERE id = $1', [orderId, paidOn]);
}

export async function updateDelivery(transaction, order) {
  await queryRow(
    transaction,
    `UPDATE orders SET delivery_address = $2, estimated_arrival_date = $3, requested_delivery_date = $4
     WHERE id = $1`,
    [order.id, order.deliveryAddress, order.estimatedArrivalDate, order.requestedDeliveryDate],
  );
}

export async function updateTotals(transaction, orderId, { totals, vatBreakdown }) {
  await queryRow(
    transaction,
    'UPDATE orders SET subtotal_pence = $2, vat_pence = $3, total_pence = $4, vat_breakdown = $5 WHERE id = $1',
    [orderId, totals.subtotal, totals.vat, totals.total, JSON.stringify(vatBreakdown)],
  );
}

export async function updateSiteWarnings(transaction, orderId, siteWarnings) {
  await queryRow(transaction, 'UPDATE orders SET site_warnings = $2 WHERE id = $1', [
    orderId,
    JSON.stringify(siteWarnings),
  ]);
}
