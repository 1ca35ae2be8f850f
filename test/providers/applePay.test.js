import { randomUUID } from 'node:crypto';
import { addDuration } from '../../domain/platform/ukTime.js';
import { TEST_CARDS } from '../support/factories.js';
import { buildProviders } from './support/buildProviders.js';
import { CRYPTOGRAM } from './support/createApplePayIssuer.js';
import { buildPaymentRequest, setUpAdapters } from './support/setUpAdapters.js';

const OTHER_OID = '1.2.840.113635.100.6.1';
const SIGNATURE_REASON = 'signature or its chain';

const adapters = setUpAdapters();

function buildRequest(tokenOptions) {
  const request = buildPaymentRequest('applePay');
  return { ...request, applePayToken: adapters.applePay.createToken({ ...request, ...tokenOptions }) };
}

function createChainUnderRoot(options) {
  return { chain: adapters.applePay.createChain({ root: adapters.applePay.chain.root, ...options }) };
}

function flipLastBit(text, encoding) {
  const bytes = Buffer.from(text, encoding);
  bytes[bytes.length - 1] ^= 1;
  return bytes.toString(encoding);
}

async function expectRefusal(request, expectedReason) {
  const payment = await adapters.payments.applePay.createPayment(request);
  expect(payment).toMatchObject({ status: 'declined', declineReason: 'invalid_token' });
  expect(adapters.warnings).toEqual([expect.stringContaining(expectedReason)]);
  expect(adapters.warnings[0]).not.toContain(TEST_CARDS.visa.slice(0, 10));
  expect(adapters.paypal.listRequests(/./)).toEqual([]);
}

test('PayPal receives the decrypted token', async () => {
  const request = buildRequest();
  await adapters.payments.applePay.createPayment(request);
  expect(adapters.paypal.listRequests(/orders/)[0].body.payment_source.apple_pay).toEqual({
    id: request.applePayToken.paymentData.header.transactionId,
    decrypted_token: {
      transaction_amount: { currency_code: 'GBP', value: '1299.05' },
      tokenized_card: { number: TEST_CARDS.visa, expiry: '2039-12' },
      device_manufacturer_id: '040010030273',
      payment_data_type: '3DSECURE',
      payment_data: { cryptogram: CRYPTOGRAM, eci_indicator: '5' },
    },
  });
});

test.each([
  ['another amount', () => ({ amountPence: 129_904 }), 'transactionAmount'],
  ['another currency', () => ({ currencyCode: '978' }), 'currencyCode'],
  ['another order', () => ({ orderId: randomUUID() }), 'applicationData'],
  ["another merchant's key", () => ({ merchantKey: adapters.keyStore.createKey() }), 'publicKeyHash'],
  [
    "another merchant's identifier",
    () => ({ merchantIdentifier: 'merchant.test.other' }),
    'does not decrypt',
  ],
  ['content that is not JSON', () => ({ plaintext: `x${TEST_CARDS.visa}` }), 'does not decrypt'],
  ['another root of the same name', () => ({ chain: adapters.applePay.createChain() }), SIGNATURE_REASON],
  ['a leaf for another purpose', () => createChainUnderRoot({ leafOid: OTHER_OID }), '100.6.29'],
  [
    'an intermediate for another purpose',
    () => createChainUnderRoot({ intermediateOid: OTHER_OID }),
    '100.6.2.14',
  ],
  ['a signature that embeds its content', () => ({ isContentEmbedded: true }), 'not detached'],
])('a token with %s is refused', async (description, getTokenOptions, expectedReason) => {
  await expectRefusal(buildRequest(getTokenOptions()), expectedReason);
});

test('a leaf that the genuine intermediate did not sign is refused', async () => {
  const chain = { ...adapters.applePay.chain, leaf: adapters.applePay.createChain().leaf };
  await expectRefusal(buildRequest({ chain }), SIGNATURE_REASON);
});

test.each([
  ['data', 'base64'],
  ['signature', 'base64'],
  ['ephemeralPublicKey', 'base64'],
  ['transactionId', 'hex'],
  ['applicationData', 'hex'],
])('a token whose %s is altered is refused', async (field, encoding) => {
  const request = buildRequest();
  const { paymentData } = request.applePayToken;
  const parent = field in paymentData ? paymentData : paymentData.header;
  parent[field] = flipLastBit(parent[field], encoding);
  await expectRefusal(request, SIGNATURE_REASON);
});

test('a signature that is not CMS is refused', async () => {
  const request = buildRequest();
  request.applePayToken.paymentData.signature = btoa('not a signature');
  await expectRefusal(request, 'malformed');
});

test("a token's age is judged at requestedAt, and may be up to 5 minutes", async () => {
  const request = buildRequest();
  const delayRequest = (minutes) => ({ ...request, requestedAt: addDuration(new Date(), { minutes }) });
  await expectRefusal(delayRequest(6), 'signing time');
  expect((await adapters.payments.applePay.createPayment(delayRequest(4))).status).toBe('succeeded');
});

test('an expired certificate is refused', async () => {
  await expectRefusal(
    { ...buildRequest(), requestedAt: addDuration(new Date(), { days: 3 }) },
    SIGNATURE_REASON,
  );
});

test.each([['text'], [{}], [{ paymentData: { header: { transactionId: { nested: 1 } } } }]])(
  'the malformed token %j has no id and is refused',
  async (applePayToken) => {
    expect(adapters.payments.applePay.getTokenId(applePayToken)).toBeUndefined();
    await expectRefusal(buildPaymentRequest('applePay', { applePayToken }), 'EC_v1');
  },
);

test('a replayed token keeps its id when its unsigned parts are changed', () => {
  const { getTokenId } = adapters.payments.applePay;
  const token = buildRequest().applePayToken;
  const { transactionId } = token.paymentData.header;
  token.transactionIdentifier = randomUUID();
  token.paymentData.header.transactionId = transactionId.toUpperCase();
  expect(getTokenId(token)).toBe(transactionId);
});

test('during a certificate renewal, a token for either key is accepted', async () => {
  const { environment, keyStore } = adapters;
  const merchantKey = keyStore.createKey();
  const keyFiles = `${environment.APPLE_PAY_KEY_FILES}, ${merchantKey.keyPath}`;
  const { payments } = await buildProviders({ ...environment, APPLE_PAY_KEY_FILES: keyFiles });
  expect((await payments.applePay.createPayment(buildRequest())).status).toBe('succeeded');
  expect((await payments.applePay.createPayment(buildRequest({ merchantKey }))).status).toBe('succeeded');
});
