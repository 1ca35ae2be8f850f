import { TEST_CARDS } from '../../../support/factories.js';
import { buildChargedCard, getDeclineCode } from './cards.js';
import { buildErrorResponse, buildReadResponse, generateId, requireRequestId } from './responses.js';

/** Applies the rules for `shipping` that PayPal documents as errors, and that its schemas do not express. */
function findShippingIssue({ purchase_units: [{ shipping }], payment_source: { paypal } }) {
  if (!shipping) return undefined;
  const preference = paypal?.experience_context.shipping_preference;
  if (shipping.type && !['SET_PROVIDED_ADDRESS', 'NO_SHIPPING'].includes(preference))
    return 'UNSUPPORTED_SHIPPING_TYPE';
  if (!shipping.address?.admin_area_2) return 'CITY_REQUIRED';
  return shipping.address.postal_code ? undefined : 'POSTAL_CODE_REQUIRED';
}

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
  const requestByOrderId = new Map();

  const getCardNumber = ({ payment_source: { card, apple_pay: applePay } }) =>
    applePay?.decrypted_token.tokenized_card.number ?? cardNumberByToken.get(card?.vault_id);

  function findCreationIssue(body) {
    if (body.payment_source.card && !getCardNumber(body)) return 'INVALID_VAULT_ID';
    const isPaidInvoice = ({ purchase_units: [unit] }) =>
      unit.invoice_id === body.purchase_units[0].invoice_id &&
      unit.payments?.captures[0].status === 'COMPLETED';
    return [...orders.values()].some(isPaidInvoice) ? 'DUPLICATE_INVOICE_ID' : findShippingIssue(body);
  }

  function createOrder({ headers, body }) {
    const issue = findCreationIssue(body);
    if (issue) return buildErrorResponse(422, issue);
    const { card, paypal } = body.payment_source;
    const cardNumber = getCardNumber(body);
    const id = generateId();
    const actionPath = paypal
      ? `/checkoutnow?token=${id}`
      : `/webapps/helios?action=verify&flow=3ds&cart_id=${id}`;
    const order = {
      id,
      status: 'PAYER_ACTION_REQUIRED',
      purchase_units: structuredClone(body.purchase_units),
      payment_source: { [Object.keys(body.payment_source)[0]]: card ? buildChargedCard(cardNumber) : {} },
      links: [{ rel: 'payer-action', href: `http://${headers.host}${actionPath}` }],
    };
    orders.set(id, order);
    requestByOrderId.set(id, body);
    const requiresAction =
      paypal || cardNumber === TEST_CARDS.challenge || card?.attributes.verification.method === 'SCA_ALWAYS';
    return [201, requiresAction ? order : addCapture(order, getDeclineCode(cardNumber, order))];
  }

  function captureOrder({ params }) {
    const order = orders.get(params.id);
    if (order.status === 'COMPLETED') return buildErrorResponse(422, 'ORDER_ALREADY_CAPTURED');
    if (order.status !== 'APPROVED') return buildErrorResponse(422, 'ORDER_NOT_APPROVED');
    return declinedOrderIds.has(order.id)
      ? buildErrorResponse(422, 'INSTRUMENT_DECLINED')
      : [201, addCapture(order, getDeclineCode(getCardNumber(requestByOrderId.get(order.id)), order))];
  }

  return {
    routes: {
      'POST /v2/checkout/orders': requireRequestId(createOrder),
      'GET /v2/checkout/orders/:id': ({ params }) => buildReadResponse(orders.get(params.id)),
      'POST /v2/checkout/orders/:id/capture': requireRequestId(captureOrder),
    },

    getOrderRequest: (orderId) => requestByOrderId.get(orderId),

    /** Does what the payer does at the `payer-action` link. */
    completePayerAction(orderId, { authenticationResult, isInstrumentDeclined } = {}) {
      const order = Object.assign(orders.get(orderId), { status: 'APPROVED', links: undefined });
      if (authenticationResult) order.payment_source.card.authentication_result = authenticationResult;
      if (isInstrumentDeclined) declinedOrderIds.add(orderId);
    },
  };
}
