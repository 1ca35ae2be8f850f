import { randomUUID } from 'node:crypto';
import { startHttpMock } from '../startHttpMock.js';
import { createOrdersApi } from './createOrdersApi.js';
import { createPayerPages } from './createPayerPages.js';
import { createPaymentsApi } from './createPaymentsApi.js';
import { createVaultApi } from './createVaultApi.js';
import { createWebhooksApi } from './createWebhooksApi.js';
import { listSchemaViolations } from './openApi.js';
import { generateId } from './responses.js';

function addAuthentication(routes, { clientId, clientSecret, accessTokens }) {
  function issueAccessToken({ headers, rawBody }) {
    const isValid = headers.authorization === `Basic ${btoa(`${clientId}:${clientSecret}`)}`;
    if (!isValid || rawBody !== 'grant_type=client_credentials') return [401, { error: 'invalid_client' }];
    const accessToken = `secret-access-token-${randomUUID()}`;
    accessTokens.add(`Bearer ${accessToken}`);
    return [200, { access_token: accessToken, token_type: 'Bearer', expires_in: 32_400 }];
  }
  const requireAccessToken = (handle) => (request) =>
    accessTokens.has(request.headers.authorization) ? handle(request) : [401, { error: 'invalid_token' }];
  return {
    ...Object.fromEntries(Object.entries(routes).map(([name, handle]) => [name, requireAccessToken(handle)])),
    'POST /v1/oauth2/token': issueAccessToken,
  };
}

/** Starts a stateful mock of PayPal's REST APIs. Returns the HTTP mock with the test controls of each API. */
export async function startPayPalMock() {
  const account = { clientId: generateId(), clientSecret: `secret-${randomUUID()}`, accessTokens: new Set() };
  const webhookId = generateId();
  const orders = new Map();
  const cardNumberByToken = new Map();
  const ordersApi = createOrdersApi(orders, cardNumberByToken);
  const apis = [
    ordersApi,
    createPaymentsApi(orders),
    createVaultApi(cardNumberByToken),
    createWebhooksApi(webhookId),
  ];
  const routes = {
    ...addAuthentication(Object.assign({}, ...apis.map((api) => api.routes)), account),
    ...createPayerPages(orders, ordersApi),
  };
  const schemaViolations = [];
  const httpMock = await startHttpMock(routes, (request, response) =>
    schemaViolations.push(...listSchemaViolations(request, response)),
  );
  return Object.assign(httpMock, ...apis, {
    environment: {
      PAYPAL_API_URL: httpMock.url,
      PAYPAL_CLIENT_ID: account.clientId,
      PAYPAL_CLIENT_SECRET: account.clientSecret,
      PAYPAL_WEBHOOK_ID: webhookId,
    },
    getOrder: (orderId) => orders.get(orderId),
    getLatestOrder: () => [...orders.values()].at(-1),
    revokeAccessTokens: () => account.accessTokens.clear(),
    takeSchemaViolations: () => schemaViolations.splice(0),
  });
}
