import { z } from 'zod';

const textSchema = z.string().trim().min(1);
const measurementSchema = z.number().min(0).nullish();
const quantitySchema = z.int().min(0);

const choiceSchema = z.looseObject({
  id: textSchema,
  label: textSchema,
  priceDeltaPence: z.int().default(0),
  excludes: z.array(textSchema).default([]),
});

const optionSchema = z.looseObject({
  id: textSchema,
  name: textSchema,
  kind: z.enum(['select', 'addon', 'text', 'number']),
  choices: z.array(choiceSchema).default([]),
});

const productSchema = z.object({
  sku: textSchema,
  type: z.enum(['product', 'spare']).default('product'),
  title: textSchema,
  description: z.string().default(''),
  categoryId: textSchema,
  brand: textSchema.nullish(),
  partNumber: textSchema.nullish(),
  priceExVatPence: z.int().min(1).nullish(),
  vatRate: z.number().min(0).max(1).default(0.2),
  stock: quantitySchema.default(0),
  depotStock: z.record(textSchema, quantitySchema).default({}),
  barcodes: z.array(textSchema).default([]),
  images: z.array(textSchema).default([]),
  dimensionsMm: z.object({ w: z.number(), h: z.number(), d: z.number() }).nullish(),
  weightKg: measurementSchema,
  powerType: z.enum(['electric', 'gas', 'dualFuel', 'none']).nullish(),
  powerKw: measurementSchema,
  gasKw: measurementSchema,
  dutyHoursPerDay: measurementSchema,
  options: z.array(optionSchema).default([]),
  configurable: z.boolean().default(false),
  documents: z
    .array(z.looseObject({ kind: z.enum(['manual', 'specSheet']), title: textSchema, url: textSchema }))
    .default([]),
  compatibleWith: z.array(textSchema).default([]),
  reviews: z.array(z.looseObject({ authorDisplay: textSchema, rating: z.int().min(1).max(5) })).default([]),
  faqItems: z.array(z.looseObject({ question: textSchema, answer: textSchema })).default([]),
  isDiscontinued: z.boolean().default(false),
  isMadeToOrder: z.boolean().default(false),
  leadTimeDays: quantitySchema.nullish(),
});

export const catalogueSchema = z.object({
  categories: z
    .array(
      z.object({
        id: textSchema,
        name: textSchema,
        parentId: textSchema.nullish(),
        imageUrl: textSchema.nullish(),
      }),
    )
    .default([]),
  products: z.array(productSchema),
});
