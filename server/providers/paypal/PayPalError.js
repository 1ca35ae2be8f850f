const REFUSAL_STATUSES = [400, 403, 404, 422];
const ACCOUNT_ISSUE_PATTERN = /^(NOT_ENABLED|PAYEE)_/;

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
 * `isUnprocessed` means that the retailer's credentials or account stopped this request, whatever became of an
 * earlier one with the same request id.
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
    const isAccountIssue = status === 403 || ACCOUNT_ISSUE_PATTERN.test(issue);
    this.isUnprocessed = status === 401 || (this.isRefusal && isAccountIssue);
  }
}

/** Creates a rejection handler that returns `getResult(error)` for a processed refusal, and rethrows other errors. */
export function handleRefusal(getResult) {
  return (error) => {
    if (!error.isRefusal || error.isUnprocessed) throw error;
    return getResult(error);
  };
}
