import { formatPence } from '@hobandhatch/domain/platform/money.js';

export const refundErrors = {
  refund_exceeds_capture: {
    status: 422,
    message: ({ refundablePence }) =>
      `Only ${formatPence(refundablePence)} of this payment is left to refund.`,
  },
};
