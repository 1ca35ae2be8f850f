import { useEffect } from 'react';
import { prefetchCategoryProducts, useCategoriesQuery } from '../../api/catalogue.js';
import { DEFAULT_SORT, listSubcategories, NO_FILTERS } from '../catalogue/filters.js';

const MAX_PREFETCHED_CATEGORIES = 16;

/** One request at a time leaves the connection free for what the customer opens. */
async function prefetchCategories(categories) {
  for (const { id } of listSubcategories(categories, null).slice(0, MAX_PREFETCHED_CATEGORIES)) {
    await prefetchCategoryProducts({ categoryId: id, sort: DEFAULT_SORT, ...NO_FILTERS });
  }
}

/** Caches the start of each category, so that it opens offline without an earlier visit. */
export function useOfflinePrefetch() {
  const { data: categories } = useCategoriesQuery();
  useEffect(() => {
    if (categories) prefetchCategories(categories);
  }, [categories]);
}
