import { buildPaymentRequest, setUpAdapters } from './support/setUpAdapters.js';

const adapters = setUpAdapters();
let provider, iwocaPay;

beforeEach(() => {
  provider = adapters.payments.payLater;
  iwocaPay = adapters.iwocaPay;
});

async function createPaymentWithStatus(orderStatus) {
  const payment = await provider.createPayment(buildPaymentRequest('payLater'));
  iwocaPay.setOrderStatus(payment.providerRef, orderStatus);
  return payment;
}

test.each([
  [1999, 19.99],
  [110_010, 1100.1],
  [3_000_000, 30_000],
])('%i pence is sent as %d pounds and read back exactly', async (amountPence, amount) => {
  const request = buildPaymentRequest('payLater', { amountPence });
  const payment = await provider.createPayment(request);
  expect(iwocaPay.listRequests(/^POST/)[0].body.data).toEqual({
    amount,
    reference: expect.stringContaining(request.orderNumber),
    allowed_payment_terms: ['PAY_LATER'],
    redirect_url: request.returnUrl,
    webhook_url: request.webhookUrl,
  });
  expect((await provider.getPayment(payment)).amountPence).toBe(amountPence);
});

test.each([
  ['CREATED', false],
  ['PENDING', true],
  ['APPROVED', true],
])('%s is unpaid with isApplicationOpen %s, and can be cancelled', async (orderStatus, isApplicationOpen) => {
  const payment = await createPaymentWithStatus(orderStatus);
  expect(await provider.getPayment(payment)).toMatchObject({ status: 'requiresAction', isApplicationOpen });
  expect((await provider.cancelPayment(payment)).status).toBe('cancelled');
  expect(iwocaPay.listRequests(/^DELETE/)).toHaveLength(1);
});

test('an unknown status is an unknown outcome', async () => {
  await expect(provider.getPayment(await createPaymentWithStatus('ON_HOLD'))).rejects.toThrow('ON_HOLD');
});

test('a payment that completes during its cancellation is reported as paid', async () => {
  const payment = await createPaymentWithStatus('SUCCESSFUL');
  const staleResponse = [200, { data: { status: 'APPROVED', amount: 1299.05 } }];
  iwocaPay.addFault({ pathPattern: /^GET/, response: staleResponse, count: 1 });
  expect((await provider.cancelPayment(payment)).status).toBe('succeeded');
});

test('a cancellation that iwocaPay does not confirm is not reported as cancelled', async () => {
  const payment = await createPaymentWithStatus('PENDING');
  iwocaPay.addFault({ pathPattern: /^DELETE/, response: [500], count: 1 });
  await expect(provider.cancelPayment(payment)).rejects.toThrow('HTTP 500');
  iwocaPay.addFault({ pathPattern: /^DELETE/, response: [400] });
  expect((await provider.cancelPayment(payment)).status).toBe('requiresAction');
});

test('an order that iwocaPay refuses to create is an error that gives its reason', async () => {
  iwocaPay.addFault({ pathPattern: /^POST/, response: [400, { errors: [{ detail: 'Amount too high' }] }] });
  await expect(provider.createPayment(buildPaymentRequest('payLater'))).rejects.toThrow('Amount too high');
});

test('a signed webhook of another type is ignored', async () => {
  const { providerRef } = await createPaymentWithStatus('CREATED');
  expect(await provider.verifyWebhook(iwocaPay.buildWebhook(providerRef, 'OTHER'))).toEqual({
    type: 'ignored',
  });
});
