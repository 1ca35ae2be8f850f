import { z } from 'zod';
import { createLinesSchema } from '../../catalogue/products/lineSchemas.js';
import { idSchema } from '../../platform/http/schemas.js';

export const basketSchema = z
  .object({
    lines: createLinesSchema().nullish(),
    quoteId: idSchema.nullish(),
    fulfilment: z.enum(['delivery', 'collect']).default('delivery'),
    addressId: idSchema.nullish(),
    depotId: z.string().min(1).max(200).nullish(),
    replacesOrderId: idSchema.nullish(),
    requestedDeliveryDate: z.iso.date().nullish(),
  })
  .refine(({ lines, quoteId }) => Boolean(lines) !== Boolean(quoteId), {
    path: ['lines'],
    error: 'Exactly one of lines and quoteId is required.',
  });
