import { checkWebhook } from './checkWebhook.js';
import { getRefusalDecline, isDeclineIssue } from './declineReasons.js';
import { parseOrder } from './parseOrder.js';
import { refundPayment } from './refundPayment.js';
import { fetchOrder, findLinkUrl, formatAmount } from './resources.js';
import { verifyWebhook } from './verifyWebhook.js';

const PAYER_ACTION_ISSUES = ['PAYER_ACTION_REQUIRED', 'ORDER_NOT_APPROVED'];

function isAwaitingCapture({ status }) {
  return status === 'requiresAction' || status === 'approved';
}

/** Creates a PayPal order. One that needs no action from the payer is captured in the same call. */
export function createOrderPayment(client, paymentRequest, paymentSource, shipping) {
  const { attemptId, orderNumber, amountPence, currency } = paymentRequest;
  const purchaseUnit = {
    amount: formatAmount(paymentRequest),
    description: `Order ${orderNumber}`,
    custom_id: attemptId,
    // PayPal refuses a second charge with the same invoice_id, even after it has discarded the request id.
    invoice_id: `${orderNumber}-${attemptId}`,
    shipping,
  };
  return client
    .sendRequest('create order', {
      method: 'POST',
      path: '/v2/checkout/orders',
      requestId: `${attemptId}-create`,
      body: { intent: 'CAPTURE', purchase_units: [purchaseUnit], payment_source: paymentSource },
    })
    .then(parseOrder, (error) => {
      if (!error.isRefusal || !isDeclineIssue(error.issue)) throw error;
      return { ...getRefusalDecline(error), amountPence, currency };
    });
}

async function getPayment(client, { providerRef }) {
  return parseOrder(await fetchOrder(client, providerRef));
}

/** The order is read first, because another request may have captured it. */
async function resolveCaptureError(client, providerRef, error) {
  if (!error.isRefusal && error.issue !== 'ORDER_ALREADY_CAPTURED') throw error;
  const payment = await getPayment(client, { providerRef });
  if (!isAwaitingCapture(payment)) return payment;
  if (!error.isRefusal) throw error;
  if (!PAYER_ACTION_ISSUES.includes(error.issue)) return { ...payment, ...getRefusalDecline(error) };
  const actionUrl = findLinkUrl(error, 'payer-action') ?? payment.actionUrl;
  return { ...payment, status: 'requiresAction', actionUrl };
}

function capturePayment(client, { attemptId, providerRef }) {
  return client
    .sendRequest('capture order', {
      method: 'POST',
      path: `/v2/checkout/orders/${encodeURIComponent(providerRef)}/capture`,
      requestId: `${attemptId}-capture`,
      body: {},
    })
    .then(parseOrder, (error) => resolveCaptureError(client, providerRef, error));
}

/** PayPal has no cancel call. An order that is never captured expires. */
async function cancelPayment(client, request) {
  const { actionUrl, ...payment } = await getPayment(client, request);
  return isAwaitingCapture(payment) ? { ...payment, status: 'cancelled' } : payment;
}

/** Returns the operations that cards, the PayPal wallet and Apple Pay share: all except `createPayment`. */
export function createOrderOperations(client) {
  return {
    getPayment: (request) => getPayment(client, request),
    capturePayment: (request) => capturePayment(client, request),
    cancelPayment: (request) => cancelPayment(client, request),
    refundPayment: (request) => refundPayment(client, request),
    verifyWebhook: (webhook) => verifyWebhook(client, webhook),
    checkConfiguration: () => checkWebhook(client),
  };
}
