import { handleRefusal } from './PayPalError.js';
import { fetchOrder, findCapture, formatAmount } from './resources.js';

const REFUND_STATUSES = { COMPLETED: 'succeeded', FAILED: 'failed', CANCELLED: 'failed' };

function parseRefund({ id, status }) {
  return { status: REFUND_STATUSES[status] ?? 'processing', providerRefundRef: id };
}

async function createRefund(client, request) {
  const capture = findCapture(await fetchOrder(client, request.providerRef));
  if (!capture) return { status: 'failed' };
  return parseRefund(
    await client.sendRequest('refund capture', {
      method: 'POST',
      path: `/v2/payments/captures/${encodeURIComponent(capture.id)}/refund`,
      requestId: `${request.refundId}-refund`,
      body: { amount: formatAmount(request), custom_id: request.refundId },
    }),
  );
}

export async function refundPayment(client, request) {
  if (!request.providerRefundRef) {
    return createRefund(client, request).catch(handleRefusal(() => ({ status: 'failed' })));
  }
  const path = `/v2/payments/refunds/${encodeURIComponent(request.providerRefundRef)}`;
  return parseRefund(await client.sendRequest('get refund', { path }));
}
