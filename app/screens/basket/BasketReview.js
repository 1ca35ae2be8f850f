import { listSiteMismatches } from '@hobandhatch/domain/catalogue/siteCheck/listSiteMismatches.js';
import { MAX_BASKET_LINES } from '@hobandhatch/domain/platform/limits.js';
import { markLineChanges } from '@hobandhatch/domain/sales/basketChanges.js';
import { calculateBasketTotals } from '@hobandhatch/domain/sales/basketTotals.js';
import { useDebounce } from 'use-debounce';
import { EDIT_DEBOUNCE_MS } from '../../api/basketSync.js';
import { useShopQuery } from '../../api/shop.js';
import { createDeferredContext } from '../../components/createDeferredContext.js';
import { useSite } from '../../hooks/useSite.js';
import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';
import { buildPriceRequest } from '../../purchase/checkoutRequest.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { useBasketLines } from '../../stores/basketStore.js';
import { describeDestination, useFulfilment } from '../checkout/fulfilment/useFulfilment.js';

const UNKNOWN_TARIFF = { zones: [] };
const NO_LINES = [];

const reviewContext = createDeferredContext();

function describeDelivery({ delivery }, fulfilment, isTariffKnown) {
  if (fulfilment.isCollection) return { deliveryLabel: describeDestination(fulfilment) };
  const destination = fulfilment.deliveryAddress?.postcode ?? delivery.zoneName;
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
function useReviewedLines(source) {
  const { lines } = source;
  const basketLines = useBasketLines();
  const fulfilment = useFulfilment(source);
  const { site } = useSite();
  const deliverySettings = useShopQuery().data?.delivery;
  const { fulfilment: method, depotId, replacesOrderId } = buildPriceRequest(source, fulfilment);
  const postcode = fulfilment.deliveryAddress?.postcode;
  const excessLineCount = Math.max(lines.length - MAX_BASKET_LINES, 0);
  const [settledLines] = useDebounce(lines, EDIT_DEBOUNCE_MS);
  const isPriceable = settledLines.length <= MAX_BASKET_LINES;
  const stockRequest = { lines: isPriceable ? settledLines : NO_LINES, depotId, replacesOrderId };
  const priceQuery = useBasketPriceQuery({ ...stockRequest, fulfilment: method }, { enabled: isPriceable });

  const markedLines = markLineChanges(basketLines, priceQuery.data).map((markedLine) => ({
    ...markedLine,
    mismatches: listSiteMismatches(markedLine.currentLine.specification, site),
  }));
  // Items whose payment is under way stay listed, and are not in the totals.
  const totalledLines = lines === basketLines ? markedLines : markLineChanges(lines, priceQuery.data);
  const basket = calculateBasketTotals(
    deliverySettings ?? UNKNOWN_TARIFF,
    totalledLines.map(({ currentLine }) => currentLine),
    { fulfilment: method, postcode },
  );
  return {
    markedLines,
    orderedLines: basket.lines,
    changedLines: markedLines.filter(({ changes }) => changes.length > 0),
    excessLineCount,
    site,
    postcode,
    stockRequest,
    summary: { totals: basket.totals, ...describeDelivery(basket, fulfilment, Boolean(deliverySettings)) },
  };
}

/** Follows the basket's edits, so that the screen around the callers of `useBasketReview` does not render again. */
export function BasketReviewProvider({ children }) {
  const source = useCheckoutSource();
  const review = useReviewedLines(source);
  return <reviewContext.Provider value={{ ...review, source }}>{children}</reviewContext.Provider>;
}

/** Each returns the result of `useReviewedLines`, with its `source`. */
export const { useCurrent: useBasketReview, useDeferred: useDeferredBasketReview } = reviewContext;
