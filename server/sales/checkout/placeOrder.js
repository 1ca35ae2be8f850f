import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { randomUUID } from 'node:crypto';
import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { MAX_UNPAID_ORDERS, PAYMENT_WINDOW_MINUTES } from '@hobandhatch/domain/platform/limits.js';
import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { lockUser } from '../../accounts/users/queries.js';
import { findAddress } from '../../accounts/addresses/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder } from '../../orders/queries.js';
import { findActiveAttempt } from '../../payments/attempts/queries.js';
import { priceBasket } from '../pricing/priceBasket.js';
import { acceptQuote } from '../quotes/decideQuote.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { lockStock, reserveStock } from '../../catalogue/stock/queries.js';
import { assertBasketNotOrdered } from './assertBasketNotOrdered.js';
import { insertOrder } from '../../orders/insertOrder.js';
import { countUnpaidOrders } from './queries.js';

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

async function assertBelowUnpaidLimit(transaction, userId) {
  if ((await countUnpaidOrders(transaction, userId)) >= MAX_UNPAID_ORDERS) {
    throw new ApiError('too_many_unpaid_orders', { limit: MAX_UNPAID_ORDERS });
  }
}

/** Locks the account, the replaced order, the quote and the stock, in that order, and cancels the replaced order. */
async function prepareCheckout(context, transaction, { userId, checkout, isOnline }) {
  await lockUser(transaction, userId);
  const replacedOrder = await lockReplacedOrder(transaction, userId, checkout.replacesOrderId);
  if (isOnline && !replacedOrder) await assertBelowUnpaidLimit(transaction, userId);
  const { lines } = checkout.quoteId
    ? await acceptQuote(context, transaction, { id: checkout.quoteId, userId })
    : checkout;
  const productIds = [...lines, ...(replacedOrder?.lines ?? [])].map((line) => line.productId);
  await lockStock(transaction, productIds);
  if (replacedOrder) {
    const cancellation = { status: 'cancelled', note: 'Replaced by a newer order.' };
    await changeOrderStatus(context, transaction, replacedOrder, cancellation);
  }
}

async function resolveBillingAddress(transaction, userId, { billingAddressId, addressId }, deliveryAddress) {
  const id = billingAddressId ?? addressId;
  if (id && id === deliveryAddress?.id) return deliveryAddress;
  const address = await findAddress(transaction, userId, id);
  if (!address && !id) throw new ApiError('billing_address_required');
  return requireFound(address, { billingAddressId: id });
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
export async function placeOrder(context, transaction, { orderId, userId, checkout }) {
  const { paymentMethod } = checkout;
  const { isOnline, isOnAccount, isFinanced } = PAYMENT_METHODS[paymentMethod];
  await prepareCheckout(context, transaction, { userId, checkout, isOnline });
  await assertBasketNotOrdered(transaction, userId, checkout);

  const basket = await priceBasket(context, transaction, userId, checkout);
  if (basket.changes.length > 0 || basket.totals.total !== checkout.expectedTotalPence) {
    throw new ApiError('basket_changed', basket);
  }
  const createdAt = context.clock.now();
  const order = {
    ...basket,
    id: orderId,
    userId,
    lines: basket.lines.map((line) => ({ lineId: randomUUID(), ...line })),
    fulfilment: checkout.fulfilment,
    paymentMethod,
    poNumber: isOnAccount ? checkout.poNumber : null,
    quoteId: checkout.quoteId,
    billingAddress: await resolveBillingAddress(transaction, userId, checkout, basket.deliveryAddress),
    estimatedArrivalDate: isFinanced ? null : basket.delivery?.estimatedArrivalDate,
    paymentDeadline: isOnline ? addDuration(createdAt, { minutes: PAYMENT_WINDOW_MINUTES }) : null,
    createdAt,
  };
  const { number } = await insertOrder(transaction, order);
  await insertStatusEvent(transaction, { resourceId: orderId, status: 'pending', createdAt });
  if (!isFinanced) await reserveOrderStock(transaction, order);
  return { ...order, number };
}
