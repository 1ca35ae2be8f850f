import { ApiError } from '../platform/http/errors/ApiError.js';
import { hashPassword } from './credentials.js';
import { insertUser } from './queries.js';
import { createSession } from './sessions.js';

export async function registerUser(context, { password, ...profile }) {
  const passwordHash = await hashPassword(password);
  const user = await insertUser(context.pool, { ...profile, passwordHash, createdAt: context.clock.now() });
  if (!user) throw new ApiError('email_taken');
  return createSession(context, user);
}
