import { platformErasure } from './erasure.js';
import { healthRoutes } from './health/routes.js';
import { requestErrors } from './http/errors.js';
import { mailJobs } from './mail/jobs.js';
import { mediaRoutes } from './media/routes.js';

export const platformModule = {
  routes: [...mediaRoutes, ...healthRoutes],
  jobs: mailJobs,
  errors: requestErrors,
  erasureStep: platformErasure,
};
