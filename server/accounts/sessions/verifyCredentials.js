import { ApiError } from '../../platform/http/ApiError.js';
import { verifyPassword } from '../users/credentials.js';
import { findUserWithPasswordHash } from '../users/queries.js';

/** Returns the user with that `email` and `password`, or throws `errorCode`. */
export async function verifyCredentials({ pool }, { email, password }, errorCode = 'invalid_credentials') {
  const { passwordHash, ...user } = (await findUserWithPasswordHash(pool, email)) ?? {};
  if (!(await verifyPassword(passwordHash, password))) throw new ApiError(errorCode);
  return user;
}

/** Checks a signed-in user's password. A mismatch is a 403, because a 401 would end the session. */
export function confirmPassword(context, { email }, password) {
  return verifyCredentials(context, { email, password }, 'incorrect_password');
}
