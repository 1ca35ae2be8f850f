import { allocateCredit, calculateUncreditedBreakdown, sumGrossPence } from '@hobandhatch/domain/invoices.js';
import { ApiError } from '../http/errors/ApiError.js';
import { insertCreditNote, listOrderInvoices } from './queries.js';

function buildPartialCreditLines(invoice, vatBreakdown) {
  const title = `Part credit of invoice ${invoice.number}`;
  return vatBreakdown.map(({ vatRate, netPence }) => ({ title, qty: 1, unitExVatPence: netPence, vatRate }));
}

/**
 * Credits `amountPence`, which includes VAT, against the invoice of the locked `order`. Without an amount it
 * credits whatever is left. With `vatRate` it credits only that rate; otherwise every rate in proportion.
 */
export async function issueCreditNote(
  { clock },
  transaction,
  { order, amountPence, vatRate, reason, staffId },
) {
  const invoices = await listOrderInvoices(transaction, order.id);
  const uncreditedBreakdown = calculateUncreditedBreakdown(invoices).filter(
    (rate) => vatRate === undefined || rate.vatRate === vatRate,
  );
  const remainingPence = sumGrossPence(uncreditedBreakdown);
  const totalPence = amountPence ?? remainingPence;
  if (totalPence > remainingPence)
    throw new ApiError('credit_exceeds_invoice', { amountPence, vatRate, remainingPence });
  if (totalPence === 0) return;

  const [invoice] = invoices;
  const vatBreakdown = allocateCredit(uncreditedBreakdown, totalPence);
  await insertCreditNote(transaction, {
    invoiceId: invoice.id,
    lines: totalPence < invoice.totalPence ? buildPartialCreditLines(invoice, vatBreakdown) : undefined,
    vatBreakdown,
    totalPence,
    reason,
    staffId,
    issuedAt: clock.now(),
  });
}
