import { stripVTControlCharacters } from 'node:util';
import { z } from 'zod';
import { quoteValue } from './problems.js';

export const UNDECODABLE_TEXT_MESSAGE =
  'the text is not valid UTF-8. Save the file with UTF-8 encoding (in Excel, as "CSV UTF-8" or .xlsx)';

/** Tabs and line breaks are control characters too, but are white space. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\s]/gu;

/** A decoder writes U+FFFD for invalid bytes. PostgreSQL cannot store an unpaired surrogate. */
export function isDecodedText(text) {
  return !text.includes('\uFFFD') && text.isWellFormed();
}

/** Removes the invisible characters that come with text pasted from a PDF, and the colour codes of a terminal. */
export function removeControlCharacters(text) {
  if (text.search(CONTROL_CHARACTER_PATTERN) < 0) return text;
  return stripVTControlCharacters(text).replace(CONTROL_CHARACTER_PATTERN, '');
}

export function createTextSchema(maxLength, minLength = 1) {
  return z
    .string()
    .overwrite(removeControlCharacters)
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isDecodedText, UNDECODABLE_TEXT_MESSAGE);
}

/** Accepts null and empty text, and returns `emptyValue` for both. */
export function createNullableTextSchema(maxLength, emptyValue = null) {
  return createTextSchema(maxLength, 0)
    .nullable()
    .transform((text) => text || emptyValue);
}

export const codeSchema = createTextSchema(100);
export const nameSchema = createTextSchema(300);
export const paragraphSchema = createTextSchema(20_000);

/** An item without an id gets one from its index, so that a repeated import changes nothing. */
export function createItemListSchema(idPrefix, shape) {
  return z
    .array(z.strictObject({ id: codeSchema.optional(), ...shape }))
    .transform((items) => items.map((item, index) => ({ id: `${idPrefix}-${index + 1}`, ...item })))
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'must have distinct ids');
}

const BOUND_UNITS = { string: ' characters', array: ' items' };
const TYPE_NAMES = { int: 'a whole number', string: 'text', array: 'a list', object: 'an object' };

function describeRule(issue) {
  const unit = BOUND_UNITS[issue.origin] ?? '';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? `a ${issue.expected}`}`;
    case 'too_small':
      if (unit && issue.minimum === 1) return 'must not be empty';
      return `must be ${issue.inclusive ? 'at least' : 'greater than'} ${issue.minimum}${unit}`;
    case 'too_big':
      return `must be ${issue.inclusive ? 'at most' : 'less than'} ${issue.maximum}${unit}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    default:
      return issue.message;
  }
}

function describeIssue(issue) {
  const { code, keys, input } = issue;
  if (code === 'unrecognized_keys') return `unknown field ${keys.map(quoteValue).join(', ')}`;
  if (input === undefined) return 'is required';
  const isContainer = typeof input === 'object' && input !== null;
  return isContainer ? describeRule(issue) : `${describeRule(issue)}, received ${quoteValue(input)}`;
}

/** Returns `value` parsed by `schema`. Otherwise adds each issue to `problems` and returns undefined. */
export function parseValue(schema, value, problems, path = []) {
  const result = schema.safeParse(value, { reportInput: true });
  for (const issue of result.error?.issues ?? []) {
    problems.addProblem([...path, ...issue.path], describeIssue(issue));
  }
  return result.data;
}

/** Returns `checkUnique(path, value, key?)`, which adds a problem when it has received the key before. */
export function createUniquenessCheck(problems, valueName) {
  const pathsByKey = new Map();
  return (path, value, key = value) => {
    if (!pathsByKey.has(key)) return void pathsByKey.set(key, path);
    const firstLocation = problems.formatLocation(pathsByKey.get(key));
    problems.addProblem(path, `duplicate ${valueName} ${quoteValue(value)}, repeated from ${firstLocation}`);
  };
}
