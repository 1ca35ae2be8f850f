import { parsePounds } from '@hobandhatch/domain/platform/money.js';
import { AUTHENTICATION_DECLINE, getProcessorDecline } from './declineReasons.js';
import { findCapture, findLinkUrl, parseCardDetails } from './resources.js';
import { describePendingCapture, requiresRetailerAction } from './staffWording.js';
import { getAuthenticationOutcome } from './threeDSecure.js';

function getCaptureState({ status, status_details: details, processor_response: processorResponse }) {
  if (['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'].includes(status)) return { status: 'succeeded' };
  if (['DECLINED', 'FAILED'].includes(status)) return getProcessorDecline(processorResponse);
  return {
    status: 'processing',
    pendingReason: describePendingCapture(details?.reason),
    requiresRetailerAction: requiresRetailerAction(details?.reason),
  };
}

function getUncapturedState(order) {
  if (order.status === 'VOIDED') return { status: 'cancelled' };
  if (!['CREATED', 'PAYER_ACTION_REQUIRED', 'APPROVED'].includes(order.status))
    return { status: 'processing' };

  const authentication = getAuthenticationOutcome(order.payment_source?.card);
  if (authentication === 'passed') return { status: 'approved' };
  if (authentication === 'failed') return AUTHENTICATION_DECLINE;

  const actionUrl = findLinkUrl(order, 'payer-action');
  if (order.status === 'PAYER_ACTION_REQUIRED' || (order.status === 'CREATED' && actionUrl)) {
    return { status: 'requiresAction', actionUrl };
  }
  return authentication === 'absent' ? { status: 'approved' } : AUTHENTICATION_DECLINE;
}

/** Converts a PayPal order into a payment. A COMPLETED order can hold a declined capture, so the capture decides. */
export function parseOrder(order) {
  const capture = findCapture(order);
  const amount = (capture ?? order.purchase_units?.[0])?.amount;
  return {
    ...(capture ? getCaptureState(capture) : getUncapturedState(order)),
    providerRef: order.id,
    captureRef: capture?.id,
    card: capture && parseCardDetails(order.payment_source?.card),
    amountPence: amount && parsePounds(amount.value),
    currency: amount?.currency_code,
  };
}
