import { configurationErrors } from './configurations/errors.js';
import { configurationRoutes } from './configurations/routes.js';
import { catalogueErasure } from './erasure.js';
import { catalogueImportJobs } from './importUploads/jobs.js';
import { offerErrors } from './offers/errors.js';
import { offerJobs } from './offers/jobs.js';
import { offerRoutes } from './offers/routes.js';
import { searchJobs } from './search/jobs.js';
import { catalogueRoutes } from './search/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { stockErrors } from './stock/errors.js';
import { wishlistErrors } from './wishlist/errors.js';
import { wishlistRoutes } from './wishlist/routes.js';

export const catalogueModule = {
  routes: [...catalogueRoutes, ...configurationRoutes, ...wishlistRoutes, ...sharingRoutes, ...offerRoutes],
  jobs: [...catalogueImportJobs, ...offerJobs, ...searchJobs],
  errors: { ...configurationErrors, ...wishlistErrors, ...offerErrors, ...stockErrors },
  erasureStep: catalogueErasure,
  // The import's modules would slow the server's start.
  upgradeStep: async (context) => (await import('./import/upgradeCatalogue.js')).upgradeCatalogue(context),
};
