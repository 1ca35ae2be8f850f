import { html } from 'htm/preact';
import { sendPage } from '../pages/sendPage.js';
import { Notice } from './components/content.js';
import { STYLESHEET_LINK } from './components/Layout.js';

const TITLES = { 401: 'You are signed out', 404: 'Page not found' };

function listTypedValues({ csrfToken, submissionId, password, ...fields } = {}) {
  return Object.values(fields).filter((value) => typeof value === 'string' && value.trim());
}

/** Reports a failure without reading the database. It repeats a posted form's text, so that none is lost. */
export function sendErrorPage(response, { status, message }) {
  const typedValues = listTypedValues(response.req.body);
  const content = html`
    <${Notice} tone="danger">${message}<//>
    ${
      typedValues.length > 0 &&
      html`<h2>What you entered</h2>
        ${typedValues.map((value) => html`<p class="quoted">${value}</p>`)}`
    }
    <a class="button" href="/staff">${status === 401 ? 'Sign in' : 'Back to orders'}</a>
  `;
  sendPage(response, { title: TITLES[status] ?? "That didn't work", head: STYLESHEET_LINK, content });
}
