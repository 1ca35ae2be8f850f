import { ApiError } from '../../platform/http/ApiError.js';
import { checkPassword } from '../users/checkPassword.js';
import { findUserWithPasswordHash } from '../users/queries.js';

/**
 * Returns the login `{ user, passwordHash }` with that `email` and `password`, or throws `errorCode`.
 * The password can change at any time afterwards, so a write that relies on it must compare `passwordHash`.
 */
export async function verifyCredentials(context, credentials, errorCode = 'invalid_credentials') {
  const { request, email, password } = credentials;
  const { passwordHash, ...user } = (await findUserWithPasswordHash(context.pool, email)) ?? {};
  const isMatch = await checkPassword(context, { action: 'sign-in', request, email, password, passwordHash });
  if (!isMatch) throw new ApiError(errorCode);
  return { user, passwordHash };
}

/** Checks a signed-in user's password. A mismatch is a 403, because a 401 would end the session. */
export function confirmPassword(context, { request, user }, password) {
  return verifyCredentials(context, { request, email: user.email, password }, 'incorrect_password');
}
