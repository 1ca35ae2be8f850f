import { randomBytes } from 'node:crypto';

const ERROR_NAMES = {
  400: 'INVALID_REQUEST',
  403: 'NOT_AUTHORIZED',
  404: 'RESOURCE_NOT_FOUND',
  409: 'RESOURCE_CONFLICT',
  422: 'UNPROCESSABLE_ENTITY',
};

export function generateId() {
  return randomBytes(8).toString('hex').toUpperCase();
}

export function buildErrorResponse(status, issue, fields) {
  const body = { name: ERROR_NAMES[status], message: 'The request failed.', debug_id: generateId() };
  return [status, { ...body, details: [{ issue }], ...fields }];
}

export function buildReadResponse(resource) {
  return resource ? [200, resource] : buildErrorResponse(404, 'INVALID_RESOURCE_ID');
}

/** Wraps the route `handle` so that a repeated PayPal-Request-Id returns the first request's resource. */
export function requireRequestId(handle) {
  const resourceByRequestId = new Map();
  return (request) => {
    const requestId = request.headers['paypal-request-id'];
    if (!requestId) return buildErrorResponse(400, 'PAYPAL_REQUEST_ID_REQUIRED');
    if (resourceByRequestId.has(requestId)) return [200, resourceByRequestId.get(requestId)];
    const [status, resource] = handle(request);
    if (status === 201) resourceByRequestId.set(requestId, resource);
    return [status, resource];
  };
}

export function buildAuthenticationResult(liabilityShift, enrollmentStatus, authenticationStatus) {
  return {
    liability_shift: liabilityShift,
    three_d_secure: { enrollment_status: enrollmentStatus, authentication_status: authenticationStatus },
  };
}

export const AUTHENTICATION_BY_DECISION = {
  approve: buildAuthenticationResult('POSSIBLE', 'Y', 'Y'),
  reject: buildAuthenticationResult('NO', 'Y', 'N'),
};
