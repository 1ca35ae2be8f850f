/** Keeps ended sales and offers out of the query cache, with or without a connection. */
import {
  expireLineSale,
  expireProductSales,
  hasEndedSale,
  removeSummarySale,
} from '@hobandhatch/domain/catalogue/expireSales.js';
import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { focusManager, replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PRODUCT_LIST_SCOPE, PRODUCT_SCOPE } from './cachedProducts.js';
import { OFFERS_SCOPE } from './offers.js';
import { ACCOUNT_QUERY_SCOPE, queryClient } from './queryClient.js';
import { WISHLIST_SCOPE } from './wishlist.js';

const HOUR_MS = 3_600_000;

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
  [WISHLIST_SCOPE]: (list, now) => ({
    ...list,
    items: list.items.map((item) => ({ ...item, line: expireLineSale(item.line, now) })),
  }),
};

/** An account's query key has its scope after the user's id. */
const getScope = (queryKey) => queryKey[queryKey[0] === ACCOUNT_QUERY_SCOPE ? 2 : 0];

export function expireCachedSales() {
  const now = new Date();
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = state.data && EXPIRY_FUNCTIONS[getScope(queryKey)]?.(state.data, now);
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
