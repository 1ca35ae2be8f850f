import { useEffect } from 'react';
import { prefetchCategoryProducts, useCategoriesQuery } from '../../api/catalogue.js';
import { useWishlistQuery } from '../../api/wishlist.js';
import { DEFAULT_SORT, listSubcategories, NO_FILTERS } from '../catalogue/filters.js';

const MAX_PREFETCHED_CATEGORIES = 16;

/** One request at a time leaves the connection free for what the customer opens. */
async function prefetchCategories(categories) {
  for (const { id } of listSubcategories(categories, null).slice(0, MAX_PREFETCHED_CATEGORIES)) {
    await prefetchCategoryProducts({ categoryId: id, sort: DEFAULT_SORT, ...NO_FILTERS });
  }
}

/** Caches the wishlist and the start of each category, so that they open offline without an earlier visit. */
export function useOfflinePrefetch() {
  useWishlistQuery();
  const { data: categories } = useCategoriesQuery();
  useEffect(() => {
    if (categories) prefetchCategories(categories);
  }, [categories]);
}
