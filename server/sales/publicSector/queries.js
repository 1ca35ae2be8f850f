import { queryRow } from '../../platform/database/query.js';
import { createRequestQueries } from '../customerRequests/queries.js';

export const publicSectorQueries = createRequestQueries({
  table: 'public_sector_requests',
  parent: { table: 'users', idColumn: 'user_id' },
  joins: 'JOIN users AS applicant ON applicant.id = user_id',
  columns: 'applicant.name, applicant.email, organisation_name AS "organisationName", reference',
});

export async function insertPublicSectorRequest(transaction, request) {
  const { id, userId, status, organisationName, reference, createdAt } = request;
  await queryRow(
    transaction,
    `INSERT INTO public_sector_requests (id, user_id, status, organisation_name, reference, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, userId, status, organisationName, reference, createdAt],
  );
}
