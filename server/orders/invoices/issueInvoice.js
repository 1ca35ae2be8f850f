import { getAddressLines } from '@hobandhatch/domain/accounts/addresses.js';
import { insertInvoice } from './queries.js';

/** The invoice gets its number when `transaction` commits. */
export function issueInvoice({ clock }, transaction, { order, customer, staffId }) {
  const { billingAddress, deliveryAddress, depot } = order;
  return insertInvoice(transaction, {
    orderId: order.id,
    buyer: {
      name: customer.company ?? customer.name,
      addressLines: getAddressLines(billingAddress),
      fulfilment: order.fulfilment,
      destinationLines: [
        depot ? `${depot.name} depot` : deliveryAddress.contactName,
        ...getAddressLines(depot ?? deliveryAddress),
      ],
    },
    staffId,
    issuedAt: clock.now(),
  });
}
