import { randomUUID } from 'node:crypto';
import {
  addRefund,
  deleteToken,
  findPayment,
  findPaymentByAttemptId,
  findSetup,
  insertPayment,
  updatePayment,
  updateSetup,
  upsertSetup,
} from './queries.js';
import { TEST_CARD_DEFINITIONS } from './testCards.js';
import { verifyWebhook } from './webhooks.js';

/** A wallet token pays unless it names a test card that does not. The wallet has authenticated the customer. */
function getWalletCharge(token) {
  const serializedToken = JSON.stringify(token);
  const charge = TEST_CARD_DEFINITIONS.find(({ number }) => serializedToken.includes(number))?.charge;
  return charge && charge.status !== 'requiresAction' ? charge : { status: 'succeeded' };
}

function getChargeWithoutCard({ method, applePayToken, approvalToken }) {
  if (method === 'card') return { status: 'declined', declineReason: 'card_unusable' };
  const token = applePayToken ?? approvalToken;
  return token ? getWalletCharge(token) : { status: 'requiresAction' };
}

function createPaymentOperations({ database, url }) {
  function presentPayment(payment) {
    if (!payment) throw new Error('the payment fake has no payment with this providerRef');
    const { id, status, amountPence, currency, declineReason, isApplicationOpen, card } = payment;
    return {
      status,
      providerRef: id,
      amountPence,
      currency,
      ...(card && { card }),
      ...(status === 'requiresAction' && { actionUrl: `${url}/payments/${id}`, isApplicationOpen }),
      ...(status === 'declined' && { declineReason }),
    };
  }
  const changeStatus = async (providerRef, expectedStatuses, status) =>
    presentPayment(await updatePayment(database, providerRef, expectedStatuses, { status }));

  return {
    async createPayment(request) {
      const newPayment = await insertPayment(database, request, getChargeWithoutCard(request));
      if (newPayment?.isResponseLost) throw new Error('createPayment timed out');
      return presentPayment(newPayment ?? (await findPaymentByAttemptId(database, request.attemptId)));
    },
    getPayment: async ({ providerRef }) => presentPayment(await findPayment(database, providerRef)),
    capturePayment: ({ providerRef }) => changeStatus(providerRef, ['approved'], 'succeeded'),
    cancelPayment: ({ providerRef }) =>
      changeStatus(providerRef, ['requiresAction', 'approved'], 'cancelled'),
    verifyWebhook,
  };
}

function createRefundOperation({ database }) {
  return async ({ refundId, providerRef, amountPence }) => {
    await addRefund(database, providerRef, { refundId, amountPence });
    const payment = await findPayment(database, providerRef);
    const status = payment?.refundIds.includes(refundId) ? 'succeeded' : 'failed';
    return { status, providerRefundRef: `refund_${refundId}` };
  };
}

function createCardOperations({ database, url }) {
  return {
    async createCardSetup({ setupId, customerRef = `customer_${randomUUID()}`, returnUrl }) {
      const setup = await upsertSetup(database, { id: `setup_${setupId}`, customerRef, returnUrl });
      return {
        providerRef: setup.id,
        customerRef: setup.customerRef,
        actionUrl: `${url}/setups/${setup.id}`,
      };
    },
    async confirmCardSetup({ providerRef }) {
      await updateSetup(database, providerRef, { expectedStatus: 'approved', status: 'tokenised' });
      const setup = await findSetup(database, providerRef);
      if (setup.status === 'declined') return { status: 'declined', declineReason: 'authentication_failed' };
      if (setup.status === 'deleted') return { status: 'declined', declineReason: 'card_unusable' };
      if (setup.status !== 'tokenised') return { status: 'requiresAction' };
      const { charge, ...card } = setup.card;
      return { status: 'succeeded', card: { ...card, processorRef: setup.token } };
    },
    deleteCardToken: ({ processorRef }) => deleteToken(database, processorRef),
  };
}

/** Returns a PaymentProvider for each method. Like iwocaPay, `payLater` has amount limits and no refund call. */
export function createFakeProviders(fake) {
  const paymentOperations = createPaymentOperations(fake);
  const refundPayment = createRefundOperation(fake);
  return {
    card: { ...paymentOperations, refundPayment, ...createCardOperations(fake) },
    paypal: { ...paymentOperations, refundPayment },
    applePay: {
      ...paymentOperations,
      refundPayment,
      getTokenId: (token) => token.transactionIdentifier ?? JSON.stringify(token),
      clientOptions: { merchantIdentifier: 'merchant.test.hobandhatch' },
    },
    payLater: { ...paymentOperations, clientOptions: { minAmountPence: 1000, maxAmountPence: 3_000_000 } },
  };
}
