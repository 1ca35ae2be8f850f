/**
 * The PaymentProvider interface. `context.providers.payments` holds one per configured method.
 *
 * A decline is a returned value; an unknown outcome is a thrown error. The error has `isUnprocessed: true` when
 * the provider certainly did not act on this request, as with a wrong secret. Every call is safe to repeat: the
 * provider's idempotency key is `attemptId`, `refundId` or `setupId` plus the operation.
 *
 * These take `{ attemptId, providerRef, returnUrl }` and return a payment:
 * - createPayment, with no `providerRef` and with `{ method, orderId, orderNumber, amountPence, currency,
 *   destination: { deliveryAddress, depot }, webhookUrl, requestedAt, cardToken?, isFirstCardUse,
 *   requiresAuthentication, applePayToken?, approvalToken? }`.
 *   After a lost response the same request is replayed for up to 3 hours, so a token's age is judged at
 *   `requestedAt`, the time of the first request. A provider that cannot use `approvalToken`, an approval that
 *   the app has already obtained, ignores it and responds with an `actionUrl`.
 * - getPayment and capturePayment.
 * - cancelPayment, which returns the actual state when it is too late to cancel.
 *
 * A payment is `{ status, providerRef, amountPence, currency, captureRef?, card? }`, where `card` is the processor's
 * current `{ last4, expMonth, expYear }`. By status, it adds:
 * - processing: `pendingReason?`, a sentence for staff, and `requiresRetailerAction?`.
 * - requiresAction: `actionUrl`, and `isApplicationOpen?` while a credit application is in progress.
 * - declined: `declineReason`. `providerRef` may be absent.
 * - approved (ready to capture), succeeded and cancelled: nothing.
 *
 * - verifyWebhook({ headers, rawBody }), where `rawBody` is a Buffer, returns null for an invalid signature,
 *   `{ type: 'ignored' }`, `{ type: 'cardTokenDeleted', processorRef }`, or `{ type, providerRef, attemptId? }`.
 *   The type payment adds nothing; refund, `{ providerRefundRef, amountPence, refundId? }` of a completed one;
 *   reversal, `{ reversalRef?, amountPence?, reportedAt? }`; and dispute, `{ disputeRef, description, amountPence?,
 *   status: 'open' | 'won' | 'lost', dueAt?, openedAt, reportedAt }`. Times are the provider's, in ISO 8601.
 * - refundPayment({ refundId, providerRef, captureRef?, providerRefundRef?, amountPence, currency }), where the
 *   provider has it, returns `{ status: 'succeeded' | 'processing' | 'failed', providerRefundRef, failureReason? }`.
 *   Given `providerRefundRef`, it reads that refund's current status.
 *
 * The card provider adds:
 * - createCardSetup({ setupId, submissionNumber, customerRef?, returnUrl }) returns
 *   `{ providerRef, customerRef, actionUrl }`.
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
 * authentication_required, authentication_failed, card_unusable, invalid_token, application_declined and
 * provider_unavailable.
 */
import { ApiError } from '../../platform/http/ApiError.js';

export function getPaymentProvider({ providers }, method) {
  const provider = providers.payments[method];
  if (!provider) throw new ApiError('payment_method_unavailable', { method });
  return provider;
}
