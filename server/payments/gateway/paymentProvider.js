/**
 * The PaymentProvider interface. `context.providers.payments` holds one per configured method.
 *
 * A decline is a returned value; an unknown outcome is a thrown error. The error has `isUnprocessed: true` when
 * the provider certainly did not act on this request, as with a wrong secret. Every call is safe to repeat: the
 * provider's idempotency key is `attemptId`, `refundId` or `setupId` plus the operation.
 *
 * These return a payment, `{ status, providerRef, amountPence, currency, actionUrl?, declineReason? }`, whose
 * status is processing, requiresAction, approved (ready to capture), succeeded, declined or cancelled:
 * - createPayment({ attemptId, method, orderId, orderNumber, amountPence, currency, returnUrl, webhookUrl,
 *   cardToken?, applePayToken?, approvalToken?, requestedAt }). `providerRef` may be absent from a decline.
 *   After a lost response the same request is replayed for up to 3 hours, so a token's age is judged at
 *   `requestedAt`, the time of the first request. A provider that cannot use `approvalToken`, an approval that
 *   the app has already obtained, ignores it and responds with an `actionUrl`.
 * - getPayment({ providerRef })
 * - capturePayment({ attemptId, providerRef })
 * - cancelPayment({ attemptId, providerRef }), which returns the actual state when it is too late to cancel.
 * A requiresAction payment has `isApplicationOpen: true` while a credit application is in progress.
 *
 * - verifyWebhook({ headers, rawBody }), where `rawBody` is a Buffer, returns null for an invalid signature,
 *   `{ type: 'ignored' }`, `{ type: 'cardTokenDeleted', processorRef }`, or `{ type, providerRef, attemptId? }`
 *   with the type payment, reversal or refund. A refund has completed, and adds
 *   `{ providerRefundRef, amountPence, refundId? }`.
 * - refundPayment({ refundId, providerRef, providerRefundRef?, amountPence, currency }), where the provider has
 *   it, returns `{ status: 'succeeded' | 'processing' | 'failed', providerRefundRef }`. Given
 *   `providerRefundRef`, it reads that refund's current status.
 *
 * The card provider adds:
 * - createCardSetup({ setupId, customerRef?, returnUrl }) returns `{ providerRef, customerRef, actionUrl }`.
 * - confirmCardSetup({ setupId, providerRef }) returns `{ status: 'requiresAction' }`,
 *   `{ status: 'declined', declineReason }` or
 *   `{ status: 'succeeded', card: { processorRef, brand, last4, expMonth, expYear } }`.
 * - deleteCardToken({ processorRef })
 *
 * The Apple Pay provider adds getTokenId(applePayToken), a stable id by which the server refuses a replay.
 * It returns undefined for a malformed token.
 *
 * Optional properties: `routes` (pages that the server mounts); `clientOptions`, which the app receives, such as
 * `minAmountPence`, `maxAmountPence` and `merchantIdentifier`; and `checkConfiguration()`, which throws unless
 * the provider accepts the settings.
 *
 * `declineReason` is one of declined, insufficient_funds, expired_card, incorrect_security_code,
 * authentication_failed, card_unusable, invalid_token, application_declined and provider_unavailable.
 */
import { ApiError } from '../../platform/http/ApiError.js';

export function getPaymentProvider({ providers }, method) {
  const provider = providers.payments[method];
  if (!provider) throw new ApiError('payment_method_unavailable', { method });
  return provider;
}
