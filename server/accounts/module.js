import { addressErrors } from './addresses/errors.js';
import { addressRoutes } from './addresses/routes.js';
import { accountErasure } from './erasure.js';
import { accountErrors } from './errors.js';
import { accountJobs } from './jobs.js';
import { renderPasswordResetEmail } from './passwords/passwords.js';
import { accountRoutes } from './routes.js';

export const accountsModule = {
  routes: [...accountRoutes, ...addressRoutes],
  jobs: accountJobs,
  errors: { ...accountErrors, ...addressErrors },
  emailRenderers: { passwordReset: renderPasswordResetEmail },
  erasureStep: accountErasure,
};
