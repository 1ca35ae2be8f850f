import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { useBasketSyncQuery } from '../../purchase/checkoutQueries.js';
import { Card } from '../../components/Card.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useBasketStore } from '../../stores/basketStore.js';
import { UnresolvedOrders } from '../checkout/UnresolvedOrders.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { BasketLineCard } from './BasketLineCard.js';
import { BasketReviewProvider, useBasketReview } from './BasketReview.js';
import { CheckoutBar } from './CheckoutBar.js';
import { EmptyBasket } from '../../components/EmptyBasket.js';
import { PriceChangesNotice } from './PriceChangesNotice.js';
import { QuoteAndLeaseCard } from './QuoteAndLeaseCard.js';

function BasketLines() {
  const { source, markedLines, changedLines } = useBasketReview();
  return (
    <>
      <UnresolvedOrders orders={source.unresolvedOrders} />
      <PriceChangesNotice changedLines={changedLines} />
      {markedLines.map((markedLine) => (
        <BasketLineCard
          key={markedLine.lineKey}
          {...markedLine}
          shouldReveal={markedLine === changedLines[0]}
        />
      ))}
    </>
  );
}

/** `children` go between the totals and the other ways to buy. */
function BasketSummary({ children }) {
  const { postcode, summary } = useBasketReview();
  return (
    <>
      <Card title="Summary">
        <Totals {...summary} />
      </Card>
      {children}
      <QuoteAndLeaseCard postcode={postcode} isLeasable={summary.totals.total >= MIN_LEASE_TOTAL_PENCE} />
    </>
  );
}

function FilledBasketScreen() {
  const { isTablet } = useLayout();
  const sidebar = <BasketSummary>{isTablet && <CheckoutBar />}</BasketSummary>;
  return (
    <BasketReviewProvider>
      <Screen title="Basket" isTab sidebar={sidebar} footer={!isTablet && <CheckoutBar />}>
        <BasketLines />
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
  const syncQuery = useBasketSyncQuery();
  const isEmpty = useBasketStore(({ lines }) => lines.length === 0);
  return isEmpty ? <EmptyBasketScreen syncQuery={syncQuery} /> : <FilledBasketScreen />;
}
