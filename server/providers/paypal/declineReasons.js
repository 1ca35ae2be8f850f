const REASON_BY_ISSUE = {
  CARD_EXPIRED: 'expired_card',
  CONTINGENCY_NOT_SUCCESSFUL: 'authentication_failed',
  INVALID_VAULT_ID: 'card_unusable',
};

const REASON_BY_RESPONSE_CODE = {
  '00N7': 'incorrect_security_code',
  1330: 'card_unusable',
  5110: 'incorrect_security_code',
  5120: 'insufficient_funds',
  5180: 'card_unusable',
  5400: 'expired_card',
  5650: 'authentication_failed',
  9500: 'card_unusable',
  9520: 'card_unusable',
};

export const AUTHENTICATION_DECLINE = { status: 'declined', declineReason: 'authentication_failed' };

export function getRefusalDecline({ issue, isUnprocessed }) {
  const defaultReason = isUnprocessed ? 'provider_unavailable' : 'declined';
  return { status: 'declined', declineReason: REASON_BY_ISSUE[issue] ?? defaultReason };
}

/** A capture reports `response_code`. The verification of a new card reports only `cvv_code`. */
export function getProcessorDecline({ response_code: responseCode, cvv_code: cvvCode } = {}) {
  const defaultReason = cvvCode === 'N' ? 'incorrect_security_code' : 'declined';
  return { status: 'declined', declineReason: REASON_BY_RESPONSE_CODE[responseCode] ?? defaultReason };
}
