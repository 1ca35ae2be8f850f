import { z } from 'zod';
import { idSchema } from '../../platform/http/schemas.js';
import { sendFitterSheet } from '../fitterSheets/sendFitterSheet.js';
import { selectionsSchema } from '../products/lineSchemas.js';
import { addWishlistItem, removeWishlistItem, updateWishlistItem } from './changeWishlist.js';
import { getWishlistItem, listWishlistItems } from './readWishlist.js';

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
    method: 'put',
    path: '/wishlist/:id',
    access: 'customer',
    body: z.object({ selections: selectionsSchema.unwrap() }),
    handle: (context, { user, params, body }) =>
      updateWishlistItem(context, user.id, { ...body, id: params.id }),
  },
  {
    method: 'delete',
    path: '/wishlist/:id',
    access: 'customer',
    handle: (context, { user, params }) => removeWishlistItem(context, user.id, params.id),
  },
  {
    method: 'get',
    path: '/wishlist/:id/fitter-sheet',
    access: 'customer',
    async handle(context, { user, params, response }) {
      const { line, problems } = await getWishlistItem(context, user.id, params.id);
      await sendFitterSheet(context, response, { line, problems, reference: 'Saved configuration' });
    },
  },
];
