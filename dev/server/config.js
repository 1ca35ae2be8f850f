import { loadConfig } from '../../server/platform/runtime/config.js';
import { DEV_DATABASE_URL } from './databases.js';

export const DEV_HOST = process.env.DEV_HOST || '127.0.0.1';
export const APP_PORT = Number(process.env.APP_PORT || 8081);

/** The production configuration with dev defaults. `environment` overrides them. */
export function loadDevConfig(environment) {
  return loadConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    LOG_LEVEL: 'warn',
    RATE_LIMIT_MULTIPLIER: '1000000',
    WEB_APP_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    ...environment,
  });
}
