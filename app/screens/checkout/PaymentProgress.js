import { OPEN_APPLICATION_WORDING } from '@hobandhatch/domain/payments/payments.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Button } from '../../components/Button.js';
import { LiveText } from '../../components/LiveText.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Row } from '../../components/Stack.js';
import { createStyles } from '../../theme/theme.js';
import { ItemsCard } from './ItemsCard.js';
import { OrderDetailRows } from './OrderDetails.js';

const STATES = {
  confirming: {
    icon: 'hourglass-outline',
    title: 'Confirming your payment',
    message:
      "There's no need to pay again. If you leave this screen, we'll email you once it has gone through.",
    activity: 'Checking for the result',
  },
  awaitingCustomer: {
    icon: 'lock-closed-outline',
    title: 'Continue on the secure page',
    message: "You'll come back here when you've finished. Close that page to choose another way to pay.",
    activity: 'Waiting for you to finish',
  },
  requiresAction: {
    icon: 'shield-checkmark-outline',
    title: 'Finish your payment',
    message: "This payment still needs your approval. You haven't been charged.",
    reopenLabel: 'Reopen payment page',
    cancelLabel: 'Cancel and pay another way',
  },
  applicationOpen: {
    icon: 'time-outline',
    title: OPEN_APPLICATION_WORDING.title,
    message: OPEN_APPLICATION_WORDING.message,
    reopenLabel: OPEN_APPLICATION_WORDING.actionLabel,
    cancelLabel: 'Withdraw and pay another way',
  },
};

function getStateName({ step, order }) {
  const attempt = order?.latestPaymentAttempt;
  if (step && step !== 'submitting') return step;
  if (attempt?.status !== 'requiresAction') return 'confirming';
  return attempt.isApplicationOpen ? 'applicationOpen' : 'requiresAction';
}

/** Replaces the form while the outcome of a payment is unknown, so that it cannot be paid twice. */
export function PaymentProgress({ purchase, onStartSeparateOrder }) {
  const styles = useStyles();
  const { step, mutation, ordersQuery } = purchase;
  const { activity, reopenLabel, cancelLabel, ...summary } = STATES[getStateName(purchase)];
  // During a payment, the order that was last read may be one that it has replaced.
  const order = step && activity ? null : purchase.order;
  const footer = reopenLabel && (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={reopenLabel}
        isDisabled={Boolean(step)}
        requiresConnection
        onPress={purchase.reopenPaymentPage}
      />
      <Button
        label={cancelLabel}
        variant="text"
        isBusy={Boolean(step)}
        requiresConnection
        onPress={purchase.cancelPayment}
      />
    </>
  );
  return (
    <Screen title="Payment" footer={footer}>
      <Receipt {...summary} tone="info" amount={order && formatPence(order.totals.total)}>
        {order && <OrderDetailRows order={order} />}
        {activity && (
          <Row gap="sm" style={styles.activity}>
            <Spinner />
            <LiveText color="secondary">{activity}</LiveText>
          </Row>
        )}
        <ErrorNotice error={ordersQuery.error} />
        {ordersQuery.isError && (
          <Button label="Try again" variant="tinted" onPress={() => ordersQuery.refetch()} />
        )}
      </Receipt>
      {order && <ItemsCard lines={order.lines} />}
      {order && !step && onStartSeparateOrder && (
        <Button label="Start a separate order" variant="text" onPress={onStartSeparateOrder} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ activity: { justifyContent: 'center' } }));
