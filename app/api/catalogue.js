import {
  keepPreviousData,
  noop,
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { compareNewestFirst } from './cacheLimits.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';
import { useRefetchOnFocus } from './useRefetchOnFocus.js';

export const MIN_SEARCH_LENGTH = 2;

const PRODUCT_LIST_SCOPE = 'productList';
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

function useProductListQuery(path, params, options) {
  return useInfiniteQuery({ ...getListQueryOptions(PRODUCT_LIST_SCOPE, path, params), ...options });
}

export function useCategoriesQuery() {
  const query = useQuery({
    queryKey: ['categories'],
    queryFn: () => api.get('/categories'),
    select: (list) => list.items,
    ...PERSISTED,
  });
  return useRefetchOnFocus(query);
}

export function useCategoryProductsQuery(params) {
  return useProductListQuery('/products', params, PERSISTED);
}

/** Caches the first page that `useCategoryProductsQuery(params)` shows. That hook reports any failure. */
export function prefetchCategoryProducts(params) {
  const options = getListQueryOptions(PRODUCT_LIST_SCOPE, '/products', params);
  return queryClient
    .infiniteQuery({
      ...options,
      ...PERSISTED,
      pages: 1,
      staleTime: PREFETCH_INTERVAL_MS,
    })
    .catch(noop);
}

export function useFacetsQuery(params) {
  return useProductListQuery(
    '/products',
    { ...params, facets: true, limit: 1 },
    { placeholderData: keepPreviousData },
  );
}

const getSearchQueryOptions = ({ q, type = 'product' }) =>
  getListQueryOptions(PRODUCT_LIST_SCOPE, '/products', { q, type, limit: SHORT_PAGE_SIZE });

/** Sends the request of `useSearchQuery(search)` before the keystroke is rendered. That hook reports any failure. */
export function prefetchSearch(search) {
  return queryClient.infiniteQuery({ ...getSearchQueryOptions(search), pages: 1 }).catch(noop);
}

/** Each text has its own cache entry, so a late response cannot replace the results of a newer text. */
export function useSearchQuery({ q, type }, options) {
  // The previous results stay while a text is edited, and go when another one starts.
  const placeholderData = (previousData, previousQuery) =>
    previousQuery?.queryKey.at(-1).q.startsWith(q.slice(0, MIN_SEARCH_LENGTH)) ? previousData : undefined;
  return useRefetchOnFocus(
    useInfiniteQuery({ ...getSearchQueryOptions({ q, type }), placeholderData, ...options }),
  );
}

export function useTopRatedQuery() {
  // The default order weighs a rating by its number of reviews.
  const params = { type: 'product', inStock: true, counts: false, limit: SHORT_PAGE_SIZE };
  return useRefetchOnFocus(useProductListQuery('/products', params, PERSISTED));
}

/** Lists the spares for a model, or the models that a spare fits. */
export function useCompatibleProductsQuery({ id, type }) {
  const path = `/products/${id}/${type === 'spare' ? 'models' : 'spares'}`;
  return useProductListQuery(path, { limit: PREVIEW_PAGE_SIZE }, PERSISTED);
}

export function useReviewsQuery({ id, ratingCount }) {
  const options = getListQueryOptions('reviews', `/products/${id}/reviews`, { limit: PREVIEW_PAGE_SIZE });
  return useInfiniteQuery({ ...options, ...PERSISTED, enabled: ratingCount > 0 });
}

export function useBarcodeLookupMutation() {
  return useMutation({ mutationFn: async (barcode) => (await fetchList('/products', { barcode })).items });
}

function findPlaceholderProduct(productId) {
  const summary = queryClient
    .getQueryCache()
    .findAll({ queryKey: [PRODUCT_LIST_SCOPE] })
    .sort(compareNewestFirst)
    .flatMap((query) => query.state.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === productId);
  return summary && { ...summary, images: summary.imageUrl ? [summary.imageUrl] : [], options: [] };
}

function getProductQueryOptions(productId) {
  return {
    queryKey: ['product', productId],
    queryFn: () => api.get(`/products/${encodeURIComponent(productId)}`),
    ...PERSISTED,
  };
}

/** Until the product loads, `data` is its summary from a cached list, and `isPlaceholderData` is true. */
export function useProductQuery(productId) {
  return useQuery({
    ...getProductQueryOptions(productId),
    placeholderData: () => findPlaceholderProduct(productId),
  });
}

export function useProductQueries(productIds) {
  return useQueries({ queries: productIds.map(getProductQueryOptions) });
}
