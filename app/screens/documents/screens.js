import { DocumentScreen } from './DocumentScreen.js';

export const documentScreens = {
  // It has no link, which would let anyone show their own PDF inside the app.
  Document: { getComponent: () => DocumentScreen },
};
