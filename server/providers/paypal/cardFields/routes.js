import { readFile } from 'node:fs/promises';
import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { findCardSetup } from '../../../payments/cards/setupQueries.js';
import { startCardSubmission } from '../../../payments/cards/startCardSetup.js';
import { sendErrorPage } from '../../../platform/pages/sendPage.js';
import { ASSET_PATH, MAX_SUBMISSION_COUNT, sendCardFieldsPage, sendExpiredPage } from './pages.js';

const PAYPAL_SOURCES = 'https://*.paypal.com https://*.paypalobjects.com https://*.venmo.com';

export function buildCardFieldsPath(setupId) {
  return `/cards/setup/${setupId}/fields`;
}

function buildSecurityHeaders(sdkUrl, setup) {
  const sources = `'self' ${new URL(sdkUrl).origin} ${PAYPAL_SOURCES}`;
  const isWebAppPopup = setup.returnUrl?.startsWith('http');
  return {
    // PayPal's script styles its elements inline.
    'Content-Security-Policy': [
      `default-src ${sources}`,
      `style-src ${sources} 'unsafe-inline'`,
      `img-src ${sources} data:`,
      `form-action ${sources}`,
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    // PayPal's 3-D Secure pop-up needs its opener, and so does this page when the web app has opened it.
    'Cross-Origin-Opener-Policy': isWebAppPopup ? 'unsafe-none' : 'same-origin-allow-popups',
    'Referrer-Policy': 'strict-origin',
  };
}

function createAssetRoute(fileName) {
  return {
    method: 'get',
    path: `${ASSET_PATH}/${fileName}`,
    access: 'public',
    cacheControl: 'no-cache',
    async handle(context, { response }) {
      response.type(fileName).send(await readFile(new URL(`public/${fileName}`, import.meta.url)));
    },
  };
}

function buildTokenPath(setupId) {
  return `${buildCardFieldsPath(setupId)}/token`;
}

const tokenRoute = {
  method: 'post',
  path: buildTokenPath(':setupId'),
  access: 'public',
  rateLimits: [
    {
      action: 'card entry',
      limit: MAX_SUBMISSION_COUNT,
      windowSeconds: 3600,
      getKey: ({ params }) => params.setupId.toLowerCase(),
    },
  ],
  handle: async (context, { params }) => ({ setupToken: await startCardSubmission(context, params.setupId) }),
};

/** The page that holds PayPal's hosted card fields. The unguessable `setupId` authorises it. */
export function createCardFieldsRoutes({ clientId, sdkUrl }) {
  const pageRoute = {
    method: 'get',
    path: buildCardFieldsPath(':setupId'),
    access: 'public',
    sendError: sendErrorPage,
    async handle({ pool }, { params, response }) {
      const setup = await findCardSetup(pool, params.setupId);
      if (!setup) return sendExpiredPage(response.status(404));
      const returnPath = `/cards/setup/${setup.id}/return`;
      if (!isAttemptUnresolved(setup)) return response.redirect(303, returnPath);
      response.set(buildSecurityHeaders(sdkUrl, setup));
      sendCardFieldsPage(response, {
        clientId,
        sdkUrl,
        setup,
        returnPath,
        tokenPath: buildTokenPath(setup.id),
      });
    },
  };
  return [pageRoute, tokenRoute, createAssetRoute('form.js'), createAssetRoute('form.css')];
}
