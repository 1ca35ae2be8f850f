import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice.js';

const REMOVED_CARD_MESSAGE = 'That card is no longer saved. Choose another way to pay.';
const REMOVED_ADDRESS_MESSAGE =
  'That address has been removed. Check where your order and invoice are going.';

function describeFailure({ status, message, details }) {
  if (status !== 404) return message;
  if (details?.cardId) return REMOVED_CARD_MESSAGE;
  return details?.addressId || details?.billingAddressId ? REMOVED_ADDRESS_MESSAGE : message;
}

/** Shows `error`, if there is one, with a button for the order that it names, or else one that calls `onRetry`. */
export function FailureNotice({ error, onRetry }) {
  const navigation = useNavigation();
  if (!error) return null;
  const { orderId, orderNumber } = error.details ?? {};
  const action = orderNumber
    ? { label: 'View order', onPress: () => navigation.navigate('Order', { orderId }) }
    : onRetry && { label: 'Try again', onPress: onRetry };
  return <Notice tone="danger" message={describeFailure(error)} actions={[action]} />;
}

export function QueryFailureNotice({ query }) {
  return <FailureNotice error={query?.error} onRetry={() => query.refetch()} />;
}
