import { z } from 'zod';
import { idSchema } from '../../platform/http/schemas.js';
import { linesSchema } from '../../sales/pricing/schemas.js';
import { listDepotAvailability } from './listDepotAvailability.js';
import { listDepots } from './queries.js';

export const depotRoutes = [
  {
    method: 'get',
    path: '/depots',
    access: 'public',
    handle: async ({ pool }) => ({ items: await listDepots(pool) }),
  },
  {
    method: 'post',
    path: '/depots/availability',
    access: 'optional',
    body: z.object({ lines: linesSchema, replacesOrderId: idSchema.nullish() }),
    handle: async (context, { user, body }) => ({ items: await listDepotAvailability(context, user, body) }),
  },
];
