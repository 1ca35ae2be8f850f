import { useCachedCategories } from '../../../api/catalogue.js';
import { useDepotsQuery } from '../../../api/depots.js';
import { formatFilter } from './filters.js';

/** Returns a function that gives the label of a filter's `{ name, value }`. */
export function useFilterFormatter() {
  const categories = useCachedCategories();
  const { data: depots = [] } = useDepotsQuery();
  return (filter) => formatFilter(filter, { categories, depots });
}
