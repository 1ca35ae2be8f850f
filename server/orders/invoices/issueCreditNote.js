import {
  allocateCredit,
  calculateUncreditedBreakdown,
  listChargedLines,
  listCreditableLines,
  sumGrossPence,
} from '@hobandhatch/domain/orders/invoices.js';
import { summariseLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { insertCreditNote, listOrderInvoices } from './queries.js';

function assertCreditable(amountPence, remainingPence) {
  if (amountPence > remainingPence)
    throw new ApiError('credit_exceeds_invoice', { amountPence, remainingPence });
}

/** Credits whole units of the line where the amount equals their price, and otherwise part of its price. */
function buildLineCredit(invoices, { lineId, amountPence }) {
  const { remainingPence = 0, ...line } =
    listCreditableLines(invoices).find((creditableLine) => creditableLine.lineId === lineId) ?? {};
  assertCreditable(amountPence, remainingPence);
  const rates = calculateUncreditedBreakdown(invoices).filter(({ vatRate }) => vatRate === line.vatRate);
  const vatBreakdown = allocateCredit(rates, amountPence);
  const [{ netPence }] = vatBreakdown;
  const qty = netPence / line.unitExVatPence;
  const creditedPart = Number.isInteger(qty)
    ? { qty }
    : { title: `Part credit for ${line.title}`, qty: 1, unitExVatPence: netPence };
  return { vatBreakdown, lines: [{ ...line, ...creditedPart }] };
}

function buildOrderCredit(invoices, { amountPence }) {
  const [invoice] = invoices;
  const vatBreakdown = allocateCredit(calculateUncreditedBreakdown(invoices), amountPence);
  const chargedLines = listChargedLines(invoice);
  if (amountPence === invoice.totalPence) return { vatBreakdown, lines: chargedLines };
  const lines = vatBreakdown.map(({ vatRate, netPence }) => ({
    title: `Part credit for ${summariseLines(chargedLines.filter((line) => line.vatRate === vatRate))}`,
    qty: 1,
    unitExVatPence: netPence,
    vatRate,
  }));
  return { vatBreakdown, lines };
}

/**
 * Credits `amountPence`, which includes VAT, against the invoice of the locked `order`. Without an amount it
 * credits whatever is left. With `lineId` it credits that line; otherwise every VAT rate in proportion.
 */
export async function issueCreditNote({ clock }, transaction, { order, lineId, reason, staffId, ...credit }) {
  const invoices = await listOrderInvoices(transaction, order.id);
  const remainingPence = sumGrossPence(calculateUncreditedBreakdown(invoices));
  const { amountPence = remainingPence } = credit;
  assertCreditable(amountPence, remainingPence);
  if (amountPence === 0) return;

  const buildCredit = lineId ? buildLineCredit : buildOrderCredit;
  await insertCreditNote(transaction, {
    ...buildCredit(invoices, { lineId, amountPence }),
    invoiceId: invoices[0].id,
    totalPence: amountPence,
    reason,
    staffId,
    issuedAt: clock.now(),
  });
}
