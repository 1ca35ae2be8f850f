import { ReviewScreen } from './ReviewScreen.js';

export const reviewScreens = {
  Review: { getComponent: () => ReviewScreen, path: 'review/:productId', requiresSignIn: true },
};
