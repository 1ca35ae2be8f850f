import { createTextRule } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { dateSchema } from '../http/schemas.js';

// Both fit a banner, and together they stay within the 4,096-byte payload of a push.
export const MAX_TITLE_LENGTH = 60;
export const MAX_BODY_LENGTH = 300;

export const uploadedImageUrlSchema = z.string().regex(/^\/media\/[\da-f]{32}$/);

export const offerSchema = z
  .object({
    title: createRuleSchema(
      createTextRule({ requiredMessage: 'Enter a title.', maxLength: MAX_TITLE_LENGTH }),
    ).trim(),
    body: createRuleSchema(
      createTextRule({ requiredMessage: 'Enter the text.', maxLength: MAX_BODY_LENGTH, isMultiline: true }),
    ).trim(),
    startDate: dateSchema,
    endDate: dateSchema,
    productSku: z.string().trim().default(''),
    categoryId: z.string().default(''),
    uploadedImageUrl: uploadedImageUrlSchema.optional(),
    removeImage: z.string().optional(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: "The last day can't be before the first day.",
  })
  .refine(({ productSku, categoryId }) => Boolean(productSku) !== Boolean(categoryId), {
    path: ['productSku'],
    message: 'Choose a category or enter a product SKU, but not both.',
  })
  .transform(({ uploadedImageUrl, removeImage, ...fields }) => ({
    ...fields,
    ownImageUrl: removeImage ? null : uploadedImageUrl,
  }));
