import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardLabel } from '@hobandhatch/domain/payments/cards.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { describePurchaseResult } from './describePurchaseResult.js';
import { FailureNotice, QueryFailureNotice } from './FailureNotice.js';

/** The button never names Apple Pay or shows its logo, which Apple allows only on its own button. */
function describePayButton(method, totalPence) {
  const total = totalPence === undefined ? undefined : formatPence(totalPence);
  const { isFinanced, isOnAccount } = PAYMENT_METHODS[method] ?? {};
  if (isFinanced) return { label: 'Continue to lease request' };
  if (isOnAccount) return { label: total ? `Place order for ${total}` : 'Place order' };
  return { label: total ? `Pay ${total}` : 'Pay', icon: 'lock-closed-outline' };
}

function describeOption({ card, method }) {
  return card ? `Paying with ${formatCardLabel(card)}` : PAYMENT_METHODS[method].nextStepText;
}

/** Describes what the button will do, because the sections above may be scrolled out of view. */
function Caption({ title, description }) {
  return (
    <Stack gap="xxs">
      <Text variant="captionStrong" isCentered>
        {title}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color="secondary" numberOfLines={2} isCentered>
          {description}
        </Text>
      )}
    </Stack>
  );
}

function ResultNotice({ failedQuery, result, problem }) {
  if (failedQuery) return <QueryFailureNotice query={failedQuery} />;
  if (result?.error) return <FailureNotice error={result.error} />;
  if (result) return <Notice tone={result.tone} message={result.message} />;
  return problem && <Notice tone="warning" icon="card-outline" message={problem} />;
}

/**
 * The button that pays `totalPence` for `checkout` by `choice`, below the result of the last payment.
 * It is disabled while there is a `requirement`, and leads to the other ways to pay when the selected one cannot.
 */
export function PayFooter({ purchase, checkout, choice, totalPence, orderDescription, requirement, onPay }) {
  const { failedQuery, isOrderable, isPricing } = checkout;
  const { selectedOption, options } = choice;
  const isSubmitting = Boolean(purchase.step);
  const result = isSubmitting ? undefined : describePurchaseResult(purchase, checkout.source, choice);
  const isReady = isOrderable && !requirement && selectedOption && purchase.ordersQuery.data;
  const payProps = {
    isBusy: isSubmitting || isPricing,
    isDisabled: !isSubmitting && !isReady,
    requiresConnection: true,
    onPress: onPay,
  };
  const openSheet = () => choice.setIsSheetOpen(true);
  const notice = !isSubmitting && (
    <ResultNotice failedQuery={failedQuery} result={result} problem={choice.problem} />
  );

  if (!isSubmitting && options.length > 0 && (!selectedOption || result?.isSelectionDeclined)) {
    return (
      <>
        {notice}
        <Stack gap="xs">
          <Button
            label={selectedOption?.card ? 'Try another card' : 'Choose a way to pay'}
            icon="card-outline"
            onPress={openSheet}
          />
          {selectedOption && (
            <Button label={`Try ${selectedOption.label} again`} variant="text" isCompact {...payProps} />
          )}
        </Stack>
      </>
    );
  }
  const title = requirement ?? (!failedQuery && selectedOption && describeOption(selectedOption));
  return (
    <>
      {notice}
      {Boolean(title) && <Caption title={title} description={!requirement && orderDescription} />}
      <Button {...describePayButton(selectedOption?.method, totalPence)} {...payProps} />
    </>
  );
}
