import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { generateToken, hashToken } from '../users/credentials.js';
import { extendSession, insertSession, readSessionUser } from './queries.js';

const SESSION_DURATION = { days: 90 };
// Sliding the expiry at most once an hour keeps writes out of most requests.
const EXTENSION_INTERVAL_MS = 3_600_000;

function readSessionTokenHash(request) {
  const [, token] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
  return token && hashToken(token);
}

/** Signs `user` in, unless the password has changed since `passwordHash` was verified. */
export async function createSession({ pool, clock }, { user, passwordHash }) {
  const token = generateToken();
  const now = clock.now();
  const isCreated = await insertSession(pool, {
    tokenHash: hashToken(token),
    userId: user.id,
    passwordHash,
    authenticatedAt: now,
    expiresAt: addDuration(now, SESSION_DURATION),
  });
  if (!isCreated) throw new ApiError('invalid_credentials');
  return { token, user };
}

/**
 * Returns `{ user, session }`, or `{}` without a bearer token. An unknown or expired token is a 401.
 * `session` is `{ tokenHash, authenticatedAt }`, where `authenticatedAt` is when its password was last given.
 */
export async function authenticateRequest({ pool, clock }, request) {
  const tokenHash = readSessionTokenHash(request);
  if (!tokenHash) return {};
  const now = clock.now();
  const { expiresAt, authenticatedAt, ...user } = await readSessionUser(pool, { tokenHash, now });
  if (!user.id) throw new ApiError('unauthenticated');

  const nextExpiresAt = addDuration(now, SESSION_DURATION);
  if (nextExpiresAt - expiresAt > EXTENSION_INTERVAL_MS) await extendSession(pool, tokenHash, nextExpiresAt);
  return { user, session: { tokenHash, authenticatedAt } };
}
