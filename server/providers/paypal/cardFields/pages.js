import { CURRENCY } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { sendPage } from '../../../platform/pages/sendPage.js';

export const ASSET_PATH = '/assets/card-fields';
export const MAX_SUBMISSION_COUNT = 10;

/** A field without an `error` is optional. */
const FIELDS = [
  { type: 'name', label: 'Name on card', placeholder: '' },
  { type: 'number', label: 'Card number', placeholder: '', error: 'Enter the long number on your card.' },
  { type: 'expiry', label: 'Expiry', placeholder: 'MM/YY', error: 'Enter a valid date.' },
  { type: 'cvv', label: 'Security code', placeholder: '', error: 'Enter the 3 or 4 digits.' },
];

function renderField({ type, label, placeholder, error }) {
  return html`<div class="field" data-type=${type} data-label=${label} data-placeholder=${placeholder}>
    <span class="field-label">${label}</span>
    ${!error && html`<span class="secondary">${' (optional)'}</span>`}
    <div class="field-frame"></div>
    ${error && html`<p class="field-error" role="alert" hidden>${error}</p>`}
  </div>`;
}

export function sendCardFieldsPage(response, { clientId, sdkUrl, setup, returnPath, tokenPath }) {
  const purpose = setup.shouldSaveCard
    ? "We'll save this card so that you can pay faster next time."
    : "We'll use this card for this order only.";
  sendPage(response, {
    title: setup.shouldSaveCard ? 'Add a card' : 'Pay by card',
    head: html`<link rel="stylesheet" href=${`${ASSET_PATH}/form.css`} />
      <script defer src=${sdkUrl}></script>
      <script type="module" src=${`${ASSET_PATH}/form.js`}></script>`,
    content: html`<p class="secondary">${`${purpose} Your bank may ask you to confirm that it's you.`}</p>
      <noscript><p class="notice danger">Turn on JavaScript in your browser to enter your card.</p></noscript>
      <p id="message" class="notice danger" role="alert" hidden></p>
      <form
        data-client-id=${clientId}
        data-currency=${CURRENCY}
        data-token-path=${tokenPath}
        data-submission-limit=${MAX_SUBMISSION_COUNT}
        data-return-path=${returnPath}
      >
        ${FIELDS.map(renderField)}
        <button disabled>Loading…</button>
      </form>
      <button id="reload" hidden>Try again</button>
      <a class="button tinted" href=${returnPath}>Cancel</a>
      <p class="security-note secondary">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <rect x="5" y="10" width="14" height="11" rx="3" />
          <path d="M8 10V7a4 4 0 0 1 8 0v3" />
        </svg>
        Your card details go straight to PayPal, our card processor. We never see the full number.
      </p>`,
  });
}

export function sendExpiredPage(response) {
  sendPage(response, {
    title: 'This page has expired',
    content: html`<p>Close this page and add your card again from the app.</p>`,
  });
}
