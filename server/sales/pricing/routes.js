import { z } from 'zod';
import { createLinesSchema } from '../../catalogue/products/lineSchemas.js';
import { idSchema } from '../../platform/http/schemas.js';
import { listDepotAvailability } from './listDepotAvailability.js';
import { priceBasket } from './priceBasket.js';
import { basketSchema } from './schemas.js';

export const pricingRoutes = [
  {
    method: 'post',
    path: '/basket/price',
    access: 'optional',
    body: basketSchema,
    handle: (context, { user, body }) => priceBasket(context, context.pool, user?.id, body),
  },
  {
    method: 'post',
    path: '/depots/availability',
    access: 'optional',
    body: z.object({ lines: createLinesSchema(), replacesOrderId: idSchema.nullish() }),
    handle: async (context, { user, body }) => ({ items: await listDepotAvailability(context, user, body) }),
  },
];
