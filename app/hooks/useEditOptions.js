import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns `editOptions({ productId, selections, qty?, lineKey? })`, which opens the product page, or the
 * configurator, with those selections. With `lineKey`, saving replaces that basket line.
 */
export function useEditOptions() {
  const navigation = useNavigation();
  return ({ productId, selections, qty = 1, lineKey }) => {
    const params = { productId, selections: JSON.stringify(selections), qty: String(qty) };
    navigation.dispatch(StackActions.push('EditOptions', lineKey ? { ...params, lineKey } : params));
  };
}
