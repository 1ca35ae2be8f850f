import { MAX_UNPAID_ORDERS } from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { idSchema } from '../../platform/http/schemas.js';
import { basketSchema } from '../pricing/schemas.js';

/** What an order needs however it is paid for. */
export const checkoutSchema = basketSchema
  .safeExtend({
    billingAddressId: idSchema.nullish(),
    expectedTotalPence: z.int().min(0),
    basketVersion: z.int32().min(0).nullish(),
    knownOrderIds: z.array(idSchema).max(MAX_UNPAID_ORDERS).default([]),
  })
  .refine(({ lines }) => lines?.length !== 0, { path: ['lines'], error: 'Your basket is empty.' })
  .refine(({ fulfilment, addressId }) => fulfilment !== 'delivery' || addressId, {
    path: ['addressId'],
    error: 'Choose a delivery address.',
  })
  .refine(({ fulfilment, depotId }) => fulfilment !== 'collect' || depotId, {
    path: ['depotId'],
    error: 'Choose a depot to collect from.',
  });
