import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Button } from '../../../components/Button.js';
import { Text } from '../../../components/Text.js';
import { PurchaseNotice } from './PurchaseNotice.js';

/** Describes what the button will do, because the selected option may be scrolled out of view. */
function describeChoice({ options, selectedOption }) {
  if (!selectedOption) return options.length > 0 ? 'Choose a way to pay' : undefined;
  const { card, method } = selectedOption;
  return card ? `Paying with ${formatCardName(card)}` : PAYMENT_METHODS[method].nextStepText;
}

/** The button never names Apple Pay or shows its logo, which Apple allows only on its own button. */
function describeButton(method, totalPence) {
  const total = totalPence === undefined ? undefined : formatPence(totalPence);
  const { isFinanced, isOnAccount } = PAYMENT_METHODS[method] ?? {};
  if (isFinanced) return { label: 'Continue to lease request' };
  if (isOnAccount) return { label: total ? `Place order for ${total}` : 'Place order' };
  return { label: total ? `Pay ${total}` : 'Pay', icon: 'lock-closed-outline' };
}

/**
 * The button that pays `totalPence` by `choice`, from `usePaymentChoice`, below the result of the last payment.
 * `usePricedCheckout` supplies the remaining props for a new order.
 */
export function PayFooter({
  purchase,
  choice,
  totalPence,
  isPayable = true,
  isPricing,
  requirement,
  failedQuery,
  onPress,
}) {
  const isSubmitting = Boolean(purchase.step);
  const isReady = isPayable && choice.payment && purchase.ordersQuery.data;
  const caption = requirement ?? (!failedQuery && describeChoice(choice));
  return (
    <>
      {!isSubmitting && <PurchaseNotice purchase={purchase} failedQuery={failedQuery} />}
      {Boolean(caption) && (
        <Text variant="caption" color="secondary" isCentered>
          {caption}
        </Text>
      )}
      <Button
        {...describeButton(choice.payment?.method, totalPence)}
        isBusy={isSubmitting || isPricing}
        isDisabled={!isSubmitting && !isReady}
        requiresConnection
        onPress={onPress}
      />
    </>
  );
}
