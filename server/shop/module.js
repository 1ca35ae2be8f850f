import { depotRoutes } from './depots/routes.js';
import { privacyRoutes } from './privacy/routes.js';
import { settingsRoutes } from './settings/routes.js';

export const shopModule = {
  routes: [...settingsRoutes, ...depotRoutes, ...privacyRoutes],
};
