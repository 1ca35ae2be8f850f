import { cardRules, isCardExpired } from '@hobandhatch/domain/payments/cards.js';
import { z } from 'zod';
import { requireFound } from '../../platform/http/ApiError.js';
import { getClientAddress } from '../../platform/http/clientAddress.js';
import { createOptionalRuleSchema, idSchema } from '../../platform/http/schemas.js';
import { sendErrorPage } from '../../platform/pages/sendPage.js';
import { returnUrlSchema, sendBrowserToApp } from '../gateway/returnUrl.js';
import { confirmCardSetup } from './confirmCardSetup.js';
import { listSavedCards } from './queries.js';
import { removeCard } from './removeCard.js';
import { findCardSetup } from './setupQueries.js';
import { startCardSetup } from './startCardSetup.js';
import { updateCard } from './updateCard.js';

const setupSchema = z
  .object({ shouldSaveCard: z.boolean(), replacesCardId: idSchema.nullish(), returnUrl: returnUrlSchema })
  .refine(({ shouldSaveCard, replacesCardId }) => shouldSaveCard || !replacesCardId, {
    path: ['shouldSaveCard'],
    error: 'A card that replaces another must be saved.',
  });

function presentCard({ clock }, { enteredAt, ...card }) {
  return { ...card, isExpired: isCardExpired(card, clock.now()) };
}

export const cardRoutes = [
  {
    method: 'get',
    path: '/cards',
    access: 'customer',
    async handle(context, { user }) {
      const cards = await listSavedCards(context.pool, user.id);
      return { items: cards.map((card) => presentCard(context, card)) };
    },
  },
  {
    method: 'post',
    path: '/cards/setup',
    access: 'customer',
    body: setupSchema,
    rateLimits: [
      { action: 'card set-up', limit: 10, windowSeconds: 600 },
      { action: 'card set-up', scope: 'day', limit: 100, windowSeconds: 86_400 },
      // Accounts are free to create, so testing stolen cards is also limited by address.
      { action: 'card set-up', scope: 'ip', limit: 50, windowSeconds: 600, getKey: getClientAddress },
    ],
    handle: (context, { user, body }) => startCardSetup(context, user.id, body),
  },
  {
    method: 'get',
    path: '/cards/setup/:setupId/return',
    access: 'public',
    sendError: sendErrorPage,
    async handle({ pool }, { params, response }) {
      sendBrowserToApp(response, (await findCardSetup(pool, params.setupId))?.returnUrl);
    },
  },
  {
    method: 'post',
    path: '/cards/setup/:setupId/confirm',
    access: 'customer',
    rateLimits: [{ action: 'card check', limit: 100, windowSeconds: 600 }],
    handle: async (context, { user, params }) =>
      presentCard(context, await confirmCardSetup(context, user.id, params.setupId)),
  },
  {
    method: 'patch',
    path: '/cards/:id',
    access: 'customer',
    body: z.object({
      isDefault: z.boolean().optional(),
      nickname: createOptionalRuleSchema(cardRules.nickname),
    }),
    handle: async (context, { user, params, body }) =>
      presentCard(context, await updateCard(context, { ...body, userId: user.id, cardId: params.id })),
  },
  {
    method: 'delete',
    path: '/cards/:id',
    access: 'customer',
    async handle(context, { user, params }) {
      requireFound(await removeCard(context, user.id, params.id), params);
    },
  },
];
