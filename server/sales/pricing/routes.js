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
];
