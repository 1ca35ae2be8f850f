import { SearchScreen } from './SearchScreen.js';

export const searchScreens = {
  Search: { getComponent: () => SearchScreen, path: 'search', isTab: true },
};
