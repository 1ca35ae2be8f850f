import { html } from 'htm/preact';
import { z } from 'zod';
import { ApiError } from '../../platform/http/ApiError.js';
import { sendPage } from '../../platform/pages/sendPage.js';

const APP_PROTOCOL = 'hobandhatch:';

export const returnUrlSchema = z
  .url()
  .max(2000)
  .transform((text) => new URL(text).href)
  .nullish();

/** Throws a 400 unless `returnUrl` is absent or opens the app, so that a return route is no open redirect. */
export function checkReturnUrl({ webAppOrigins }, returnUrl) {
  if (!returnUrl) return;
  const { protocol, host } = new URL(returnUrl);
  if (protocol === APP_PROTOCOL || webAppOrigins.includes(`${protocol}//${host}`)) return;
  const message = `returnUrl must have the scheme ${APP_PROTOCOL}// or an origin of the web app, received ${protocol}//${host}`;
  throw new ApiError('invalid_input', { issues: [{ parameter: 'returnUrl', message }] });
}

/** Sends a browser that comes back from a provider's page on to the app. */
export function sendBrowserToApp(response, returnUrl) {
  // The default policy would disconnect the pop-up from the web app that waits for it.
  response.set('Cross-Origin-Opener-Policy', 'unsafe-none');
  if (returnUrl) return response.redirect(303, returnUrl);
  sendPage(response, {
    title: 'Go back to the app',
    content: html`<p>You can close this page. The app will show you the result.</p>`,
  });
}
