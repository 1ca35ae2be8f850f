import { getClientAddress } from '../../platform/http/clientAddress.js';

/** Gives one key to all spellings that PostgreSQL's citext can take for one email, such as "İ" and "i". */
export function foldEmail(email) {
  return email.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().toUpperCase();
}

export const SIGN_UP_RATE_LIMITS = [
  { action: 'sign-up', limit: 30, windowSeconds: 3600, getKey: getClientAddress },
];

export const PASSWORD_RESET_RATE_LIMITS = [
  { action: 'password reset', scope: 'address', limit: 30, windowSeconds: 3600, getKey: getClientAddress },
  {
    action: 'password reset',
    scope: 'email',
    limit: 5,
    windowSeconds: 3600,
    getKey: ({ body }) => foldEmail(body.email),
  },
];
