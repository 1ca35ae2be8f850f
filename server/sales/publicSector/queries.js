import { queryRow, queryRows } from '../../platform/database/query.js';
import { buildEventsExpression } from '../../platform/statusEvents/queries.js';

const SELECT_REQUESTS = `SELECT request.id, user_id AS "userId", users.name, users.email,
    organisation_name AS "organisationName", reference, status, request.created_at AS "createdAt",
    ${buildEventsExpression('request.id')} AS events
  FROM public_sector_requests request JOIN users ON users.id = user_id`;

/** Returns the newest first. */
export function listUserRequests(database, userId) {
  return queryRows(database, `${SELECT_REQUESTS} WHERE user_id = $1 ORDER BY sequence_number DESC`, [userId]);
}

/** Returns the oldest first. */
export function listRequestsByStatus(database, { status, cursor, limit }) {
  return queryRows(
    database,
    `${SELECT_REQUESTS} WHERE status = $1
       AND sequence_number > coalesce((SELECT sequence_number FROM public_sector_requests WHERE id = $2), 0)
     ORDER BY sequence_number LIMIT $3`,
    [status, cursor, limit + 1],
  );
}

export function findRequest(database, requestId) {
  return queryRow(database, `${SELECT_REQUESTS} WHERE request.id = $1`, [requestId]);
}

export async function countSubmittedRequests(database) {
  const { requestCount } = await queryRow(
    database,
    `SELECT count(*) AS "requestCount" FROM public_sector_requests WHERE status = 'submitted'`,
  );
  return requestCount;
}

export function insertRequest(database, { userId, organisationName, reference, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO public_sector_requests (user_id, organisation_name, reference, status, created_at)
     VALUES ($1, $2, $3, 'submitted', $4) RETURNING id`,
    [userId, organisationName, reference, createdAt],
  );
}

export async function updateRequestStatus(database, requestId, status) {
  await queryRow(database, 'UPDATE public_sector_requests SET status = $2 WHERE id = $1', [
    requestId,
    status,
  ]);
}
