import { parsePounds } from '../../../../domain/platform/money.js';
import { buildErrorResponse, buildReadResponse, generateId, requireRequestId } from './responses.js';

export function createPaymentsApi(orders) {
  const refunds = new Map();
  const refundedPenceByCapture = new Map();

  const listCaptures = () =>
    [...orders.values()].flatMap(({ id, purchase_units: [unit] }) =>
      (unit.payments?.captures ?? []).map((capture) => ({
        ...capture,
        invoice_id: unit.invoice_id,
        supplementary_data: { related_ids: { order_id: id } },
      })),
    );
  const findCapture = (captureId) => listCaptures().find(({ id }) => id === captureId);
  const findOrderCapture = (orderId) =>
    listCaptures().find((capture) => capture.supplementary_data.related_ids.order_id === orderId);
  const getLatestRefund = () => [...refunds.values()].at(-1);

  function refundCapture({ params, body }) {
    const { id, amount } = findCapture(params.capture_id);
    const refundedPence = (refundedPenceByCapture.get(id) ?? 0) + parsePounds(body.amount.value);
    if (refundedPence > parsePounds(amount.value)) return buildErrorResponse(422, 'REFUND_AMOUNT_EXCEEDED');
    const links = [{ rel: 'up', href: `https://paypal.test/v2/payments/captures/${id}` }];
    const refund = { id: generateId(), status: 'COMPLETED', ...body, links };
    refunds.set(refund.id, refund);
    refundedPenceByCapture.set(id, refundedPence);
    return [201, refund];
  }

  return {
    routes: {
      'GET /v2/payments/captures/:capture_id': ({ params }) =>
        buildReadResponse(findCapture(params.capture_id)),
      'POST /v2/payments/captures/:capture_id/refund': requireRequestId(refundCapture),
      'GET /v2/payments/refunds/:refund_id': ({ params }) => buildReadResponse(refunds.get(params.refund_id)),
    },
    findOrderCapture,
    getLatestRefund,
    /** Such a refund inherits the capture's `custom_id`. */
    refundInDashboard(orderId, value) {
      const capture = findOrderCapture(orderId);
      const body = { amount: { ...capture.amount, value }, custom_id: capture.custom_id };
      refundCapture({ params: { capture_id: capture.id }, body });
      return getLatestRefund();
    },
    listCharges: (orderNumber) =>
      listCaptures()
        .filter(
          (capture) => capture.status === 'COMPLETED' && capture.invoice_id.startsWith(`${orderNumber}-`),
        )
        .map(({ id, amount }) => ({
          amountPence: parsePounds(amount.value),
          refundedPence: refundedPenceByCapture.get(id) ?? 0,
        })),
  };
}
