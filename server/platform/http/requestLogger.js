const MAX_APP_VERSION_LENGTH = 40;

/** Logs the route pattern and not the URL, because paths and queries can hold tokens and personal data. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route = request.route ? request.baseUrl + request.route.path : null;
      const appVersion = request.headers['app-version']?.slice(0, MAX_APP_VERSION_LENGTH);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs, appVersion },
        'request',
      );
    });
    next();
  };
}
