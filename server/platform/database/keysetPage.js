/**
 * Returns the condition, ORDER BY and LIMIT of one page of `table`, sorted by (created_at, id).
 * `cursor` and `limit` are the placeholders, such as '$2', of the previous page's last id and of the row count.
 * `scope` restricts the rows that a cursor may name.
 */
export function buildPageClause({ table, alias = table, cursor, limit, isOldestFirst, scope = 'true' }) {
  const [comparison, direction, start] = isOldestFirst
    ? ['>', 'ASC', '-infinity']
    : ['<', 'DESC', 'infinity'];
  const cursorTime = `coalesce((SELECT created_at FROM ${table} WHERE id = ${cursor} AND ${scope}), '${start}')`;
  return `(${alias}.created_at, ${alias}.id) ${comparison} (${cursorTime}, ${cursor})
    ORDER BY ${alias}.created_at ${direction}, ${alias}.id ${direction} LIMIT ${limit}`;
}
