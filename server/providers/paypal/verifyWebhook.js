import { parsePounds } from '@hobandhatch/domain/platform/money.js';
import { z } from 'zod';
import { parseJson } from '../http/json.js';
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
  return providerRef ? { ...fields, providerRef, attemptId: capture.custom_id } : IGNORED_EVENT;
}

function readCaptureEvent(client, capture) {
  return buildCaptureEvent(capture, { type: 'payment' });
}

/** A refund, which is also the resource of a reversal, identifies its capture only by a link. */
async function fetchRefundedCapture(client, refund) {
  const [, captureId] = /\/captures\/(\w+)$/.exec(findLinkUrl(refund, 'up')) ?? [];
  return captureId
    ? client.sendRequest('get capture', { path: `/v2/payments/captures/${captureId}` })
    : refund;
}

async function readRefundEvent(client, refund) {
  if (refund.status !== 'COMPLETED') return IGNORED_EVENT;
  return buildCaptureEvent(await fetchRefundedCapture(client, refund), {
    type: 'refund',
    providerRefundRef: refund.id,
    refundId: refund.custom_id,
    amountPence: parsePounds(refund.amount.value),
  });
}

const EVENT_READERS = {
  'CHECKOUT.ORDER.APPROVED': (client, order) => ({
    type: 'payment',
    providerRef: order.id,
    attemptId: order.purchase_units?.[0].custom_id,
  }),
  'PAYMENT.CAPTURE.COMPLETED': readCaptureEvent,
  'PAYMENT.CAPTURE.PENDING': readCaptureEvent,
  'PAYMENT.CAPTURE.DECLINED': readCaptureEvent,
  'PAYMENT.CAPTURE.DENIED': readCaptureEvent,
  'PAYMENT.CAPTURE.REFUNDED': readRefundEvent,
  'PAYMENT.CAPTURE.REVERSED': async (client, refund) =>
    buildCaptureEvent(await fetchRefundedCapture(client, refund), { type: 'reversal' }),
  'VAULT.PAYMENT-TOKEN.DELETED': (client, token) => ({ type: 'cardTokenDeleted', processorRef: token.id }),
};

export const EVENT_TYPES = Object.keys(EVENT_READERS);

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
  if (verification?.verification_status !== 'SUCCESS') return null;
  return EVENT_READERS[event.event_type]?.(client, event.resource) ?? IGNORED_EVENT;
}
