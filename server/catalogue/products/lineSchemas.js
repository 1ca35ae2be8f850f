import {
  MAX_BASKET_LINES,
  MAX_FREE_TEXT_LENGTH,
  MAX_LINE_QUANTITY,
  MAX_PRODUCT_CHOICES,
  MAX_PRODUCT_OPTIONS,
} from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { idSchema } from '../../platform/http/schemas.js';

const nameSchema = z.string().min(1).max(200);

/** `optionName` and `label` are what the customer saw. They only name a selection that has been withdrawn. */
export const selectionsSchema = z
  .array(
    z.object({
      optionId: nameSchema,
      choiceId: nameSchema.optional(),
      value: z.union([z.string().max(MAX_FREE_TEXT_LENGTH), z.number()]).optional(),
      optionName: nameSchema.optional(),
      label: z.string().max(MAX_FREE_TEXT_LENGTH).optional(),
    }),
  )
  .max(MAX_PRODUCT_CHOICES + MAX_PRODUCT_OPTIONS)
  .default([]);

export const lineSchema = z.object({
  productId: idSchema,
  qty: z
    .int({
      error: ({ input }) =>
        `must be an integer from 1 to ${MAX_LINE_QUANTITY}, received ${JSON.stringify(input)}`,
    })
    .min(1)
    .max(MAX_LINE_QUANTITY),
  selections: selectionsSchema,
  unitExVatPence: z.int().min(0).nullish(),
  configurationId: idSchema.nullish(),
});

export const linesSchema = z.array(lineSchema).max(MAX_BASKET_LINES);
