import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { routes } from './modules.js';
import { ApiError } from './platform/http/ApiError.js';
import { createRouter } from './platform/http/createRouter.js';
import { createErrorHandler } from './platform/http/errorHandler.js';
import { createRequestLogger } from './platform/http/requestLogger.js';
import { createPageAssetRouter } from './platform/pages/assets.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** The back office is a fifth of the start-up time, so it is imported by its first request. */
function createLazyStaffRouter(context) {
  let router;
  return async (request, response, next) => {
    router ??= import('./staff/createStaffRouter.js').then((module) => module.createStaffRouter(context));
    (await router)(request, response, next);
  };
}

export function createApp(context) {
  const { config, logger, providers } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // Only public responses can be revalidated, and createRouter gives those an ETag.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  const upgradeInsecureRequests = config.publicUrl?.startsWith('https:') ? [] : null;
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests, imgSrc: ["'self'", 'https:'] } },
    }),
  );
  if (config.webAppOrigins.length > 0) {
    app.use(cors({ origin: config.webAppOrigins, exposedHeaders: 'ETag', maxAge: PREFLIGHT_CACHE_SECONDS }));
  }

  // A payment provider may serve pages of its own, such as the page for hosted card fields.
  const providerRoutes = [...new Set(Object.values(providers.payments))].flatMap(
    (provider) => provider.routes ?? [],
  );
  app.use(createRouter(context, [...routes, ...providerRoutes]));
  app.use('/assets', createPageAssetRouter());
  app.use('/staff', createLazyStaffRouter(context));
  app.use((request) => {
    throw new ApiError('not_found', { method: request.method, path: request.path });
  });
  app.use(createErrorHandler(context));
  return app;
}
