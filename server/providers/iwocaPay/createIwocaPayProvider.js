import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { CURRENCY, formatDecimalPounds, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { z } from 'zod';
import { fetchJson, parseJson } from '../http/json.js';

const BASE_PATH = '/api/lending/edge/ecommerce';

// Both PENDING (signing up) and APPROVED (credit granted, but not used to pay yet) wait for the customer.
const STATE_BY_ORDER_STATUS = {
  CREATED: { status: 'requiresAction', isApplicationOpen: false },
  PENDING: { status: 'requiresAction', isApplicationOpen: true },
  APPROVED: { status: 'requiresAction', isApplicationOpen: true },
  SUCCESSFUL: { status: 'succeeded' },
  UNSUCCESSFUL: { status: 'declined', declineReason: 'application_declined' },
};

const statusEventSchema = z.object({
  data: z.object({ event_type: z.literal('ORDER_STATUS_CHANGED'), order_id: z.string() }),
});

/** Returns `{ status, body }`, and throws unless the status is one of `expectedStatuses`. */
async function sendRequest({ apiUrl, accessToken, timeoutMs }, { method, path, data, expectedStatuses }) {
  const response = await fetchJson(apiUrl + path, {
    method,
    headers: { Authorization: `Bearer ${accessToken}` },
    body: data && JSON.stringify({ data }),
    timeoutMs,
  });
  if (expectedStatuses.includes(response.status)) return response;
  const detail = response.body?.errors?.[0]?.detail ?? 'no detail';
  throw new Error(`iwocaPay ${method} ${path} returned HTTP ${response.status} (${detail})`);
}

function buildOrderPath(providerRef) {
  return `${BASE_PATH}/order/${encodeURIComponent(providerRef)}/`;
}

/**
 * iwocaPay has no idempotency key, so a replay creates another order, under another reference. That is safe:
 * an order is paid only at its `order_url`, and the customer receives only the one that the attempt stores.
 */
async function createPayment(seller, { orderNumber, amountPence, currency, returnUrl, webhookUrl }) {
  const { body } = await sendRequest(seller, {
    method: 'POST',
    path: `${BASE_PATH}/seller/${encodeURIComponent(seller.sellerId)}/order/`,
    data: {
      amount: Number(formatDecimalPounds(amountPence)),
      reference: `${orderNumber}-${randomBytes(4).toString('hex')}`,
      allowed_payment_terms: ['PAY_LATER'],
      redirect_url: returnUrl,
      webhook_url: webhookUrl,
    },
    expectedStatuses: [201],
  });
  const { id: providerRef, order_url: actionUrl } = body.data;
  return { ...STATE_BY_ORDER_STATUS.CREATED, providerRef, actionUrl, amountPence, currency };
}

async function getPayment(seller, { providerRef }) {
  const path = buildOrderPath(providerRef);
  const { body } = await sendRequest(seller, { method: 'GET', path, expectedStatuses: [200] });
  const state = STATE_BY_ORDER_STATUS[body.data.status];
  if (!state) throw new Error(`iwocaPay order ${providerRef} has the unknown status ${body.data.status}`);
  return { ...state, providerRef, amountPence: parsePounds(String(body.data.amount)), currency: CURRENCY };
}

async function cancelPayment(seller, { providerRef }) {
  const { isApplicationOpen, ...payment } = await getPayment(seller, { providerRef });
  if (payment.status !== 'requiresAction') return payment;
  const path = buildOrderPath(providerRef);
  const { status } = await sendRequest(seller, { method: 'DELETE', path, expectedStatuses: [200, 204, 400] });
  // 400 means that the order has reached a final state since it was read, and may be paid.
  return status === 400 ? getPayment(seller, { providerRef }) : { ...payment, status: 'cancelled' };
}

async function verifyWebhook({ accessToken }, { headers, rawBody }) {
  const signature = Buffer.from(headers['x-iwocapay-hmac-sha256'] ?? '', 'base64');
  const expectedSignature = createHmac('sha256', accessToken).update(rawBody).digest();
  if (signature.length !== expectedSignature.length || !timingSafeEqual(signature, expectedSignature))
    return null;
  const event = statusEventSchema.safeParse(parseJson(rawBody)).data;
  return event ? { type: 'payment', providerRef: event.data.order_id } : { type: 'ignored' };
}

async function checkConfiguration(seller) {
  const path = `/api/iwocapay/ecommerce/seller/${encodeURIComponent(seller.sellerId)}/connection_check/`;
  await sendRequest(seller, { method: 'GET', path, expectedStatuses: [200] });
}

/** iwocaPay has no refund call, and pays without a capture. */
export function createIwocaPayProvider({ minAmountPence, maxAmountPence, ...seller }) {
  return {
    clientOptions: { minAmountPence, maxAmountPence },
    createPayment: (request) => createPayment(seller, request),
    getPayment: (request) => getPayment(seller, request),
    capturePayment: (request) => getPayment(seller, request),
    cancelPayment: (request) => cancelPayment(seller, request),
    verifyWebhook: (webhook) => verifyWebhook(seller, webhook),
    checkConfiguration: () => checkConfiguration(seller),
  };
}
