import { z } from 'zod';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { getRequest } from './requestLifecycle.js';

/** Returns the routes that list and read the customer's own requests of `type` below `path`. */
export function createReadRoutes(path, type) {
  return [
    {
      method: 'get',
      path,
      access: 'customer',
      query: pageQuerySchema.extend({ status: z.enum(Object.keys(type.statuses)).optional() }),
      handle: async ({ pool }, { user, query }) =>
        buildPage(await type.queries.listUserRequests(pool, user.id, query), query.limit),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      access: 'customer',
      handle: ({ pool }, { user, params }) => getRequest(pool, type, { id: params.id, userId: user.id }),
    },
  ];
}
