import { z } from 'zod';
import { runInTransaction } from '../../database/transaction.js';
import { requireFound } from '../../http/errors/ApiError.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder } from '../../orders/queries.js';

export const orderSection = {
  label: 'Orders',
  path: '/orders',
  routes: [
    { method: 'get', path: '/orders', handle: () => ({ title: 'Orders' }) },
    {
      method: 'post',
      path: '/orders/:id/status',
      body: z.object({ status: z.enum(['processing', 'dispatched', 'readyToCollect', 'completed']) }),
      async handle(context, { staff, params, body }) {
        await runInTransaction(context.pool, async (transaction) => {
          const order = requireFound(await lockOrder(transaction, params.id), params);
          await changeOrderStatus(context, transaction, order, { ...body, staffId: staff.id });
        });
        return { redirectTo: '/staff/orders' };
      },
    },
  ],
};
