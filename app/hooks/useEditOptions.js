import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns the params of the Product route. They are strings, as in a link, so `selections` becomes JSON. */
export function buildProductParams({ productId, selections, wishlistItemId }) {
  return {
    productId,
    ...(selections && { selections: JSON.stringify(selections) }),
    ...(wishlistItemId && { wishlistItemId }),
  };
}

/**
 * Returns `editOptions({ productId, selections, qty?, lineKey?, wishlistItemId? })`, which opens the product page,
 * or the configurator, with exactly those selections. Saving replaces the basket line `lineKey`, or the wishlist item.
 */
export function useEditOptions() {
  const navigation = useNavigation();
  return ({ qty = 1, lineKey, ...item }) => {
    const params = { ...buildProductParams(item), qty: String(qty), ...(lineKey && { lineKey }) };
    navigation.dispatch(StackActions.push('EditOptions', params));
  };
}
