import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { hasOrderToDestination } from './queries.js';

const AUTHENTICATION_LIFETIME = { minutes: 15 };

/**
 * Stops a device that was left signed in from sending goods somewhere new at the account's expense.
 * `order` has the `userId` and the `deliveryAddress` or `depot`. `card` is absent for a purchase order.
 */
export async function assertDestinationAuthorized({ clock }, database, { session, order, card }) {
  const isRecent = (time) => Boolean(time) && addDuration(time, AUTHENTICATION_LIFETIME) >= clock.now();
  if (isRecent(session.authenticatedAt) || isRecent(card?.enteredAt)) return;
  if (await hasOrderToDestination(database, order)) return;
  throw new ApiError('reauthentication_required', { fulfilment: order.fulfilment });
}
