import { useNavigation } from '@react-navigation/native';
import { confirmSecondPurchase } from './UnresolvedOrders.js';

/** Returns a function that opens the lease form for the result of `useCheckoutSource`. */
export function useOpenLeaseForm({ quoteId, replacesOrderId, unresolvedOrders }) {
  const navigation = useNavigation();
  const isReplaceable = replacesOrderId && !unresolvedOrders.some((order) => order.id === replacesOrderId);
  return async () => {
    if (!(await confirmSecondPurchase(unresolvedOrders))) return;
    navigation.navigate('LeaseRequest', {
      ...(quoteId && { quoteId }),
      ...(isReplaceable && { replacesOrderId }),
    });
  };
}
