import { formatCount, formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { html } from 'htm/preact';
import { computeVersion } from '../../platform/http/versions.js';
import { Card, Columns, DetailList, Pill } from '../components/content.js';
import { Field, Form, useRefusedForm } from '../components/forms.js';
import { Table } from '../components/lists.js';
import { StoredDifferences } from '../components/StoredDifferences.js';
import { getFieldLabel, getStockFieldName, getVersionFieldName, readProductForm } from './formFields.js';
import { Price, ProductTable, resolveProduct } from './ProductTable.js';
import { countLinkingProducts } from './queries.js';

function PriceFields({ product, values }) {
  const priceHint = product.inheritsPrice
    ? "Leave it empty to use the family's price."
    : 'Write POA for quote only.';
  return html`<div class="field-pairs">
    <${Field} name="price" label="Price ex VAT (£)" value=${values.price} hint=${priceHint} />
    <${Field}
      name="salePrice"
      label="Sale price ex VAT (£)"
      value=${values.salePrice}
      inputmode="decimal"
      hint="Leave it empty for no sale."
    />
    <${Field}
      name="saleFrom"
      label="First day of the sale"
      type="date"
      value=${values.saleFrom}
      hint="Leave it empty to start now."
    />
    <${Field}
      name="saleTo"
      label="Last day of the sale"
      type="date"
      value=${values.saleTo}
      hint="Leave it empty for no end."
    />
  </div>`;
}

function StockFields({ product, locations, values }) {
  const createLevelColumn = (heading, field) => ({
    heading,
    isNumeric: true,
    renderCell: ({ id }) => formatCount(product.stockLevels[id]?.[field] ?? 0),
  });
  function renderField({ id, name }) {
    const fieldName = getStockFieldName(id);
    return html`<${Field}
      name=${fieldName}
      label="On hand: ${name}"
      value=${values[fieldName]}
      inputmode="numeric"
      isLabelHidden
      required
    />`;
  }
  const columns = [
    { heading: 'Location', renderCell: ({ name }) => name },
    { heading: 'On hand', renderCell: renderField },
    createLevelColumn('Reserved', 'reserved'),
    createLevelColumn('Available', 'available'),
  ];
  return html`<${Table} label="Stock" columns=${columns} rows=${locations} />
    <p class="secondary">On hand is everything on the shelf, including what orders have reserved.</p>`;
}

/** A refused form holds only the fields that the user edited. */
function EditedFieldDifferences({ form }) {
  const postedValues = useRefusedForm()?.values ?? {};
  const fields = Object.entries(form.values)
    .filter(([name]) => name in postedValues)
    .map(([name, value]) => ({ name, value, label: getFieldLabel(name, form) }));
  return html`<${StoredDifferences} fields=${fields} />`;
}

function ProductForm({ form }) {
  const { product, locations, values } = form;
  const titleHint = product.family && "Leave it empty to use the family's title.";
  return html`<${Form}
    action="/staff/products/${product.id}"
    version=${computeVersion(values)}
    submitLabel="Save product"
    autocomplete="off"
  >
    ${Object.entries(values).map(
      ([name, value]) =>
        html`<input type="hidden" name=${getVersionFieldName(name)} value=${computeVersion(value)} />`,
    )}
    <${EditedFieldDifferences} form=${form} />
    <${Field}
      name="title"
      label="Title"
      value=${values.title}
      hint=${titleHint}
      required=${!product.family}
    />
    ${'price' in values && html`<${PriceFields} ...${form} />`}
    ${locations.length > 0 && html`<${StockFields} ...${form} />`}
  <//>`;
}

function SummaryCard({ product, linkCount }) {
  const { title, family, variantLabel, variants } = product;
  const details = {
    Title: title,
    'Price ex VAT': variants.length === 0 && html`<${Price} product=${product} />`,
    Family: family && html`<a href="/staff/products/${family.id}">${family.title}</a>`,
    Choices: variantLabel,
    'An extra on': linkCount > 0 && formatProductCount(linkCount),
  };
  return html`<${Card} title="In the shop now">
    <${DetailList} details=${details} />
    <p class="secondary">
      To change anything else, edit an export from${' '}<a href="/staff/catalogue">Catalogue</a>.
    </p>
  <//>`;
}

export const productPage = {
  method: 'get',
  path: '/products/:id',
  async handle({ pool, clock }, { params }) {
    const today = getUkClock(clock.now()).date;
    const form = await readProductForm(pool, params.id);
    const product = resolveProduct(form.product, today);
    const { variants } = product.family ?? product;
    const aside = html`<${SummaryCard}
      product=${product}
      linkCount=${await countLinkingProducts(pool, product.sku)}
    />`;
    return {
      title: product.title,
      subtitle: product.sku,
      badge: product.isDiscontinued && html`<${Pill} tone="secondary">Discontinued<//>`,
      content: html`<${Columns} aside=${aside}>
        <${Card}><${ProductForm} form=${form} /><//>
        ${variants.length > 0 && html`<${Card} title="Variants"><${ProductTable} label="Variants" products=${variants} today=${today} /><//>`}
      <//>`,
    };
  },
};
