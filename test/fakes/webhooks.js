import { createHmac } from 'node:crypto';

const SIGNATURE_HEADER = 'x-payment-fake-signature';
const SIGNING_KEY = 'payment-fake-signing-key';
const DELIVERY_TIMEOUT_MS = 5000;

function signBody(rawBody) {
  return createHmac('sha256', SIGNING_KEY).update(rawBody).digest('base64');
}

/** Returns `{ headers, rawBody }` of a signed webhook, for which `verifyWebhook` returns `event`. */
export function buildWebhook(event) {
  const rawBody = Buffer.from(JSON.stringify(event));
  return { headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(rawBody) }, rawBody };
}

export async function verifyWebhook({ headers, rawBody }) {
  return headers[SIGNATURE_HEADER] === signBody(rawBody) ? JSON.parse(rawBody) : null;
}

/** Posts `event` once. Returns the HTTP status, or undefined when `webhookUrl` does not respond. */
export async function sendWebhook(webhookUrl, event) {
  const { headers, rawBody } = buildWebhook(event);
  const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
  try {
    const response = await fetch(webhookUrl, { method: 'POST', headers, body: rawBody, signal });
    await response.arrayBuffer();
    return response.status;
  } catch {
    return undefined;
  }
}
