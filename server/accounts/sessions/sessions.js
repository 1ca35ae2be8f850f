import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { generateToken, hashToken } from '../users/credentials.js';
import { deleteSession, extendSession, findSessionUser, insertSession } from './queries.js';

const SESSION_DURATION = { days: 90 };
// Sliding the expiry at most once an hour keeps writes out of most requests.
const EXTENSION_INTERVAL_MS = 3_600_000;

export function readSessionTokenHash(request) {
  const [, token] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
  return token && hashToken(token);
}

export async function createSession({ pool, clock }, user) {
  const token = generateToken();
  await insertSession(pool, hashToken(token), user.id, addDuration(clock.now(), SESSION_DURATION));
  return { token, user };
}

/** Returns the session's user, or undefined without a bearer token. An unknown or expired token is a 401. */
export async function authenticateRequest({ pool, clock }, request) {
  const tokenHash = readSessionTokenHash(request);
  if (!tokenHash) return undefined;
  const session = await findSessionUser(pool, tokenHash, clock.now());
  if (!session) throw new ApiError('unauthenticated');

  const { expiresAt, ...user } = session;
  const nextExpiresAt = addDuration(clock.now(), SESSION_DURATION);
  if (nextExpiresAt - expiresAt > EXTENSION_INTERVAL_MS) await extendSession(pool, tokenHash, nextExpiresAt);
  return user;
}

export function endSession({ pool }, request) {
  return deleteSession(pool, readSessionTokenHash(request));
}
