import { html } from 'htm/preact';
import { formatCardName } from '../../domain/payments/cards.js';
import { formatPence } from '../../domain/platform/money.js';
import { sendPage } from '../../server/platform/pages/sendPage.js';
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

function renderTestCard({ number, description }) {
  return html`<strong>${number.replace(/\d{4}(?=\d)/g, '$& ')}</strong> <span>${description}</span>`;
}

function renderTestCards(instruction, renderRow) {
  return html`<h2>Test cards</h2>
    <p class="secondary">${instruction}</p>
    <ul class="test-cards">
      ${TEST_CARD_DEFINITIONS.map((card) => html`<li>${renderRow(card)}</li>`)}
    </ul>`;
}

function renderCancelLink(returnUrl) {
  return html`<a class="cancel" href=${returnUrl}>Cancel and go back</a>`;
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

function sendDecisionPage(response, { method, returnUrl }, details) {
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
    </form>
    ${renderCancelLink(returnUrl)}`;
  sendFakePage(response, title, content);
}

function renderDisputeForm() {
  return html`<h2>Disputes and reversals</h2>
    <form method="post" action="/disputes">
      <div class="field">
        <label for="orderNumber">Order number</label>
        <input id="orderNumber" name="orderNumber" placeholder="HH-100001" required />
      </div>
      <button name="status" value="open">Open a dispute</button>
      <button name="status" value="won" class="tinted">The shop wins it</button>
      <button name="status" value="lost" class="tinted">The shop loses it</button>
      <button formaction="/reversals" class="tinted">Reverse the payment</button>
    </form>`;
}

export function sendIndexPage(response) {
  const renderRow = (card) => html`<div>${renderTestCard(card)}</div>`;
  sendFakePage(response, 'Payment fake', [
    renderTestCards('Use any future date and any three digits.', renderRow),
    renderDisputeForm(),
  ]);
}

export function sendCardPage(response, { returnUrl }, { values = {}, errors = {} }) {
  const renderRow = (card) =>
    html`<a href=${`?testCard=${card.number.slice(-4)}`}>${renderTestCard(card)}</a>`;
  const content = html`<form method="post">
      ${CARD_FIELDS.map((field) => renderCardField(field, values[field.name], errors[field.name]))}
      <button>Continue</button>
    </form>
    ${renderCancelLink(returnUrl)} ${renderTestCards('Choose one to fill in the form.', renderRow)}`;
  sendFakePage(response, 'Add a card', content);
}

export function sendSetupChallengePage(response, { card, returnUrl }) {
  sendDecisionPage(response, { method: 'card', returnUrl }, { Card: formatCardName(card) });
}

export function sendPaymentPage(response, payment) {
  sendDecisionPage(response, payment, {
    Order: payment.orderNumber,
    Amount: formatPence(payment.amountPence),
  });
}

export function sendMessagePage(response, title, message) {
  sendFakePage(response, title, html`<p>${message}</p>`);
}
