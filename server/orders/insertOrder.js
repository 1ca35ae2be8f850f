import { calculateVatBreakdown } from '@hobandhatch/domain/platform/money.js';
import { queryRow } from '../platform/database/query.js';
import { INSERT_ORDER_LINES, serializeLines } from './lines/queries.js';

const INSERT_ORDER = `WITH inserted_lines AS (${INSERT_ORDER_LINES})
  INSERT INTO orders (id, user_id, status, fulfilment, delivery_address, depot, billing_address, payment_method,
    po_number, quote_id, subtotal_pence, delivery_pence, vat_pence, total_pence, vat_breakdown,
    estimated_arrival_date, payment_deadline, created_at, buyer, customer_reference, requested_delivery_date,
    site_warnings, picking_notes, is_buy_now)
  VALUES ($1, $3, 'pending', $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21,
    $22, $23, $24)
  RETURNING number`;

/** Inserts a pending order and its lines in one round trip. Returns `{ number }`. */
export function insertOrder(transaction, order) {
  const { lines, totals } = order;
  return queryRow(transaction, INSERT_ORDER, [
    order.id,
    serializeLines(lines),
    order.userId,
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
    JSON.stringify(calculateVatBreakdown(lines, totals.delivery)),
    order.estimatedArrivalDate,
    order.paymentDeadline,
    order.createdAt,
    order.buyer,
    order.customerReference,
    order.requestedDeliveryDate,
    JSON.stringify(order.siteWarnings ?? []),
    order.pickingNotes ?? [],
    Boolean(order.isBuyNow),
  ]);
}
