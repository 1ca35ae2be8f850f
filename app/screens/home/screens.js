import { HomeScreen } from './HomeScreen.js';

export const homeScreens = {
  Home: { component: HomeScreen, path: '', isTab: true },
};
