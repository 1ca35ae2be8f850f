import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { ItemsCard } from './CheckoutLayout.js';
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
    title: 'Your iwocaPay application is open',
    message:
      "We're holding your order while iwocaPay decides, for up to 3 days. We'll email you once it's paid.",
    reopenLabel: 'Continue with iwocaPay',
    cancelLabel: 'Withdraw and pay another way',
  },
};

function getStateName({ step, order }) {
  const attempt = order?.latestPaymentAttempt;
  if (step && step !== 'submitting') return step;
  if (attempt?.status !== 'requiresAction') return 'confirming';
  return attempt.isApplicationOpen ? 'applicationOpen' : 'requiresAction';
}

/** Takes the place of the form while the outcome of a payment is unknown, so that it cannot be paid twice. */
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
          <Row role="status" gap="sm" style={styles.activity}>
            <Spinner />
            <Text color="secondary">{activity}</Text>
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
