import { generateKeyPairSync, verify } from 'node:crypto';
import { jest } from '@jest/globals';
import { startHttpMock } from './mocks/startHttpMock.js';
import { buildProviders, inspectRejection } from './support/buildProviders.js';
import { createKeyStore } from './support/certificates.js';

const PUSH = {
  token: 'device:token',
  title: 'Fryer sale',
  body: 'Save £100',
  data: { offerId: 'offer-1' },
  expiresAt: new Date('2027-06-30T23:00:00Z'),
};
const SEND_PATTERN = /messages:send$/;

const keyStore = createKeyStore();
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
let fcm, environment, sender, warnings;

function issueAccessToken({ rawBody }) {
  const [header, claims, signature] = new URLSearchParams(rawBody).get('assertion').split('.');
  const isValid =
    verify('sha256', Buffer.from(`${header}.${claims}`), publicKey, Buffer.from(signature, 'base64url')) &&
    JSON.parse(Buffer.from(claims, 'base64url')).scope.endsWith('/auth/firebase.messaging');
  return isValid
    ? [200, { access_token: 'secret-token', expires_in: 3600 }]
    : [400, { error: 'invalid_grant' }];
}

function addSendFault(status, errorCode) {
  fcm.addFault({ pathPattern: SEND_PATTERN, response: [status, { error: { details: [{ errorCode }] } }] });
}

beforeEach(async () => {
  fcm = await startHttpMock({
    'POST /token': issueAccessToken,
    'POST /v1/projects/shop/messages\\:send': () => [200, { name: 'projects/shop/messages/1' }],
  });
  const serviceAccount = {
    project_id: 'shop',
    client_email: 'push@example.test',
    private_key: privateKey.export({ format: 'pem', type: 'pkcs8' }),
    token_uri: `${fcm.url}/token`,
  };
  environment = {
    FCM_URL: fcm.url,
    FCM_SERVICE_ACCOUNT_FILE: keyStore.writeFile(JSON.stringify(serviceAccount)),
  };
  const providers = await buildProviders(environment);
  sender = providers.pushSenders.android;
  warnings = providers.warnings;
});
afterEach(async () => {
  jest.restoreAllMocks();
  await fcm.stop();
});
afterAll(() => keyStore.deleteFiles());

test('sends data messages in the format of expo-notifications, on one access token', async () => {
  expect(await sender.sendPush(PUSH)).toEqual({ status: 'sent' });
  await sender.sendPush(PUSH);
  const [{ headers, body }] = fcm.listRequests(SEND_PATTERN);
  expect(headers.authorization).toBe('Bearer secret-token');
  expect(body.message).toMatchObject({
    token: 'device:token',
    data: { title: 'Fryer sale', message: 'Save £100', channelId: 'offers', body: '{"offerId":"offer-1"}' },
  });
  expect(fcm.listRequests(/token$/)).toHaveLength(1);
});

test.each([
  ['2027-06-30T22:00:00Z', '3600s'],
  ['2027-01-01T00:00:00Z', '2419200s'],
  ['2027-06-30T23:00:01Z', '0s'],
])('a push sent at %s has a time to live of %s', async (time, expectedTtl) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
  await sender.sendPush(PUSH);
  expect(fcm.listRequests(SEND_PATTERN)[0].body.message.android.ttl).toBe(expectedTtl);
});

test.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'rejected'],
])('%i %s is %s', async (status, errorCode, expectedStatus) => {
  addSendFault(status, errorCode);
  expect(await sender.sendPush(PUSH)).toEqual({ status: expectedStatus });
  expect(warnings).toHaveLength(expectedStatus === 'rejected' ? 1 : 0);
});

test.each([
  [401, 'UNAUTHENTICATED'],
  [403, 'SENDER_ID_MISMATCH'],
  [404, 'NOT_FOUND'],
  [429, 'QUOTA_EXCEEDED'],
  [503, 'UNAVAILABLE'],
])('%i %s throws, so that the job retries', async (status, errorCode) => {
  addSendFault(status, errorCode);
  await expect(sender.sendPush(PUSH)).rejects.toThrow(errorCode);
});

test('a failed token request throws without its assertion, and is not cached', async () => {
  fcm.addFault({ pathPattern: /token$/, response: [400, { error: 'invalid_grant' }], count: 1 });
  const errorText = await inspectRejection(sender.sendPush(PUSH));
  expect(errorText).toContain('invalid_grant');
  expect(errorText).not.toContain('assertion');
  expect(await sender.sendPush(PUSH)).toEqual({ status: 'sent' });
});

test.each([
  [SEND_PATTERN, 'TimeoutError'],
  [/token$/, 'FCM token request failed'],
])('a timeout of %s throws', async (pathPattern, expectedText) => {
  fcm.addFault({ pathPattern, isStalled: true });
  const { pushSenders } = await buildProviders({ ...environment, PROVIDER_REQUEST_TIMEOUT_MS: '300' });
  expect(await inspectRejection(pushSenders.android.sendPush(PUSH))).toContain(expectedText);
});
