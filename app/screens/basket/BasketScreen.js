import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/leases.js';
import { useBasketSyncQuery } from '../../api/checkout.js';
import { Card } from '../../components/Card.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useBasketStore } from '../../stores/basketStore.js';
import { UnresolvedOrders } from '../checkout/UnresolvedOrders.js';
import { useCheckoutSource } from '../checkout/useCheckoutSource.js';
import { BasketLineCard } from './BasketLineCard.js';
import { CheckoutBar } from './CheckoutBar.js';
import { EmptyBasket } from './EmptyBasket.js';
import { PriceChangesNotice } from './PriceChangesNotice.js';
import { QuoteAndLeaseCard } from './QuoteAndLeaseCard.js';
import { useBasketReview } from './useBasketReview.js';

function FilledBasket({ source }) {
  const review = useBasketReview(source);
  const { isTablet } = useLayout();
  const checkoutBar = <CheckoutBar review={review} />;
  const sidebar = (
    <>
      <Card title="Summary">
        <Totals {...review.summary} />
      </Card>
      {isTablet && checkoutBar}
      <QuoteAndLeaseCard
        postcode={review.postcode}
        isLeasable={review.summary.totals.total >= MIN_LEASE_TOTAL_PENCE}
        replacesOrderId={source.replacesOrderId}
        unresolvedOrders={source.unresolvedOrders}
      />
    </>
  );
  return (
    <Screen title="Basket" isTab sidebar={sidebar} footer={!isTablet && checkoutBar}>
      <UnresolvedOrders orders={source.unresolvedOrders} />
      <PriceChangesNotice changedLines={review.changedLines} />
      {review.markedLines.map((markedLine) => (
        <BasketLineCard key={markedLine.lineKey} {...markedLine} />
      ))}
    </Screen>
  );
}

export function BasketScreen() {
  const source = useCheckoutSource();
  const syncQuery = useBasketSyncQuery();
  const isAwaitingFirstSync = useBasketStore(({ ownerId, version }) => Boolean(ownerId) && version === 0);
  if (source.lines.length > 0) return <FilledBasket source={source} />;
  return (
    <Screen title="Basket" isTab>
      <UnresolvedOrders orders={source.unresolvedOrders} />
      {isAwaitingFirstSync && !syncQuery.isPaused ? (
        <QueryState query={syncQuery}>{() => <EmptyBasket />}</QueryState>
      ) : (
        <EmptyBasket />
      )}
    </Screen>
  );
}
