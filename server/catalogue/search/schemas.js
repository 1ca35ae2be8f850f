import { validateBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { ELECTRICAL_SUPPLIES } from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { pageQuerySchema } from '../../platform/http/pagination.js';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { cursorSchema } from './lists/cursors.js';
import { SORT_ORDERS } from './lists/queryList.js';

const MAX_FILTER_VALUES = 100;

const createWholeNumberSchema = (unit) =>
  z
    .string()
    .regex(/^\d{1,15}$/, `expected a whole number of ${unit}`)
    .transform(Number);

const penceSchema = createWholeNumberSchema('pence');
const millimetresSchema = createWholeNumberSchema('millimetres');

const createRepeatableSchema = (schema) =>
  z.preprocess((value) => [value].flat(), z.array(schema).max(MAX_FILTER_VALUES));

export const listingQuerySchema = pageQuerySchema.extend({
  type: z.enum(['product', 'spare']).optional(),
  barcode: createRuleSchema(validateBarcode).optional(),
  categoryId: z.string().optional(),
  subcategoryId: z.string().optional(),
  brand: createRepeatableSchema(z.string()).optional(),
  powerType: createRepeatableSchema(z.enum(Object.keys(POWER_TYPE_LABELS))).optional(),
  minPricePence: penceSchema.optional(),
  maxPricePence: penceSchema.optional(),
  maxWidthMm: millimetresSchema.optional(),
  maxDepthMm: millimetresSchema.optional(),
  maxHeightMm: millimetresSchema.optional(),
  electricalSupply: createRepeatableSchema(z.enum(ELECTRICAL_SUPPLIES)).optional(),
  depotId: z.string().optional(),
  onSale: z.stringbool().optional(),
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
