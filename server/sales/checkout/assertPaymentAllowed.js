import { hasSameDeliveryDetails } from '@hobandhatch/domain/accounts/addresses.js';
import { hasSameTerms } from '@hobandhatch/domain/sales/checkout.js';
import { findAddress } from '../../accounts/addresses/queries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { priceBasket } from '../pricing/priceBasket.js';
import { assertDestinationAuthorized } from './assertDestinationAuthorized.js';

function repriceOrder(context, transaction, order) {
  const { id, userId, quoteId, lines, fulfilment, addressId, depotId, requestedDeliveryDate } = order;
  const basket = {
    fulfilment,
    ...(quoteId ? { quoteId } : { lines }),
    addressId,
    depotId,
    requestedDeliveryDate,
    replacesOrderId: id,
    isOrderKept: true,
  };
  return priceBasket(context, transaction, userId, basket).catch((error) => {
    const isAddressDeleted = error.code === 'not_found' && error.details.addressId;
    throw isAddressDeleted ? new ApiError('address_changed', { addressId }) : error;
  });
}

function assertAddressUnchanged(orderedAddress, currentAddress) {
  if (!hasSameDeliveryDetails(orderedAddress, currentAddress)) {
    throw new ApiError('address_changed', { addressId: orderedAddress.id });
  }
}

/** Throws unless the addresses, prices and availability that the unpaid `order` copied still hold. */
async function assertOrderIsCurrent(context, transaction, order) {
  const { userId, addressId, billingAddress } = order;
  const basket = await repriceOrder(context, transaction, order);
  assertAddressUnchanged(order.deliveryAddress, basket.deliveryAddress);
  if (billingAddress.id !== addressId) {
    assertAddressUnchanged(billingAddress, await findAddress(transaction, userId, billingAddress.id));
  }
  if (!hasSameTerms(basket, order)) throw new ApiError('basket_changed', basket);
}

/** Runs before every payment attempt, with `order` locked. `card` is absent for the other methods. */
export async function assertPaymentAllowed(context, transaction, { session, order, card }) {
  if (card) await assertDestinationAuthorized(context, transaction, { session, order, card });
  await assertOrderIsCurrent(context, transaction, order);
}
