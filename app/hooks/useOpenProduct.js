import { useNavigation } from '@react-navigation/native';
import { buildProductParams } from './useEditOptions.js';

/** Returns a function that opens a product summary with the choices that it matched, once for a double tap. */
export function useOpenProduct() {
  const navigation = useNavigation();
  return ({ id, matchedSelections }) =>
    navigation.isFocused() &&
    navigation.push('Product', buildProductParams({ productId: id, selections: matchedSelections }));
}
