import { getInitialSelections } from '@hobandhatch/domain/catalogue/options/addDefaultSelections.js';
import { idSchema } from '../../platform/http/schemas.js';
import { sendErrorPage } from '../../platform/pages/sendPage.js';
import { openConfiguration } from '../configurations/openConfiguration.js';
import { findProduct } from '../products/queries.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './appLinks.js';
import { sendItemPage, sendUnavailablePage } from './sharePages.js';

const APP_LINKS_CACHE_CONTROL = 'public, max-age=3600';

function sendLinkErrorPage(response, error) {
  if (error.code === 'malformed_request') sendUnavailablePage(response);
  else sendErrorPage(response, error);
}

/** Any path under `prefix` gets a page, because a link may arrive truncated or extended. */
function createLinkRoute(prefix, sendLinkPage) {
  return {
    method: 'get',
    path: `/${prefix}{/*segments}`,
    access: 'public',
    sendError: sendLinkErrorPage,
    handle: (context, { params: { segments = [''] }, response }) =>
      sendLinkPage(context, response, segments[0]),
  };
}

async function sendProductPage({ pool, clock, config }, response, reference) {
  const { data: productId } = idSchema.safeParse(reference);
  const product = productId && (await findProduct(pool, productId, clock.now()));
  if (!product) return sendUnavailablePage(response);
  const selections = getInitialSelections(product, productId);
  sendItemPage(config, response, { path: `p/${productId}`, product, selections });
}

async function sendConfigurationPage(context, response, shareCode) {
  const opened = await openConfiguration(context, shareCode);
  if (!opened) return sendUnavailablePage(response);
  sendItemPage(context.config, response, {
    path: `c/${shareCode}`,
    product: opened.product,
    selections: opened.configuration.selections,
    fitterSheetPath: `/configurations/${shareCode}/fitter-sheet`,
  });
}

export const sharingRoutes = [
  createLinkRoute('p', sendProductPage),
  createLinkRoute('c', sendConfigurationPage),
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
