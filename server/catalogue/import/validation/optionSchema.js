import { DRAWING_PARTS } from '@hobandhatch/domain/catalogue/drawing/drawingParts.js';
import { ELECTRICAL_SUPPLIES, GAS_TYPES } from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { codeSchema, createNullableTextSchema, nameSchema } from '../../../platform/dataFiles/schemas.js';
import { MAX_PRICE_PENCE } from './limits.js';

export const MAX_REFERENCE_LENGTH = 2000;
export const leadTimeSchema = z.int().min(0).max(730);
export const warrantySchema = z.int().min(0).max(600);
export const gasTypeSchema = z.enum(GAS_TYPES);
export const electricalSupplySchema = z.enum(ELECTRICAL_SUPPLIES);

const priceDeltaSchema = z.int().min(-MAX_PRICE_PENCE).max(MAX_PRICE_PENCE).default(0);
const sentenceSchema = createNullableTextSchema(500).optional();

const choiceSchema = z
  .strictObject({
    id: codeSchema,
    label: nameSchema,
    description: sentenceSchema,
    priceDeltaPence: priceDeltaSchema,
    productSku: codeSchema.optional(),
    productQty: z.int().min(1).max(MAX_LINE_QUANTITY).optional(),
    excludes: z.array(codeSchema).default([]),
    requiresAnyOf: z.array(codeSchema).optional(),
    constraintMessage: sentenceSchema,
    isDefault: z.boolean().optional(),
    isDeliveryOnly: z.boolean().optional(),
    skuSuffix: createNullableTextSchema(50).optional(),
    imageUrl: createNullableTextSchema(MAX_REFERENCE_LENGTH).optional(),
    leadTimeDays: leadTimeSchema.optional(),
    warrantyMonths: warrantySchema.optional(),
    gasType: gasTypeSchema.optional(),
    electricalSupply: electricalSupplySchema.optional(),
    powerKwDelta: z.number().optional(),
    gasKwDelta: z.number().optional(),
    widthDeltaMm: z.number().optional(),
    drawingParts: z.array(z.enum(DRAWING_PARTS)).optional(),
    drawingColor: z
      .string()
      .regex(/^#[\da-f]{6}$/i, 'must be a colour such as #1F3A5F')
      .optional(),
  })
  .refine(({ productSku, priceDeltaPence }) => !productSku || priceDeltaPence === 0, {
    path: ['priceDeltaPence'],
    error: 'must be left out, because a choice with productSku has the price of that product',
  })
  .refine(({ productSku, productQty }) => productSku || !productQty, {
    path: ['productQty'],
    error: 'needs productSku',
  });

const baseOptionSchema = z.strictObject({
  id: codeSchema,
  name: nameSchema,
  helpText: sentenceSchema,
  stepTitle: nameSchema.optional(),
  isRequired: z.boolean().optional(),
  choices: z.array(choiceSchema).max(0).default([]),
});

export const optionSchema = z.discriminatedUnion(
  'kind',
  [
    baseOptionSchema.extend({ kind: z.enum(['select', 'addon']), choices: z.array(choiceSchema).min(1) }),
    baseOptionSchema.extend({
      kind: z.literal('text'),
      maxLength: z.int().min(1).max(5000),
      priceDeltaPence: priceDeltaSchema,
    }),
    baseOptionSchema.extend({
      kind: z.literal('number'),
      min: z.number(),
      max: z.number(),
      step: z.number().positive().default(1),
      unit: createNullableTextSchema(20, '').default(''),
      pricePerStepPence: priceDeltaSchema,
      dimension: z.enum(['w', 'h', 'd']).optional(),
    }),
  ],
  'must be one of select, addon, text, number',
);

export const optionSetSchema = z.strictObject({
  id: codeSchema,
  name: nameSchema,
  options: z.array(optionSchema),
});
