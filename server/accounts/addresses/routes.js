import { addressRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { parsePostcode } from '@hobandhatch/domain/platform/postcodes.js';
import { z } from 'zod';
import { createOptionalRuleSchema, createRuleSchema } from '../../platform/http/schemas.js';
import { removeAddress, saveAddress } from './addressBook.js';
import { listAddresses } from './queries.js';

const addressSchema = z.object({
  contactName: createRuleSchema(addressRules.contactName).trim(),
  phone: createRuleSchema(addressRules.phone).trim(),
  line1: createRuleSchema(addressRules.line1).trim(),
  line2: createOptionalRuleSchema(addressRules.line2),
  town: createRuleSchema(addressRules.town).trim(),
  postcode: createRuleSchema(addressRules.postcode).transform((text) => parsePostcode(text).formatted),
  isDefault: z.boolean().optional(),
});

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
    body: addressSchema,
    handle: (context, { user, body }) => saveAddress(context, { userId: user.id, address: body }),
  },
  {
    method: 'put',
    path: '/addresses/:id',
    access: 'customer',
    body: addressSchema,
    handle: (context, { user, params, body }) =>
      saveAddress(context, { userId: user.id, addressId: params.id, address: body }),
  },
  {
    method: 'delete',
    path: '/addresses/:id',
    access: 'customer',
    handle: (context, { user, params }) => removeAddress(context, user.id, params.id),
  },
];
