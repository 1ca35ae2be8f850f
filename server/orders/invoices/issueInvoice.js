import { getAddressLines } from '@hobandhatch/domain/accounts/addresses.js';
import { insertInvoice } from './queries.js';

function buildInvoiceLine({ lineId, title, sku, selections, components, qty, unitExVatPence, vatRate }) {
  return { lineId, title, sku, selections, components, qty, unitExVatPence, vatRate };
}

function listDestinationLines({ depot, deliveryAddress }) {
  const names = depot ? [`${depot.name} depot`] : [deliveryAddress.name, deliveryAddress.contactName];
  return [...names.filter(Boolean), ...getAddressLines(depot ?? deliveryAddress)];
}

/** The invoice gets its number when `transaction` commits. `order` has `latestPaymentAttempt`. */
export function issueInvoice(transaction, order, { id, staffId, issuedAt }) {
  const { cardBrand: brand, cardLast4: last4 } = order.latestPaymentAttempt ?? {};
  return insertInvoice(transaction, {
    id,
    orderId: order.id,
    lines: order.lines.map(buildInvoiceLine),
    buyer: {
      ...order.buyer,
      addressLines: getAddressLines(order.billingAddress),
      fulfilment: order.fulfilment,
      destinationLines: listDestinationLines(order),
    },
    card: last4 ? { brand, last4 } : null,
    staffId,
    issuedAt,
  });
}
