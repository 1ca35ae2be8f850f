import { ONLINE_PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import express from 'express';
import { requireFound } from '../../platform/http/ApiError.js';
import { getClientAddress } from '../../platform/http/clientAddress.js';
import { sendErrorPage } from '../../platform/pages/sendPage.js';
import { findAttempt } from '../attempts/queries.js';
import { sendBrowserToApp } from '../gateway/returnUrl.js';
import { handleWebhook } from './handleWebhook.js';
import { refreshAttempt } from './syncAttempt.js';

/** The routes that a provider calls, or sends the customer's browser to. */
export const callbackRoutes = [
  {
    method: 'get',
    path: '/payments/:attemptId/return',
    access: 'public',
    sendError: sendErrorPage,
    rateLimits: [
      { action: 'payment return', limit: 30, windowSeconds: 600, getKey: ({ params }) => params.attemptId },
    ],
    async handle(context, { params, response }) {
      const attempt = requireFound(await findAttempt(context.pool, params.attemptId), params);
      await refreshAttempt(context, attempt);
      sendBrowserToApp(response, attempt.returnUrl);
    },
  },
  {
    method: 'post',
    path: '/webhooks/:method',
    access: 'public',
    bodyParser: express.raw({ type: () => true, limit: '1mb' }),
    // Verification can cost a provider call, and the sender is not known until it has passed.
    rateLimits: [{ action: 'webhook', limit: 600, windowSeconds: 60, getKey: getClientAddress }],
    async handle(context, { params, request }) {
      const { method } = params;
      const provider = ONLINE_PAYMENT_METHODS.includes(method) && context.providers.payments[method];
      const webhook = { headers: request.headers, rawBody: request.body ?? Buffer.alloc(0) };
      await handleWebhook(context, requireFound(provider, params), webhook);
      return { isReceived: true };
    },
  },
];
