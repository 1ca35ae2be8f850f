import { parsePounds } from '../../../../domain/platform/money.js';
import { createDisputes } from './createDisputes.js';
import { buildErrorResponse, buildReadResponse, generateId, requireRequestId } from './responses.js';

const CHARGED_STATUSES = ['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'];

function listCaptures(orders) {
  return [...orders.values()].flatMap(({ id, purchase_units: [unit] }) =>
    (unit.payments?.captures ?? []).map((capture) => ({
      ...capture,
      invoice_id: unit.invoice_id,
      supplementary_data: { related_ids: { order_id: id } },
    })),
  );
}

const getOrderId = (capture) => capture.supplementary_data.related_ids.order_id;
const sumPence = (debits) =>
  debits.reduce((pence, { refund }) => pence + parsePounds(refund.amount.value), 0);

export function createPaymentsApi(orders) {
  /** Each `{ captureId, refund, isReversal }`. PayPal represents a reversal as a refund too. */
  const debits = [];
  const listDebits = (capture) => debits.filter(({ captureId }) => captureId === capture.id);
  const getRemainingPence = (capture) => parsePounds(capture.amount.value) - sumPence(listDebits(capture));
  const findCapture = (captureId) => listCaptures(orders).find(({ id }) => id === captureId);
  const findOrderCapture = (orderId) =>
    listCaptures(orders).find((capture) => getOrderId(capture) === orderId);
  const updateCapture = (orderId, fields) =>
    void Object.assign(orders.get(orderId).purchase_units[0].payments.captures[0], fields);
  const { hasOpenDispute, ...disputeControls } = createDisputes(findOrderCapture);

  function addDebit(capture, fields, isReversal) {
    const links = [{ rel: 'up', href: `https://paypal.test/v2/payments/captures/${capture.id}` }];
    const refund = {
      id: generateId(),
      status: 'COMPLETED',
      create_time: new Date().toISOString(),
      ...fields,
      links,
    };
    debits.push({ captureId: capture.id, refund, isReversal });
    updateCapture(getOrderId(capture), {
      status: getRemainingPence(capture) > 0 ? 'PARTIALLY_REFUNDED' : 'REFUNDED',
    });
    return refund;
  }

  /** A debit that the API did not request inherits the capture's `custom_id`. */
  function addUnrequestedDebit(orderId, value, isReversal) {
    const capture = findOrderCapture(orderId);
    return addDebit(
      capture,
      { amount: { ...capture.amount, value }, custom_id: capture.custom_id },
      isReversal,
    );
  }

  function findRefundIssue(capture, amountPence) {
    const remainingPence = getRemainingPence(capture);
    if (remainingPence === 0) {
      const isReversed = listDebits(capture).some(({ isReversal }) => isReversal);
      return isReversed ? 'REFUND_NOT_PERMITTED_DUE_TO_CHARGEBACK' : 'CAPTURE_FULLY_REFUNDED';
    }
    if (amountPence > remainingPence) return 'REFUND_AMOUNT_EXCEEDED';
    return amountPence < remainingPence && hasOpenDispute(capture.id) ? 'TRANSACTION_DISPUTED' : undefined;
  }

  function refundCapture({ params, body }) {
    const capture = findCapture(params.capture_id);
    const issue = findRefundIssue(capture, parsePounds(body.amount.value));
    return issue ? buildErrorResponse(422, issue) : [201, addDebit(capture, body, false)];
  }

  return {
    routes: {
      'GET /v2/payments/captures/:capture_id': ({ params }) =>
        buildReadResponse(findCapture(params.capture_id)),
      'POST /v2/payments/captures/:capture_id/refund': requireRequestId(refundCapture),
      'GET /v2/payments/refunds/:refund_id': ({ params }) =>
        buildReadResponse(debits.find(({ refund }) => refund.id === params.refund_id)?.refund),
    },
    ...disputeControls,
    findOrderCapture,
    updateCapture,
    getLatestRefund: () => debits.at(-1).refund,
    refundInDashboard: (orderId, value) => addUnrequestedDebit(orderId, value, false),
    reverseCapture: (orderId, value) => addUnrequestedDebit(orderId, value, true),
    listCharges: (orderNumber) =>
      listCaptures(orders)
        .filter(
          ({ status, invoice_id: id }) =>
            CHARGED_STATUSES.includes(status) && id.startsWith(`${orderNumber}-`),
        )
        .map((capture) => ({
          amountPence: parsePounds(capture.amount.value),
          refundedPence: sumPence(listDebits(capture).filter(({ isReversal }) => !isReversal)),
        })),
  };
}
