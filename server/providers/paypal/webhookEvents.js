import { CURRENCY, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { handleRefusal } from './PayPalError.js';
import { findLinkUrl } from './resources.js';
import { describeDispute } from './staffWording.js';

const IGNORED_EVENT = { type: 'ignored' };

/** With a payout, PayPal itself repays the customer. A dispute with any other outcome is left to staff. */
const DISPUTE_STATUS_BY_OUTCOME = {
  RESOLVED_SELLER_FAVOUR: 'won',
  RESOLVED_WITH_PAYOUT: 'won',
  CANCELED_BY_BUYER: 'won',
  DENIED: 'won',
  RESOLVED_BUYER_FAVOUR: 'lost',
  ACCEPTED: 'lost',
};

/** Returns undefined unless `amount` is in the shop's currency. Money that leaves the account can have a sign. */
function parseDebitPence(amount) {
  return amount?.currency_code === CURRENCY ? parsePounds(amount.value.replace(/^-/, '')) : undefined;
}

/** A capture without an order belongs to another integration on the same PayPal account. */
function buildCaptureEvent(capture, fields) {
  const providerRef = capture?.supplementary_data?.related_ids?.order_id;
  return providerRef ? { ...fields, providerRef, attemptId: capture.custom_id } : IGNORED_EVENT;
}

function readCaptureEvent(client, capture) {
  return buildCaptureEvent(capture, { type: 'payment' });
}

function fetchCapture(client, captureId) {
  return client.sendRequest('get capture', {
    path: `/v2/payments/captures/${encodeURIComponent(captureId)}`,
  });
}

/** A refund, which is also the resource of a reversal, identifies its capture only by a link. */
async function fetchRefundedCapture(client, refund) {
  const [, captureId] = /\/captures\/(\w+)$/.exec(findLinkUrl(refund, 'up')) ?? [];
  return captureId ? fetchCapture(client, captureId) : refund;
}

async function readRefundEvent(client, refund) {
  if (refund.status !== 'COMPLETED') return IGNORED_EVENT;
  return buildCaptureEvent(await fetchRefundedCapture(client, refund), {
    type: 'refund',
    providerRefundRef: refund.id,
    refundId: refund.custom_id,
    amountPence: parsePounds(refund.amount.value),
  });
}

async function readReversalEvent(client, reversal) {
  return buildCaptureEvent(await fetchRefundedCapture(client, reversal), {
    type: 'reversal',
    reversalRef: reversal.id,
    amountPence: parseDebitPence(reversal.amount),
    reportedAt: reversal.create_time,
  });
}

async function readDisputeEvent(client, dispute) {
  const { outcome_code: outcome, amount_refunded: refundedAmount } = dispute.dispute_outcome ?? {};
  const status = (dispute.status === 'RESOLVED' && DISPUTE_STATUS_BY_OUTCOME[outcome]) || 'open';
  const isResponseDue = ['OPEN', 'WAITING_FOR_SELLER_RESPONSE'].includes(dispute.status);
  // A transaction that the Payments API does not find was not made through this shop.
  const capture = await fetchCapture(client, dispute.disputed_transactions[0].seller_transaction_id).catch(
    handleRefusal([404], () => undefined),
  );
  return buildCaptureEvent(capture, {
    type: 'dispute',
    disputeRef: dispute.dispute_id,
    status,
    description: describeDispute(dispute.reason),
    amountPence: parseDebitPence((status === 'lost' && refundedAmount) || dispute.dispute_amount),
    dueAt: isResponseDue ? dispute.seller_response_due_date : undefined,
    openedAt: dispute.create_time,
    reportedAt: dispute.update_time ?? dispute.create_time,
  });
}

const EVENT_READERS = {
  'CHECKOUT.ORDER.APPROVED': (client, order) => ({
    type: 'payment',
    providerRef: order.id,
    attemptId: order.purchase_units?.[0].custom_id,
  }),
  'PAYMENT.CAPTURE.COMPLETED': readCaptureEvent,
  'PAYMENT.CAPTURE.PENDING': readCaptureEvent,
  'PAYMENT.CAPTURE.DECLINED': readCaptureEvent,
  'PAYMENT.CAPTURE.DENIED': readCaptureEvent,
  'PAYMENT.CAPTURE.REFUNDED': readRefundEvent,
  'PAYMENT.CAPTURE.REVERSED': readReversalEvent,
  'CUSTOMER.DISPUTE.CREATED': readDisputeEvent,
  'CUSTOMER.DISPUTE.UPDATED': readDisputeEvent,
  'CUSTOMER.DISPUTE.RESOLVED': readDisputeEvent,
  'VAULT.PAYMENT-TOKEN.DELETED': (client, token) => ({ type: 'cardTokenDeleted', processorRef: token.id }),
};

export const EVENT_TYPES = Object.keys(EVENT_READERS);

/** Converts a verified PayPal event into that of the PaymentProvider interface. */
export function readEvent(client, { event_type: eventType, resource }) {
  return EVENT_READERS[eventType]?.(client, resource) ?? IGNORED_EVENT;
}
