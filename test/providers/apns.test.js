import { verify } from 'node:crypto';
import { once } from 'node:events';
import http2 from 'node:http2';
import { json } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import { buildProviders } from './support/buildProviders.js';
import { createKeyStore, createLoopbackCertificate } from './support/certificates.js';

const PUSH = {
  token: 'a1b2c3',
  title: 'Fryer sale',
  body: 'Save £100',
  data: { offerId: 'offer-1' },
  expiresAt: new Date('2027-06-30T22:59:59.999Z'),
};

const keyStore = createKeyStore();
const signingKey = keyStore.createKey();
const sessions = [];
let server, lastRequest, nextResponse;

async function handleRequest(request, response) {
  lastRequest = { headers: request.headers, body: await json(request) };
  const { status, reason } = nextResponse;
  if (status) response.writeHead(status).end(reason && JSON.stringify({ reason }));
}

beforeAll(async () => {
  const { tlsOptions } = createLoopbackCertificate(keyStore);
  server = http2.createSecureServer(tlsOptions, handleRequest);
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  // Node reads NODE_EXTRA_CA_CERTS only at start-up, so the mock's certificate is trusted here.
  const { connect } = http2;
  jest
    .spyOn(http2, 'connect')
    .mockImplementation((url, options) => connect(url, { ...options, ca: tlsOptions.cert }));
});

afterAll(async () => {
  jest.restoreAllMocks();
  sessions.forEach((session) => session.destroy());
  await new Promise((resolve) => server.close(resolve));
  keyStore.deleteFiles();
});

async function sendPush(response, environment) {
  nextResponse = response;
  const { pushSenders } = await buildProviders({
    APNS_URL: `https://127.0.0.1:${server.address().port}`,
    APNS_KEY_FILE: signingKey.keyPath,
    APNS_KEY_ID: 'KEY123',
    APNS_TEAM_ID: 'TEAM123',
    ...environment,
  });
  return pushSenders.ios.sendPush(PUSH);
}

test('sends an alert in the format of expo-notifications, with a signed provider token', async () => {
  expect(await sendPush({ status: 200 })).toEqual({ status: 'sent' });
  const { headers, body } = lastRequest;
  expect(body).toEqual({ aps: { alert: { title: 'Fryer sale', body: 'Save £100' } }, body: PUSH.data });
  expect(headers).toMatchObject({
    ':path': '/3/device/a1b2c3',
    'apns-topic': 'uk.co.hobandhatch.app',
    'apns-push-type': 'alert',
    'apns-expiration': String(Date.parse('2027-06-30T22:59:59Z') / 1000),
  });

  const [header, claims, signature] = headers.authorization.replace('bearer ', '').split('.');
  expect(JSON.parse(Buffer.from(header, 'base64url'))).toMatchObject({ alg: 'ES256', kid: 'KEY123' });
  expect(JSON.parse(Buffer.from(claims, 'base64url'))).toMatchObject({ iss: 'TEAM123' });
  const key = { key: signingKey.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
});

test.each([
  [410, 'Unregistered', 'unregistered'],
  [410, 'ExpiredToken', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
])('%i %s is %s', async (status, reason, expectedStatus) => {
  expect(await sendPush({ status, reason })).toEqual({ status: expectedStatus });
});

test.each([
  [403, 'ExpiredProviderToken', 'ExpiredProviderToken'],
  [403, 'InvalidProviderToken', 'InvalidProviderToken'],
  [400, 'TopicDisallowed', 'TopicDisallowed'],
  [429, 'TooManyRequests', '429'],
  [500, 'InternalServerError', '500'],
  [503, 'ServiceUnavailable', '503'],
])('%i %s throws, so that the job retries', async (status, reason, expectedMessage) => {
  await expect(sendPush({ status, reason })).rejects.toThrow(expectedMessage);
});

test('a timeout throws', async () => {
  await expect(sendPush({}, { PROVIDER_REQUEST_TIMEOUT_MS: '300' })).rejects.toThrow(/timeout|aborted/);
});
