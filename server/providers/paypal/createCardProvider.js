import { buildCardFieldsPath, createCardFieldsRoutes } from './cardFields/routes.js';
import { createOrderOperations, createOrderPayment } from './orders.js';
import { buildReturnUrls } from './resources.js';
import { confirmSetupToken, createSetupToken, deletePaymentToken } from './vault.js';

function buildPaymentSource({ cardToken, isFirstCardUse, requiresAuthentication, returnUrl }) {
  return {
    card: {
      vault_id: cardToken,
      stored_credential: {
        payment_initiator: 'CUSTOMER',
        payment_type: 'ONE_TIME',
        usage: isFirstCardUse ? 'FIRST' : 'SUBSEQUENT',
      },
      attributes: { verification: { method: requiresAuthentication ? 'SCA_ALWAYS' : 'SCA_WHEN_REQUIRED' } },
      experience_context: buildReturnUrls(returnUrl),
    },
  };
}

/** Wraps `operation` so that its 3-D Secure link names the page that the customer returns to. */
function addRedirectUri(operation) {
  return async (request) => {
    const payment = await operation(request);
    if (!payment.actionUrl) return payment;
    const actionUrl = new URL(payment.actionUrl);
    actionUrl.searchParams.set('redirect_uri', request.returnUrl);
    return { ...payment, actionUrl: actionUrl.href };
  };
}

export function createCardProvider(client, { publicUrl, clientId, sdkUrl }) {
  const operations = createOrderOperations(client);
  return {
    ...operations,
    createPayment: addRedirectUri((request) =>
      createOrderPayment(client, request, buildPaymentSource(request)),
    ),
    getPayment: addRedirectUri(operations.getPayment),
    capturePayment: addRedirectUri(operations.capturePayment),
    createCardSetup: async (request) => ({
      ...(await createSetupToken(client, request)),
      actionUrl: publicUrl + buildCardFieldsPath(request.setupId),
    }),
    confirmCardSetup: (request) => confirmSetupToken(client, request),
    deleteCardToken: (request) => deletePaymentToken(client, request),
    routes: createCardFieldsRoutes({ clientId, sdkUrl }),
  };
}
