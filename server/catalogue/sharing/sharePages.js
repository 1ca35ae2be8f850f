import { buildLine } from '@hobandhatch/domain/catalogue/basketPricing.js';
import {
  listBlockingProblems,
  resolveSavedSelections,
} from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { listSelectionLines } from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { getPendingDimensions } from '@hobandhatch/domain/catalogue/options/specification.js';
import { listSpecificationRows } from '@hobandhatch/domain/catalogue/options/specificationRows.js';
import { addVat, formatPence, formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { sendPage } from '../../platform/pages/sendPage.js';
import { renderSvg } from './renderSvg.js';

const UNAVAILABLE_TITLE = 'Item no longer available';

function renderPrice({ vatRate, minPriceExVatPence }, { unitExVatPence, regularUnitExVatPence, problems }) {
  const messages = listBlockingProblems(problems).map(({ message }) => message);
  if (messages.length > 0) {
    return html`<p class="notice danger">${messages.join(' ')} Open the app to choose again.</p>`;
  }
  if (unitExVatPence === null) return html`<p class="price">Price on request</p>`;
  const isComplete = problems.length === 0;
  const pricePence = isComplete ? unitExVatPence : Math.max(unitExVatPence, minPriceExVatPence);
  const priceNote = regularUnitExVatPence
    ? `On sale, usually ${formatPence(regularUnitExVatPence)} ex VAT`
    : 'Today’s price';
  return html`<p class="price">
      ${!isComplete && html`<small>From </small>`}${formatPence(pricePence)} <small>ex VAT</small>
    </p>
    <p class="secondary">
      ${`${formatPence(addVat(pricePence, vatRate))} inc VAT · ${isComplete ? priceNote : 'Options still to choose'}`}
    </p>`;
}

function renderRows(heading, rows) {
  if (rows.length === 0) return null;
  return html`<h2>${heading}</h2>
    <dl>
      ${rows.map(
        ({ name, value, note }) =>
          html`<div>
            <dt>${name}</dt>
            <dd>${value}${note && html`<small>${note}</small>`}</dd>
          </div>`,
      )}
    </dl>`;
}

function listChoiceRows({ selections, unitExVatPence }) {
  return listSelectionLines(selections).map(({ optionName, label, priceDeltaPence }) => ({
    name: optionName,
    value: label,
    note: priceDeltaPence !== 0 && unitExVatPence !== null && formatPenceDelta(priceDeltaPence),
  }));
}

function listSizeAndLoadRows(product, { specification, selections }) {
  const dimensionsMm = { ...specification.dimensionsMm, ...getPendingDimensions(product, selections) };
  return listSpecificationRows({ ...specification, dimensionsMm });
}

function renderImage({ drawing, imageUrl }) {
  if (drawing) return renderSvg(drawing);
  return imageUrl && html`<img class="image" src=${imageUrl} alt="" />`;
}

export function sendUnavailablePage(response) {
  sendPage(response.status(404), {
    title: UNAVAILABLE_TITLE,
    content: html`<p class="secondary">Check that the link is complete, or ask the sender for a new one.</p>`,
  });
}

function renderAppLink(path) {
  return html`<a class="button" href=${`hobandhatch://${path}`}>Open in the app</a>`;
}

/** The app still has the documents and spares of a discontinued item. */
function sendDiscontinuedPage(response, path, { title, sku }) {
  const content = html`<p class="secondary">${`${title} (${sku}) has been discontinued.`}</p>
    ${renderAppLink(path)}`;
  sendPage(response, { title: UNAVAILABLE_TITLE, content });
}

/** Sends the page that the link at `path` shows on a device without the app. */
export function sendItemPage({ publicUrl }, response, { path, product, selections, fitterSheetPath }) {
  const item = resolveSavedSelections(product, selections);
  if (item.isDiscontinued) return sendDiscontinuedPage(response, path, item);
  const line = buildLine(product, item, { qty: 1 });
  const head = html`<link rel="stylesheet" href="/assets/share.css" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content=${line.title} />
    ${line.imageUrl && html`<meta property="og:image" content=${new URL(line.imageUrl, publicUrl).href} />`}`;
  const content = html`<p class="secondary">${[product.brand, line.sku].filter(Boolean).join(' · ')}</p>
    ${renderImage(line)} ${renderPrice(product, item)} ${renderAppLink(path)}
    ${fitterSheetPath && html`<a class="document" href=${fitterSheetPath}>Fitter’s sheet (PDF)</a>`}
    ${renderRows('Specification', listSizeAndLoadRows(product, line))}
    ${renderRows('Choices', listChoiceRows(line))}`;
  sendPage(response, { title: line.title, head, content });
}
