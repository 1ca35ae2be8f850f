import { areWarningsAcknowledged } from '@hobandhatch/domain/sales/checkout.js';
import { ApiError } from '../../platform/http/ApiError.js';

/** `expectedVersion` is optional, and `address` is absent for a collection. */
export function assertAddressVersion(address, expectedVersion) {
  if (address && (expectedVersion ?? address.version) !== address.version) {
    throw new ApiError('address_changed', { addressId: address.id });
  }
}

/** Throws unless the priced `basket` is what the customer saw when making `checkout`. */
export function assertExpectedTerms(checkout, basket) {
  const { changes, totals, siteWarnings, delivery } = basket;
  assertAddressVersion(basket.deliveryAddress, checkout.expectedAddressVersion);
  if (
    changes.length > 0 ||
    totals.total !== checkout.expectedTotalPence ||
    !areWarningsAcknowledged(siteWarnings, checkout.acknowledgedSiteWarnings ?? siteWarnings)
  ) {
    throw new ApiError('basket_changed', basket);
  }
  const { expectedArrivalDate } = checkout;
  const estimatedArrivalDate = delivery?.estimatedArrivalDate;
  if (expectedArrivalDate && estimatedArrivalDate > expectedArrivalDate) {
    throw new ApiError('arrival_date_changed', { expectedArrivalDate, estimatedArrivalDate });
  }
}
