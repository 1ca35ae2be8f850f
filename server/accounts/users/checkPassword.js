import { getClientAddress } from '../../platform/http/clientAddress.js';
import { checkRateLimit, consumeRateLimit } from '../../platform/http/rateLimits.js';
import { runPasswordTask, verifyPassword } from './credentials.js';
import { foldEmail } from './rateLimits.js';

const WINDOW_SECONDS = 900;
// Bounds the hashing that one address can cause, whatever the outcome.
const MAX_ADDRESS_ATTEMPTS = 3000;

function listFailureLimits({ account, address }) {
  return [
    { scope: 'account and address', limit: 10, key: `${account} ${address}` },
    { scope: 'account', limit: 100, key: account },
    { scope: 'address', limit: 100, key: address },
  ];
}

/**
 * Returns whether `password` matches `passwordHash`, which is absent when `email` has no account. Throws a 429
 * after too many failures of `action`.
 */
export async function checkPassword(context, { action, request, email, password, passwordHash }) {
  const address = getClientAddress({ request });
  // Counting by the hash makes a new password start with no failures.
  const failureLimits = listFailureLimits({ account: passwordHash ?? foldEmail(email), address });
  const applyLimit = (operation, { key, ...rateLimit }) =>
    operation(context, { ...rateLimit, action, windowSeconds: WINDOW_SECONDS }, key);

  await applyLimit(consumeRateLimit, { scope: 'attempts', limit: MAX_ADDRESS_ATTEMPTS, key: address });
  // An address's checks run one at a time, so concurrent guesses see each other's failures.
  return runPasswordTask(async () => {
    await Promise.all(failureLimits.map((limit) => applyLimit(checkRateLimit, limit)));
    if (await verifyPassword(passwordHash, password)) return true;
    await Promise.all(failureLimits.map((limit) => applyLimit(consumeRateLimit, limit)));
    return false;
  }, address);
}
