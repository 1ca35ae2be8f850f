import { ReviewScreen } from './ReviewScreen.js';

export const reviewScreens = {
  Review: { component: ReviewScreen, path: 'review/:productId', requiresSignIn: true },
};
