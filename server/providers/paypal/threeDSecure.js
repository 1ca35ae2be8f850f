const UNENROLLED_STATUSES = ['N', 'U', 'B'];
const PASSED_STATUSES = ['Y', 'A'];
const FAILED_STATUSES = ['N', 'R'];

/** Classifies the 3-D Secure result of a PayPal `card` as absent, passed, failed or inconclusive. */
export function getAuthenticationOutcome(card) {
  const result = card?.authentication_result;
  const { authentication_status: status, enrollment_status: enrollmentStatus } = result?.three_d_secure ?? {};
  if (!result?.liability_shift && !status && !enrollmentStatus) return 'absent';

  // The Vault API reports the statuses without `liability_shift`.
  const liabilityShift = result.liability_shift ?? (PASSED_STATUSES.includes(status) ? 'POSSIBLE' : 'NO');
  if (['POSSIBLE', 'YES'].includes(liabilityShift)) return 'passed';
  if (FAILED_STATUSES.includes(status)) return 'failed';

  // The issuer offers no challenge, so the payment proceeds at the merchant's liability.
  const isUnenrolled = UNENROLLED_STATUSES.includes(enrollmentStatus) && !status;
  return liabilityShift === 'NO' && isUnenrolled ? 'passed' : 'inconclusive';
}
