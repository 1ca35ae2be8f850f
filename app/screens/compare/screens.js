import { CompareScreen } from './CompareScreen.js';

export const compareScreens = {
  Compare: { getComponent: () => CompareScreen, path: 'compare' },
};
