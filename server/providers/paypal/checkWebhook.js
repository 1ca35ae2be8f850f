import { EVENT_TYPES } from './webhookEvents.js';

/** Throws unless PayPal accepts the credentials and sends every event type that is needed to this server. */
export async function checkWebhook(client) {
  const { webhookId, webhookUrls } = client;
  const webhook = await client.sendRequest('get webhook PAYPAL_WEBHOOK_ID', {
    path: `/v1/notifications/webhooks/${encodeURIComponent(webhookId)}`,
  });
  if (!webhookUrls.includes(webhook.url)) {
    throw new Error(`the webhook's URL must be ${webhookUrls.join(' or ')}, received ${webhook.url}`);
  }
  const subscribedTypes = webhook.event_types.map(({ name }) => name);
  const missingTypes = EVENT_TYPES.filter((type) => !subscribedTypes.includes(type));
  if (missingTypes.length > 0 && !subscribedTypes.includes('*')) {
    throw new Error(`the webhook is not subscribed to ${missingTypes.join(', ')}`);
  }
}
