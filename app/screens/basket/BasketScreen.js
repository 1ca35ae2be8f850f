import { calculateLineSaving, formatPence } from '@hobandhatch/domain/platform/money.js';
import { useFocusEffect } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { EmptyBasket } from '../../components/EmptyBasket.js';
import { Pill } from '../../components/Pill.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { hideAdditionToast } from '../../hooks/confirmAddition.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useBasketSyncQuery } from '../../purchase/checkoutQueries.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { useBasketStore } from '../../stores/basketStore.js';
import { UnresolvedOrders } from '../checkout/UnresolvedOrders.js';
import { BasketKitchenCheck } from './BasketKitchenCheck.js';
import { BasketLineCard } from './BasketLineCard.js';
import { BasketReviewProvider, useBasketReview } from './BasketReview.js';
import { CheckoutBar } from './CheckoutBar.js';
import { FulfilmentCard } from './FulfilmentCard.js';
import { PriceChangesNotice } from './PriceChangesNotice.js';
import { QuoteAndLeaseCard } from './QuoteAndLeaseCard.js';

function BasketLines() {
  const { source, markedLines, changedLines, site } = useBasketReview();
  return (
    <>
      <UnresolvedOrders orders={source.unresolvedOrders} />
      <PriceChangesNotice changedLines={changedLines} />
      {markedLines.map((markedLine) => (
        <BasketLineCard
          key={markedLine.lineKey}
          {...markedLine}
          site={site}
          shouldReveal={markedLine === changedLines[0]}
        />
      ))}
    </>
  );
}

function calculateSaleSaving(lines) {
  return lines
    .filter((line) => line.regularUnitExVatPence)
    .reduce((sum, line) => sum + calculateLineSaving(line, line.regularUnitExVatPence), 0);
}

function SummaryCard() {
  const { summary, orderedLines } = useBasketReview();
  const savingPence = calculateSaleSaving(orderedLines);
  return (
    <Card
      title="Summary"
      action={savingPence > 0 && <Pill label={`You save ${formatPence(savingPence)}`} tone="warning" />}
    >
      <Totals {...summary} />
    </Card>
  );
}

function FilledBasketScreen() {
  const { isTablet } = useLayout();
  const sidebar = (
    <>
      <SummaryCard />
      {isTablet && <CheckoutBar />}
      <QuoteAndLeaseCard />
    </>
  );
  return (
    <BasketReviewProvider>
      <Screen title="Basket" isTab sidebar={sidebar} footer={!isTablet && <CheckoutBar />}>
        <BasketLines />
        <FulfilmentCard />
        <BasketKitchenCheck />
      </Screen>
    </BasketReviewProvider>
  );
}

function EmptyBasketScreen({ syncQuery }) {
  const { unresolvedOrders } = useCheckoutSource();
  const isAwaitingFirstSync = useBasketStore(({ ownerId, version }) => Boolean(ownerId) && version === 0);
  return (
    <Screen title="Basket" isTab>
      <UnresolvedOrders orders={unresolvedOrders} />
      {isAwaitingFirstSync && !syncQuery.isPaused ? (
        <QueryState query={syncQuery}>{() => <EmptyBasket />}</QueryState>
      ) : (
        <EmptyBasket />
      )}
    </Screen>
  );
}

export function BasketScreen() {
  useFocusEffect(hideAdditionToast);
  const syncQuery = useBasketSyncQuery();
  const isEmpty = useBasketStore(({ lines }) => lines.length === 0);
  return isEmpty ? <EmptyBasketScreen syncQuery={syncQuery} /> : <FilledBasketScreen />;
}
