import { listLargestCategories, listSubcategories } from '@hobandhatch/domain/catalogue/categories.js';
import { useEffect } from 'react';
import { prefetchListing, useCategoriesQuery } from '../../api/catalogue.js';

const MAX_PREFETCHED_CATEGORIES = 16;

/** One request at a time leaves the connection free for what the customer opens. */
async function prefetchDepartments(categories) {
  const departments = listLargestCategories(listSubcategories(categories, null), MAX_PREFETCHED_CATEGORIES);
  for (const { id } of departments) await prefetchListing({ categoryId: id });
}

/** Caches the start of the largest departments, so that they open offline without an earlier visit. */
export function useOfflinePrefetch() {
  const { data: categories } = useCategoriesQuery();
  useEffect(() => {
    if (categories) prefetchDepartments(categories);
  }, [categories]);
}
