import { createPool, disableQueryTimeout } from '../database/pool.js';
import { createLogger } from '../runtime/logger.js';

/** Builds a context without providers or the job queue, which would load the modules of every feature. */
export function createCommandContext(config) {
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    pool: createPool(disableQueryTimeout(config), logger),
  };
}
