import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { priceBasket } from './priceBasket.js';
import { fulfilmentShape, linesSchema } from './schemas.js';

export const pricingRoutes = [
  {
    method: 'post',
    path: '/basket/price',
    access: 'optional',
    body: z.object({ lines: linesSchema, ...fulfilmentShape, replacesOrderId: idSchema.nullish() }),
    handle: (context, { user, body }) => priceBasket(context, context.pool, user, body),
  },
];
