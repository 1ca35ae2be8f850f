import { createServer } from 'node:http';
import express from 'express';
import { bindServer, closeServer } from '../../../server/startServer.js';

/**
 * Serves `routes` on loopback. It maps "METHOD /path" to `handle({ params, query, headers, body, rawBody })`, which
 * returns `[status, body]`; the body of a 303 is its location. `observeExchange` receives every request that
 * reaches a route, with its response.
 *
 * A fault is `{ pathPattern, count?, response?, isStalled?, isProcessed? }`. It replaces the next `count` matching
 * responses with `response`, `[status, body]`, or with none; with `isProcessed` the route still runs.
 */
export async function startHttpMock(routes, observeExchange) {
  const requests = [];
  const faults = [];
  const app = express().use(express.text({ type: () => true }));
  for (const [routeName, handle] of Object.entries(routes)) {
    const [method, routePath] = routeName.split(' ');
    app[method.toLowerCase()](routePath, ({ path, params, query, headers, body: rawBody }, response) => {
      const body = rawBody && headers['content-type'].includes('json') ? JSON.parse(rawBody) : undefined;
      const request = { method, routePath, path, params, query, headers, body, rawBody };
      requests.push(request);
      const fault = faults.find(
        ({ pathPattern, count }) => count > 0 && pathPattern.test(`${method} ${path}`),
      );
      if (fault) fault.count -= 1;

      const routeResponse = (!fault || fault.isProcessed) && handle(request);
      if (routeResponse) observeExchange?.(request, routeResponse);
      if (fault?.isStalled) return;
      const [status, responseBody] = fault?.response ?? routeResponse;
      if (status === 303) response.redirect(status, responseBody);
      else response.status(status).send(responseBody);
    });
  }

  const httpServer = createServer(app);
  return {
    url: await bindServer(httpServer, { host: '127.0.0.1', port: 0 }),
    listRequests: (pathPattern) =>
      requests.filter(({ method, path }) => pathPattern.test(`${method} ${path}`)),
    addFault: (fault) => void faults.push({ count: Infinity, ...fault }),
    clearFaults: () => void faults.splice(0),
    clearRequests: () => void requests.splice(0),
    stop() {
      httpServer.closeAllConnections();
      return closeServer(httpServer);
    },
  };
}
