import { validateBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { z } from 'zod';
import { pageQuerySchema } from '../../platform/http/pagination.js';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { cursorSchema } from './cursors.js';
import { SORT_ORDERS } from './listingQueries.js';

const penceSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'expected a whole number of pence')
  .transform(Number);

const createRepeatableSchema = (schema) => z.preprocess((value) => [value].flat(), z.array(schema));

export const listingQuerySchema = pageQuerySchema.extend({
  type: z.enum(['product', 'spare']).optional(),
  barcode: createRuleSchema(validateBarcode).optional(),
  categoryId: z.string().optional(),
  subcategoryId: z.string().optional(),
  brand: createRepeatableSchema(z.string()).optional(),
  powerType: createRepeatableSchema(z.enum(Object.keys(POWER_TYPE_LABELS))).optional(),
  minPricePence: penceSchema.optional(),
  maxPricePence: penceSchema.optional(),
  inStock: z.stringbool().optional(),
  sort: z.enum(SORT_ORDERS).default('relevance'),
  cursor: cursorSchema.optional(),
  counts: z.stringbool().default(true),
  facets: z.stringbool().optional(),
});

export const searchQuerySchema = listingQuerySchema.extend({
  q: z.string().trim().max(MAX_SEARCH_LENGTH).optional(),
});

export const reviewQuerySchema = pageQuerySchema.extend({ cursor: z.string().optional() });
