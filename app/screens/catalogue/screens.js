import { CategoryScreen } from './CategoryScreen.js';

export const catalogueScreens = {
  Category: { component: CategoryScreen, path: 'categories/:categoryId' },
};
