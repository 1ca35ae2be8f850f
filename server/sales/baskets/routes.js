import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { MAX_BASKET_LINES } from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { createLinesSchema } from '../../catalogue/products/lineSchemas.js';
import { idSchema } from '../../platform/http/schemas.js';
import { readBasket, saveBasket } from './syncBasket.js';

// Merging two full baskets at sign-in must lose nothing. Checkout still requires MAX_BASKET_LINES.
const MAX_STORED_LINES = 2 * MAX_BASKET_LINES;
const MAX_EDIT_IDS = 5000;

const basketSchema = z.object({
  version: z.int32().min(0),
  lines: createLinesSchema({ maxCount: MAX_STORED_LINES }).refine(
    (lines) => new Set(lines.map(getLineKey)).size === lines.length,
    'Two lines have the same product and selections.',
  ),
  editIds: z.array(idSchema).max(MAX_EDIT_IDS).default([]),
});

export const basketRoutes = [
  {
    method: 'get',
    path: '/basket',
    access: 'customer',
    handle: (context, { user }) => readBasket(context, user),
  },
  {
    method: 'put',
    path: '/basket',
    access: 'customer',
    body: basketSchema,
    handle: (context, { user, body }) => saveBasket(context, user, body),
  },
];
