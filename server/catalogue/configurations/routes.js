import { buildLine } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { resolveSavedSelections } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { idSchema } from '../../platform/http/schemas.js';
import { sendFitterSheet } from '../fitterSheets/sendFitterSheet.js';
import { selectionsSchema } from '../products/lineSchemas.js';
import { findProduct } from '../products/queries.js';
import { openConfiguration } from './openConfiguration.js';
import { saveConfiguration } from './saveConfiguration.js';

const SHARING_LIMITS = [
  { action: 'sharing', limit: 120, windowSeconds: 3600 },
  { action: 'sharing', scope: 'daily', limit: 500, windowSeconds: 86_400 },
];

function priceConfiguration({ configuration, product }) {
  const { selections, unitExVatPence, problems } = resolveSavedSelections(product, configuration.selections);
  return { ...configuration, selections, totalExVatPence: unitExVatPence, problems };
}

async function getConfiguration(context, { shareCode }) {
  const opened = await openConfiguration(context, shareCode);
  if (!opened) throw new ApiError('item_unavailable', { shareCode });
  return opened;
}

export const configurationRoutes = [
  {
    method: 'post',
    path: '/configurations',
    access: 'optional',
    status: 201,
    body: z.object({ productId: idSchema, selections: selectionsSchema }),
    rateLimits: SHARING_LIMITS,
    async handle(context, { user, body: { productId, selections } }) {
      const product = requireFound(await findProduct(context.pool, productId, context.clock.now()), {
        productId,
      });
      const configuration = await saveConfiguration(context, context.pool, {
        userId: user?.id,
        product,
        selections: selectVariant(product, productId, selections),
        isShared: true,
      });
      return priceConfiguration({ configuration, product });
    },
  },
  {
    method: 'get',
    path: '/configurations/:shareCode',
    access: 'public',
    handle: async (context, { params }) => priceConfiguration(await getConfiguration(context, params)),
  },
  {
    method: 'get',
    path: '/configurations/:shareCode/fitter-sheet',
    access: 'public',
    async handle(context, { params, response }) {
      const { configuration, product } = await getConfiguration(context, params);
      const item = resolveSavedSelections(product, configuration.selections);
      const line = buildLine(product, item, { qty: 1 });
      await sendFitterSheet(context, response, {
        line,
        problems: item.problems,
        reference: 'Configuration',
      });
    },
  },
];
