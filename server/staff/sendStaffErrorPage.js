import { html } from 'htm/preact';
import { sendPage } from '../platform/pages/sendPage.js';
import { Notice } from './components/content.js';
import { PostedValues } from './components/forms.js';
import { STYLESHEET_LINK } from './components/Layout.js';

const TITLES = { 401: 'You are signed out', 404: 'Page not found' };

/** Reports a failure without reading the database. */
export function sendStaffErrorPage(response, { status, message }) {
  const content = html`
    <${Notice} tone="danger">${message}<//>
    <${PostedValues} values=${response.req.body} />
    <a class="button" href="/staff">${status === 401 ? 'Sign in' : 'Back to orders'}</a>
  `;
  sendPage(response, { title: TITLES[status] ?? "That didn't work", head: STYLESHEET_LINK, content });
}
