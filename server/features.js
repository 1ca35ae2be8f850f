import { accountJobs } from './accounts/jobs.js';
import { accountRoutes } from './accounts/routes.js';
import { addressRoutes } from './addresses/routes.js';
import { basketRoutes } from './baskets/routes.js';
import { cardJobs } from './cards/jobs.js';
import { cardRoutes } from './cards/routes.js';
import { catalogueRoutes } from './catalogue/routes.js';
import { catalogueImportJobs } from './catalogueImport/jobs.js';
import { checkoutRoutes } from './checkout/routes.js';
import { configurationRoutes } from './configurations/routes.js';
import { depotRoutes } from './depots/routes.js';
import { healthRoutes } from './health/routes.js';
import { invoiceRoutes } from './invoices/routes.js';
import { leaseRoutes } from './leases/routes.js';
import { mailJobs } from './mail/jobs.js';
import { mediaRoutes } from './media/routes.js';
import { offerJobs } from './offers/jobs.js';
import { offerRoutes } from './offers/routes.js';
import { orderRoutes } from './orders/routes.js';
import { paymentJobs } from './payments/jobs.js';
import { paymentRoutes } from './payments/routes.js';
import { pricingRoutes } from './pricing/routes.js';
import { publicSectorRoutes } from './publicSector/routes.js';
import { quoteJobs } from './quotes/jobs.js';
import { quoteRoutes } from './quotes/routes.js';
import { refundJobs } from './refunds/jobs.js';
import { serviceFormRoutes } from './serviceForms/routes.js';
import { settingsRoutes } from './settings/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { uploadJobs } from './uploads/jobs.js';
import { uploadRoutes } from './uploads/routes.js';
import { wishlistRoutes } from './wishlist/routes.js';

/** The route table. Express matches in order, so the busiest features come first. */
export const routes = [
  ...catalogueRoutes,
  ...pricingRoutes,
  ...mediaRoutes,
  ...checkoutRoutes,
  ...paymentRoutes,
  ...orderRoutes,
  ...basketRoutes,
  ...cardRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...configurationRoutes,
  ...wishlistRoutes,
  ...sharingRoutes,
  ...settingsRoutes,
  ...depotRoutes,
  ...invoiceRoutes,
  ...quoteRoutes,
  ...leaseRoutes,
  ...serviceFormRoutes,
  ...uploadRoutes,
  ...offerRoutes,
  ...publicSectorRoutes,
  ...healthRoutes,
];

export const jobs = [
  ...accountJobs,
  ...cardJobs,
  ...catalogueImportJobs,
  ...mailJobs,
  ...offerJobs,
  ...paymentJobs,
  ...quoteJobs,
  ...refundJobs,
  ...uploadJobs,
];
