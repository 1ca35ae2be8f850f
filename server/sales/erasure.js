import { queryRows } from '../platform/database/query.js';
import { deleteStatusEvents } from '../platform/statusEvents/queries.js';
import { eraseUserLeases } from './leases/queries.js';
import { eraseUserQuotes } from './quotes/queries.js';
import { eraseUserServiceForms } from './serviceForms/queries.js';

export const salesErasure = {
  openRecordQueries: [
    `SELECT FROM service_forms WHERE user_id = users.id AND status NOT IN ('rejected', 'closed')`,
  ],

  async eraseAccount(context, transaction, userId) {
    await eraseUserLeases(transaction, userId);
    await eraseUserQuotes(transaction, userId);
    await eraseUserServiceForms(transaction, userId);
    await queryRows(transaction, 'DELETE FROM baskets WHERE user_id = $1', [userId]);
    const requests = await queryRows(
      transaction,
      'DELETE FROM public_sector_requests WHERE user_id = $1 RETURNING id',
      [userId],
    );
    await deleteStatusEvents(transaction, requests);
  },
};
