/** Keeps ended sales and offers out of the query cache, with or without a connection. */
import {
  expireProductSales,
  findFirstSaleEnd,
  removeSummarySale,
} from '@hobandhatch/domain/catalogue/expireSales.js';
import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { focusManager, replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PRODUCT_LIST_SCOPE, PRODUCT_SCOPE } from './cachedProducts.js';
import { OFFERS_SCOPE } from './offers.js';
import { queryClient } from './queryClient.js';

const HOUR_MS = 3_600_000;

function hasEndedSale(product, now) {
  const endsOn = findFirstSaleEnd(product);
  // The UTC comparison usually decides, which keeps the time zone data out of the app's start.
  return Date.parse(endsOn) < now && endsOn < getUkClock(now).date;
}

/** Maps a query's scope to a function that returns its data as of `now`. */
const EXPIRY_FUNCTIONS = {
  [PRODUCT_SCOPE]: (product, now) =>
    hasEndedSale(product, now) ? expireProductSales(product, getUkClock(now).date) : product,
  [PRODUCT_LIST_SCOPE]: (list, now) => ({
    ...list,
    pages: list.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (hasEndedSale(item, now) ? removeSummarySale(item) : item)),
    })),
  }),
  [OFFERS_SCOPE]: (list, now) => ({
    ...list,
    items: list.items.filter(({ endsAt }) => Date.parse(endsAt) >= now),
  }),
};

export function expireCachedSales() {
  const now = new Date();
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = state.data && EXPIRY_FUNCTIONS[queryKey[0]]?.(state.data, now);
    if (!data || replaceEqualDeep(state.data, data) === state.data) continue;
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

/**
 * Calls `expireCachedSales` on every whole hour, since a UK date starts on one.
 * Timers stop in the background, so a return to the foreground calls it too.
 */
export function useSaleExpiry() {
  useEffect(() => {
    let timeout;
    function scheduleExpiry() {
      timeout = setTimeout(runExpiry, HOUR_MS - (Date.now() % HOUR_MS));
    }
    function runExpiry() {
      clearTimeout(timeout);
      scheduleExpiry();
      expireCachedSales();
    }
    scheduleExpiry();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && runExpiry());
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, []);
}
