/** Responses for the pages that a mock shows to the customer's browser. */
import { html } from 'htm/preact';
import { render } from 'preact-render-to-string';

export function buildDecisionPage(title, paragraphs, decisions) {
  const page = html`<form method="post">
    <h1>${title}</h1>
    ${paragraphs.map((text) => html`<p>${text}</p>`)}
    ${decisions.map((decision) => html`<button name="decision" value=${decision}>${decision}</button>`)}
  </form>`;
  return [200, render(page)];
}

export function readDecision({ rawBody }) {
  return new URLSearchParams(rawBody).get('decision');
}

export function buildRedirect(baseUrl, parameters = {}) {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return [303, url.href];
}
