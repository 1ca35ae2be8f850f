import { ORDER_GROUPS } from '@hobandhatch/domain/orders/orderStatus.js';
import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { requireFound } from '../platform/http/ApiError.js';
import { buildPage, pageQuerySchema } from '../platform/http/pagination.js';
import { countOrdersByStatus, findOrder, listOrders } from './queries.js';
import { sendOrderFitterSheet } from './sendOrderFitterSheet.js';

export const orderRoutes = [
  {
    method: 'get',
    path: '/orders',
    access: 'customer',
    query: pageQuerySchema.extend({
      group: z.enum(Object.keys(ORDER_GROUPS)).optional(),
      q: z.string().trim().max(MAX_SEARCH_LENGTH).optional(),
    }),
    handle: async ({ pool }, { user, query }) =>
      buildPage(
        await listOrders(pool, user.id, { ...query, statuses: ORDER_GROUPS[query.group] }),
        query.limit,
      ),
  },
  {
    method: 'get',
    path: '/order-counts',
    access: 'customer',
    async handle({ pool }, { user }) {
      const rows = await countOrdersByStatus(pool, user.id);
      const countGroup = (statuses) =>
        rows.filter(({ status }) => statuses.includes(status)).reduce((sum, row) => sum + row.orderCount, 0);
      return Object.fromEntries(
        Object.entries(ORDER_GROUPS).map(([group, statuses]) => [group, countGroup(statuses)]),
      );
    },
  },
  {
    method: 'get',
    path: '/orders/:id',
    access: 'customer',
    handle: async ({ pool }, { user, params }) =>
      requireFound(await findOrder(pool, user.id, params.id), params),
  },
  {
    method: 'get',
    path: '/orders/:id/lines/:lineIndex/fitter-sheet',
    access: 'customer',
    handle: (context, { user, params, response }) => sendOrderFitterSheet(context, response, user.id, params),
  },
];
