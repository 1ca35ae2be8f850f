import { authenticateRequest } from './accounts/sessions/sessions.js';
import {
  emailRenderers,
  erasureSteps,
  errors,
  importStepUrls,
  jobs,
  orderCancellationSteps,
  upgradeSteps,
} from './modules.js';
import { createPool } from './platform/database/pool.js';
import { createJobQueue } from './platform/jobs/jobQueue.js';
import { createLogger } from './platform/runtime/logger.js';

const systemClock = { now: () => new Date() };

/**
 * Builds the dependencies that every route, operation and job receives as `context`.
 * `providers` is `{ payments: { card, paypal, applePay, payLater }, mailSender, pushSenders: { ios, android } }`;
 * a provider that is not configured is absent.
 */
export function createContext({
  config,
  providers,
  clock = systemClock,
  logger = createLogger(config.logLevel),
}) {
  const pool = createPool(config, logger);
  return {
    config,
    providers: { payments: {}, pushSenders: {}, ...providers },
    clock,
    logger,
    pool,
    errors,
    emailRenderers,
    erasureSteps,
    importStepUrls,
    orderCancellationSteps,
    upgradeSteps,
    authenticateRequest,
    jobQueue: createJobQueue({ pool, logger, jobs }),
  };
}
