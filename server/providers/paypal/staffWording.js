/** Explains PayPal's codes in the review queue. Each text ends with the code, which PayPal's support asks for. */

const ACCEPT_INSTRUCTION = 'Accept or deny this payment in your PayPal account.';

const RETAILER_ACTIONS = {
  INTERNATIONAL_WITHDRAWAL: ACCEPT_INSTRUCTION,
  RECEIVING_PREFERENCE_MANDATES_MANUAL_ACTION: ACCEPT_INSTRUCTION,
  UNILATERAL: 'Register or confirm the email address of your PayPal account.',
  VERIFICATION_REQUIRED: 'Verify your PayPal account.',
};

const PENDING_REASONS = {
  ...RETAILER_ACTIONS,
  BUYER_COMPLAINT: 'The customer has disputed this payment.',
  CHARGEBACK: 'The customer has disputed this payment with their bank.',
  ECHECK: 'The customer’s bank payment has not cleared.',
  PENDING_REVIEW: 'PayPal is reviewing this payment.',
  TRANSACTION_APPROVED_AWAITING_FUNDING: 'The customer has not sent the money yet.',
};

const REFUND_FAILURES = {
  CAPTURE_FULLY_REFUNDED: 'The payment has already been refunded in full.',
  PAYER_ACCOUNT_LOCKED_OR_CLOSED:
    'The customer’s PayPal account is locked or closed, so pay them another way.',
  REFUND_AMOUNT_EXCEEDED: 'Less than this amount is left of the payment.',
  REFUND_FAILED_INSUFFICIENT_FUNDS: 'Your PayPal balance is too low. Add money, then refund it at PayPal.',
  REFUND_NOT_PERMITTED_DUE_TO_CHARGEBACK: 'The payment has a chargeback, which may have repaid the customer.',
  REFUND_TIME_LIMIT_EXCEEDED: 'The payment is too old to refund at PayPal, so pay the customer another way.',
  TRANSACTION_DISPUTED: 'The payment has an open dispute. Offer the refund there.',
};

const DISPUTE_REASONS = {
  CREDIT_NOT_PROCESSED: 'The customer says that a refund has not arrived.',
  DUPLICATE_TRANSACTION: 'The customer says that they were charged twice.',
  INCORRECT_AMOUNT: 'The customer says that they were charged the wrong amount.',
  MERCHANDISE_OR_SERVICE_NOT_AS_DESCRIBED: 'The customer says that the goods are not as described.',
  MERCHANDISE_OR_SERVICE_NOT_RECEIVED: 'The customer says that the goods have not arrived.',
  PAYMENT_BY_OTHER_MEANS: 'The customer says that they paid another way.',
  UNAUTHORISED: 'The customer says that they did not authorise this payment.',
};

function createDescriber(texts, defaultText) {
  return (code) => `${texts[code] ?? defaultText}${code ? ` (${code})` : ''}`;
}

export const describePendingCapture = createDescriber(
  PENDING_REASONS,
  'PayPal reports this payment as pending.',
);
export const describeRefundFailure = createDescriber(
  REFUND_FAILURES,
  'See the payment in your PayPal account.',
);
export const describeDispute = createDescriber(DISPUTE_REASONS, 'The customer has disputed this payment.');

export function requiresRetailerAction(pendingReason) {
  return Object.hasOwn(RETAILER_ACTIONS, pendingReason);
}
