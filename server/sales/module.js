import { basketErrors } from './baskets/errors.js';
import { basketRoutes } from './baskets/routes.js';
import { checkoutErrors } from './checkout/errors.js';
import { checkoutRoutes } from './checkout/routes.js';
import { closeOrderRequests } from './closeOrderRequests.js';
import { customerRequestErrors } from './customerRequests/errors.js';
import { salesErasure } from './erasure.js';
import { leaseErrors } from './leases/errors.js';
import { leaseRoutes } from './leases/routes.js';
import { pricingErrors } from './pricing/errors.js';
import { pricingRoutes } from './pricing/routes.js';
import { publicSectorErrors } from './publicSector/errors.js';
import { publicSectorRoutes } from './publicSector/routes.js';
import { quoteErrors } from './quotes/errors.js';
import { quoteJobs } from './quotes/jobs.js';
import { quoteRoutes } from './quotes/routes.js';
import { reviewErrors } from './reviews/errors.js';
import { reviewRoutes } from './reviews/routes.js';
import { serviceFormErrors } from './serviceForms/errors.js';
import { serviceFormRoutes } from './serviceForms/routes.js';
import { uploadJobs } from './uploads/jobs.js';
import { uploadRoutes } from './uploads/routes.js';

export const salesModule = {
  routes: [
    ...pricingRoutes,
    ...checkoutRoutes,
    ...basketRoutes,
    ...quoteRoutes,
    ...leaseRoutes,
    ...serviceFormRoutes,
    ...uploadRoutes,
    ...publicSectorRoutes,
    ...reviewRoutes,
  ],
  jobs: [...quoteJobs, ...uploadJobs],
  errors: {
    ...basketErrors,
    ...pricingErrors,
    ...checkoutErrors,
    ...customerRequestErrors,
    ...quoteErrors,
    ...leaseErrors,
    ...serviceFormErrors,
    ...publicSectorErrors,
    ...reviewErrors,
  },
  erasureStep: salesErasure,
  orderCancellationStep: closeOrderRequests,
};
