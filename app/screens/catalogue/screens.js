import { AllCategoriesScreen } from './categories/AllCategoriesScreen.js';
import { CategoryScreen } from './CategoryScreen.js';
import { CompatibleProductsScreen } from './CompatibleProductsScreen.js';
import { SaleScreen } from './SaleScreen.js';

export const catalogueScreens = {
  AllCategories: { getComponent: () => AllCategoriesScreen, path: 'categories' },
  Category: { getComponent: () => CategoryScreen, path: 'categories/:categoryId' },
  CompatibleProducts: { getComponent: () => CompatibleProductsScreen, path: 'compatible/:productId' },
  Sale: { getComponent: () => SaleScreen, path: 'sale' },
};
