const sumAmounts = (records) => records.reduce((pence, record) => pence + record.amountPence, 0);

/** Returns the outcomes that staff can record on `review`. */
export function listReviewOutcomes({
  kind,
  status,
  outcome,
  disputeStatus,
  hasUnresolvedAttempt,
  reversedPence,
}) {
  // A bank can return reversed money months after staff have dealt with the order.
  if (status !== 'open') return kind === 'reversal' && outcome === 'acknowledged' ? ['returned'] : [];
  if (kind === 'manualRefund') return reversedPence > 0 ? ['refunded', 'withdrawn'] : ['refunded'];
  if (kind === 'reversal') return ['acknowledged', 'returned'];
  if (kind === 'dispute') return disputeStatus === 'open' ? ['won', 'lost'] : [disputeStatus];
  const isAttemptInDoubt = hasUnresolvedAttempt && ['unknownOutcome', 'amountMismatch'].includes(kind);
  return isAttemptInDoubt ? ['paid', 'notPaid'] : ['acknowledged'];
}

/** Returns the disputes with `result`, and when each was decided. Staff's outcome stands until the provider's. */
function listDecidedDisputes(reviews, result) {
  return reviews.flatMap((review) => {
    if (review.disputeStatus === result) return { ...review, decidedAt: review.reportedAt };
    return review.outcome === result ? { ...review, decidedAt: review.resolvedAt } : [];
  });
}

/** Winning a dispute returns the money that was reversed before its decision. `reviews` are those of one attempt. */
export function isReversalReturned({ outcome, reportedAt }, reviews) {
  return (
    outcome === 'returned' ||
    listDecidedDisputes(reviews, 'won').some(({ decidedAt }) => decidedAt >= reportedAt)
  );
}

/** A provider also reports a dispute as lost when the retailer ends it with a refund, here or in its dashboard. */
function isSettledByRefund(dispute, { reviews, refunds }) {
  const isExternal = ({ id }) =>
    reviews.some(({ kind, refundId }) => kind === 'externalRefund' && refundId === id);
  return refunds.some(
    (refund) =>
      refund.amountPence === dispute.amountPence &&
      refund.createdAt >= dispute.createdAt &&
      (refund.createdAt <= dispute.decidedAt || isExternal(refund)),
  );
}

/**
 * Returns how much of a payment of `amountPence` its provider has taken back, given its `reviews` and `refunds`.
 * A chargeback is reported both as a reversal and as a lost dispute, so the two totals are not added.
 */
export function calculateReversedPence({ amountPence, reviews, refunds }) {
  const sentRefunds = refunds.filter(({ status }) => status === 'succeeded');
  const reversals = reviews.filter(
    (review) => review.kind === 'reversal' && !isReversalReturned(review, reviews),
  );
  const lostDisputes = listDecidedDisputes(reviews, 'lost').filter(
    (dispute) => !isSettledByRefund(dispute, { reviews, refunds: sentRefunds }),
  );
  return Math.min(
    Math.max(sumAmounts(reversals), sumAmounts(lostDisputes)),
    amountPence - sumAmounts(sentRefunds),
  );
}
