import { z } from 'zod';
import { parseJson } from '../http/json.js';
import { handleRefusal } from './PayPalError.js';
import { readEvent } from './webhookEvents.js';

const SIGNATURE_FIELDS = [
  'auth_algo',
  'cert_url',
  'transmission_id',
  'transmission_sig',
  'transmission_time',
];

const eventSchema = z.object({ event_type: z.string(), resource: z.looseObject({}) });

export async function verifyWebhook(client, { headers, rawBody }) {
  const event = eventSchema.safeParse(parseJson(rawBody)).data;
  const signatureEntries = SIGNATURE_FIELDS.map((field) => [
    field,
    headers[`paypal-${field.replace('_', '-')}`],
  ]);
  if (!event || signatureEntries.some(([, value]) => !value)) return null;

  // The signature covers the exact bytes. `rawBody` has parsed as one JSON object, so it cannot add a field.
  const fieldsJson = JSON.stringify({
    ...Object.fromEntries(signatureEntries),
    webhook_id: client.webhookId,
  });
  const verification = await client
    .sendRequest('verify webhook', {
      method: 'POST',
      path: '/v1/notifications/verify-webhook-signature',
      body: `${fieldsJson.slice(0, -1)},"webhook_event":${rawBody}}`,
    })
    .catch(handleRefusal([400, 422], () => undefined));
  return verification?.verification_status === 'SUCCESS' ? readEvent(client, event) : null;
}
