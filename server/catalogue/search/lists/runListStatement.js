/**
 * Filters, sorts and keywords combine into thousands of statements. A prepared one holds about 200 times its length
 * in the memory of each connection, so only those in frequent use are prepared, up to a total length.
 */
import { queryRow } from '../../../platform/database/query.js';

const MIN_USE_COUNT = 5;
const MAX_COUNTED_STATEMENTS = 200;
const MAX_PREPARED_LENGTH = 250_000;

const preparedStatementsByKey = new Map();
const useCountsByKey = new Map();
let preparedLength = 0;

/** Hides the value of the parameter `name` from the planner, which then keeps one generic plan for every request. */
export const hideParameter = (name, type = 'text') => `(SELECT $${name}::${type})::${type}`;

/** Numbers the `$name` parameters of `sql`. */
function compileStatement(sql) {
  const parameterPattern = /(?<=\$)[a-z]\w*/g;
  const names = [...new Set(sql.match(parameterPattern))];
  return { names, text: sql.replace(parameterPattern, (name) => names.indexOf(name) + 1) };
}

function recordUse(key, statement) {
  if (useCountsByKey.size >= MAX_COUNTED_STATEMENTS) useCountsByKey.clear();
  const useCount = (useCountsByKey.get(key) ?? 0) + 1;
  useCountsByKey.set(key, useCount);
  if (useCount < MIN_USE_COUNT || preparedLength + statement.text.length > MAX_PREPARED_LENGTH) return;
  preparedStatementsByKey.set(key, statement);
  preparedLength += statement.text.length;
}

/** Returns the one row of `buildSql()`, which depends only on `shape`, a JSON value. Its `$name` parameters are in `valuesByName`. */
export async function runListStatement(database, { buildSql, shape, valuesByName }) {
  const key = JSON.stringify(shape);
  const preparedStatement = preparedStatementsByKey.get(key);
  const statement = preparedStatement ?? compileStatement(buildSql());
  const values = statement.names.map((name) => valuesByName[name]);
  if (preparedStatement) return queryRow(database, statement.text, values);
  recordUse(key, statement);
  return (await database.query(statement.text, values)).rows[0];
}
