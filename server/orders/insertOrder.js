import { queryRow } from '../platform/database/query.js';

/** Returns `{ number }`. */
export function insertOrder(transaction, order) {
  const { totals } = order;
  return queryRow(
    transaction,
    `INSERT INTO orders (id, user_id, status, lines, fulfilment, delivery_address, depot, billing_address,
       payment_method, po_number, quote_id, subtotal_pence, delivery_pence, vat_pence, total_pence,
       estimated_arrival_date, payment_deadline, created_at)
     VALUES ($1, $2, 'pending', $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     RETURNING number`,
    [
      order.id,
      order.userId,
      JSON.stringify(order.lines),
      order.fulfilment,
      order.deliveryAddress,
      order.depot,
      order.billingAddress,
      order.paymentMethod,
      order.poNumber,
      order.quoteId,
      totals.subtotal,
      totals.delivery,
      totals.vat,
      totals.total,
      order.estimatedArrivalDate,
      order.paymentDeadline,
      order.createdAt,
    ],
  );
}
