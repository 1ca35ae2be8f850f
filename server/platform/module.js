import { appErrorJobs } from './appErrors/jobs.js';
import { appErrorRoutes } from './appErrors/routes.js';
import { platformErasure } from './erasure.js';
import { healthRoutes } from './health/routes.js';
import { requestErrors } from './http/errors.js';
import { deleteExpiredRateLimitsJob } from './http/rateLimits.js';
import { deleteExpiredIdempotencyKeysJob } from './idempotency/jobs.js';
import { sendEmailsJob } from './mail/jobs.js';
import { mediaRoutes } from './media/routes.js';

export const platformModule = {
  routes: [...mediaRoutes, ...healthRoutes, ...appErrorRoutes],
  jobs: [sendEmailsJob, deleteExpiredIdempotencyKeysJob, deleteExpiredRateLimitsJob, ...appErrorJobs],
  errors: requestErrors,
  erasureStep: platformErasure,
};
