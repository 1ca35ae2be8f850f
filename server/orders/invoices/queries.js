import { queryRow, queryRows } from '../../platform/database/query.js';
import { ORDER_LINES_EXPRESSION } from '../lines/queries.js';

const ISSUE_ORDER = 'kind DESC, length(invoices.number), invoices.number';

/** An SQL expression for the invoice and credit notes of the row in `orders`, as the API presents them. */
export const ORDER_INVOICES_EXPRESSION = `(SELECT coalesce(json_agg(json_build_object('id', id, 'kind', kind,
    'number', number, 'totalPence', total_pence, 'issuedAt', issued_at, 'url', '/invoices/' || id || '/pdf')
    ORDER BY ${ISSUE_ORDER}), '[]')
  FROM invoices WHERE order_id = orders.id)`;

export async function insertInvoice(transaction, { orderId, buyer, staffId, issuedAt }) {
  await queryRow(
    transaction,
    `INSERT INTO invoices (kind, order_id, order_number, po_number, payment_method, lines, delivery_pence,
       total_pence, seller, buyer, vat_breakdown, staff_id, issued_at)
     SELECT 'invoice', id, number, po_number, payment_method, ${ORDER_LINES_EXPRESSION}, delivery_pence, total_pence,
       (SELECT value FROM shop_settings WHERE section = 'seller'), $2, vat_breakdown, $3, $4
     FROM orders WHERE id = $1`,
    [orderId, buyer, staffId, issuedAt],
  );
}

/** Copies the parties of invoice `invoiceId`. A credited delivery charge is one of `lines`. */
export async function insertCreditNote(transaction, creditNote) {
  const { invoiceId, lines, vatBreakdown, totalPence, reason, staffId, issuedAt } = creditNote;
  await queryRow(
    transaction,
    `INSERT INTO invoices (kind, order_id, order_number, po_number, payment_method, seller, buyer,
       lines, delivery_pence, vat_breakdown, total_pence, reason, staff_id, issued_at)
     SELECT 'creditNote', order_id, order_number, po_number, payment_method, seller, buyer,
       $2, 0, $3, $4, $5, $6, $7
     FROM invoices WHERE id = $1`,
    [invoiceId, JSON.stringify(lines), JSON.stringify(vatBreakdown), totalPence, reason, staffId, issuedAt],
  );
}

/** Returns the order's invoice, if it has one, followed by its credit notes. */
export function listOrderInvoices(database, orderId) {
  return queryRows(
    database,
    `SELECT invoices.id, kind, number, lines, delivery_pence AS "deliveryPence", vat_breakdown AS "vatBreakdown",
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
       seller, buyer, lines, delivery_pence AS "deliveryPence", vat_breakdown AS "vatBreakdown",
       reason, issued_at AS "issuedAt",
       (SELECT json_build_object('number', number, 'issuedAt', issued_at) FROM invoices AS original
        WHERE original.order_id = invoices.order_id AND original.kind = 'invoice') AS "originalInvoice",
       (SELECT user_id FROM orders WHERE id = order_id) AS "userId"
     FROM invoices WHERE id = $1`,
    [invoiceId],
  );
}
