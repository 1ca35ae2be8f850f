import { sumGrossPence } from '@hobandhatch/domain/orders/invoices.js';
import { recordCreditNote } from './queries.js';

/**
 * Issues `credit`, from domain/orders/creditNotes.js, against the invoice of the locked `order`.
 * Returns `{ id, totalPence }`, or undefined for a credit of nothing.
 */
export async function issueCreditNote({ clock }, transaction, order, { credit, reason, staffId }) {
  if (credit.vatBreakdown.length === 0) return undefined;
  const totalPence = sumGrossPence(credit.vatBreakdown);
  const creditNote = { ...credit, totalPence, reason, staffId, issuedAt: clock.now() };
  const { id } = await recordCreditNote(transaction, order.id, creditNote);
  return { id, totalPence };
}
