import { hash } from 'node:crypto';
import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { getAmountLimitMessage } from '@hobandhatch/domain/payments/payments.js';
import { lockOrder, updatePaymentMethod } from '../../orders/queries.js';
import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import {
  findActiveAttempt,
  findAttempt,
  insertAttempt,
  WALLET_TOKEN_CONSTRAINT,
} from '../attempts/queries.js';
import { assertCardChargeable } from '../cards/assertCardChargeable.js';
import { lockCard } from '../cards/queries.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { checkReturnUrl } from '../gateway/returnUrl.js';
import { enqueueReconciliation } from './reconcileAttempt.js';
import { refreshAttempt } from './syncAttempt.js';

async function lockPayableOrder({ clock }, transaction, { user, orderId }) {
  const order = await lockOrder(transaction, orderId);
  requireFound(order?.userId === user.id, { orderId });
  if (!isAwaitingOnlinePayment(order)) throw new ApiError('order_not_payable', { status: order.status });
  if (order.paymentDeadline > clock.now()) return order;
  if (await findActiveAttempt(transaction, orderId)) throw new ApiError('payment_in_progress');
  throw new ApiError('order_not_payable', { status: order.status, hasExpired: true });
}

function checkAmountLimits(provider, method, amountPence) {
  const { minAmountPence, maxAmountPence } = provider.clientOptions ?? {};
  const limits = { method, minAmountPence, maxAmountPence };
  if (getAmountLimitMessage(limits, amountPence)) {
    throw new ApiError('amount_out_of_range', { ...limits, amountPence });
  }
}

async function lockValidCard({ clock }, transaction, { user, cardId }) {
  const card = requireFound(await lockCard(transaction, user.id, cardId), { cardId });
  assertCardChargeable(card, clock.now());
  return card;
}

function createInvalidTokenError(method) {
  return new ApiError('payment_declined', { reason: 'invalid_token', method });
}

function identifyWalletToken(provider, { method, token }) {
  if (method !== 'applePay') return { token };
  const tokenId = provider.getTokenId(token);
  if (typeof tokenId !== 'string') throw createInvalidTokenError(method);
  return { token, tokenHash: hash('sha256', tokenId) };
}

async function insertOnlyActiveAttempt(transaction, fields) {
  const attempt = await insertAttempt(transaction, fields).catch((error) => {
    throw error.constraint === WALLET_TOKEN_CONSTRAINT ? createInvalidTokenError(fields.method) : error;
  });
  if (!attempt) throw new ApiError('payment_in_progress');
  return attempt;
}

async function startAttempt(context, transaction, id, paymentRequest) {
  const { user, session, method, cardId, token, returnUrl, assertPaymentAllowed } = paymentRequest;
  const provider = getPaymentProvider(context, method);
  const [order, card] = await awaitPipeline([
    lockPayableOrder(context, transaction, paymentRequest),
    cardId ? lockValidCard(context, transaction, paymentRequest) : undefined,
  ]);
  checkAmountLimits(provider, method, order.totals.total);
  const wallet = token && identifyWalletToken(provider, paymentRequest);
  const createdAt = context.clock.now();
  const [attempt] = await awaitPipeline([
    insertOnlyActiveAttempt(transaction, { id, order, method, card, wallet, returnUrl, createdAt }),
    assertPaymentAllowed(context, transaction, { user, session, order, card }),
  ]);
  if (order.paymentMethod !== method) await updatePaymentMethod(transaction, order.id, method);
  return attempt;
}

/**
 * Commits an attempt, calls the provider outside any transaction, and returns the attempt in its current state.
 * A repeated `idempotencyKey` returns the first request's attempt, and calls no provider.
 */
export async function payOrder(context, { idempotencyKey, ...paymentRequest }) {
  checkReturnUrl(context.config, paymentRequest.returnUrl);
  let newAttempt;
  const attemptId = await createResourceOnce(context.pool, idempotencyKey, async (transaction, id) => {
    newAttempt = await startAttempt(context, transaction, id, paymentRequest);
  });
  if (!newAttempt) return findAttempt(context.pool, attemptId);

  const attempt = await refreshAttempt(context, { isNew: true, ...newAttempt });
  if (attempt.status === 'processing') await enqueueReconciliation(context);
  return attempt;
}
