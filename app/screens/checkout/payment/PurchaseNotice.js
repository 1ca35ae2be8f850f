import { getDeclineMessage } from '@hobandhatch/domain/payments/payments.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice.js';

const REMOVED_CARD_MESSAGE = 'That card is no longer saved. Choose another way to pay.';

/** Shows `error` with a button for the order that it names, or else one that calls `onRetry`. */
function FailureNotice({ error, onRetry }) {
  const navigation = useNavigation();
  const { orderId, orderNumber, cardId } = error.details ?? {};
  const action = orderNumber
    ? { label: 'View order', onPress: () => navigation.navigate('Order', { orderId }) }
    : onRetry && { label: 'Try again', onPress: onRetry };
  const message = error.status === 404 && cardId ? REMOVED_CARD_MESSAGE : error.message;
  return <Notice tone="danger" message={message} actions={[action]} />;
}

/** Explains `failedQuery`, or else why the last payment of `purchase`, from `usePurchase`, did not succeed. */
export function PurchaseNotice({ purchase, failedQuery }) {
  const { mutation, order, ordersQuery } = purchase;
  const query = ordersQuery.isError ? ordersQuery : failedQuery;
  if (query) return <FailureNotice error={query.error} onRetry={() => query.refetch()} />;

  const attempt = order?.status === 'pending' ? order.latestPaymentAttempt : null;
  const newAttempt = attempt?.id === mutation.variables?.previousAttemptId ? null : attempt;
  if (newAttempt?.status === 'declined') {
    return <Notice tone="danger" message={getDeclineMessage(newAttempt.declineReason, newAttempt.method)} />;
  }
  if ((newAttempt ?? mutation.data)?.status === 'cancelled') {
    return <Notice message="Payment cancelled. You haven't been charged." />;
  }
  return mutation.error && <FailureNotice error={mutation.error} />;
}
