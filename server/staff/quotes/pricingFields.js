/** Converts between the fields of the pricing form and the `pricing` of `priceQuote`. */
import { MAX_BASKET_LINES, MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import { formatDecimalPounds, formatPence, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { z } from 'zod';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { dateSchema, noteSchema } from '../http/schemas.js';

const MAX_PRICE_PENCE = 100_000_000;
const LINE_INDEXES = Array.from({ length: MAX_BASKET_LINES }, (_, index) => index);

function validatePounds(text) {
  const pence = parsePounds(text);
  if (pence === null || pence > MAX_PRICE_PENCE) {
    return `Enter pounds and pence, up to ${formatPence(MAX_PRICE_PENCE)}.`;
  }
}

function validateQuantity(text) {
  if (!/^\d+$/.test(text.trim()) || Number(text) > MAX_LINE_QUANTITY)
    return `Enter 0 to ${MAX_LINE_QUANTITY}.`;
}

const allowBlank = (schema) => z.preprocess((text) => text || undefined, schema.optional()).optional();
const poundsSchema = createRuleSchema(validatePounds).transform(parsePounds);
const unitPriceSchema = allowBlank(poundsSchema);
const quantitySchema = createRuleSchema(validateQuantity).transform(Number).optional();

export const pricingSchema = z
  .object({
    ...Object.fromEntries(LINE_INDEXES.map((index) => [`unitPrice${index}`, unitPriceSchema])),
    ...Object.fromEntries(LINE_INDEXES.map((index) => [`qty${index}`, quantitySchema])),
    delivery: poundsSchema,
    expiresAt: dateSchema,
    stockExpectedOn: allowBlank(dateSchema),
    note: noteSchema,
  })
  .transform(({ delivery, expiresAt, stockExpectedOn, note, ...fields }) => ({
    lines: LINE_INDEXES.map((index) => ({
      unitExVatPence: fields[`unitPrice${index}`],
      qty: fields[`qty${index}`],
    })),
    deliveryPence: delivery,
    expiresAt,
    stockExpectedOn,
    note,
  }));

/** Returns the `[name, value]` pairs that `pricingSchema` parses into `pricing`. */
export function listPricingFields({ lines, deliveryPence, ...fields }) {
  const lineFields = lines.flatMap(({ unitExVatPence, qty }, index) => [
    [`unitPrice${index}`, unitExVatPence === undefined ? undefined : formatDecimalPounds(unitExVatPence)],
    [`qty${index}`, qty],
  ]);
  const allFields = [
    ...lineFields,
    ['delivery', formatDecimalPounds(deliveryPence)],
    ...Object.entries(fields),
  ];
  return allFields.filter(([, value]) => value != null);
}
