import { randomUUID } from 'node:crypto';
import { sumQuantitiesByProduct } from '@hobandhatch/domain/basketPricing.js';
import { MAX_UNPAID_ORDERS, PAYMENT_WINDOW_MINUTES } from '@hobandhatch/domain/limits.js';
import { isAwaitingOnlinePayment, ONLINE_PAYMENT_METHODS } from '@hobandhatch/domain/orderStatus.js';
import { addDuration } from '@hobandhatch/domain/ukTime.js';
import { lockUser } from '../accounts/queries.js';
import { findAddress } from '../addresses/queries.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError, requireFound } from '../http/errors/ApiError.js';
import { claimIdempotencyKey } from '../idempotency/idempotencyKeys.js';
import { changeOrderStatus } from '../orders/changeOrderStatus.js';
import { findOrder, lockOrder } from '../orders/queries.js';
import { findActiveAttempt } from '../payments/queries.js';
import { priceBasket } from '../pricing/priceBasket.js';
import { insertStatusEvent } from '../statusEvents/queries.js';
import { lockStock, reserveStock, WAREHOUSE_ID } from '../stock/queries.js';
import { countUnpaidOrders, insertOrder } from './queries.js';

/** Returns the locked order that `replacesOrderId` names, or undefined when it is absent or already cancelled. */
async function lockReplacedOrder(transaction, user, replacesOrderId) {
  if (!replacesOrderId) return undefined;
  const order = await lockOrder(transaction, replacesOrderId);
  requireFound(order?.userId === user.id, { replacesOrderId });
  const hasActiveAttempt = Boolean(await findActiveAttempt(transaction, order.id));
  if (order.status === 'cancelled' && !hasActiveAttempt) return undefined;
  if (hasActiveAttempt || !isAwaitingOnlinePayment(order))
    throw new ApiError('order_not_replaceable', { replacesOrderId });
  return order;
}

async function resolveBillingAddress(transaction, user, { billingAddressId, addressId }, deliveryAddress) {
  const id = billingAddressId ?? addressId;
  if (id && id === deliveryAddress?.id) return deliveryAddress;
  const address = await findAddress(transaction, user.id, id);
  if (!address && !id) throw new ApiError('billing_address_required');
  return requireFound(address, { billingAddressId: id });
}

async function placeOrder(context, transaction, { orderId, user, checkout }) {
  const isPaidOnline = ONLINE_PAYMENT_METHODS.includes(checkout.paymentMethod);
  await lockUser(transaction, user.id);
  const replacedOrder = await lockReplacedOrder(transaction, user, checkout.replacesOrderId);
  await lockStock(
    transaction,
    [...checkout.lines, ...(replacedOrder?.lines ?? [])].map((line) => line.productId),
  );
  if (replacedOrder) {
    await changeOrderStatus(context, transaction, replacedOrder, {
      status: 'cancelled',
      note: 'Replaced by a newer order.',
    });
  }
  if (isPaidOnline && (await countUnpaidOrders(transaction, user.id)) >= MAX_UNPAID_ORDERS) {
    throw new ApiError('too_many_unpaid_orders', { limit: MAX_UNPAID_ORDERS });
  }

  const basket = await priceBasket(context, transaction, user, checkout);
  if (basket.changes.length > 0 || basket.totals.total !== checkout.expectedTotalPence) {
    throw new ApiError('basket_changed', basket);
  }
  const createdAt = context.clock.now();
  await insertOrder(transaction, {
    ...basket,
    id: orderId,
    userId: user.id,
    lines: basket.lines.map((line) => ({ lineId: randomUUID(), ...line })),
    fulfilment: checkout.fulfilment,
    paymentMethod: checkout.paymentMethod,
    poNumber: checkout.paymentMethod === 'purchaseOrder' ? checkout.poNumber : null,
    billingAddress: await resolveBillingAddress(transaction, user, checkout, basket.deliveryAddress),
    estimatedArrivalDate: basket.delivery?.estimatedArrivalDate,
    paymentDeadline: isPaidOnline ? addDuration(createdAt, { minutes: PAYMENT_WINDOW_MINUTES }) : null,
    createdAt,
  });
  await insertStatusEvent(transaction, { resourceId: orderId, status: 'pending', createdAt });
  await reserveStock(transaction, {
    orderId,
    locationId: basket.depot?.id ?? WAREHOUSE_ID,
    quantities: sumQuantitiesByProduct(basket.lines.filter((line) => !line.isMadeToOrder)),
  });
}

/** Re-prices `checkout`, creates a pending order and reserves its stock, in one transaction. */
export async function createOrder(context, { user, checkout, idempotencyKey }) {
  if (checkout.paymentMethod === 'purchaseOrder' && !user.isPublicSector)
    throw new ApiError('purchase_order_not_allowed');
  const orderId = await runInTransaction(context.pool, async (transaction) => {
    const { resourceId, isRepeat } = await claimIdempotencyKey(transaction, idempotencyKey);
    if (!isRepeat) await placeOrder(context, transaction, { orderId: resourceId, user, checkout });
    return resourceId;
  });
  return findOrder(context.pool, user.id, orderId);
}
