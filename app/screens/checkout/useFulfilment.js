import { useAddressesQuery } from '../../api/addresses.js';
import { useDepotsQuery } from '../../api/depots.js';
import { useCheckoutStore } from '../../stores/checkoutStore.js';

/**
 * Returns the chosen delivery address or depot, and the billing address, with the defaults preselected.
 * For a `quote`, an address at its postcode comes before the default.
 * `request` holds the API's fulfilment fields, and is ready to send when `isComplete`.
 */
export function useFulfilment({ quote } = {}) {
  const choice = useCheckoutStore((state) => state.choice);
  const addressesQuery = useAddressesQuery();
  const depot = useDepotsQuery().data?.find(({ id }) => id === choice.depotId);

  const isCollection = Boolean(choice.depotId);
  const addresses = addressesQuery.data ?? [];
  const findAddress = (addressId) => addresses.find(({ id }) => id === addressId);
  const defaultAddress = addresses.find(({ postcode }) => postcode === quote?.postcode) ?? addresses[0];
  const deliveryAddress = isCollection ? undefined : (findAddress(choice.addressId) ?? defaultAddress);
  const billingAddress = findAddress(choice.billingAddressId) ?? deliveryAddress ?? addresses[0];

  return {
    quote,
    addressesQuery,
    isCollection,
    depot,
    deliveryAddress,
    billingAddress,
    isComplete: Boolean((isCollection || deliveryAddress) && billingAddress),
    request: {
      fulfilment: isCollection ? 'collect' : 'delivery',
      addressId: deliveryAddress?.id,
      depotId: choice.depotId ?? undefined,
      billingAddressId: billingAddress?.id,
    },
  };
}
