import { MAX_BASKET_LINES } from '@hobandhatch/domain/platform/limits.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useCardsQuery } from '../../api/cards.js';
import { Button } from '../../components/Button.js';
import { LiveText } from '../../components/LiveText.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { usePaymentMethodsQuery } from '../../purchase/checkoutQueries.js';
import { createStyles } from '../../theme/theme.js';
import { useBasketReview } from './BasketReview.js';

/** Describes what has to be resolved before checkout, if anything. */
function describeRequirement({ changedLines, excessLineCount }) {
  if (excessLineCount > 0) {
    return `An order holds up to ${MAX_BASKET_LINES} different items. Remove ${excessLineCount} to check out.`;
  }
  if (changedLines.length === 1) return 'Review the marked item to check out';
  if (changedLines.length > 1) return `Review the ${changedLines.length} marked items to check out`;
}

function CheckoutButton({ isDisabled }) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  // Loaded here so that checkout opens with its ways to pay.
  useCardsQuery();
  usePaymentMethodsQuery();
  return (
    <Button
      label="Checkout"
      isDisabled={isDisabled}
      onPress={() => requireSignIn(() => navigation.navigate('Checkout'))}
      style={useStyles().button}
    />
  );
}

const MemoizedCheckoutButton = memo(CheckoutButton);

/** The Checkout button, beside the total on a phone. */
export function CheckoutBar() {
  const review = useBasketReview();
  const { isTablet } = useLayout();
  const requirement = describeRequirement(review);
  return (
    <>
      {Boolean(requirement) && (
        <LiveText variant="captionStrong" color="warning" isCentered>
          {requirement}
        </LiveText>
      )}
      <Row gap="lg" isWrapping>
        {!isTablet && (
          <Stack gap="xxs">
            <Text variant="caption" color="secondary">
              Total inc VAT
            </Text>
            <Text variant="title">{formatPence(review.summary.totals.total)}</Text>
          </Stack>
        )}
        <MemoizedCheckoutButton isDisabled={Boolean(requirement)} />
      </Row>
    </>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1 } }));
