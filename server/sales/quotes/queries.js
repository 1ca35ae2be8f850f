import { OPEN_QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { queryRow, queryRows } from '../../platform/database/query.js';
import { createRequestQueries } from '../customerRequests/queries.js';

const ACTIVE_ORDER_SOURCE = `orders WHERE quote_id = request.id AND orders.status <> 'cancelled'`;

export const quoteQueries = createRequestQueries({
  table: 'quotes',
  linesExpression: 'request.lines',
  columns: `postcode, note, totals, totals -> 'total' AS "totalPence", expires_at AS "expiresAt",
    stock_expected_on AS "stockExpectedOn",
    (SELECT json_build_object('id', id, 'number', number, 'status', status, 'paymentMethod', payment_method)
     FROM ${ACTIVE_ORDER_SOURCE}) AS "order"`,
});

export async function insertQuote(transaction, { id, userId, status, lines, postcode, note, createdAt }) {
  await queryRow(
    transaction,
    'INSERT INTO quotes (id, user_id, status, lines, postcode, note, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)',
    [id, userId, status, JSON.stringify(lines), postcode, note, createdAt],
  );
}

export async function updateQuotePrices(transaction, { id, lines, totals, expiresAt, stockExpectedOn }) {
  await queryRow(
    transaction,
    'UPDATE quotes SET lines = $2, totals = $3, expires_at = $4, stock_expected_on = $5 WHERE id = $1',
    [id, JSON.stringify(lines), totals, expiresAt, stockExpectedOn],
  );
}

/** Returns `{ id, userId }` of the open quotes without an order that expired before the ISO date `today`. */
export function listOverdueQuotes(database, { today, userId }) {
  return queryRows(
    database,
    `SELECT id, user_id AS "userId" FROM quotes AS request
     WHERE ${userId ? 'user_id = $3' : '$3::uuid IS NULL'} AND status = ANY($1) AND expires_at < $2
       AND NOT EXISTS (SELECT FROM ${ACTIVE_ORDER_SOURCE})`,
    [OPEN_QUOTE_STATUSES, today, userId],
  );
}
