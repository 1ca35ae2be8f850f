import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { useAddressesQuery } from '../../../api/addresses.js';
import { useDepotsQuery } from '../../../api/depots.js';

/** Another address never stands in for one that was chosen and removed, or for the one that a quote was priced for. */
function findSite(addresses, { addressId }, quote) {
  if (addressId) return addresses.find(({ id }) => id === addressId);
  return quote ? addresses.find(({ postcode }) => postcode === quote.postcode) : addresses[0];
}

/**
 * Returns the delivery address or depot, and the billing address, for the result of `useCheckoutSource`.
 * `payingSite` is the site whose card applies. An order can be placed once `isComplete`.
 */
export function useFulfilment({ choice, quoteQuery }) {
  const quote = quoteQuery.data;
  const addressesQuery = useAddressesQuery();
  const depotId = choice.depotId ?? undefined;
  const depot = useDepotsQuery().data?.find(({ id }) => id === depotId);

  const addresses = addressesQuery.data ?? [];
  const findAddress = (addressId) => addresses.find(({ id }) => id === addressId);
  const site = findSite(addresses, choice, quote) ?? (depotId && addresses[0]);
  const chosenBillingAddress = findAddress(choice.billingAddressId);
  const deliveryAddress = depotId ? undefined : site;
  return {
    quote,
    addressesQuery,
    isCollection: Boolean(depotId),
    depotId,
    depot,
    deliveryAddress,
    billingAddress: chosenBillingAddress ?? findAddress(site?.billingAddressId) ?? site,
    payingSite: depotId ? (chosenBillingAddress ?? site) : site,
    isComplete: Boolean(site),
  };
}

/** Returns the text for the destination of a `useFulfilment` result, if it has one. */
export function describeDestination({ isCollection, depot, deliveryAddress }) {
  if (isCollection) return depot ? `Collect from ${depot.name}` : 'Collection';
  return deliveryAddress && `To ${getSiteName(deliveryAddress)}`;
}
