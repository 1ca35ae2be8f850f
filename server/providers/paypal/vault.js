import { AUTHENTICATION_DECLINE, getProcessorDecline, getRefusalDecline } from './declineReasons.js';
import { handleRefusal } from './PayPalError.js';
import { buildReturnUrls, parseCardDetails } from './resources.js';
import { getAuthenticationOutcome } from './threeDSecure.js';

// A set-up token that is past APPROVED has been exchanged, and a replay returns the same payment token.
const APPROVED_STATUSES = ['APPROVED', 'VAULTED', 'TOKENIZED'];

export async function createSetupToken(client, { setupId, submissionNumber, customerRef, returnUrl }) {
  const card = { verification_method: 'SCA_WHEN_REQUIRED', experience_context: buildReturnUrls(returnUrl) };
  const setupToken = await client.sendRequest('create setup token', {
    method: 'POST',
    path: '/v3/vault/setup-tokens',
    requestId: `${setupId}-setup-${submissionNumber}`,
    body: { payment_source: { card }, ...(customerRef && { customer: { id: customerRef } }) },
  });
  return { providerRef: setupToken.id, customerRef: setupToken.customer.id };
}

function parsePaymentToken({ id, payment_source: { card } }) {
  return { processorRef: id, brand: card.brand.toLowerCase(), ...parseCardDetails(card) };
}

function createPaymentToken(client, { setupId, providerRef }) {
  return client
    .sendRequest('create payment token', {
      method: 'POST',
      path: '/v3/vault/payment-tokens',
      requestId: `${setupId}-tokenize`,
      body: { payment_source: { token: { id: providerRef, type: 'SETUP_TOKEN' } } },
    })
    .then((paymentToken) => ({ status: 'succeeded', card: parsePaymentToken(paymentToken) }))
    .catch(handleRefusal([422], getRefusalDecline));
}

export async function confirmSetupToken(client, request) {
  const setupToken = await client.sendRequest('get setup token', {
    path: `/v3/vault/setup-tokens/${encodeURIComponent(request.providerRef)}`,
  });
  const card = setupToken.payment_source?.card;
  const authentication = getAuthenticationOutcome(card);
  if (authentication === 'failed') return AUTHENTICATION_DECLINE;
  if (card?.verification_status === 'FAILED')
    return getProcessorDecline(card.verification?.processor_response);
  if (!APPROVED_STATUSES.includes(setupToken.status)) return { status: 'requiresAction' };
  return authentication === 'inconclusive' ? AUTHENTICATION_DECLINE : createPaymentToken(client, request);
}

export async function deletePaymentToken(client, { processorRef }) {
  const path = `/v3/vault/payment-tokens/${encodeURIComponent(processorRef)}`;
  await client
    .sendRequest('delete payment token', { method: 'DELETE', path })
    .catch(handleRefusal([404], () => undefined));
}
