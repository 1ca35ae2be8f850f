import { MAX_BARCODE_LENGTH } from '@hobandhatch/domain/catalogue/barcodes.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { z } from 'zod';
import {
  codeSchema,
  createItemListSchema,
  createNullableTextSchema,
  createTextSchema,
  nameSchema,
  paragraphSchema,
} from '../../../platform/dataFiles/schemas.js';
import { MAX_PRICE_PENCE } from './limits.js';
import { leadTimeSchema, MAX_REFERENCE_LENGTH, optionSchema } from './optionSchema.js';

const quantitySchema = z.int().min(0).max(1_000_000_000);
const measurementSchema = z.number().min(0).max(100_000);
const referenceSchema = createTextSchema(MAX_REFERENCE_LENGTH);

const timestampSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], 'must be an ISO 8601 date such as 2026-03-31')
  .transform((text) => new Date(text).toISOString());

/** The fields that a file sets on one SKU. It has no defaults, because an absent field is left unchanged. */
export const productSchema = z
  .strictObject({
    type: z.enum(['product', 'spare']),
    title: nameSchema,
    description: createNullableTextSchema(20_000, ''),
    categoryId: codeSchema,
    brand: createNullableTextSchema(100),
    partNumber: createNullableTextSchema(100),
    priceExVatPence: z
      .int()
      .max(MAX_PRICE_PENCE)
      .refine((pence) => pence > 0, 'must be greater than zero (a quote-only price is POA, or null in JSON)')
      .nullable(),
    vatRate: z
      .number()
      .refine((rate) => rate >= 0 && rate < 1, 'must be a fraction such as 0.2')
      .multipleOf(0.0001),
    stock: quantitySchema,
    depotStock: z.record(z.string(), quantitySchema),
    barcodes: z.array(createTextSchema(MAX_BARCODE_LENGTH)).max(50),
    images: z.array(referenceSchema).max(50),
    dimensionsMm: z
      .strictObject({ w: measurementSchema, h: measurementSchema, d: measurementSchema })
      .nullable(),
    weightKg: measurementSchema.nullable(),
    powerType: z.enum(Object.keys(POWER_TYPE_LABELS)).nullable(),
    powerKw: measurementSchema.nullable(),
    gasKw: measurementSchema.nullable(),
    dutyHoursPerDay: z.number().min(0).max(24).nullable(),
    options: z.array(optionSchema),
    configurable: z.boolean(),
    documents: createItemListSchema('document', {
      kind: z.enum(['manual', 'specSheet']),
      title: nameSchema,
      url: referenceSchema,
    }),
    compatibleWith: z.array(codeSchema).max(1000),
    reviews: createItemListSchema('review', {
      authorDisplay: nameSchema,
      rating: z.int().min(1).max(5),
      body: createNullableTextSchema(20_000, '').default(''),
      createdAt: timestampSchema.nullable().default(null),
    }),
    faqItems: createItemListSchema('faq', {
      topic: nameSchema.optional(),
      question: nameSchema,
      answer: paragraphSchema,
    }),
    isDiscontinued: z.boolean(),
    isMadeToOrder: z.boolean(),
    leadTimeDays: leadTimeSchema.nullable(),
  })
  .partial()
  .extend({ sku: codeSchema });

/** The values of a new product's absent fields. Any other absent field is null. */
export const PRODUCT_DEFAULTS = {
  type: 'product',
  description: '',
  vatRate: 0.2,
  barcodes: [],
  images: [],
  options: [],
  configurable: false,
  documents: [],
  compatibleWith: [],
  reviews: [],
  ratingAvg: 0,
  ratingCount: 0,
  faqItems: [],
  isDiscontinued: false,
  isMadeToOrder: false,
};

export const categorySchema = z.strictObject({
  id: codeSchema,
  name: nameSchema,
  parentId: createNullableTextSchema(100).optional(),
  imageUrl: createNullableTextSchema(MAX_REFERENCE_LENGTH).optional(),
});
