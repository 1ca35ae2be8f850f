import { formatPence } from '@hobandhatch/domain/money.js';
import { PAYMENT_METHOD_LABELS } from '@hobandhatch/domain/orderStatus.js';
import { getDeclineMessage } from '@hobandhatch/domain/payments.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';

const BUTTON_ICONS = { card: 'lock-closed-outline', applePay: 'logo-apple', paypal: 'logo-paypal' };
const CANCELLED_NOTICE = { message: "Payment cancelled. You haven't been charged." };

/** Returns the props of the Notice that explains why the last try did not end in a purchase, if there was one. */
function describeLastResult({ mutation, order, ordersQuery }) {
  const attempt = order?.status === 'pending' ? order.latestPaymentAttempt : null;
  const newAttempt = attempt?.id === mutation.variables?.previousAttemptId ? null : attempt;
  if (newAttempt?.status === 'declined') {
    return { tone: 'danger', message: getDeclineMessage(newAttempt.declineReason, newAttempt.method) };
  }
  if ((newAttempt ?? mutation.data)?.status === 'cancelled') return CANCELLED_NOTICE;
  const error = mutation.error ?? ordersQuery.error;
  return error && { tone: 'danger', message: error.message };
}

function getButtonLabel(method, totalPence) {
  if (method === 'lease') return 'Continue to lease request';
  if (totalPence === undefined) return 'Pay';
  const total = formatPence(totalPence);
  if (method === 'purchaseOrder') return `Place order for ${total}`;
  return method === 'card' ? `Pay ${total}` : `Pay ${total} with ${PAYMENT_METHOD_LABELS[method]}`;
}

/** The result of the last try, over the button that pays `totalPence`. `purchase` comes from `usePurchase`. */
export function PayFooter({ purchase, payment, totalPence, isReady = true, onPress }) {
  const isBusy = Boolean(purchase.step);
  const notice = !isBusy && describeLastResult(purchase);
  const method = payment?.method ?? 'card';
  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        label={getButtonLabel(method, totalPence)}
        icon={BUTTON_ICONS[method]}
        isBusy={isBusy}
        isDisabled={!isBusy && !(isReady && payment && purchase.ordersQuery.data)}
        requiresConnection
        onPress={onPress}
      />
    </>
  );
}
