import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { INVOICE_KIND_LABELS } from '@hobandhatch/domain/orders/invoices.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { sendPdf } from '../../platform/pdf/sendPdf.js';

function describeInvoice({ issuedAt, paymentMethod, seller }) {
  const { isOnline: isPaid, label } = PAYMENT_METHODS[paymentMethod];
  return {
    details: {
      // The payment or the invoice precedes the supply, so its date is the tax point.
      'Issue date and tax point': formatDate(issuedAt),
      'Paid by': isPaid && label,
    },
    totalLabel: isPaid ? 'Total paid' : 'Total due',
    notes: [isPaid ? 'Paid in full. Thank you for your order.' : seller.paymentTerms],
  };
}

function describeCreditNote({ issuedAt, originalInvoice, reason }) {
  return {
    details: {
      'Issue date': formatDate(issuedAt),
      'Original invoice': `${originalInvoice.number}, ${formatDate(originalInvoice.issuedAt)}`,
    },
    totalLabel: 'Total credited',
    notes: [`Reason: ${reason}`],
  };
}

/** Sends the invoice or credit note from `findInvoice`. */
export function sendInvoicePdf(response, invoice) {
  const { kind, orderNumber, poNumber, buyer } = invoice;
  const { details, ...wording } = kind === 'invoice' ? describeInvoice(invoice) : describeCreditNote(invoice);
  return sendPdf(response, {
    ...invoice,
    ...wording,
    title: INVOICE_KIND_LABELS[kind],
    details: { ...details, Order: orderNumber, 'Purchase order': poNumber },
    parties: [
      { heading: 'Customer', lines: [buyer.name, ...buyer.addressLines] },
      {
        heading: buyer.fulfilment === 'collect' ? 'Collection from' : 'Delivery to',
        lines: buyer.destinationLines,
      },
    ],
  });
}
