import { z } from 'zod';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { getRequest } from './requestLifecycle.js';

export function createListRoute(path, type) {
  return {
    method: 'get',
    path,
    access: 'customer',
    query: pageQuerySchema.extend({ status: z.enum(Object.keys(type.statuses)).optional() }),
    handle: async ({ pool }, { user, query }) =>
      buildPage(await type.queries.listUserRequests(pool, user.id, query), query.limit),
  };
}

/** Returns the routes that list and read the customer's own requests of `type` below `path`. */
export function createReadRoutes(path, type) {
  return [
    createListRoute(path, type),
    {
      method: 'get',
      path: `${path}/:id`,
      access: 'customer',
      handle: ({ pool }, { user, params }) => getRequest(pool, type, { id: params.id, userId: user.id }),
    },
  ];
}

/** Returns the route at `path` that calls `applyAction(context, { id, userId }, body)` and responds with the request. */
export function createActionRoute(path, type, applyAction) {
  return {
    method: 'post',
    path,
    access: 'customer',
    async handle(context, { user, params, body }) {
      const reference = { id: params.id, userId: user.id };
      await applyAction(context, reference, body);
      return getRequest(context.pool, type, reference);
    },
  };
}
