/**
 * Filters, sorts and keywords combine into thousands of statements. A prepared one holds about 200 times its length
 * in the memory of each connection, so only those in frequent use are prepared, up to a total length.
 */
import { queryRow } from '../../../platform/database/query.js';

const MIN_USE_COUNT = 5;
const MAX_COUNTED_STATEMENTS = 200;
const MAX_PREPARED_LENGTH = 250_000;

const preparedTexts = new Set();
const useCountsByText = new Map();
let preparedLength = 0;

function recordUse(text) {
  if (useCountsByText.size >= MAX_COUNTED_STATEMENTS) useCountsByText.clear();
  const useCount = (useCountsByText.get(text) ?? 0) + 1;
  useCountsByText.set(text, useCount);
  if (useCount < MIN_USE_COUNT || preparedLength + text.length > MAX_PREPARED_LENGTH) return;
  preparedTexts.add(text);
  preparedLength += text.length;
}

/** Returns the one row of the statement `text`. */
export async function runListStatement(database, text, values) {
  if (preparedTexts.has(text)) return queryRow(database, text, values);
  recordUse(text);
  return (await database.query(text, values)).rows[0];
}
