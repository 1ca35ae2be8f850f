import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { lockUser } from '../../accounts/users/queries.js';
import { reserveStock } from '../../catalogue/stock/reservations.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { insertOrder } from '../../orders/insertOrder.js';
import { lockOrder } from '../../orders/queries.js';
import { findActiveAttempt } from '../../payments/attempts/queries.js';
import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { lockAndPriceBasket } from '../pricing/priceBasket.js';
import { acceptQuote } from '../quotes/decideQuote.js';
import { assertBasketNotOrdered } from './assertBasketNotOrdered.js';
import { assertDestinationAuthorized } from './assertDestinationAuthorized.js';
import { assertExpectedTerms } from './assertExpectedTerms.js';
import { assertWithinUnpaidLimits } from './assertWithinUnpaidLimits.js';
import { buildOrder } from './buildOrder.js';
import { summarizeUnpaidOrders } from './queries.js';

/** Returns the locked order that `replacesOrderId` names, or undefined when it is absent or already cancelled. */
async function lockReplacedOrder(transaction, userId, replacesOrderId) {
  if (!replacesOrderId) return undefined;
  const order = await lockOrder(transaction, replacesOrderId);
  requireFound(order?.userId === userId, { replacesOrderId });
  const hasActiveAttempt = Boolean(await findActiveAttempt(transaction, order.id));
  if (order.status === 'cancelled' && !hasActiveAttempt) return undefined;
  if (hasActiveAttempt || !isAwaitingOnlinePayment(order)) {
    throw new ApiError('order_not_replaceable', { replacesOrderId });
  }
  return order;
}

/**
 * Locks the account, the replaced order, the quote and the stock, in that order, and cancels the replaced order.
 * Returns `{ basket, unpaidSummary, quote?, replacedOrder? }`, with the basket priced under those locks.
 * Other customers wait for the stock's lock, so the account's orders are read before it is taken.
 */
async function prepareCheckout(context, transaction, userId, checkout) {
  const [, replacedOrder, unpaidSummary] = await awaitPipeline([
    lockUser(transaction, userId),
    lockReplacedOrder(transaction, userId, checkout.replacesOrderId),
    summarizeUnpaidOrders(transaction, userId, checkout.replacesOrderId),
  ]);
  const quote =
    checkout.quoteId && (await acceptQuote(context, transaction, { id: checkout.quoteId, userId }));
  await assertBasketNotOrdered(transaction, userId, checkout);
  const basket = await lockAndPriceBasket(context, transaction, userId, checkout);
  if (replacedOrder) {
    const cancellation = { status: 'cancelled', note: 'Replaced by a newer order.' };
    await changeOrderStatus(context, transaction, replacedOrder, cancellation);
  }
  return { basket, unpaidSummary, quote, replacedOrder };
}

/** Reserves the lines of an order. The caller has locked their stock and checked that it suffices. */
export function reserveOrderStock(transaction, { id, lines, depot }) {
  const locationId = depot?.id ?? WAREHOUSE_ID;
  return reserveStock(transaction, { orderId: id, locationId, quantities: getStockDemand(lines) });
}

/**
 * Re-prices `checkout`, inserts a pending order and reserves its stock. Returns the order's own fields.
 * A lease order has neither a reservation nor an arrival date until it is approved.
 */
export async function placeOrder(context, transaction, { orderId, user, session, checkout }) {
  const { isOnAccount, isFinanced } = PAYMENT_METHODS[checkout.paymentMethod];
  const lockedRecords = await prepareCheckout(context, transaction, user.id, checkout);
  assertExpectedTerms(checkout, lockedRecords.basket);

  const order = await buildOrder(context, transaction, { ...lockedRecords, orderId, user, checkout });
  if (!isFinanced) assertWithinUnpaidLimits(order, lockedRecords.unpaidSummary);
  if (isOnAccount) await assertDestinationAuthorized(context, transaction, { session, order });

  const [{ number }] = await awaitPipeline([
    insertOrder(transaction, order),
    insertStatusEvent(transaction, { resourceId: orderId, status: 'pending', createdAt: order.createdAt }),
    !isFinanced && reserveOrderStock(transaction, order),
  ]);
  return { number, ...order };
}
