const MAX_UNUSED_BROWSING_QUERIES = 200;
const MAX_UNUSED_TRANSIENT_QUERIES = 50;
const MAX_RETAINED_PAGES = 4;

export const isPersisted = (query) => Boolean(query.meta?.isPersisted);

/** Browsing fills the cache with these, and must never displace the wishlist, orders, categories or shop details. */
export const isBrowsingData = (query) =>
  isPersisted(query) && ['product', 'productList', 'reviews'].includes(query.queryKey[0]);

export const compareNewestFirst = (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt;

/** Returns `data` with at most MAX_RETAINED_PAGES pages, when it belongs to an infinite query. */
export function truncatePages(data) {
  if (!(data?.pages?.length > MAX_RETAINED_PAGES)) return data;
  return {
    pages: data.pages.slice(0, MAX_RETAINED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGES),
  };
}

function evictOldestQueries(queryCache, predicate, maxCount) {
  const unusedQueries = queryCache.findAll({
    fetchStatus: 'idle',
    predicate: (query) => query.getObserversCount() === 0 && predicate(query),
  });
  for (const query of unusedQueries.sort(compareNewestFirst).slice(maxCount)) queryCache.remove(query);
}

/** Bounds the data in memory that no screen is showing. */
export function startCacheEviction(queryClient) {
  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe(({ type, query }) => {
    if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
    // Reopening a list refetches every retained page, one after another.
    const { data, dataUpdatedAt } = query.state;
    const truncatedData = truncatePages(data);
    if (truncatedData !== data)
      queryClient.setQueryData(query.queryKey, truncatedData, { updatedAt: dataUpdatedAt });

    evictOldestQueries(queryCache, isBrowsingData, MAX_UNUSED_BROWSING_QUERIES);
    evictOldestQueries(queryCache, (candidate) => !isPersisted(candidate), MAX_UNUSED_TRANSIENT_QUERIES);
  });
}
