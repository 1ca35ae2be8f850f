import { siteRules } from '@hobandhatch/domain/accounts/addresses.js';
import {
  ELECTRICAL_SUPPLIES,
  SITE_GAS_TYPE_LABELS,
} from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { addressRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { parsePostcode } from '@hobandhatch/domain/platform/postcodes.js';
import { z } from 'zod';
import { createOptionalRuleSchema, createRuleSchema, idSchema } from '../../platform/http/schemas.js';

/** An omitted site field stays absent, so that a PUT leaves it unchanged. The postal address is always sent whole. */
export const addressSchema = z.object({
  contactName: createRuleSchema(addressRules.contactName).trim(),
  phone: createRuleSchema(addressRules.phone).transform((text) => text.trim().replace(/\s+/g, ' ')),
  line1: createRuleSchema(addressRules.line1).trim(),
  line2: createOptionalRuleSchema(addressRules.line2).default(null),
  town: createRuleSchema(addressRules.town).trim(),
  postcode: createRuleSchema(addressRules.postcode).transform((text) => parsePostcode(text).formatted),
  isDefault: z.boolean().optional(),
  name: createOptionalRuleSchema(siteRules.name),
  instructions: createOptionalRuleSchema(siteRules.instructions),
  cardId: idSchema.nullish(),
  billingAddressId: idSchema.nullish(),
  gasType: z.enum(Object.keys(SITE_GAS_TYPE_LABELS)).nullish(),
  electricalSupply: z.enum(ELECTRICAL_SUPPLIES).nullish(),
  doorWidthMm: createRuleSchema((widthMm) => siteRules.doorWidthMm(String(widthMm)), z.number()).nullish(),
});
