import { AllCategoriesScreen } from './categories/AllCategoriesScreen.js';
import { CategoryScreen } from './CategoryScreen.js';
import { CompatibleProductsScreen } from './CompatibleProductsScreen.js';
import { SaleScreen } from './SaleScreen.js';

export const catalogueScreens = {
  AllCategories: { component: AllCategoriesScreen, path: 'categories' },
  Category: { component: CategoryScreen, path: 'categories/:categoryId' },
  CompatibleProducts: { component: CompatibleProductsScreen, path: 'compatible/:productId' },
  Sale: { component: SaleScreen, path: 'sale' },
};
