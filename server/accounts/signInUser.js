import { ApiError } from '../http/errors/ApiError.js';
import { verifyPassword } from './credentials.js';
import { findUserWithPasswordHash } from './queries.js';
import { createSession } from './sessions.js';

export async function signInUser(context, { email, password }) {
  const { passwordHash, ...user } = (await findUserWithPasswordHash(context.pool, email)) ?? {};
  if (!(await verifyPassword(passwordHash, password))) throw new ApiError('invalid_credentials');
  return createSession(context, user);
}
