import { z } from 'zod';
import { requireFound } from '../../platform/http/ApiError.js';
import { idSchema } from '../../platform/http/schemas.js';
import { selectionsSchema } from '../products/lineSchemas.js';
import { addWishlistItem } from './addWishlistItem.js';
import { listWishlistItems } from './listWishlistItems.js';
import { deleteWishlistEntry } from './queries.js';

export const wishlistRoutes = [
  {
    method: 'get',
    path: '/wishlist',
    access: 'customer',
    handle: async (context, { user }) => ({ items: await listWishlistItems(context, user.id) }),
  },
  {
    method: 'post',
    path: '/wishlist',
    access: 'customer',
    status: 201,
    body: z.object({ productId: idSchema, selections: selectionsSchema.unwrap().optional() }),
    handle: (context, { user, body }) => addWishlistItem(context, user.id, body),
  },
  {
    method: 'delete',
    path: '/wishlist/:id',
    access: 'customer',
    async handle({ pool }, { user, params }) {
      requireFound(await deleteWishlistEntry(pool, user.id, params.id), params);
    },
  },
];
