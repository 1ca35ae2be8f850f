import { z } from 'zod';
import { upsertPushDevice } from './deviceQueries.js';
import { listCurrentOffers } from './queries.js';

export const offerRoutes = [
  {
    method: 'get',
    path: '/offers',
    access: 'public',
    handle: async ({ pool, clock }) => ({ items: await listCurrentOffers(pool, clock.now()) }),
  },
  {
    method: 'put',
    path: '/push-device',
    access: 'customer',
    body: z.object({ token: z.string().regex(/^[\w:-]{1,1024}$/), platform: z.enum(['ios', 'android']) }),
    handle: ({ pool }, { session, body }) => upsertPushDevice(pool, session.tokenHash, body),
  },
];
