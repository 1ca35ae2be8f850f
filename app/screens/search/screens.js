import { SearchScreen } from './SearchScreen.js';

export const searchScreens = {
  Search: { component: SearchScreen, path: 'search', isTab: true },
};
