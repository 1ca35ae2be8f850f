import {
  keepPreviousData,
  noop,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  buildPartialCategoryList,
  CATEGORIES_KEY,
  findPlaceholderProduct,
  PRODUCT_LIST_SCOPE,
  PRODUCT_SCOPE,
} from './cachedProducts.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';
import { selectItems } from './selectItems.js';
import { useRefetchOnFocus } from './useRefetchOnFocus.js';

export const MIN_SEARCH_LENGTH = 2;

const PERSISTED = { meta: { isPersisted: true } };
const PAGE_SIZE = 24;
const SHORT_PAGE_SIZE = 10;
const PREVIEW_PAGE_SIZE = 3;
const PREFETCH_INTERVAL_MS = 60 * 60 * 1000;

function fetchList(path, params, signal) {
  // Arrays become repeated parameters: brand=A&brand=B.
  return api.get(path, { params, paramsSerializer: { indexes: null }, signal });
}

/** An item whose sort value changed between two requests can arrive twice, so items are merged by id. */
function mergePages({ pages }) {
  const itemsById = new Map(pages.flatMap((page) => page.items.map((item) => [item.id, item])));
  return { ...pages[0], items: [...itemsById.values()] };
}

/**
 * Options for the list at `path`. `params.limit` sizes the first page only, which alone has counts.
 * `data` is the first page's response, with the `items` of every loaded page.
 */
function getListQueryOptions(scope, path, params) {
  return {
    queryKey: [scope, path, params],
    queryFn({ pageParam: cursor, signal }) {
      const laterPageParams = cursor && { cursor, limit: PAGE_SIZE, counts: false };
      return fetchList(path, { limit: PAGE_SIZE, ...params, ...laterPageParams }, signal);
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  };
}

/** A `request` holds the list parameters of the API, and the `path` of a list other than all products. */
function getProductListOptions({ path = '/products', ...params }) {
  return getListQueryOptions(PRODUCT_LIST_SCOPE, path, params);
}

function useProductListQuery(request, options) {
  return useInfiniteQuery({ ...getProductListOptions(request), ...options });
}

/** Caches the first page of a list. The hook that shows the list reports any failure. */
function prefetchProductList(request, options) {
  return queryClient.infiniteQuery({ ...getProductListOptions(request), ...options, pages: 1 }).catch(noop);
}

const CATEGORIES_OPTIONS = {
  queryKey: CATEGORIES_KEY,
  queryFn: () => api.get('/categories'),
  select: selectItems,
  ...PERSISTED,
};

export function useCategoriesQuery() {
  return useRefetchOnFocus(useQuery(CATEGORIES_OPTIONS));
}

/** Returns the categories, or none until they load, without refreshing them. */
export function useCachedCategories() {
  return useQuery({ ...CATEGORIES_OPTIONS, refetchOnMount: false }).data ?? [];
}

function buildOfflineListing({ categoryId, subcategoryId = categoryId, ...otherParams }) {
  const isWholeCategory = subcategoryId && Object.values(otherParams).every((value) => value === undefined);
  return isWholeCategory && !onlineManager.isOnline() ? buildPartialCategoryList(subcategoryId) : undefined;
}

/** Offline, a category that is not cached itself has the products that other lists hold, and `data.isPartial`. */
export function useListingQuery(request) {
  return useProductListQuery(request, { ...PERSISTED, placeholderData: () => buildOfflineListing(request) });
}

export function prefetchListing(request) {
  return prefetchProductList(request, { ...PERSISTED, staleTime: PREFETCH_INTERVAL_MS });
}

/** The first few products of a list. */
export function useShortListQuery(request) {
  return useRefetchOnFocus(useProductListQuery({ limit: SHORT_PAGE_SIZE, ...request }, PERSISTED));
}

export function useFacetsQuery(request) {
  return useProductListQuery({ ...request, facets: true, limit: 1 }, { placeholderData: keepPreviousData });
}

const buildSearchRequest = ({ type = 'product', ...request }) => ({
  ...request,
  type,
  limit: SHORT_PAGE_SIZE,
});

/** Sends the request of `useSearchQuery(request)` before the keystroke is rendered. */
export function prefetchSearch(request) {
  return prefetchProductList(buildSearchRequest(request));
}

/** Each text has its own cache entry, so a late response cannot replace the results of a newer text. */
export function useSearchQuery(request, options) {
  // The previous results stay while a text is edited, and go when another one starts.
  const placeholderData = (previousData, previousQuery) =>
    previousQuery?.queryKey.at(-1).q.startsWith(request.q.slice(0, MIN_SEARCH_LENGTH))
      ? previousData
      : undefined;
  return useRefetchOnFocus(useProductListQuery(buildSearchRequest(request), { placeholderData, ...options }));
}

/** Returns the path that lists the spares for a model, or the models that a spare fits. */
export function getCompatibleProductsPath({ id, type }) {
  return `/products/${encodeURIComponent(id)}/${type === 'spare' ? 'models' : 'spares'}`;
}

export function useCompatibleProductsQuery(product) {
  return useProductListQuery(
    { path: getCompatibleProductsPath(product), limit: PREVIEW_PAGE_SIZE },
    PERSISTED,
  );
}

export function useReviewsQuery({ id, ratingCount }) {
  const options = getListQueryOptions('reviews', `/products/${id}/reviews`, { limit: PREVIEW_PAGE_SIZE });
  return useInfiniteQuery({ ...options, ...PERSISTED, enabled: ratingCount > 0 });
}

export function useBarcodeLookupMutation() {
  return useMutation({ mutationFn: async (barcode) => (await fetchList('/products', { barcode })).items });
}

function getProductQueryOptions(productId) {
  return {
    queryKey: [PRODUCT_SCOPE, productId],
    queryFn: () => api.get(`/products/${encodeURIComponent(productId)}`),
    ...PERSISTED,
  };
}

/** Until the product loads, `data` is its summary from a cached list, and `isPlaceholderData` is true. */
export function useProductQuery(productId) {
  // The library calls a new function on every render, and the same function once.
  const placeholderData = useCallback(() => findPlaceholderProduct(productId), [productId]);
  return useQuery({ ...getProductQueryOptions(productId), placeholderData });
}

/** Each query's `data` is `select(product)`. */
export function useProductQueries(productIds, select) {
  return useQueries({ queries: productIds.map((id) => ({ ...getProductQueryOptions(id), select })) });
}
