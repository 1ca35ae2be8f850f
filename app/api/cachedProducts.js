/** Reads the product summaries of the cached lists. */
import { listSubtreeIds } from '@hobandhatch/domain/catalogue/categories.js';
import { compareNewestFirst } from './cacheLimits.js';
import { queryClient } from './queryClient.js';

export const CATEGORIES_KEY = ['categories'];
export const PRODUCT_SCOPE = 'product';
export const PRODUCT_LIST_SCOPE = 'productList';

/** Returns the pages of every cached list, newest list first. */
function listCachedPages() {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [PRODUCT_LIST_SCOPE] })
    .sort(compareNewestFirst)
    .flatMap((query) => query.state.data?.pages ?? []);
}

/** `matchedSelections` belong to the search that returned the summary. */
const omitMatch = ({ matchedSelections, ...summary }) => summary;

/** Returns the newest summary of `productId` in the shape of a product without options. */
export function findPlaceholderProduct(productId) {
  for (const { items } of listCachedPages()) {
    const summary = items.find(({ id }) => id === productId);
    if (summary)
      return { ...omitMatch(summary), images: summary.imageUrl ? [summary.imageUrl] : [], options: [] };
  }
}

/** Returns infinite query data with the products of `categoryId` that any cached list holds, or undefined for none. */
export function buildPartialCategoryList(categoryId) {
  const categoryIds = listSubtreeIds(queryClient.getQueryData(CATEGORIES_KEY)?.items ?? [], categoryId);
  const itemsById = new Map();
  for (const item of listCachedPages().flatMap((page) => page.items)) {
    if (categoryIds.includes(item.categoryId) && !itemsById.has(item.id))
      itemsById.set(item.id, omitMatch(item));
  }
  if (itemsById.size === 0) return undefined;
  return { pages: [{ items: [...itemsById.values()], isPartial: true }], pageParams: [null] };
}
