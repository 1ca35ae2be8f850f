import { html } from 'htm/preact';
import { formatCardName } from '../../domain/cards.js';
import { formatPence } from '../../domain/money.js';
import { sendPage } from '../../server/pages/sendPage.js';
import { TEST_CARD_DEFINITIONS } from './testCards.js';

const CARD_FIELDS = [
  { name: 'cardNumber', label: 'Card number', placeholder: '' },
  { name: 'expiry', label: 'Expiry', placeholder: 'MM/YY' },
  { name: 'securityCode', label: 'Security code', placeholder: '' },
];

const DECISION_PAGES = {
  card: { title: '3-D Secure check', prompt: 'Your bank wants to confirm that it is you.' },
  paypal: { title: 'Pay with PayPal', prompt: 'Hob & Hatch is asking for this payment.' },
  payLater: { title: 'Pay later with iwocaPay', prompt: 'Choose the result of this credit application.' },
};

function sendFakePage(response, title, content) {
  sendPage(response, {
    title,
    head: html`<link rel="stylesheet" href="/fake.css" />`,
    content: html`<p class="notice">Test page: no money moves.</p>
      ${content}`,
  });
}

function renderTestCards() {
  return html`<h2>Test cards</h2>
    <dl class="test-cards">
      ${TEST_CARD_DEFINITIONS.map(
        ({ number, description }) =>
          html`<div>
            <dt>${number.replace(/\d{4}(?=\d)/g, '$& ')}</dt>
            <dd>${description}</dd>
          </div>`,
      )}
    </dl>
    <p class="secondary">Use any future date and any three digits.</p>`;
}

function renderCardField({ name, label, placeholder }, value, error) {
  return html`<div class=${`field ${name}`}>
    <label for=${name}>${label}</label>
    <input
      id=${name}
      name=${name}
      value=${value}
      placeholder=${placeholder}
      inputmode="numeric"
      autocomplete="off"
      aria-invalid=${Boolean(error)}
      aria-describedby=${error && `${name}-error`}
    />
    ${error && html`<p class="error" id=${`${name}-error`} role="alert">${error}</p>`}
  </div>`;
}

function sendDecisionPage(response, method, details) {
  const { title, prompt } = DECISION_PAGES[method];
  const content = html`<p>${prompt}</p>
    <dl>
      ${Object.entries(details).map(
        ([term, value]) =>
          html`<div>
            <dt>${term}</dt>
            <dd><strong>${value}</strong></dd>
          </div>`,
      )}
    </dl>
    <form method="post">
      <button name="decision" value="approve">Approve</button>
      <button name="decision" value="reject" class="tinted">Reject</button>
      ${method === 'payLater' && html`<button name="decision" value="hold" class="tinted">Decide later</button>`}
    </form>`;
  sendFakePage(response, title, content);
}

export function sendIndexPage(response) {
  sendFakePage(response, 'Payment fake', renderTestCards());
}

export function sendCardPage(response, { values = {}, errors = {} } = {}) {
  const content = html`<form method="post">
      ${CARD_FIELDS.map((field) => renderCardField(field, values[field.name], errors[field.name]))}
      <button>Continue</button>
    </form>
    ${renderTestCards()}`;
  sendFakePage(response, 'Add a card', content);
}

export function sendSetupChallengePage(response, { card }) {
  sendDecisionPage(response, 'card', { Card: formatCardName(card) });
}

export function sendPaymentPage(response, { method, orderNumber, amountPence }) {
  sendDecisionPage(response, method, { Order: orderNumber, Amount: formatPence(amountPence) });
}

export function sendMessagePage(response, title, message) {
  sendFakePage(response, title, html`<p>${message}</p>`);
}
