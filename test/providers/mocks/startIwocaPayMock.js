import { createHmac, randomUUID } from 'node:crypto';
import { startHttpMock } from './startHttpMock.js';

const BASE_PATH = '/api/lending/edge/ecommerce';

function buildErrorResponse(status, detail) {
  return [status, { errors: [{ detail }] }];
}

function createRoutes({ orders, sellerId, accessToken }) {
  const requireAccessToken = (handle) => (request) =>
    request.headers.authorization === `Bearer ${accessToken}`
      ? handle(request)
      : buildErrorResponse(401, 'Invalid token');

  function createOrder({ body: { data } }) {
    if ([...orders.values()].some(({ reference }) => reference === data.reference)) {
      return buildErrorResponse(400, 'The reference is not unique');
    }
    const order = { id: randomUUID(), amount: data.amount, reference: data.reference, status: 'CREATED' };
    orders.set(order.id, order);
    return [201, { data: { id: order.id, order_url: `https://iwocapay.test/orders/${order.id}` } }];
  }

  function cancelOrder({ params }) {
    const order = orders.get(params.id);
    if (order.status.endsWith('SUCCESSFUL'))
      return buildErrorResponse(400, 'The order is in a terminal state');
    order.status = 'UNSUCCESSFUL';
    return [204];
  }

  return {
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
      const { id, ...order } = orders.get(orderId);
      const rawBody = Buffer.from(
        JSON.stringify({ data: { ...order, event_type: eventType, order_id: id } }),
      );
      const signature = createHmac('sha256', accessToken).update(rawBody).digest('base64');
      return {
        headers: { 'content-type': 'application/json', 'x-iwocapay-hmac-sha256': signature },
        rawBody,
      };
    },
  };
}
