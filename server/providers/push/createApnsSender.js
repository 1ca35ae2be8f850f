import apn from '@parse/node-apn';
import { classifyPushFailure } from './classifyPushFailure.js';

export function createApnsSender({ apiUrl, privateKey, keyId, teamId, topic, timeoutMs, logger }) {
  const { hostname, port } = new URL(apiUrl);
  const provider = new apn.Provider({
    token: { key: privateKey.export({ format: 'pem', type: 'pkcs8' }), keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    requestTimeout: timeoutMs,
    // The library retries without a delay. The job retries with backoff.
    connectionRetryLimit: 0,
  });
  return {
    async sendPush({ token, title, body, data, expiresAt }) {
      // expo-notifications reads the app's data from the top-level `body`.
      const rawPayload = { aps: { alert: { title, body } }, body: data };
      const expiry = Math.floor(expiresAt.getTime() / 1000);
      const { failed } = await provider.send(
        new apn.Notification({ topic, pushType: 'alert', expiry, rawPayload }),
        token,
      );
      if (failed.length === 0) return { status: 'sent' };

      const [{ status, response, error }] = failed;
      if (error) throw new Error(`APNs request failed: ${error.message}`);
      if (status === 410) return { status: 'unregistered' };
      return classifyPushFailure(logger, { service: 'APNs', status, reason: response.reason });
    },
  };
}
