import { isDeclineIssue } from './declineReasons.js';

export const REFUSAL_STATUSES = [400, 403, 404, 422];

/** With these issues an earlier or concurrent request may have succeeded. */
const UNKNOWN_OUTCOME_ISSUES = [
  'DUPLICATE_INVOICE_ID',
  'DUPLICATE_REQUEST_ID',
  'ORDER_ALREADY_CAPTURED',
  'ORDER_COMPLETION_IN_PROGRESS',
  'PREVIOUS_REQUEST_IN_PROGRESS',
  'SETUP_TOKEN_ALREADY_TOKENIZED',
];

/**
 * An unsuccessful response. `isRefusal` means that PayPal has certainly not performed the operation.
 * `isUnprocessed` means that this request's content, or the retailer's credentials or account, stopped it,
 * whatever became of an earlier one with the same request id.
 * Only codes are kept from the body, because its descriptions and values can repeat card data.
 */
export class PayPalError extends Error {
  constructor(operationName, { status, body }) {
    const issue = body?.details?.[0]?.issue ?? body?.name;
    super(`PayPal ${operationName} returned HTTP ${status} (issue ${issue}, debug_id ${body?.debug_id})`);
    this.name = 'PayPalError';
    this.status = status;
    this.issue = issue;
    this.links = body?.links;
    this.isRefusal =
      REFUSAL_STATUSES.includes(status) && Boolean(issue) && !UNKNOWN_OUTCOME_ISSUES.includes(issue);
    this.isUnprocessed = status === 401 || (this.isRefusal && !isDeclineIssue(issue));
  }
}

/** Creates a rejection handler that returns `getResult(error)` for a refusal with one of `statuses`. */
export function handleRefusal(statuses, getResult) {
  return (error) => {
    if (!error.isRefusal || !statuses.includes(error.status)) throw error;
    return getResult(error);
  };
}
