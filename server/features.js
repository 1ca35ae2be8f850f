import { accountJobs } from './accounts/jobs.js';
import { accountRoutes } from './accounts/routes.js';
import { addressRoutes } from './accounts/addresses/routes.js';
import { basketRoutes } from './sales/baskets/routes.js';
import { cardJobs } from './payments/cards/jobs.js';
import { cardRoutes } from './payments/cards/routes.js';
import { catalogueRoutes } from './catalogue/search/routes.js';
import { catalogueImportJobs } from './catalogue/import/jobs.js';
import { checkoutRoutes } from './sales/checkout/routes.js';
import { configurationRoutes } from './catalogue/configurations/routes.js';
import { depotRoutes } from './shop/depots/routes.js';
import { healthRoutes } from './platform/health/routes.js';
import { invoiceRoutes } from './orders/invoices/routes.js';
import { leaseRoutes } from './sales/leases/routes.js';
import { mailJobs } from './platform/mail/jobs.js';
import { mediaRoutes } from './platform/media/routes.js';
import { offerJobs } from './catalogue/offers/jobs.js';
import { offerRoutes } from './catalogue/offers/routes.js';
import { orderRoutes } from './orders/routes.js';
import { paymentJobs } from './payments/jobs.js';
import { paymentRoutes } from './payments/routes.js';
import { pricingRoutes } from './sales/pricing/routes.js';
import { publicSectorRoutes } from './sales/publicSector/routes.js';
import { quoteJobs } from './sales/quotes/jobs.js';
import { quoteRoutes } from './sales/quotes/routes.js';
import { refundJobs } from './payments/refunds/jobs.js';
import { serviceFormRoutes } from './sales/serviceForms/routes.js';
import { settingsRoutes } from './shop/settings/routes.js';
import { sharingRoutes } from './catalogue/sharing/routes.js';
import { uploadJobs } from './sales/uploads/jobs.js';
import { uploadRoutes } from './sales/uploads/routes.js';
import { wishlistRoutes } from './catalogue/wishlist/routes.js';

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
