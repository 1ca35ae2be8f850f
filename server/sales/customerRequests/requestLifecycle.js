/**
 * The life cycle of a request that staff decide: a quote, lease request, service form, review or public sector request.
 * A request type has:
 * - `queries` from `createRequestQueries`, `statuses`, `initialStatus` and `canTransition(request, status)`.
 * - `describeDecision(request)`, which returns the `{ subject, text }` of a staff decision.
 * - `pluralName`, which names its requests in a message.
 * - Optionally `getStatusStyle(request)`, which replaces the `{ label, tone }` in `statuses`.
 * - Optionally `applyStatus(context, transaction, request, change)`, the effect of a new status on other records.
 * - Optionally `withdrawnStatus`, which deleting the account sets. Without it, a request outlives its account.
 */
import { findUser, lockUser } from '../../accounts/users/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { assertVersion } from '../../platform/http/versions.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { isAccountDeleted } from './queries.js';

/** How many requests of one type an account may have in its `initialStatus`. */
const MAX_WAITING_REQUESTS = 50;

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

/** Returns the state on which a staff form about `request` depends. Every change to a request adds an event. */
export function getRequestState({ status, events }) {
  return { status, eventCount: events.length };
}

/** Calls `insertRequest(transaction, { id, userId, status, createdAt })`, within the account's limit. */
export async function addRequest({ clock }, transaction, type, { id, userId }, insertRequest) {
  const status = type.initialStatus;
  await lockUser(transaction, userId);
  const { requestCount, isDeleted } = await type.queries.getAccountState(transaction, userId, status);
  if (isDeleted) throw new ApiError('unauthenticated');
  if (requestCount >= MAX_WAITING_REQUESTS) {
    throw new ApiError('too_many_waiting_requests', {
      limit: MAX_WAITING_REQUESTS,
      pluralName: type.pluralName,
    });
  }
  const event = { status, createdAt: clock.now() };
  await insertRequest(transaction, { id, userId, ...event });
  await insertStatusEvent(transaction, { resourceId: id, ...event });
}

/** Runs `addRequest` once per idempotency key, and returns the request. */
export async function createRequest(context, type, { user, idempotencyKey }, insertRequest) {
  const requestId = await createResourceOnce(context.pool, idempotencyKey, (transaction, id) =>
    addRequest(context, transaction, type, { id, userId: user.id }, insertRequest),
  );
  return type.queries.findRequest(context.pool, requestId);
}

async function enqueueDecisionEmail(context, transaction, type, request, note) {
  if (type.withdrawnStatus && (await isAccountDeleted(transaction, request.userId))) {
    throw new ApiError('request_account_deleted');
  }
  const { subject, text } = type.describeDecision(request);
  const customer = await findUser(transaction, request.userId);
  const paragraphs = [text, note && `A note from our team:\n${note}`];
  await enqueueEmail(context, transaction, buildEmail(customer, subject, paragraphs));
}

export function assertTransition(type, request, status) {
  if (!type.canTransition(request, status)) {
    throw new ApiError('invalid_status_change', { currentStatus: request.status, requestedStatus: status });
  }
}

/** Stores a status of the locked `request` and its event, with no check, effect or email. */
export async function recordRequestStatus({ clock }, transaction, type, request, change) {
  await type.queries.updateStatus(transaction, request.id, change.status);
  await insertStatusEvent(transaction, { ...change, resourceId: request.id, createdAt: clock.now() });
}

/** Applies `change`, a `{ status, note?, staffId? }`, to a locked `request`. A change by staff is emailed. */
export async function changeRequestStatus(context, transaction, type, request, change) {
  const { status, note, staffId } = change;
  assertTransition(type, request, status);
  await recordRequestStatus(context, transaction, type, request, change);
  await type.applyStatus?.(context, transaction, request, change);
  if (staffId) await enqueueDecisionEmail(context, transaction, type, { ...request, status }, note);
}

/**
 * Calls `operation(transaction, request)` with the request locked, unless `action` is a repeat or stale.
 * `action` is `{ id, idempotencyKey?, expectedVersion? }` with the owner's `userId` or a `staffId`.
 */
export async function runRequestAction({ pool }, type, action, operation) {
  await createResourceOnce(pool, action.idempotencyKey, async (transaction) => {
    const request = await getLockedRequest(transaction, type, action);
    assertVersion(action.expectedVersion, getRequestState(request));
    await operation(transaction, request);
  });
}

/** Moves a request to `status` (see `runRequestAction`). Its owner sends no key, so their repeat changes nothing. */
export function decideRequest(context, type, { status, note, ...action }) {
  const { staffId } = action;
  return runRequestAction(context, type, action, async (transaction, request) => {
    if (!staffId && request.status === status) return;
    await changeRequestStatus(context, transaction, type, request, { status, note, staffId });
  });
}
