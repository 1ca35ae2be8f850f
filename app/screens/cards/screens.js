import { CardsScreen } from './CardsScreen.js';

export const cardScreens = {
  Cards: { getComponent: () => CardsScreen, path: 'account/cards', requiresSignIn: true },
};
