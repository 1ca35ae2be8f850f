import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/leases.js';
import { useBasketSyncQuery } from '../../api/checkout.js';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { useBasketStore } from '../../stores/basketStore.js';
import { UnresolvedOrders } from '../checkout/UnresolvedOrders.js';
import { useCheckoutSource } from '../checkout/useCheckoutSource.js';
import { useOpenLeaseForm } from '../checkout/useOpenLeaseForm.js';
import { useRequestQuote } from '../quotes/useRequestQuote.js';
import { BasketLineCard } from './BasketLineCard.js';
import { CheckoutBar } from './CheckoutBar.js';
import { EmptyBasket } from './EmptyBasket.js';
import { PriceChangesNotice } from './PriceChangesNotice.js';
import { useBasketReview } from './useBasketReview.js';

function OtherWaysToBuy({ source, review: { postcode, summary } }) {
  const requireSignIn = useRequireSignIn();
  const requestQuote = useRequestQuote();
  const openLeaseForm = useOpenLeaseForm(source);
  return (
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
  );
}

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
      <OtherWaysToBuy source={source} review={review} />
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
