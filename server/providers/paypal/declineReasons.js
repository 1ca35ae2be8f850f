function indexByCode(codesByReason) {
  return new Map(
    Object.entries(codesByReason).flatMap(([reason, codes]) => codes.map((code) => [code, reason])),
  );
}

/** The issues that concern the payer or their card. Any other refusal is a fault of this request or account. */
const REASON_BY_ISSUE = indexByCode({
  declined: [
    'CARD_BRAND_NOT_SUPPORTED',
    'CARD_COUNTRY_NOT_SUPPORTED',
    'CARD_DATA_NOT_FOUND',
    'CARD_TYPE_NOT_SUPPORTED',
    'COMPLIANCE_VIOLATION',
    'CURRENCY_NOT_SUPPORTED_FOR_CARD_TYPE',
    'DOMESTIC_TRANSACTION_REQUIRED',
    'INSTRUMENT_DECLINED',
    'MAX_NUMBER_OF_PAYMENT_ATTEMPTS_EXCEEDED',
    'PAYEE_BLOCKED_TRANSACTION',
    'PAYER_ACCOUNT_LOCKED_OR_CLOSED',
    'PAYER_ACCOUNT_RESTRICTED',
    'PAYER_CANNOT_PAY',
    'PAYMENT_DENIED',
    'PAYMENT_SOURCE_CANNOT_BE_USED',
    'PAYMENT_SOURCE_DECLINED_BY_PROCESSOR',
    'PAYMENT_SOURCE_INFO_CANNOT_BE_VERIFIED',
    'REDIRECT_PAYER_FOR_ALTERNATE_FUNDING',
    'TRANSACTION_BLOCKED_BY_PAYEE',
    'TRANSACTION_LIMIT_EXCEEDED',
    'TRANSACTION_REFUSED',
  ],
  expired_card: ['CARD_EXPIRED', 'REFERENCED_CARD_EXPIRED'],
  authentication_failed: ['CONTINGENCY_NOT_SUCCESSFUL'],
  authentication_required: ['PAYER_ACTION_REQUIRED'],
  card_unusable: ['CARD_CLOSED', 'INVALID_VAULT_ID', 'TOKEN_EXPIRED'],
});

const REASON_BY_RESPONSE_CODE = indexByCode({
  insufficient_funds: ['5120'],
  expired_card: ['5400'],
  incorrect_security_code: ['00N7', '1382', '5110'],
  authentication_failed: ['7710'],
  authentication_required: ['5650'],
  // Invalid account, closed, to be retained, restricted, suspected fraud, lost or stolen, account closed.
  card_unusable: ['1330', '5140', '5150', '5180', '9500', '9520', 'PP06'],
});

export const AUTHENTICATION_DECLINE = { status: 'declined', declineReason: 'authentication_failed' };

export function isDeclineIssue(issue) {
  return REASON_BY_ISSUE.has(issue);
}

export function getRefusalDecline({ issue }) {
  return { status: 'declined', declineReason: REASON_BY_ISSUE.get(issue) ?? 'provider_unavailable' };
}

/** A capture reports `response_code`. The verification of a new card reports only `cvv_code`. */
export function getProcessorDecline({ response_code: responseCode, cvv_code: cvvCode } = {}) {
  const defaultReason = cvvCode === 'N' ? 'incorrect_security_code' : 'declined';
  return { status: 'declined', declineReason: REASON_BY_RESPONSE_CODE.get(responseCode) ?? defaultReason };
}
