import { randomUUID } from 'node:crypto';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { PAYMENT_WINDOW_MINUTES } from '@hobandhatch/domain/platform/limits.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { findAddress } from '../../accounts/addresses/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { assertAddressVersion } from './assertExpectedTerms.js';
import { findApprovedOrganisationName } from './queries.js';

async function resolveBillingAddress(transaction, userId, { billingAddressId, addressId }, deliveryAddress) {
  const id = billingAddressId ?? deliveryAddress?.billingAddressId ?? addressId;
  if (id && id === deliveryAddress?.id) return deliveryAddress;
  const address = await findAddress(transaction, userId, id);
  if (!address && !id) throw new ApiError('billing_address_required');
  return requireFound(address, { billingAddressId: id });
}

/** Credit is given to the organisation that staff approved, whatever the customer's profile says. */
async function resolveBuyerName(transaction, user, isOnAccount) {
  const organisationName = isOnAccount ? await findApprovedOrganisationName(transaction, user.id) : undefined;
  return organisationName ?? user.company ?? user.name;
}

/** Returns what was agreed on `quote`: the customer's request, and the note that staff sent with its prices. */
function listQuoteNotes({ number, note, postcode, events }, deliveryAddress) {
  const staffNote = events.findLast((event) => event.status === 'priced' && event.note)?.note;
  return [
    note && `The customer asked on quote ${number}: ${note}`,
    staffNote && `We replied on quote ${number}: ${staffNote}`,
    deliveryAddress?.postcode !== postcode &&
      `Quote ${number} was priced for delivery to ${postcode}. The customer chose another destination.`,
  ].filter(Boolean);
}

/** A replacement keeps the running deadline, so that stock cannot be held by replacing an order again and again. */
function calculatePaymentDeadline(replacedOrder, now) {
  if (replacedOrder?.paymentDeadline > now) return replacedOrder.paymentDeadline;
  return addDuration(now, { minutes: PAYMENT_WINDOW_MINUTES });
}

/** Returns the fields of a new order for the priced `basket` of `checkout`. */
export async function buildOrder(
  { clock },
  transaction,
  { orderId, user, checkout, basket, quote, replacedOrder },
) {
  const { paymentMethod } = checkout;
  const { isOnline, isOnAccount, isFinanced } = PAYMENT_METHODS[paymentMethod];
  const billingAddress = await resolveBillingAddress(transaction, user.id, checkout, basket.deliveryAddress);
  assertAddressVersion(billingAddress, checkout.expectedBillingAddressVersion);
  const createdAt = clock.now();
  return {
    id: orderId,
    userId: user.id,
    ...basket,
    lines: basket.lines.map((line) => ({ lineId: randomUUID(), ...line })),
    fulfilment: checkout.fulfilment,
    paymentMethod,
    poNumber: isOnAccount ? checkout.poNumber : null,
    customerReference: checkout.customerReference,
    quoteId: checkout.quoteId,
    isBuyNow: Boolean(checkout.isBuyNow),
    billingAddress,
    buyer: {
      name: await resolveBuyerName(transaction, user, isOnAccount),
      contactName: billingAddress.contactName,
    },
    pickingNotes: quote ? listQuoteNotes(quote, basket.deliveryAddress) : [],
    estimatedArrivalDate: isFinanced ? null : basket.delivery?.estimatedArrivalDate,
    paymentDeadline: isOnline ? calculatePaymentDeadline(replacedOrder, createdAt) : null,
    createdAt,
  };
}
