import { markLineChanges } from '@hobandhatch/domain/sales/basketChanges.js';
import { calculateBasketTotals } from '@hobandhatch/domain/sales/basketTotals.js';
import { MAX_BASKET_LINES } from '@hobandhatch/domain/platform/limits.js';
import { createContext, use } from 'react';
import { useDebounce } from 'use-debounce';
import { EDIT_DEBOUNCE_MS } from '../../api/basketSync.js';
import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';
import { useShopQuery } from '../../api/shop.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { useFulfilment } from '../checkout/useFulfilment.js';

const UNKNOWN_TARIFF = { zones: [] };

const BasketReviewContext = createContext(null);

function describeDelivery({ delivery }, { isCollection, depot, deliveryAddress }, isTariffKnown) {
  if (isCollection) return { deliveryLabel: depot ? `Collect from ${depot.name}` : 'Collection' };
  const destination = deliveryAddress?.postcode ?? delivery.zoneName;
  const unpricedText = isTariffKnown ? 'By quote' : 'At checkout';
  return {
    deliveryLabel: destination ? `Delivery to ${destination}` : 'Delivery',
    deliveryText: delivery.chargePence === null ? unpricedText : undefined,
  };
}

/**
 * Returns the basket's `markedLines` and `summary`, the props of Totals. The totals are calculated on the device,
 * so they follow an edit at once; the server supplies only the changes.
 */
function useReviewedLines({ lines, replacesOrderId }) {
  const fulfilment = useFulfilment();
  const deliverySettings = useShopQuery().data?.delivery;
  const { fulfilment: method, depotId } = fulfilment.request;
  const postcode = fulfilment.deliveryAddress?.postcode;
  const excessLineCount = Math.max(lines.length - MAX_BASKET_LINES, 0);
  const [settledLines] = useDebounce(lines, EDIT_DEBOUNCE_MS);
  const priceQuery = useBasketPriceQuery(
    { lines: settledLines, fulfilment: method, depotId, replacesOrderId },
    { enabled: settledLines.length <= MAX_BASKET_LINES },
  );

  const markedLines = markLineChanges(lines, priceQuery.data);
  const basket = calculateBasketTotals(
    deliverySettings ?? UNKNOWN_TARIFF,
    markedLines.map(({ currentLine }) => currentLine),
    { fulfilment: method, postcode },
  );
  return {
    markedLines,
    changedLines: markedLines.filter(({ changes }) => changes.length > 0),
    excessLineCount,
    postcode,
    summary: { totals: basket.totals, ...describeDelivery(basket, fulfilment, Boolean(deliverySettings)) },
  };
}

/** Follows the basket's edits, so that the screen around the callers of `useBasketReview` does not render again. */
export function BasketReviewProvider({ children }) {
  const source = useCheckoutSource();
  const review = useReviewedLines(source);
  return <BasketReviewContext value={{ ...review, source }}>{children}</BasketReviewContext>;
}

/** Returns `{ source, markedLines, changedLines, excessLineCount, postcode, summary }`. */
export function useBasketReview() {
  return use(BasketReviewContext);
}
