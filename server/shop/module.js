import { depotRoutes } from './depots/routes.js';
import { settingsRoutes } from './settings/routes.js';

export const shopModule = {
  routes: [...settingsRoutes, ...depotRoutes],
};
