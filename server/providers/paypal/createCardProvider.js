import { buildCardFieldsPath, createCardFieldsRoutes } from './cardFields/routes.js';
import { createOrderOperations, createOrderPayment } from './orders.js';
import { buildReturnUrls } from './resources.js';
import { confirmSetupToken, createSetupToken, deletePaymentToken } from './vault.js';

function buildPaymentSource({ cardToken, returnUrl }) {
  return {
    card: {
      vault_id: cardToken,
      stored_credential: { payment_initiator: 'CUSTOMER', payment_type: 'UNSCHEDULED', usage: 'SUBSEQUENT' },
      attributes: { verification: { method: 'SCA_WHEN_REQUIRED' } },
      experience_context: buildReturnUrls(returnUrl),
    },
  };
}

export function createCardProvider(client, { publicUrl, clientId, sdkUrl }) {
  return {
    ...createOrderOperations(client),
    createPayment: (request) => createOrderPayment(client, request, buildPaymentSource(request)),
    createCardSetup: async (request) => ({
      ...(await createSetupToken(client, request)),
      actionUrl: publicUrl + buildCardFieldsPath(request.setupId),
    }),
    confirmCardSetup: (request) => confirmSetupToken(client, request),
    deleteCardToken: (request) => deletePaymentToken(client, request),
    routes: createCardFieldsRoutes({ clientId, sdkUrl }),
  };
}
