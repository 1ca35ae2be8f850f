import { z } from 'zod';
import { parseJson } from '../json.js';
import { handleRefusal } from './PayPalError.js';
import { findLinkUrl } from './resources.js';

const SIGNATURE_FIELDS = [
  'auth_algo',
  'cert_url',
  'transmission_id',
  'transmission_sig',
  'transmission_time',
];
const IGNORED_EVENT = { type: 'ignored' };

const eventSchema = z.object({ event_type: z.string(), resource: z.looseObject({}) });

/** A capture without an order belongs to another integration on the same PayPal account. */
function buildCaptureEvent(capture, fields) {
  const providerRef = capture.supplementary_data?.related_ids?.order_id;
  return providerRef ? { ...fields, providerRef } : IGNORED_EVENT;
}

/** The resource of a reversal is a refund, which identifies its capture only by a link. */
async function readReversalEvent(client, refund) {
  const [, captureId] = /\/captures\/(\w+)$/.exec(findLinkUrl(refund, 'up')) ?? [];
  const capture = captureId
    ? await client.sendRequest('get capture', { path: `/v2/payments/captures/${captureId}` })
    : refund;
  return buildCaptureEvent(capture, { type: 'reversal' });
}

function readEvent(client, { event_type: eventType, resource }) {
  switch (eventType) {
    case 'CHECKOUT.ORDER.APPROVED':
      return { type: 'payment', providerRef: resource.id, attemptId: resource.purchase_units?.[0].custom_id };
    case 'PAYMENT.CAPTURE.COMPLETED':
    case 'PAYMENT.CAPTURE.PENDING':
    case 'PAYMENT.CAPTURE.DECLINED':
    case 'PAYMENT.CAPTURE.DENIED':
      return buildCaptureEvent(resource, { type: 'payment', attemptId: resource.custom_id });
    case 'PAYMENT.CAPTURE.REVERSED':
      return readReversalEvent(client, resource);
    case 'VAULT.PAYMENT-TOKEN.DELETED':
      return { type: 'cardTokenDeleted', processorRef: resource.id };
    default:
      return IGNORED_EVENT;
  }
}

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
    .catch(handleRefusal(() => undefined));
  return verification?.verification_status === 'SUCCESS' ? readEvent(client, event) : null;
}
