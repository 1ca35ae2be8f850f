import { resolveSavedSelections } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { z } from 'zod';
import { findProduct } from '../products/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { idSchema } from '../../platform/http/schemas.js';
import { selectionsSchema } from '../products/lineSchemas.js';
import { openConfiguration } from './openConfiguration.js';
import { saveConfiguration } from './saveConfiguration.js';

function priceConfiguration({ configuration, product }) {
  const { selections, unitExVatPence, problems } = resolveSavedSelections(product, configuration.selections);
  return { ...configuration, selections, totalExVatPence: unitExVatPence, problems };
}

export const configurationRoutes = [
  {
    method: 'post',
    path: '/configurations',
    access: 'optional',
    status: 201,
    body: z.object({ productId: idSchema, selections: selectionsSchema }),
    rateLimits: [
      {
        action: 'sharing',
        limit: 120,
        windowSeconds: 3600,
        getKey: ({ user, request }) => user?.id ?? request.ip,
      },
    ],
    async handle(context, { user, body: { productId, selections } }) {
      const product = requireFound(await findProduct(context.pool, productId), { productId });
      const configuration = await saveConfiguration(context, context.pool, {
        userId: user?.id,
        product,
        selections,
      });
      return priceConfiguration({ configuration, product });
    },
  },
  {
    method: 'get',
    path: '/configurations/:shareCode',
    access: 'public',
    async handle({ pool }, { params: { shareCode } }) {
      const opened = await openConfiguration(pool, shareCode);
      if (!opened) throw new ApiError('item_unavailable', { shareCode });
      return priceConfiguration(opened);
    },
  },
];
