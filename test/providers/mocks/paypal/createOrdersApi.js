import { TEST_CARDS } from '../../../support/factories.js';
import { buildErrorResponse, buildReadResponse, generateId, requireRequestId } from './responses.js';

const RESPONSE_CODE_BY_CARD = { [TEST_CARDS.declined]: '5100', [TEST_CARDS.insufficientFunds]: '5120' };

/** Like PayPal, completes the order even when its capture is declined. */
function addCapture(order, declineCode) {
  const [unit] = order.purchase_units;
  const capture = {
    id: generateId(),
    status: declineCode ? 'DECLINED' : 'COMPLETED',
    amount: unit.amount,
    custom_id: unit.custom_id,
    processor_response: { response_code: declineCode ?? '0000' },
  };
  unit.payments = { captures: [capture] };
  return Object.assign(order, { status: 'COMPLETED', links: undefined });
}

export function createOrdersApi(orders, cardNumberByToken) {
  const declinedOrderIds = new Set();

  function createOrder({ body }) {
    const { card, apple_pay: applePay, paypal } = body.payment_source;
    const cardNumber =
      applePay?.decrypted_token.tokenized_card.number ?? cardNumberByToken.get(card?.vault_id);
    if (card && !cardNumber) return buildErrorResponse(422, 'INVALID_VAULT_ID');

    const id = generateId();
    const order = {
      id,
      status: 'PAYER_ACTION_REQUIRED',
      purchase_units: structuredClone(body.purchase_units),
      payment_source: { [Object.keys(body.payment_source)[0]]: {} },
      links: [{ rel: 'payer-action', href: `https://paypal.test/checkoutnow?token=${id}` }],
    };
    orders.set(id, order);
    const requiresAction = paypal || cardNumber === TEST_CARDS.challenge;
    return [201, requiresAction ? order : addCapture(order, RESPONSE_CODE_BY_CARD[cardNumber])];
  }

  function captureOrder({ params }) {
    const order = orders.get(params.id);
    if (order.status === 'COMPLETED') return buildErrorResponse(422, 'ORDER_ALREADY_CAPTURED');
    if (order.status !== 'APPROVED') return buildErrorResponse(422, 'ORDER_NOT_APPROVED');
    return declinedOrderIds.has(order.id)
      ? buildErrorResponse(422, 'INSTRUMENT_DECLINED')
      : [201, addCapture(order)];
  }

  return {
    routes: {
      'POST /v2/checkout/orders': requireRequestId(createOrder),
      'GET /v2/checkout/orders/:id': ({ params }) => buildReadResponse(orders.get(params.id)),
      'POST /v2/checkout/orders/:id/capture': requireRequestId(captureOrder),
    },

    /** Does what the payer does at the `payer-action` link. */
    completePayerAction(orderId, { authenticationResult, isInstrumentDeclined } = {}) {
      const order = Object.assign(orders.get(orderId), { status: 'APPROVED', links: undefined });
      if (authenticationResult) order.payment_source.card.authentication_result = authenticationResult;
      if (isInstrumentDeclined) declinedOrderIds.add(orderId);
    },
  };
}
