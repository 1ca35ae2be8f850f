import { handleRefusal, REFUSAL_STATUSES } from './PayPalError.js';
import { fetchOrder, findCapture, formatAmount } from './resources.js';
import { describeRefundFailure } from './staffWording.js';

const REFUND_STATUSES = { COMPLETED: 'succeeded', FAILED: 'failed', CANCELLED: 'failed' };

function parseRefund({ id, status }) {
  return { status: REFUND_STATUSES[status] ?? 'processing', providerRefundRef: id };
}

async function createRefund(client, request) {
  const captureId = request.captureRef ?? findCapture(await fetchOrder(client, request.providerRef))?.id;
  if (!captureId) return { status: 'failed' };
  return parseRefund(
    await client.sendRequest('refund capture', {
      method: 'POST',
      path: `/v2/payments/captures/${encodeURIComponent(captureId)}/refund`,
      requestId: `${request.refundId}-refund`,
      body: { amount: formatAmount(request), custom_id: request.refundId },
    }),
  );
}

export async function refundPayment(client, request) {
  if (!request.providerRefundRef) {
    return createRefund(client, request).catch(
      handleRefusal(REFUSAL_STATUSES, ({ issue }) => ({
        status: 'failed',
        failureReason: describeRefundFailure(issue),
      })),
    );
  }
  const path = `/v2/payments/refunds/${encodeURIComponent(request.providerRefundRef)}`;
  return parseRefund(await client.sendRequest('get refund', { path }));
}
