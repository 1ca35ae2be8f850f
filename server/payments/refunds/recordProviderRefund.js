import { buildOrderCredit } from '@hobandhatch/domain/orders/creditNotes.js';
import { calculateUncreditedPence } from '@hobandhatch/domain/orders/invoices.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { issueCreditNote } from '../../orders/invoices/issueCreditNote.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { insertReview } from '../reviews/queries.js';
import { insertRefund, listAttemptRefunds, setProviderRefundRef, sumAttemptRefunds } from './queries.js';
import { completeRefund } from './sendRefund.js';

/** A refund that staff send by hand from the review queue carries no `refundId`, so its amount identifies it. */
function findMatchingRefund(refunds, { refundId, providerRefundRef, amountPence }) {
  const unconfirmedRefunds = refunds.filter(
    (refund) => refund.status !== 'succeeded' || !refund.providerRefundRef,
  );
  return (
    refunds.find((refund) => refund.providerRefundRef === providerRefundRef) ??
    unconfirmedRefunds.find((refund) => refund.id === refundId) ??
    unconfirmedRefunds.find((refund) => refund.status !== 'processing' && refund.amountPence === amountPence)
  );
}

async function addExternalRefund(context, transaction, { order, attempt, providerRefundRef, amountPence }) {
  const reason = 'Refunded by our team.';
  const refund = await insertRefund(transaction, {
    attempt,
    amountPence,
    reason,
    createdAt: context.clock.now(),
  });
  await completeRefund(context, transaction, { refund, attempt, providerRefundRef });
  // After a reversal, more may have been credited than refunded.
  const invoices = await listOrderInvoices(transaction, order.id);
  const credit = buildOrderCredit(invoices, {
    amountPence: Math.min(amountPence, calculateUncreditedPence(invoices)),
  });
  await issueCreditNote(context, transaction, order, { credit, reason });
  return refund;
}

/**
 * Applies the provider's report of a completed refund. One that the shop did not request is added to the order,
 * so that it cannot be refunded again, and goes to the review queue. A repeat changes nothing.
 */
export function recordProviderRefund(context, attempt, event) {
  const { providerRefundRef, amountPence } = event;
  return runInTransaction(context.pool, async (transaction) => {
    const order = await lockOrder(transaction, attempt.orderId);
    const refunds = await listAttemptRefunds(transaction, attempt.id);
    const refund = findMatchingRefund(refunds, event);
    if (refund) {
      await completeRefund(context, transaction, { refund, attempt, providerRefundRef });
      await setProviderRefundRef(transaction, refund.id, providerRefundRef);
      return;
    }

    const unrefundedPence = attempt.amountPence - (await sumAttemptRefunds(transaction, attempt.id));
    const canAddToOrder = attempt.status === 'succeeded' && amountPence <= unrefundedPence;
    const addedRefund = canAddToOrder
      ? await addExternalRefund(context, transaction, { ...event, order, attempt })
      : undefined;
    const effect = canAddToOrder ? 'It is now on the order, with a credit note.' : 'It is not on the order.';
    await insertReview(transaction, {
      kind: 'externalRefund',
      attemptId: attempt.id,
      refundId: addedRefund?.id,
      description: `${formatPence(amountPence)} was refunded outside the back office. ${effect}`,
      createdAt: context.clock.now(),
    });
  });
}
