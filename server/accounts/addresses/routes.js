import { z } from 'zod';
import { addAddress, changeAddress, removeAddress } from './addressBook.js';
import { addressSchema } from './addressSchema.js';
import { listAddresses } from './queries.js';

export const addressRoutes = [
  {
    method: 'get',
    path: '/addresses',
    access: 'customer',
    handle: async ({ pool }, { user }) => ({ items: await listAddresses(pool, user.id) }),
  },
  {
    method: 'post',
    path: '/addresses',
    access: 'customer',
    status: 201,
    acceptsIdempotencyKey: true,
    body: addressSchema,
    handle: (context, { user, body, idempotencyKey }) =>
      addAddress(context, { userId: user.id, address: body, idempotencyKey }),
  },
  {
    method: 'put',
    path: '/addresses/:id',
    access: 'customer',
    body: addressSchema.extend({ expectedVersion: z.int32().nullish() }),
    handle: (context, { user, params, body }) =>
      changeAddress(context, { ...body, userId: user.id, addressId: params.id }),
  },
  {
    method: 'delete',
    path: '/addresses/:id',
    access: 'customer',
    handle: (context, { user, params }) => removeAddress(context, user.id, params.id),
  },
];
