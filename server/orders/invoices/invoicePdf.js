import { INVOICE_KIND_LABELS } from '@hobandhatch/domain/orders/invoices.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { renderPdf } from '../../platform/pdf/renderPdf.js';
import { sendPdf } from '../../platform/pdf/sendPdf.js';
import { findInvoice } from './queries.js';

function describeInvoice({ issuedAt, paymentMethod, card, seller }) {
  const { isOnline: isPaid, label } = PAYMENT_METHODS[paymentMethod];
  return {
    details: {
      // The payment or the invoice precedes the supply, so its date is the tax point.
      'Issue date and tax point': formatDate(issuedAt),
      'Paid by': isPaid && (card ? formatCardName(card) : label),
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

function listParties({ name, contactName, addressLines, fulfilment, destinationLines }) {
  return [
    { heading: 'Customer', lines: [name, contactName !== name && contactName, ...addressLines] },
    { heading: fulfilment === 'collect' ? 'Collection from' : 'Delivery to', lines: destinationLines },
  ];
}

function buildDocument(invoice) {
  const { kind, orderNumber, poNumber, customerReference, buyer } = invoice;
  const { details, ...wording } = kind === 'invoice' ? describeInvoice(invoice) : describeCreditNote(invoice);
  return {
    ...invoice,
    ...wording,
    title: INVOICE_KIND_LABELS[kind],
    details: {
      ...details,
      Order: orderNumber,
      'Purchase order': poNumber,
      'Your reference': customerReference,
    },
    parties: listParties(buyer),
  };
}

/** Sends the invoice or credit note from `findInvoice`. */
export function sendInvoicePdf(response, invoice) {
  return sendPdf(response, buildDocument(invoice));
}

/** An email renderer. The number that the PDF shows does not exist yet when its email is queued. */
export async function renderInvoiceAttachment({ pool }, invoiceId) {
  const invoice = await findInvoice(pool, invoiceId);
  const content = await renderPdf(buildDocument(invoice));
  return { attachments: [{ filename: `${invoice.number}.pdf`, content }] };
}
