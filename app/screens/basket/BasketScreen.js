import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/leases.js';
import { formatPence } from '@hobandhatch/domain/money.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCardsQuery } from '../../api/cards.js';
import { usePaymentMethodsQuery } from '../../api/checkout.js';
import { refreshPurchaseState } from '../../api/purchase/startPurchaseSync.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Totals } from '../../components/Totals.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { createStyles } from '../../theme/theme.js';
import { UnresolvedOrders } from '../checkout/UnresolvedOrders.js';
import { useCheckoutSource } from '../checkout/useCheckoutSource.js';
import { useOpenLeaseForm } from '../checkout/useOpenLeaseForm.js';
import { useRequestQuote } from '../quotes/useRequestQuote.js';
import { BasketLineCard } from './BasketLineCard.js';
import { BasketNotices } from './BasketNotices.js';
import { EmptyBasket } from './EmptyBasket.js';
import { useBasketReview } from './useBasketReview.js';

const REFRESH_INTERVAL_MS = 15_000;

/** Follows the edits of the account's other devices while the basket is on screen. */
function watchBasket() {
  refreshPurchaseState();
  const interval = setInterval(refreshPurchaseState, REFRESH_INTERVAL_MS);
  return () => clearInterval(interval);
}

function CheckoutBar({ totalPence, ...buttonProps }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <Row gap="lg" isWrapping>
      {!isTablet && (
        <Stack gap="xxs">
          <Text variant="caption" color="secondary">
            Total inc VAT
          </Text>
          <Text variant="title">{formatPence(totalPence)}</Text>
        </Stack>
      )}
      <Button label="Checkout" {...buttonProps} style={styles.checkoutButton} />
    </Row>
  );
}

function FilledBasket({ navigation, source }) {
  const { markedLines, changedLines, excessLineCount, postcode, summary } = useBasketReview(source);
  const { isTablet } = useLayout();
  const requireSignIn = useRequireSignIn();
  const requestQuote = useRequestQuote();
  const openLeaseForm = useOpenLeaseForm(source);
  // Loaded here so that checkout opens with its ways to pay.
  useCardsQuery();
  usePaymentMethodsQuery();

  const checkoutBar = (
    <CheckoutBar
      totalPence={summary.totals.total}
      isDisabled={changedLines.length > 0 || excessLineCount > 0}
      onPress={() => requireSignIn(() => navigation.navigate('Checkout'))}
    />
  );
  const sidebar = (
    <>
      <Card title="Summary">
        <Totals {...summary} />
      </Card>
      {isTablet && checkoutBar}
      <Card>
        <MenuRow
          icon="document-text-outline"
          label="Request a quote"
          description="A written price for this basket"
          onPress={() => requestQuote(source.lines, postcode && { postcode })}
        />
        {summary.totals.total >= MIN_LEASE_TOTAL_PENCE && (
          <MenuRow
            icon="calendar-outline"
            label="Lease this basket"
            description="Spread the cost over monthly payments"
            onPress={() => requireSignIn(openLeaseForm)}
          />
        )}
      </Card>
    </>
  );
  return (
    <Screen title="Basket" isTab sidebar={sidebar} footer={!isTablet && checkoutBar}>
      <UnresolvedOrders orders={source.unresolvedOrders} />
      <BasketNotices changedLines={changedLines} excessLineCount={excessLineCount} />
      {markedLines.map((markedLine) => (
        <BasketLineCard key={markedLine.lineKey} {...markedLine} />
      ))}
    </Screen>
  );
}

export function BasketScreen({ navigation }) {
  const source = useCheckoutSource();
  useFocusEffect(watchBasket);
  if (source.lines.length > 0) return <FilledBasket navigation={navigation} source={source} />;
  return (
    <Screen title="Basket" isTab>
      <UnresolvedOrders orders={source.unresolvedOrders} />
      <EmptyBasket />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ checkoutButton: { flexGrow: 1 } }));
