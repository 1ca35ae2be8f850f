/**
 * The life cycle of a customer request, which is a quote, a lease request or a service form.
 * A request type is `{ queries, statuses, initialStatus, canTransition(request, status), buildEmail(request) }`,
 * where `queries` come from `createRequestQueries` and `buildEmail` returns `{ subject, text }`.
 */
import { findUser } from '../../accounts/users/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';

/** Returns the request `id`, or throws a 404 unless the caller is its owner (`userId`) or staff (`staffId`). */
export async function getRequest(database, type, { id, userId, staffId }) {
  const request = await type.queries.findRequest(database, id);
  return requireFound((staffId || request?.userId === userId) && request, { id });
}

/** Like `getRequest`, with a row lock. The read is a second statement, so that its joins are current too. */
export async function getLockedRequest(transaction, type, reference) {
  await type.queries.lockRequest(transaction, reference.id);
  return getRequest(transaction, type, reference);
}

/** Calls `insertRequest(transaction, { id, userId, status, createdAt })` once per idempotency key. */
export async function createRequest({ pool, clock }, type, { user, idempotencyKey }, insertRequest) {
  const requestId = await createResourceOnce(pool, idempotencyKey, async (transaction, id) => {
    const event = { status: type.initialStatus, createdAt: clock.now() };
    await insertRequest(transaction, { id, userId: user.id, ...event });
    await insertStatusEvent(transaction, { resourceId: id, ...event });
  });
  return type.queries.findRequest(pool, requestId);
}

async function enqueueDecisionEmail(context, transaction, { userId, subject, text, note }) {
  const customer = await findUser(transaction, userId);
  const paragraphs = [text, note && `A note from our team:\n${note}`];
  await enqueueEmail(context, transaction, buildEmail(customer, subject, paragraphs));
}

/** The only way to change the status of a locked `request`. A change by staff is emailed to the customer. */
export async function changeRequestStatus(context, transaction, type, request, { status, note, staffId }) {
  if (!type.canTransition(request, status)) {
    throw new ApiError('invalid_status_change', { currentStatus: request.status, requestedStatus: status });
  }
  await type.queries.updateStatus(transaction, request.id, status);
  const createdAt = context.clock.now();
  await insertStatusEvent(transaction, { resourceId: request.id, status, note, staffId, createdAt });
  if (staffId) {
    const email = type.buildEmail({ ...request, status });
    await enqueueDecisionEmail(context, transaction, { ...email, userId: request.userId, note });
  }
}
