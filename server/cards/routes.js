import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ApiError, requireFound } from '../http/errors/ApiError.js';
import { getPaymentProvider } from '../payments/paymentProvider.js';
import { findCardSetup, insertCardSetup, listSavedCards, upsertCard } from './queries.js';

export const cardRoutes = [
  {
    method: 'get',
    path: '/cards',
    access: 'customer',
    handle: async ({ pool }, { user }) => ({ items: await listSavedCards(pool, user.id) }),
  },
  {
    method: 'post',
    path: '/cards/setup',
    access: 'customer',
    body: z.object({ shouldSaveCard: z.boolean(), returnUrl: z.url().optional() }),
    async handle(context, { user, body }) {
      const setupId = randomUUID();
      const provider = getPaymentProvider(context, 'card');
      const { providerRef, actionUrl } = await provider.createCardSetup({
        setupId,
        returnUrl: body.returnUrl,
      });
      await insertCardSetup(context.pool, { id: setupId, userId: user.id, providerRef, ...body });
      return { setupId, actionUrl };
    },
  },
  {
    method: 'post',
    path: '/cards/setup/:setupId/confirm',
    access: 'customer',
    async handle(context, { user, params }) {
      const setup = requireFound(await findCardSetup(context.pool, user.id, params.setupId), params);
      const { card } = await getPaymentProvider(context, 'card').confirmCardSetup({ ...params, ...setup });
      if (!card) throw new ApiError('card_setup_incomplete');
      return upsertCard(context.pool, user.id, card, setup.shouldSaveCard);
    },
  },
];
