import { useAddressesQuery } from '../api/addresses.js';
import { BASKET_SOURCE_ID, chooseCheckoutAddress, useCheckoutChoice } from '../stores/checkoutStore.js';

const chooseSite = (site) => chooseCheckoutAddress(BASKET_SOURCE_ID, 'addressId', site.id);

/**
 * Returns the `site` that the customer is shopping for, which starts as the default address, and all their `sites`.
 * Both are undefined for a guest. The basket and Buy now start from the site given to `chooseSite`.
 */
export function useSite() {
  const { addressId } = useCheckoutChoice(BASKET_SOURCE_ID);
  const sites = useAddressesQuery().data;
  return { site: addressId ? sites?.find(({ id }) => id === addressId) : sites?.[0], sites, chooseSite };
}
