import { getDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { findProduct } from '../products/queries.js';
import { openConfiguration } from '../configurations/openConfiguration.js';
import { idSchema } from '../../platform/http/schemas.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './appLinks.js';
import { sendItemPage, sendUnavailablePage } from './sharePages.js';

const APP_LINKS_CACHE_CONTROL = 'public, max-age=3600';

export const sharingRoutes = [
  {
    method: 'get',
    // The router responds to a malformed `…Id` parameter with JSON, and a truncated link needs a page.
    path: '/p/:productReference',
    access: 'public',
    async handle({ pool, config }, { params, response }) {
      const { data: productId } = idSchema.safeParse(params.productReference);
      const product = productId && (await findProduct(pool, productId));
      if (!product) return sendUnavailablePage(response);
      sendItemPage(config, response, {
        path: `p/${productId}`,
        product,
        selections: getDefaultSelections(product),
      });
    },
  },
  {
    method: 'get',
    path: '/c/:shareCode',
    access: 'public',
    async handle({ pool, config }, { params, response }) {
      const opened = await openConfiguration(pool, params.shareCode);
      if (!opened) return sendUnavailablePage(response);
      const { shareCode, selections } = opened.configuration;
      sendItemPage(config, response, { path: `c/${shareCode}`, product: opened.product, selections });
    },
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    cacheControl: APP_LINKS_CACHE_CONTROL,
    handle: ({ config }) => buildAppleAssociation(config),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    cacheControl: APP_LINKS_CACHE_CONTROL,
    handle: ({ config }) => buildAndroidAssetLinks(config),
  },
];
