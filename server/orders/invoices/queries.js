import { queryRow, queryRows } from '../../platform/database/query.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const ISSUE_ORDER = 'kind DESC, length(invoices.number), invoices.number';

/** An SQL expression for the invoice and credit notes of the row in `orders`, as the API presents them. */
export const ORDER_INVOICES_EXPRESSION = `(SELECT coalesce(json_agg(json_build_object('id', id, 'kind', kind,
    'number', number, 'totalPence', total_pence, 'issuedAt', issued_at, 'url', '/invoices/' || id || '/pdf')
    ORDER BY ${ISSUE_ORDER}), '[]')
  FROM invoices WHERE order_id = orders.id)`;

/** An SQL expression for the invoice's total less its credit notes. It is null without an invoice. */
export const UNCREDITED_PENCE_EXPRESSION = `(SELECT sum(CASE kind WHEN 'invoice' THEN 1 ELSE -1 END * total_pence)::bigint
  FROM invoices WHERE order_id = orders.id)`;

/** Copies the order's amounts and references, and the seller. */
export function insertInvoice(transaction, { id, orderId, lines, buyer, card, staffId, issuedAt }) {
  return queryRow(
    transaction,
    `INSERT INTO invoices (id, kind, order_id, order_number, po_number, customer_reference, payment_method,
       delivery_pence, total_pence, vat_breakdown, seller, lines, buyer, card, staff_id, issued_at)
     SELECT $7, 'invoice', id, number, po_number, customer_reference, payment_method, delivery_pence, total_pence,
       vat_breakdown, (SELECT value FROM shop_settings WHERE section = 'seller'), $2, $3, $4, $5, $6
     FROM orders WHERE id = $1`,
    [orderId, JSON.stringify(lines), buyer, card, staffId, issuedAt, id],
  );
}

/**
 * Inserts a credit note with the parties of the order's invoice, and raises the order's version. Returns `{ id }`.
 * A credited delivery charge is among `lines`.
 */
export function recordCreditNote(transaction, orderId, creditNote) {
  const { lines, vatBreakdown, totalPence, reason, staffId, issuedAt } = creditNote;
  return queryRow(
    transaction,
    `WITH updated AS (UPDATE orders SET version = version + 1 WHERE id = $1)
     INSERT INTO invoices (kind, order_id, order_number, po_number, customer_reference, payment_method, seller,
       buyer, lines, delivery_pence, vat_breakdown, total_pence, reason, staff_id, issued_at)
     SELECT 'creditNote', order_id, order_number, po_number, customer_reference, payment_method, seller, buyer,
       $2, 0, $3, $4, $5, $6, $7
     FROM invoices WHERE order_id = $1 AND kind = 'invoice' RETURNING id`,
    [orderId, JSON.stringify(lines), JSON.stringify(vatBreakdown), totalPence, reason, staffId, issuedAt],
  );
}

/** Returns the order's invoice, if it has one, followed by its credit notes. */
export function listOrderInvoices(database, orderId) {
  return queryRows(
    database,
    `SELECT invoices.id, kind, number, lines, vat_breakdown AS "vatBreakdown",
       total_pence AS "totalPence", reason, staff_accounts.name AS "staffName", issued_at AS "issuedAt"
     FROM invoices LEFT JOIN staff_accounts ON staff_accounts.id = staff_id
     WHERE order_id = $1 ORDER BY ${ISSUE_ORDER}`,
    [orderId],
  );
}

/** Returns an invoice or credit note, whoever owns it. */
export function findInvoice(database, invoiceId) {
  return queryRow(
    database,
    `SELECT kind, number, order_number AS "orderNumber", po_number AS "poNumber", payment_method AS "paymentMethod",
       customer_reference AS "customerReference", card, seller, buyer, lines, vat_breakdown AS "vatBreakdown",
       reason, issued_at AS "issuedAt",
       (SELECT json_build_object('number', number, 'issuedAt', issued_at) FROM invoices AS original
        WHERE original.order_id = invoices.order_id AND original.kind = 'invoice') AS "originalInvoice",
       (SELECT user_id FROM orders WHERE id = order_id) AS "userId"
     FROM invoices WHERE id = $1`,
    [invoiceId],
  );
}

/** Lists the invoices and credit notes issued from `start` until before `end`, oldest first, after the id `cursor`. */
export function listIssuedInvoices(database, { start, end, cursor = NIL_UUID, limit }) {
  return queryRows(
    database,
    `SELECT id, kind, number, (issued_at AT TIME ZONE 'Europe/London')::date AS date, order_number AS "orderNumber",
       buyer ->> 'name' AS "buyerName", po_number AS "poNumber", customer_reference AS "customerReference",
       payment_method AS "paymentMethod", vat_breakdown AS "vatBreakdown",
       (SELECT number FROM invoices AS original
        WHERE original.order_id = invoices.order_id AND original.kind = 'invoice') AS "invoiceNumber"
     FROM invoices
     WHERE (issued_at, id) > (coalesce((SELECT issued_at FROM invoices WHERE id = $3), $1), $3) AND issued_at < $2
     ORDER BY issued_at, id LIMIT $4`,
    [start, end, cursor, limit],
  );
}
