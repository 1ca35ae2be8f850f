import { createTextRule } from '@hobandhatch/domain/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '@hobandhatch/domain/limits.js';
import { parsePounds } from '@hobandhatch/domain/money.js';
import { createOptionalRuleSchema, createRuleSchema } from '../http/schemas.js';

export const noteSchema = createOptionalRuleSchema(createTextRule({ maxLength: MAX_FREE_TEXT_LENGTH }));

export function createRequiredNoteSchema(requiredMessage) {
  return createRuleSchema(createTextRule({ requiredMessage, maxLength: MAX_FREE_TEXT_LENGTH })).trim();
}

function validateAmount(text) {
  if (!parsePounds(text)) return 'Enter an amount in pounds, like 49.99.';
}

/** Parses a positive amount in pounds into pence. */
export const amountSchema = createRuleSchema(validateAmount).transform(parsePounds);
