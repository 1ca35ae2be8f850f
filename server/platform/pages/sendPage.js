import { html } from 'htm/preact';
import { render } from 'preact-render-to-string';

/**
 * Sends an HTML document. `body` and `head` are `html` templates of htm/preact, which escapes every value.
 */
export function sendDocument(response, { title, head, body }) {
  const document = html`<html lang="en-GB">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${`${title} · Hob & Hatch`}</title>
      <link rel="icon" href="/assets/logo.svg" />
      <link rel="stylesheet" href="/assets/page.css" />
      ${head}
    </head>
    <body>
      ${body}
    </body>
  </html>`;
  response.type('html').send(`<!doctype html>${render(document)}`);
}

/** Sends a single-card page for customers, with `title` as its heading above `content`. */
export function sendPage(response, { title, head, content }) {
  const body = html`<header class="brand"><img src="/assets/logo.svg" alt="" />${'Hob & Hatch'}</header>
    <main class="card narrow">
      <h1>${title}</h1>
      ${content}
    </main>`;
  sendDocument(response, { title, head, body });
}

/** The `sendError` of a route that a browser opens. */
export function sendErrorPage(response, { message }) {
  sendPage(response, { title: "That didn't work", content: html`<p>${message}</p>` });
}
