import { queryRows } from '../platform/database/query.js';
import { withdrawUserRequests } from './customerRequests/withdrawUserRequests.js';
import { leaseType } from './leases/leaseType.js';
import { publicSectorType } from './publicSector/publicSectorType.js';
import { quoteType } from './quotes/quoteType.js';
import { eraseUserReviews } from './reviews/queries.js';
import { serviceFormType } from './serviceForms/serviceFormType.js';
import { deleteUserUploads } from './uploads/queries.js';

// Withdrawing a lease request frees its quote, so leases come first.
const WITHDRAWN_TYPES = [leaseType, quoteType, publicSectorType];

export const salesErasure = {
  openRecordQueries: [
    `SELECT FROM service_forms WHERE user_id = users.id AND status NOT IN ('rejected', 'closed')`,
  ],

  async closeAccount(context, transaction, userId) {
    for (const type of WITHDRAWN_TYPES) await withdrawUserRequests(context, transaction, type, userId);
    await eraseUserReviews(transaction, userId);
  },

  async eraseAccount(context, transaction, userId) {
    for (const { queries } of [...WITHDRAWN_TYPES, serviceFormType]) {
      await queries.deleteUserRequests(transaction, userId);
    }
    await deleteUserUploads(transaction, userId);
    await queryRows(transaction, 'DELETE FROM baskets WHERE user_id = $1', [userId]);
  },
};
