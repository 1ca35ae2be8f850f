import { ONLINE_PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { z } from 'zod';
import { findOrder, findOrderUserId } from '../../orders/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { idSchema } from '../../platform/http/schemas.js';
import { findLatestAttempt } from '../attempts/queries.js';
import { returnUrlSchema } from '../gateway/returnUrl.js';
import { callbackRoutes } from './callbackRoutes.js';
import { cancelAttempt } from './cancelAttempt.js';
import { payOrder } from './payOrder.js';
import { refreshAttempt } from './syncAttempt.js';

const MAX_TOKEN_DEPTH = 5;

/** A token is opaque JSON whose depth is bounded, because it is serialised and stored. */
function createTokenFieldsSchema(depth) {
  const valueSchemas = [z.string(), z.number(), z.boolean(), z.null()];
  if (depth > 1) valueSchemas.push(createTokenFieldsSchema(depth - 1));
  return z.record(z.string(), z.union(valueSchemas));
}

const paySchema = z
  .object({
    method: z.enum(ONLINE_PAYMENT_METHODS).default('card'),
    cardId: idSchema.nullish(),
    token: z.union([z.string().min(1), createTokenFieldsSchema(MAX_TOKEN_DEPTH)]).nullish(),
    returnUrl: returnUrlSchema,
  })
  .refine(({ method, cardId }) => (method === 'card') === Boolean(cardId), {
    path: ['cardId'],
    error: 'Choose either a card or another way to pay.',
  })
  .refine(({ method, token }) => (token ? method !== 'card' : method !== 'applePay'), {
    path: ['token'],
    error: 'token is required with the method applePay, and is not allowed with cardId',
  });

const ATTEMPT_RATE_LIMIT = { action: 'payment', limit: 20, windowSeconds: 600 };
const CHECK_RATE_LIMIT = { action: 'payment check', limit: 600, windowSeconds: 600 };

async function buildAttemptResponse({ pool }, { user, response }, attempt) {
  const { status, method, actionUrl, isApplicationOpen } = attempt;
  if (status === 'declined')
    throw new ApiError('payment_declined', { reason: attempt.declineReason, method });
  if (status === 'succeeded') return { status, order: await findOrder(pool, user.id, attempt.orderId) };
  if (status === 'cancelled') return { status };
  response.status(202);
  return status === 'requiresAction' ? { status, actionUrl, isApplicationOpen } : { status };
}

/** Creates a route that applies `operation(context, attempt)` to the latest attempt of the caller's order. */
function createLatestAttemptRoute(path, operation) {
  return {
    method: 'post',
    path,
    access: 'customer',
    rateLimits: [CHECK_RATE_LIMIT],
    async handle(context, input) {
      const { user, params } = input;
      requireFound((await findOrderUserId(context.pool, params.id)) === user.id, params);
      const attempt = await findLatestAttempt(context.pool, params.id);
      if (!attempt) throw new ApiError('payment_not_started');
      return buildAttemptResponse(context, input, await operation(context, attempt));
    },
  };
}

/**
 * `assertPaymentAllowed(context, transaction, { user, session, order, card? })` throws to refuse a payment.
 * It runs while the order and the card are locked, before any provider call.
 */
export function createPayRoute(assertPaymentAllowed) {
  return {
    method: 'post',
    path: '/orders/:id/pay',
    access: 'customer',
    requiresIdempotencyKey: true,
    body: paySchema,
    rateLimits: [ATTEMPT_RATE_LIMIT],
    async handle(context, input) {
      const { user, session, params, body, idempotencyKey } = input;
      const paymentRequest = {
        ...body,
        user,
        session,
        orderId: params.id,
        idempotencyKey,
        assertPaymentAllowed,
      };
      return buildAttemptResponse(context, input, await payOrder(context, paymentRequest));
    },
  };
}

export const paymentRoutes = [
  createLatestAttemptRoute('/orders/:id/pay/confirm', refreshAttempt),
  createLatestAttemptRoute('/orders/:id/pay/cancel', cancelAttempt),
  {
    method: 'get',
    path: '/payment-methods',
    access: 'public',
    cacheControl: 'public, max-age=60',
    handle: ({ providers: { payments } }) => ({
      items: ONLINE_PAYMENT_METHODS.filter((method) => payments[method]).map((method) => ({
        method,
        ...payments[method].clientOptions,
      })),
    }),
  },
  ...callbackRoutes,
];
