import { createTextRule } from '@hobandhatch/domain/platform/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { parsePounds } from '@hobandhatch/domain/platform/money.js';
import { toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { createOptionalRuleSchema, createRuleSchema } from '../../platform/http/schemas.js';

export const noteSchema = createOptionalRuleSchema(
  createTextRule({ maxLength: MAX_FREE_TEXT_LENGTH, isMultiline: true }),
);

export function createRequiredNoteSchema(requiredMessage) {
  return createRuleSchema(
    createTextRule({ requiredMessage, maxLength: MAX_FREE_TEXT_LENGTH, isMultiline: true }),
  ).trim();
}

function validateAmount(text) {
  if (!parsePounds(text)) return 'Enter an amount in pounds, like 49.99.';
}

/** Parses a positive amount in pounds into pence. */
export const amountSchema = createRuleSchema(validateAmount).transform(parsePounds);

/** The ISO date that a date input posts. */
export const dateSchema = createRuleSchema((text) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && toUkTime(text).isValid ? undefined : 'Choose a date.',
);
