import { HomeScreen } from './HomeScreen.js';

export const homeScreens = {
  Home: { getComponent: () => HomeScreen, path: '', isTab: true },
};
