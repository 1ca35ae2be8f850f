import { calculateRestockableQty } from '@hobandhatch/domain/sales/serviceForms.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { html } from 'htm/preact';
import { Card } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { VariantField } from '../components/VariantField.js';

function RestockForm({ view: { form, order, depots, goods, version }, restockableQty }) {
  const locations = [
    { value: WAREHOUSE_ID, label: 'Warehouse' },
    ...depots.map(({ id, name }) => ({ value: id, label: `${name} depot` })),
  ];
  const componentText = goods.line.components?.length > 0 ? ' What each includes goes back too.' : '';
  return html`<${Form}
    action="/staff/forms/${form.id}/restock"
    version=${version}
    submitLabel="Put back into stock"
    tone="tinted"
  >
    <${Field}
      name="qty"
      type="number"
      min="1"
      max=${restockableQty}
      label="Units fit to sell again"
      hint=${`Up to ${restockableQty}, once you have checked them.${componentText}`}
      required
    />
    ${goods.variants.length > 0 && html`<${VariantField} label="Which variant they are" variants=${goods.variants} />`}
    <${Field}
      name="locationId"
      label="Where they are"
      options=${locations}
      value=${order.depotId ?? WAREHOUSE_ID}
    />
  <//>`;
}

export function RestockCard({ view }) {
  const { form, restockedQty } = view;
  const restockableQty = calculateRestockableQty(form, restockedQty);
  if (restockableQty + restockedQty === 0) return null;
  return html`<${Card} title="Stock">
    ${restockedQty > 0 && html`<p>${`${restockedQty} of ${form.qty} put back into stock.`}</p>`}
    ${restockableQty > 0 && html`<${RestockForm} view=${view} restockableQty=${restockableQty} />`}
  <//>`;
}
