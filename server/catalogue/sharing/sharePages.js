import { addVat, formatPence } from '@hobandhatch/domain/platform/money.js';
import {
  listBlockingProblems,
  resolveSavedSelections,
} from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { groupSelectionLabels } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { html } from 'htm/preact';
import { sendPage } from '../../platform/pages/sendPage.js';

function renderPrice({ isDiscontinued, vatRate }, { unitExVatPence, problems }) {
  if (isDiscontinued) return html`<p class="notice">This item has been discontinued.</p>`;
  const messages = listBlockingProblems(problems).map(({ message }) => message);
  if (messages.length > 0) {
    return html`<p class="notice danger">${messages.join(' ')} Open the app to choose again.</p>`;
  }
  if (unitExVatPence === null) return html`<p class="price">Price on request</p>`;
  const note = problems.length > 0 ? 'Options still to choose' : 'Today’s price';
  return html`<p class="price">${formatPence(unitExVatPence)} <small>ex VAT</small></p>
    <p class="secondary">${formatPence(addVat(unitExVatPence, vatRate))} inc VAT · ${note}</p>`;
}

function renderSelections(selections) {
  if (selections.length === 0) return null;
  return html`<dl>
    ${groupSelectionLabels(selections).map(
      ({ optionName, labels }) =>
        html`<div>
          <dt>${optionName}</dt>
          <dd>${labels}</dd>
        </div>`,
    )}
  </dl>`;
}

/** Sends the page that the link at `path` shows on a device without the app. */
export function sendItemPage({ publicUrl }, response, { path, product, selections }) {
  const item = resolveSavedSelections(product, selections);
  const head = html`<link rel="stylesheet" href="/assets/share.css" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content=${product.title} />
    ${item.imageUrl && html`<meta property="og:image" content=${new URL(item.imageUrl, publicUrl).href} />`}`;
  const content = html`<p class="secondary">${[product.brand, item.sku].filter(Boolean).join(' · ')}</p>
    ${item.imageUrl && html`<img class="image" src=${item.imageUrl} alt="" />`} ${renderPrice(product, item)}
    <a class="button" href=${`hobandhatch://${path}`}>Open in the app</a>
    ${renderSelections(item.selections)}`;
  sendPage(response, { title: product.title, head, content });
}

export function sendUnavailablePage(response) {
  sendPage(response.status(404), {
    title: 'Item no longer available',
    content: html`<p class="secondary">Check that the link is complete, or ask the sender for a new one.</p>`,
  });
}
