import { MAX_BARCODE_LENGTH } from '@hobandhatch/domain/catalogue/barcodes.js';
import {
  INHERITED_FIELDS,
  MAX_PRODUCT_VARIANTS,
} from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { DELIVERY_CLASSES } from '@hobandhatch/domain/shop/deliveryClasses.js';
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
import {
  electricalSupplySchema,
  gasTypeSchema,
  leadTimeSchema,
  MAX_REFERENCE_LENGTH,
  optionSchema,
  warrantySchema,
} from './optionSchema.js';

const quantitySchema = z.int().min(0).max(1_000_000_000);
const measurementSchema = z.number().min(0).max(100_000);
const referenceSchema = createTextSchema(MAX_REFERENCE_LENGTH);

const timestampSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], 'must be an ISO 8601 date such as 2026-03-31')
  .transform((text) => new Date(text).toISOString());

const priceSchema = z
  .int()
  .max(MAX_PRICE_PENCE)
  .refine((pence) => pence > 0, 'must be greater than zero (a quote-only price is POA, or null in JSON)');
const saleDateSchema = z.iso
  .date('must be a date such as 2027-01-31')
  .refine((date) => date >= '2000', 'must be in 2000 or later')
  .nullish();
const saleSchema = z
  .strictObject({ priceExVatPence: z.int().min(1), startsOn: saleDateSchema, endsOn: saleDateSchema })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || startsOn <= endsOn, {
    path: ['endsOn'],
    error: 'must not be before startsOn',
  });
const specificationValueSchema = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  createTextSchema(1000),
);
const deliveryClassSchema = z.enum(DELIVERY_CLASSES).nullable();
const idListSchema = z
  .array(codeSchema)
  .max(60)
  .transform((ids) => [...new Set(ids)]);

/** The fields that a file sets on one SKU. It has no defaults, because an absent field is left unchanged. */
const itemSchema = z
  .strictObject({
    type: z.enum(['product', 'spare']),
    title: nameSchema,
    description: createNullableTextSchema(20_000, ''),
    categoryId: codeSchema,
    additionalCategoryIds: idListSchema,
    brand: createNullableTextSchema(100),
    partNumber: createNullableTextSchema(100),
    priceExVatPence: priceSchema.nullable(),
    sale: saleSchema.nullable(),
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
    deliveryClass: deliveryClassSchema,
    gasType: gasTypeSchema.nullable(),
    electricalSupply: electricalSupplySchema.nullable(),
    powerType: z.enum(Object.keys(POWER_TYPE_LABELS)).nullable(),
    powerKw: measurementSchema.nullable(),
    gasKw: measurementSchema.nullable(),
    dutyHoursPerDay: z.number().min(0).max(24).nullable(),
    specifications: z.array(z.strictObject({ name: codeSchema, value: specificationValueSchema })).max(100),
    warrantyMonths: warrantySchema.nullable(),
    options: z.array(optionSchema),
    optionSetIds: idListSchema,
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
    backorderDays: leadTimeSchema.min(1).nullable(),
  })
  .partial()
  .extend({ sku: codeSchema });

const VARIANT_FIELDS = [
  ...INHERITED_FIELDS,
  ...'sku categoryId priceExVatPence sale stock depotStock barcodes compatibleWith reviews faqItems isDiscontinued'.split(
    ' ',
  ),
];

/** Null returns a field to its family's value, apart from the price, where it means quote-only. */
export const variantSchema = itemSchema
  .pick(Object.fromEntries(VARIANT_FIELDS.map((field) => [field, true])))
  .extend({
    choiceIds: idListSchema.optional(),
    title: nameSchema.nullish(),
    categoryId: codeSchema.nullish(),
    isMadeToOrder: z.boolean().nullish(),
  });

export const productSchema = itemSchema.extend({
  variants: z.array(variantSchema).max(MAX_PRODUCT_VARIANTS).optional(),
});

/** The values of a new product's absent fields. Any other absent field is null. */
export const PRODUCT_DEFAULTS = {
  type: 'product',
  description: '',
  vatRate: 0.2,
  barcodes: [],
  images: [],
  additionalCategoryIds: [],
  specifications: [],
  options: [],
  optionSetIds: [],
  configurable: false,
  documents: [],
  compatibleWith: [],
  reviews: [],
  faqItems: [],
  isDiscontinued: false,
  isMadeToOrder: false,
};

export const categorySchema = z.strictObject({
  id: codeSchema,
  name: nameSchema,
  parentId: createNullableTextSchema(100).optional(),
  imageUrl: createNullableTextSchema(MAX_REFERENCE_LENGTH).optional(),
  deliveryClass: deliveryClassSchema.optional(),
});
