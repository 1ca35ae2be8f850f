import { accountErrors } from './accountErrors.js';
import { basketErrors } from './basketErrors.js';
import { catalogueErrors } from './catalogueErrors.js';
import { offerErrors } from './offerErrors.js';
import { orderErrors } from './orderErrors.js';
import { paymentErrors } from './paymentErrors.js';
import { purchaseErrors } from './purchaseErrors.js';
import { requestErrors } from './requestErrors.js';
import { serviceFormErrors } from './serviceFormErrors.js';

/** Maps each code to `{ status, message }`. A message is text for the customer, or a function of the details. */
const ERROR_CATALOGUE = {
  ...requestErrors,
  ...accountErrors,
  ...catalogueErrors,
  ...basketErrors,
  ...purchaseErrors,
  ...orderErrors,
  ...offerErrors,
  ...paymentErrors,
  ...serviceFormErrors,
};

/** A refusal. `code` is a key of ERROR_CATALOGUE, and `details` names the parameters and values. */
export class ApiError extends Error {
  constructor(code, details) {
    const { status, message } = ERROR_CATALOGUE[code];
    super(typeof message === 'function' ? message(details) : message);
    Object.assign(this, { code, status, details });
  }
}

/** Returns `resource`, or throws a 404 when it is absent. Another account's resource counts as absent. */
export function requireFound(resource, details) {
  if (!resource) throw new ApiError('not_found', details);
  return resource;
}
