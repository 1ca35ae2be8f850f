import { requireFound } from '../http/errors/ApiError.js';
import { buildPage, pageQuerySchema } from '../http/pagination.js';
import { findOrder, listOrders } from './queries.js';

export const orderRoutes = [
  {
    method: 'get',
    path: '/orders',
    access: 'customer',
    query: pageQuerySchema,
    handle: async ({ pool }, { user, query }) =>
      buildPage(await listOrders(pool, user.id, query), query.limit),
  },
  {
    method: 'get',
    path: '/orders/:id',
    access: 'customer',
    handle: async ({ pool }, { user, params }) =>
      requireFound(await findOrder(pool, user.id, params.id), params),
  },
];
