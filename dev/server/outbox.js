import { createServer } from 'node:http';
import express from 'express';
import { html } from 'htm/preact';
import { createPageAssetRouter } from '../../server/platform/pages/assets.js';
import { sendPage } from '../../server/platform/pages/sendPage.js';
import { bindServer, closeServer } from '../../server/startServer.js';

const MAX_KEPT_MESSAGES = 200;

function recordMessage(messages, message) {
  messages.push(message);
  if (messages.length > MAX_KEPT_MESSAGES) messages.shift();
}

function renderAttachment({ filename, content }) {
  return html`<p>
    <a download=${filename} href="data:;base64,${content.toString('base64')}">${filename}</a>
  </p>`;
}

function renderEmail({ to, subject, text, attachments = [] }) {
  return html`<hr />
    <h2>${subject}</h2>
    <p class="secondary">To ${to}</p>
    <p style="white-space: pre-wrap">${text}</p>
    ${attachments.map(renderAttachment)}`;
}

/** Stands in for SMTP and the push transports. Its page lists the emails, and the PushService fake polls /pushes. */
export async function startOutbox({ host }) {
  const emails = [];
  const pushes = [];
  const app = express().use('/assets', createPageAssetRouter());
  app.get('/', (request, response) => {
    const content = emails.length > 0 ? emails.toReversed().map(renderEmail) : html`<p>No emails yet.</p>`;
    sendPage(response, { title: 'Outbox', content });
  });
  app.get('/pushes', (request, response) => {
    const undeliveredPushes = pushes.filter(
      (push) => push.token === request.query.token && !push.isDelivered,
    );
    for (const push of undeliveredPushes) push.isDelivered = true;
    response.set('Access-Control-Allow-Origin', '*').json({ items: undeliveredPushes });
  });
  const httpServer = createServer(app);

  return {
    url: await bindServer(httpServer, { host, port: 0 }),
    emails,
    pushes,
    mailSender: { sendMail: async (email) => recordMessage(emails, email) },
    pushSender: {
      async sendPush(push) {
        recordMessage(pushes, { ...push });
        return { status: 'sent' };
      },
    },
    stop: () => closeServer(httpServer),
  };
}
