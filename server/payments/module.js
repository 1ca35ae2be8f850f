import { cardJobs } from './cards/jobs.js';
import { cardRoutes } from './cards/routes.js';
import { creditRoutes } from './credits/routes.js';
import { paymentErasure } from './erasure.js';
import { paymentErrors } from './errors.js';
import { refundJobs } from './refunds/jobs.js';
import { paymentJobs } from './settlement/jobs.js';
import { paymentRoutes } from './settlement/routes.js';

export const paymentsModule = {
  routes: [...paymentRoutes, ...cardRoutes, ...creditRoutes],
  jobs: [...paymentJobs, ...cardJobs, ...refundJobs],
  errors: paymentErrors,
  erasureStep: paymentErasure,
};
