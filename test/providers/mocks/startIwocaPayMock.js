import { createHmac, randomUUID } from 'node:crypto';
import { buildDecisionPage, buildRedirect, readDecision } from './decisionPage.js';
import { startHttpMock } from './startHttpMock.js';

const BASE_PATH = '/api/lending/edge/ecommerce';
const STATUS_BY_DECISION = { 'Finish later': 'PENDING', Pay: 'SUCCESSFUL' };

function buildErrorResponse(status, detail) {
  return [status, { errors: [{ detail }] }];
}

function createRoutes({ orders, sellerId, accessToken }) {
  const requireAccessToken = (handle) => (request) =>
    request.headers.authorization === `Bearer ${accessToken}`
      ? handle(request)
      : buildErrorResponse(401, 'Invalid token');

  function createOrder({ headers, body: { data } }) {
    if ([...orders.values()].some(({ reference }) => reference === data.reference)) {
      return buildErrorResponse(400, 'The reference is not unique');
    }
    const order = { ...data, id: randomUUID(), status: 'CREATED' };
    orders.set(order.id, order);
    return [201, { data: { ...order, order_url: `http://${headers.host}/pay/order/${order.id}/landing/` } }];
  }

  function cancelOrder({ params }) {
    const order = orders.get(params.id);
    if (order.status.endsWith('SUCCESSFUL'))
      return buildErrorResponse(400, 'The order is in a terminal state');
    order.status = 'UNSUCCESSFUL';
    return [204];
  }

  function submitLandingPage(request) {
    const order = Object.assign(orders.get(request.params.id), {
      status: STATUS_BY_DECISION[readDecision(request)],
    });
    return buildRedirect(order.redirect_url, { orderId: order.id });
  }

  return {
    'GET /pay/order/:id/landing/': ({ params }) =>
      buildDecisionPage(
        'iwocaPay',
        [orders.get(params.id).amount.toFixed(2)],
        Object.keys(STATUS_BY_DECISION),
      ),
    'POST /pay/order/:id/landing/': submitLandingPage,
    [`POST ${BASE_PATH}/seller/${sellerId}/order/`]: requireAccessToken(createOrder),
    [`GET ${BASE_PATH}/order/:id/`]: requireAccessToken(({ params }) => [
      200,
      { data: orders.get(params.id) },
    ]),
    [`GET /api/iwocapay/ecommerce/seller/${sellerId}/connection_check/`]: requireAccessToken(() => [200]),
    [`DELETE ${BASE_PATH}/order/:id/`]: requireAccessToken(cancelOrder),
  };
}

export async function startIwocaPayMock() {
  const seller = { orders: new Map(), sellerId: randomUUID(), accessToken: `secret-${randomUUID()}` };
  const { orders, sellerId, accessToken } = seller;
  const httpMock = await startHttpMock(createRoutes(seller));
  return {
    ...httpMock,
    environment: {
      IWOCAPAY_API_URL: httpMock.url,
      IWOCAPAY_SELLER_ID: sellerId,
      IWOCAPAY_ACCESS_TOKEN: accessToken,
    },
    setOrderStatus: (orderId, status) => void Object.assign(orders.get(orderId), { status }),
    listCharges: (orderNumber) =>
      [...orders.values()]
        .filter(({ status, reference }) => status === 'SUCCESSFUL' && reference.startsWith(`${orderNumber}-`))
        .map(({ amount }) => ({ amountPence: Math.round(amount * 100), refundedPence: 0 })),
    buildWebhook(orderId, eventType = 'ORDER_STATUS_CHANGED') {
      const { amount, reference, status } = orders.get(orderId);
      const rawBody = Buffer.from(
        JSON.stringify({ data: { event_type: eventType, order_id: orderId, amount, reference, status } }),
      );
      const signature = createHmac('sha256', accessToken).update(rawBody).digest('base64');
      return {
        headers: { 'content-type': 'application/json', 'x-iwocapay-hmac-sha256': signature },
        rawBody,
      };
    },
  };
}
