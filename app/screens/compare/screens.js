import { CompareScreen } from './CompareScreen.js';

export const compareScreens = {
  Compare: { component: CompareScreen, path: 'compare' },
};
