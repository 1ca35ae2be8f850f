import { CardsScreen } from './CardsScreen.js';

export const cardScreens = {
  Cards: { component: CardsScreen, path: 'account/cards', requiresSignIn: true },
};
