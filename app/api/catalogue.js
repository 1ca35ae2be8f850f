import { keepPreviousData, useInfiniteQuery, useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { compareNewestFirst } from './cacheLimits.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';

const PRODUCT_LIST_SCOPE = 'productList';
const PERSISTED = { meta: { isPersisted: true } };
const PAGE_SIZES = { category: 24, search: 10, rail: 10, reviews: 3, moreReviews: 20 };

function fetchList(path, params, signal) {
  // Arrays become repeated parameters: brand=A&brand=B.
  return api.get(path, { params, paramsSerializer: { indexes: null }, signal });
}

/** An item whose sort value changed between two requests can arrive twice, so items are merged by id. */
function mergePages({ pages }) {
  const itemsById = new Map(pages.flatMap((page) => page.items.map((item) => [item.id, item])));
  return { ...pages[0], items: [...itemsById.values()] };
}

const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: mergePages,
};

/** `data` is the first page's response, with the `items` of every loaded page. */
function useProductListQuery(path, params, options) {
  return useInfiniteQuery({
    queryKey: [PRODUCT_LIST_SCOPE, path, params],
    queryFn: ({ pageParam, signal }) =>
      fetchList(path, { counts: !pageParam, ...params, cursor: pageParam }, signal),
    ...PAGING_OPTIONS,
    ...options,
  });
}

export function useCategoriesQuery() {
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => api.get('/categories'),
    select: (list) => list.items,
    ...PERSISTED,
  });
}

export function useCategoryProductsQuery(params) {
  return useProductListQuery('/products', { ...params, limit: PAGE_SIZES.category }, PERSISTED);
}

export function useFacetsQuery(params) {
  return useProductListQuery(
    '/products',
    { ...params, facets: true, limit: 1 },
    { placeholderData: keepPreviousData },
  );
}

/** Each text has its own cache entry, so a late response cannot replace the results of a newer text. */
export function useSearchQuery(params, { enabled }) {
  return useProductListQuery(
    '/products',
    { ...params, limit: PAGE_SIZES.search },
    { enabled, placeholderData: keepPreviousData },
  );
}

export function useTopRatedQuery() {
  const params = { type: 'product', inStock: true, sort: 'rating', counts: false, limit: PAGE_SIZES.rail };
  return useProductListQuery('/products', params, PERSISTED);
}

/** Lists the spares for a model, or the models that a spare fits. */
export function useCompatibleProductsQuery({ id, type }) {
  const path = `/products/${id}/${type === 'spare' ? 'models' : 'spares'}`;
  return useProductListQuery(path, { limit: PAGE_SIZES.rail }, PERSISTED);
}

export function useReviewsQuery({ id, ratingCount }) {
  return useInfiniteQuery({
    queryKey: ['reviews', id],
    queryFn({ pageParam: cursor, signal }) {
      const limit = cursor ? PAGE_SIZES.moreReviews : PAGE_SIZES.reviews;
      return fetchList(`/products/${id}/reviews`, { cursor, limit }, signal);
    },
    enabled: ratingCount > 0,
    ...PAGING_OPTIONS,
    ...PERSISTED,
  });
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
