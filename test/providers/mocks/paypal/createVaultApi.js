import { buildCard } from './cards.js';
import { buildErrorResponse, buildReadResponse, generateId, requireRequestId } from './responses.js';

/** `cardNumberByToken` holds the test card behind each payment token. */
export function createVaultApi(cardNumberByToken) {
  const setupTokens = new Map();
  const cardNumberBySetupToken = new Map();

  function createSetupToken({ body }) {
    const setupToken = {
      id: generateId(),
      customer: body.customer ?? { id: generateId() },
      status: 'CREATED',
    };
    setupTokens.set(setupToken.id, setupToken);
    return [201, setupToken];
  }

  function createPaymentToken({ body }) {
    const setupToken = setupTokens.get(body.payment_source.token.id);
    if (setupToken.status === 'TOKENIZED') return buildErrorResponse(422, 'SETUP_TOKEN_ALREADY_TOKENIZED');
    if (setupToken.status !== 'APPROVED') return buildErrorResponse(422, 'SETUP_TOKEN_NOT_APPROVED');
    setupToken.status = 'TOKENIZED';
    const id = generateId();
    cardNumberByToken.set(id, cardNumberBySetupToken.get(setupToken.id));
    return [201, { id, customer: setupToken.customer, payment_source: setupToken.payment_source }];
  }

  return {
    routes: {
      'POST /v3/vault/setup-tokens': requireRequestId(createSetupToken),
      'GET /v3/vault/setup-tokens/:id': ({ params }) => buildReadResponse(setupTokens.get(params.id)),
      'POST /v3/vault/payment-tokens': requireRequestId(createPaymentToken),
      'DELETE /v3/vault/payment-tokens/:id': ({ params }) => {
        cardNumberByToken.delete(params.id);
        return [204];
      },
    },

    /** Does what the hosted fields do on submission. `cardFields` are added to PayPal's `card`. */
    submitCard(setupTokenId, cardNumber, cardFields) {
      const card = { ...buildCard(cardNumber), ...cardFields };
      cardNumberBySetupToken.set(setupTokenId, cardNumber);
      Object.assign(setupTokens.get(setupTokenId), { status: 'APPROVED', payment_source: { card } });
    },
  };
}
