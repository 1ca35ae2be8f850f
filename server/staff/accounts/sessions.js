import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { checkPassword } from '../../accounts/users/checkPassword.js';
import { generateToken, hashToken } from '../../accounts/users/credentials.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { clearCookie, readCookie, setCookie } from '../http/cookies.js';
import {
  deleteStaffSession,
  findEnabledStaffAccount,
  findSessionStaff,
  insertStaffSession,
} from './queries.js';

const SESSION_COOKIE = 'staff_session';
const SESSION_DURATION = { hours: 12 };

export async function signInStaff(context, { request, response, body }) {
  const { id: staffId, passwordHash } = (await findEnabledStaffAccount(context.pool, body.email)) ?? {};
  const isMatch = await checkPassword(context, { ...body, action: 'staff sign-in', request, passwordHash });
  if (!isMatch) throw new ApiError('invalid_credentials');
  const token = generateToken();
  const now = context.clock.now();
  const isCreated = await insertStaffSession(context.pool, {
    tokenHash: hashToken(token),
    staffId,
    passwordHash,
    now,
    expiresAt: addDuration(now, SESSION_DURATION),
  });
  if (!isCreated) throw new ApiError('invalid_credentials');
  setCookie(context, response, SESSION_COOKIE, token);
}

/** Returns `{ staff, csrfToken }`, or undefined without a valid session cookie. */
export async function readStaffSession({ pool, clock }, request) {
  const token = readCookie(request, SESSION_COOKIE);
  const staff = token && (await findSessionStaff(pool, hashToken(token), clock.now()));
  // The prefix keeps the CSRF token different from the stored hash.
  return staff ? { staff, csrfToken: hashToken(`csrf:${token}`) } : undefined;
}

export async function signOutStaff(context, request, response) {
  await deleteStaffSession(context.pool, hashToken(readCookie(request, SESSION_COOKIE)));
  clearCookie(context, response, SESSION_COOKIE);
}
