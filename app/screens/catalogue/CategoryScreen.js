import { findCategory } from '@hobandhatch/domain/catalogue/categories.js';
import { useCategoriesQuery } from '../../api/catalogue.js';
import { CategoryHeader } from './categories/CategoryHeader.js';
import { ListingScreen } from './ListingScreen.js';

/** With the param `onSale`, it opens with that filter set. */
export function CategoryScreen({ route }) {
  const { categoryId, onSale } = route.params;
  const { data: categories = [] } = useCategoriesQuery();
  return (
    <ListingScreen
      // A link can give the open screen another category, which must not inherit the filters.
      key={categoryId}
      title={findCategory(categories, categoryId)?.name ?? 'Products'}
      scope={{ categoryId }}
      initialFilters={onSale ? { onSale: true } : undefined}
      Header={CategoryHeader}
      emptyMessage="Go back and try another category."
    />
  );
}
