/**
 * A VAT breakdown is the `[{ vatRate, netPence, vatPence }]` of `calculateVatBreakdown`.
 * `invoices` is an order's invoice followed by its credit notes, and is empty before the order is invoiced.
 */
import { calculateSubtotal } from '../platform/money.js';

export const INVOICE_KIND_LABELS = { invoice: 'VAT invoice', creditNote: 'Credit note' };

export function formatVatRate(vatRate) {
  return `${Number((vatRate * 100).toFixed(2))}%`;
}

export function sumGrossPence(vatBreakdown) {
  return vatBreakdown.reduce((sum, { netPence, vatPence }) => sum + netPence + vatPence, 0);
}

/** Returns a line with `fields` for each rate of `vatBreakdown` whose net amount differs from that of `lines`. */
export function listDifferenceLines(lines, vatBreakdown, fields) {
  return vatBreakdown
    .map(({ vatRate, netPence }) => {
      const unitExVatPence = netPence - calculateSubtotal(lines.filter((line) => line.vatRate === vatRate));
      return { ...fields, qty: 1, unitExVatPence, vatRate };
    })
    .filter((line) => line.unitExVatPence !== 0);
}

/** Returns `lines`, followed by the delivery charge as a line for each VAT rate at which it was charged. */
export function listChargedLines({ lines, vatBreakdown }) {
  return [...lines, ...listDifferenceLines(lines, vatBreakdown, { lineId: 'delivery', title: 'Delivery' })];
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

/** Returns what is left of the invoice after its credit notes, including VAT. */
export function calculateUncreditedPence(invoices) {
  return sumGrossPence(calculateUncreditedBreakdown(invoices));
}

export function isFullyCredited(invoices) {
  return invoices.length > 1 && calculateUncreditedPence(invoices) === 0;
}

export function calculateCreditedPence([, ...creditNotes]) {
  return sumGrossPence(creditNotes.flatMap((creditNote) => creditNote.vatBreakdown));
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
