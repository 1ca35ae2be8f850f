import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import DataLoader from 'dataloader';
import { ApiError } from '../../platform/http/ApiError.js';
import { generateToken, hashToken } from '../users/credentials.js';
import { extendSession, insertSession, listSessionUsers } from './queries.js';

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

/** Reads the sessions of the requests that arrive in one turn of the event loop in one statement. It caches nothing. */
export function createSessionLoader({ pool, clock }) {
  async function loadSessions(tokenHashes) {
    const rows = await listSessionUsers(pool, tokenHashes, clock.now());
    const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
  }
  return new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate });
}

/**
 * Returns `{ user, session }`, or `{}` without a bearer token. An unknown or expired token is a 401.
 * `session` is `{ tokenHash, authenticatedAt }`, where `authenticatedAt` is when its password was last given.
 */
export async function authenticateRequest({ pool, clock, sessionLoader }, request) {
  const requestTokenHash = readSessionTokenHash(request);
  if (!requestTokenHash) return {};
  const row = await sessionLoader.load(requestTokenHash);
  if (!row) throw new ApiError('unauthenticated');

  const { tokenHash, expiresAt, authenticatedAt, ...user } = row;
  const nextExpiresAt = addDuration(clock.now(), SESSION_DURATION);
  if (nextExpiresAt - expiresAt > EXTENSION_INTERVAL_MS) await extendSession(pool, tokenHash, nextExpiresAt);
  return { user, session: { tokenHash, authenticatedAt } };
}
