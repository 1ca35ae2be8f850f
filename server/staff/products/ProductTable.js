import { applySale } from '@hobandhatch/domain/catalogue/assembleProduct.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { html } from 'htm/preact';
import { getInheritedValues } from '../../catalogue/products/getInheritedValues.js';
import { Table } from '../components/lists.js';

/** Returns `product` as a customer sees it on the UK date `today`, with its sale and what it inherits. */
export function resolveProduct(product, today) {
  const ownValues = product.inheritsPrice ? { ...product, priceExVatPence: undefined } : product;
  return applySale(
    { ...ownValues, ...(product.family && getInheritedValues(ownValues, product.family)) },
    today,
  );
}

export function Price({ product: { priceExVatPence, regularPriceExVatPence } }) {
  return html`${priceExVatPence ? formatPence(priceExVatPence) : 'POA'}
  ${regularPriceExVatPence && html`<div class="secondary">On sale, was ${formatPence(regularPriceExVatPence)}</div>`}`;
}

function renderName({ id, sku, title, family, variantLabel, variants, isDiscontinued }) {
  const details = [
    sku,
    variants.length > 0 && `family of ${variants.length}`,
    isDiscontinued && 'discontinued',
  ];
  return html`<div class=${family && 'indented'}>
    <a href="/staff/products/${id}">${variantLabel ?? title}</a>
    <div class="secondary">${details.filter(Boolean).join(' · ')}</div>
  </div>`;
}

/** The cell is empty for a family, whose variants follow it. */
function createItemColumn(heading, renderValue) {
  return {
    heading,
    isNumeric: true,
    renderCell: (product) => product.variants.length === 0 && renderValue(product),
  };
}

const sumStock = ({ stockLevels }, field) =>
  formatCount(Object.values(stockLevels).reduce((sum, level) => sum + level[field], 0));

const COLUMNS = [
  { heading: 'Product', renderCell: renderName },
  createItemColumn('Price ex VAT', (product) => html`<${Price} product=${product} />`),
  createItemColumn('On hand', (product) => sumStock(product, 'onHand')),
  createItemColumn('Reserved', (product) => sumStock(product, 'reserved')),
];

export function ProductTable({ products, today, ...tableProps }) {
  const rows = products.map((product) => resolveProduct(product, today));
  return html`<${Table} columns=${COLUMNS} rows=${rows} ...${tableProps} />`;
}
