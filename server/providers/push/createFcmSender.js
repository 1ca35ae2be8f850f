import { OFFER_CHANNEL_ID } from '@hobandhatch/domain/catalogue/offers.js';
import { JWT } from 'google-auth-library';
import { fetchJson } from '../http/json.js';
import { classifyPushFailure } from './classifyPushFailure.js';

// FCM refuses a message with a longer time to live.
const MAX_TTL_SECONDS = 28 * 24 * 60 * 60;

function createAuthClient(serviceAccount, timeoutMs) {
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: {
      timeout: timeoutMs,
      // The library has a fixed token URL, and ignores the one in the key file.
      fetchImplementation: (url, options) => fetch(serviceAccount.token_uri, options),
    },
  });
}

async function getAccessToken(authClient) {
  const { token } = await authClient.getAccessToken().catch((error) => {
    // The library's error holds the signed request.
    throw new Error(`FCM token request failed: ${error.message}`);
  });
  return token;
}

/** A data message with the keys from which expo-notifications builds a notification. */
function buildMessage({ token, title, body, data, expiresAt }) {
  const remainingSeconds = Math.max(0, Math.floor((expiresAt.getTime() - Date.now()) / 1000));
  return {
    token,
    data: { title, message: body, channelId: OFFER_CHANNEL_ID, body: JSON.stringify(data) },
    android: { priority: 'HIGH', ttl: `${Math.min(remainingSeconds, MAX_TTL_SECONDS)}s` },
  };
}

export function createFcmSender({ apiUrl, serviceAccount, timeoutMs, logger }) {
  const authClient = createAuthClient(serviceAccount, timeoutMs);
  const sendUrl = `${apiUrl}/v1/projects/${serviceAccount.project_id}/messages:send`;
  return {
    async sendPush(push) {
      const { status, body } = await fetchJson(sendUrl, {
        method: 'POST',
        headers: { Authorization: `Bearer ${await getAccessToken(authClient)}` },
        body: JSON.stringify({ message: buildMessage(push) }),
        timeoutMs,
      });
      if (status === 200) return { status: 'sent' };

      const reason =
        body?.error?.details?.find((detail) => detail.errorCode)?.errorCode ?? body?.error?.status;
      if (reason === 'UNREGISTERED') return { status: 'unregistered' };
      return classifyPushFailure(logger, { service: 'FCM', status, reason });
    },
  };
}
