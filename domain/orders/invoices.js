/**
 * A VAT breakdown is the `[{ vatRate, netPence, vatPence }]` of `calculateVatBreakdown`.
 * `invoices` is an order's invoice followed by its credit notes, and is empty before the order is invoiced.
 */
import { addVat, calculateLineNet } from '../platform/money.js';

export const INVOICE_KIND_LABELS = { invoice: 'VAT invoice', creditNote: 'Credit note' };

export function formatVatRate(vatRate) {
  return `${Number((vatRate * 100).toFixed(2))}%`;
}

export function sumGrossPence(vatBreakdown) {
  return vatBreakdown.reduce((sum, { netPence, vatPence }) => sum + netPence + vatPence, 0);
}

/** Returns `lines`, followed by any delivery charge as a line at the highest VAT rate. */
export function listChargedLines({ lines, deliveryPence }) {
  if (deliveryPence === 0) return lines;
  const vatRate = Math.max(...lines.map((line) => line.vatRate));
  return [
    ...lines,
    { lineId: 'delivery', title: 'Delivery', qty: 1, unitExVatPence: deliveryPence, vatRate },
  ];
}

/** Returns the VAT breakdown of what is left of the invoice after its credit notes. */
export function calculateUncreditedBreakdown([invoice, ...creditNotes]) {
  const credits = creditNotes.flatMap((creditNote) => creditNote.vatBreakdown);
  const subtractCredit = (rate, credit) => ({
    vatRate: rate.vatRate,
    netPence: rate.netPence - credit.netPence,
    vatPence: rate.vatPence - credit.vatPence,
  });
  return (invoice?.vatBreakdown ?? [])
    .map((rate) => credits.filter(({ vatRate }) => vatRate === rate.vatRate).reduce(subtractCredit, rate))
    .filter((rate) => sumGrossPence([rate]) > 0);
}

/** Returns the invoice's charged lines that are not fully credited, each with `remainingPence` including VAT. */
export function listCreditableLines(invoices) {
  const [invoice, ...creditNotes] = invoices;
  if (!invoice) return [];
  const uncreditedBreakdown = calculateUncreditedBreakdown(invoices);
  const calculateRemainingPence = ({ lineId, qty, unitExVatPence, vatRate }) => {
    const lineCredits = creditNotes
      .filter(({ lines }) => lines[0].lineId === lineId)
      .flatMap((creditNote) => creditNote.vatBreakdown);
    return Math.min(
      addVat(calculateLineNet({ unitExVatPence, qty }), vatRate) - sumGrossPence(lineCredits),
      sumGrossPence(uncreditedBreakdown.filter((rate) => rate.vatRate === vatRate)),
    );
  };
  return listChargedLines(invoice)
    .map((line) => ({ ...line, remainingPence: calculateRemainingPence(line) }))
    .filter((line) => line.remainingPence > 0);
}

/**
 * Splits `amountPence`, which includes VAT and is at most the sum of `uncreditedBreakdown`, in proportion to it.
 * The proportions come from what is left, so the last credit note takes every rounding remainder.
 */
export function allocateCredit(uncreditedBreakdown, amountPence) {
  let unallocatedPence = amountPence;
  return uncreditedBreakdown.flatMap((rate, index) => {
    const ratePence = sumGrossPence([rate]);
    const grossPence = Math.round(
      (unallocatedPence * ratePence) / sumGrossPence(uncreditedBreakdown.slice(index)),
    );
    const vatPence = Math.round((grossPence * rate.vatPence) / ratePence);
    unallocatedPence -= grossPence;
    return grossPence > 0 ? [{ vatRate: rate.vatRate, netPence: grossPence - vatPence, vatPence }] : [];
  });
}
