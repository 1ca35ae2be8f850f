import { issueCreditNote } from '../../orders/invoices/issueCreditNote.js';
import { refundOutstandingCredit } from '../refunds/createRefund.js';

/**
 * Issues `credit` as a credit note of the locked `order`, and refunds what the shop then owes.
 * Returns `{ id, totalPence, refundPence }`, or undefined for a credit of nothing.
 */
export async function applyCredit(context, transaction, order, { credit, reason, staffId }) {
  const creditNote = await issueCreditNote(context, transaction, order, { credit, reason, staffId });
  if (!creditNote) return undefined;
  return { ...creditNote, refundPence: await refundOutstandingCredit(context, transaction, order, staffId) };
}
