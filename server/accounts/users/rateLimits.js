const getClientAddress = ({ request }) => request.ip;
const getEmail = ({ user, body }) => (user ?? body).email.trim().toLowerCase();

export const SIGN_UP_RATE_LIMITS = [
  { action: 'sign-up', limit: 30, windowSeconds: 3600, getKey: getClientAddress },
];

/** Every route that checks a password counts against these. */
export const SIGN_IN_RATE_LIMITS = [
  { action: 'sign-in', scope: 'address', limit: 100, windowSeconds: 900, getKey: getClientAddress },
  { action: 'sign-in', scope: 'email', limit: 10, windowSeconds: 900, getKey: getEmail },
];

export const PASSWORD_RESET_RATE_LIMITS = [
  { action: 'password reset', scope: 'address', limit: 30, windowSeconds: 3600, getKey: getClientAddress },
  { action: 'password reset', scope: 'email', limit: 5, windowSeconds: 3600, getKey: getEmail },
];
