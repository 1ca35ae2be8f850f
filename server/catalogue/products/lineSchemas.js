import {
  MAX_BASKET_LINES,
  MAX_FREE_TEXT_LENGTH,
  MAX_LINE_QUANTITY,
  MAX_PRODUCT_CHOICES,
  MAX_PRODUCT_OPTIONS,
} from '@hobandhatch/domain/platform/limits.js';
import { z } from 'zod';
import { idSchema } from '../../platform/http/schemas.js';

/** Over all lines of one request. A full basket of configured suites has about 4,000. */
const MAX_REQUEST_SELECTIONS = 5000;

const nameSchema = z.string().min(1).max(200);

/** Zod parses every item of a list before it checks the length, so `describeExcess(list)` runs as a stage before it. */
function limitList(listSchema, describeExcess) {
  return z.preprocess((input, context) => {
    const message = Array.isArray(input) && describeExcess(input);
    if (message) context.issues.push({ code: 'custom', input, message });
    return input;
  }, listSchema);
}

function describeExcessCount(count, limit, noun) {
  return count > limit && `must have at most ${limit} ${noun}, received ${count}`;
}

function countSelections(lines) {
  return lines.reduce(
    (count, line) => count + (Array.isArray(line?.selections) ? line.selections.length : 0),
    0,
  );
}

/** `optionName` and `label` are what the customer saw. They only name a selection that has been withdrawn. */
const selectionSchema = z.object({
  optionId: nameSchema,
  choiceId: nameSchema.optional(),
  value: z.union([z.string().max(MAX_FREE_TEXT_LENGTH), z.number()]).optional(),
  optionName: nameSchema.optional(),
  label: z.string().max(MAX_FREE_TEXT_LENGTH).optional(),
});

export const selectionsSchema = limitList(z.array(selectionSchema), ({ length }) =>
  describeExcessCount(length, MAX_PRODUCT_CHOICES + MAX_PRODUCT_OPTIONS, 'selections'),
).default([]);

const lineSchema = z.object({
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

export function createLinesSchema({ minCount = 0, maxCount = MAX_BASKET_LINES } = {}) {
  return limitList(
    z.array(lineSchema).min(minCount),
    (lines) =>
      describeExcessCount(lines.length, maxCount, 'lines') ||
      describeExcessCount(countSelections(lines), MAX_REQUEST_SELECTIONS, 'selections in all'),
  );
}
