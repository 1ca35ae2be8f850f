import { ApiError } from '../platform/http/ApiError.js';
import { createSession } from './sessions/sessions.js';
import { hashPassword } from './users/credentials.js';
import { insertUser } from './users/queries.js';

export async function registerUser(context, { password, ...profile }) {
  const passwordHash = await hashPassword(password);
  const user = await insertUser(context.pool, { ...profile, passwordHash, createdAt: context.clock.now() });
  if (!user) throw new ApiError('email_taken');
  return createSession(context, { user, passwordHash });
}
