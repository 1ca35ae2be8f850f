import { MAX_BASKET_LINES, MAX_UNPAID_ORDERS } from '@hobandhatch/domain/platform/limits.js';
import { checkoutRules } from '@hobandhatch/domain/sales/checkout.js';
import { z } from 'zod';
import { createOptionalRuleSchema, idSchema } from '../../platform/http/schemas.js';
import { basketSchema } from '../pricing/schemas.js';

const SITE_WARNING_KINDS = ['gasType', 'electricalSupply', 'doorWidth'];
const siteWarningSchema = z.object({ lineIndex: z.int().min(0), kind: z.enum(SITE_WARNING_KINDS) });

/** What an order needs however it is paid for. */
export const checkoutSchema = basketSchema
  .safeExtend({
    billingAddressId: idSchema.nullish(),
    expectedTotalPence: z.int().min(0),
    basketVersion: z.int32().min(0).nullish(),
    knownOrderIds: z.array(idSchema).max(MAX_UNPAID_ORDERS).default([]),
    isBuyNow: z.boolean().optional(),
    customerReference: createOptionalRuleSchema(checkoutRules.customerReference),
    expectedArrivalDate: z.iso.date().nullish(),
    expectedAddressVersion: z.int32().nullish(),
    expectedBillingAddressVersion: z.int32().nullish(),
    acknowledgedSiteWarnings: z
      .array(siteWarningSchema)
      .max(MAX_BASKET_LINES * SITE_WARNING_KINDS.length)
      .nullish(),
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
