import { StackActions, useNavigation } from '@react-navigation/native';
import { useRequireSignIn } from '../hooks/useRequireSignIn.js';
import { saveBuyNowLine } from '../stores/checkoutStore.js';

/** Returns `buyNow(line)`, which checks out one line from `buildLine` and leaves the basket alone. */
export function useBuyNow() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (line) =>
    requireSignIn(() => {
      saveBuyNowLine(line);
      navigation.dispatch(StackActions.push('Checkout', { productId: line.productId }));
    });
}
