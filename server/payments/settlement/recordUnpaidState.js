import { isResultUnattended } from '@hobandhatch/domain/payments/payments.js';
import { lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { enqueueActionEmail, enqueueDeclineEmail } from '../attempts/emails.js';
import { claimActionEmail, updateAttempt } from '../attempts/queries.js';
import { markCardUnusable } from '../cards/queries.js';
import { insertUnknownOutcomeReview } from '../reviews/queries.js';

/** The response is stale if the attempt has changed since it was read: a capture may have started. */
function updateUnchangedAttempt({ clock }, database, attempt, payment) {
  return updateAttempt(database, attempt.id, {
    payment,
    expectedStatuses: [attempt.status],
    expectsNoProviderRef: !attempt.providerRef,
    now: clock.now(),
  });
}

/** Past the order's deadline, the email about its cancellation gives the cause instead. */
async function recordUnattendedDecline(context, transaction, attempt, payment) {
  const order = await lockOrder(transaction, attempt.orderId);
  const declinedAttempt = await updateUnchangedAttempt(context, transaction, attempt, payment);
  if (declinedAttempt?.statusChangedAt < order.paymentDeadline) {
    await enqueueDeclineEmail(context, transaction, { order, attempt: declinedAttempt });
  }
  return declinedAttempt;
}

async function recordOpenApplication(context, transaction, attempt, payment) {
  const openAttempt = await updateUnchangedAttempt(context, transaction, attempt, payment);
  if (openAttempt && (await claimActionEmail(transaction, attempt.id))) {
    await enqueueActionEmail(context, transaction, openAttempt);
  }
  return openAttempt;
}

async function recordHeldCapture(context, transaction, attempt, payment) {
  const heldAttempt = await updateUnchangedAttempt(context, transaction, attempt, payment);
  await insertUnknownOutcomeReview(transaction, {
    attemptId: attempt.id,
    description: 'The provider is holding this payment until you act.',
    createdAt: context.clock.now(),
  });
  return heldAttempt;
}

/** Returns the function that records a state of which the customer or staff must be told, if this is one. */
function findNotifyingRecorder(attempt, payment, now) {
  if (payment.status === 'declined') return isResultUnattended(attempt, now) && recordUnattendedDecline;
  if (payment.isApplicationOpen) return recordOpenApplication;
  return payment.requiresRetailerAction && recordHeldCapture;
}

/** Stores any state but a capture on the unresolved `attempt`. Returns the updated attempt, or undefined. */
export async function recordUnpaidState(context, attempt, payment) {
  const { pool, clock } = context;
  if (payment.declineReason === 'card_unusable')
    await markCardUnusable(pool, attempt.cardId, attempt.cardToken);
  const record = findNotifyingRecorder(attempt, payment, clock.now());
  return record
    ? runInTransaction(pool, (transaction) => record(context, transaction, attempt, payment))
    : updateUnchangedAttempt(context, pool, attempt, payment);
}
