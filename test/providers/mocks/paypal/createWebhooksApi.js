import { hash, randomUUID } from 'node:crypto';
import { buildReadResponse, generateId } from './responses.js';

function signEvent(webhookId, transmissionId, eventText) {
  return `s${hash('sha256', `${webhookId}|${transmissionId}|${eventText}`)}`;
}

/** Like PayPal's, the check fails when the event has been reformatted. */
function verifySignature({ body, rawBody }) {
  const [, eventText] = /"webhook_event":(.*)}$/s.exec(rawBody);
  const isValid = body.transmission_sig === signEvent(body.webhook_id, body.transmission_id, eventText);
  return [200, { verification_status: isValid ? 'SUCCESS' : 'FAILURE' }];
}

export function createWebhooksApi(webhookId) {
  const webhook = { id: webhookId, url: 'https://shop.test/webhooks/paypal', event_types: [{ name: '*' }] };
  return {
    routes: {
      'POST /v1/notifications/verify-webhook-signature': verifySignature,
      'GET /v1/notifications/webhooks/:webhook_id': ({ params }) =>
        buildReadResponse(params.webhook_id === webhookId && webhook),
    },
    buildWebhook(eventType, resource) {
      const event = { id: generateId(), event_type: eventType, summary: 'A payment in £', resource };
      const eventText = JSON.stringify(event, null, 1);
      const transmissionId = randomUUID();
      const headers = {
        'content-type': 'application/json',
        'paypal-auth-algo': 'SHA256withRSA',
        'paypal-cert-url': 'https://paypal.test/certificate',
        'paypal-transmission-id': transmissionId,
        'paypal-transmission-sig': signEvent(webhookId, transmissionId, eventText),
        'paypal-transmission-time': new Date().toISOString(),
      };
      return { headers, rawBody: Buffer.from(eventText) };
    },
  };
}
