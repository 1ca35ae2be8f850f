import { PUBLIC_SECTOR_TRANSITIONS } from '@hobandhatch/domain/sales/publicSector.js';
import { lockUser, updatePublicSectorStatus } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { findRequest, updateRequestStatus } from './queries.js';

const DECISION_MESSAGES = {
  approved: 'Your account is now a public sector account. Choose Purchase order at checkout.',
  declined: "We couldn't approve your request for a public sector account.",
  revoked: 'Your account can no longer order by purchase order.',
};

export function decideRequest(context, requestId, { status, note, staffId }) {
  return runInTransaction(context.pool, async (transaction) => {
    const { userId } = requireFound(await findRequest(transaction, requestId), { requestId });
    await lockUser(transaction, userId);
    const request = requireFound(await findRequest(transaction, requestId), { requestId });
    if (!PUBLIC_SECTOR_TRANSITIONS[request.status].includes(status)) {
      throw new ApiError('invalid_status_change', { currentStatus: request.status, requestedStatus: status });
    }
    await updateRequestStatus(transaction, requestId, status);
    await updatePublicSectorStatus(
      transaction,
      userId,
      status === 'approved' ? request.organisationName : null,
    );
    await insertStatusEvent(transaction, {
      resourceId: requestId,
      status,
      note,
      staffId,
      createdAt: context.clock.now(),
    });
    const text = [DECISION_MESSAGES[status], note].filter(Boolean).join('\n\n');
    await enqueueEmail(context, transaction, {
      to: request.email,
      subject: 'Your public sector account',
      text,
    });
  });
}
