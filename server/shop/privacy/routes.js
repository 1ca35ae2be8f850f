import { html } from 'htm/preact';
import { sendErrorPage, sendPage } from '../../platform/pages/sendPage.js';
import { getSettings } from '../settings/queries.js';

function renderSection({ title, body }) {
  return html`<h2>${title}</h2>
    ${body.split(/\n+/).map((paragraph) => html`<p>${paragraph}</p>`)}`;
}

function renderContactSection({ seller, contact }) {
  if (!seller || !contact) return null;
  return html`<h2>Contact</h2>
    <p>${[seller.name, ...seller.addressLines].join(', ')}</p>
    <p><a href="mailto:${contact.email}">${contact.email}</a><br />${contact.phone}</p>`;
}

export const privacyRoutes = [
  {
    method: 'get',
    path: '/privacy',
    access: 'public',
    sendError: sendErrorPage,
    async handle({ pool }, { response }) {
      const settings = await getSettings(pool, ['privacyPolicy', 'seller', 'contact']);
      const isPublished = settings.privacyPolicy.length > 0;
      sendPage(response.status(isPublished ? 200 : 404), {
        title: 'Privacy policy',
        content: [
          isPublished
            ? settings.privacyPolicy.map(renderSection)
            : html`<p>We haven’t published our privacy policy here yet. Please ask us for a copy.</p>`,
          renderContactSection(settings),
          html`<p><a href="/account-deletion">Delete your account</a></p>`,
        ],
      });
    },
  },
];
