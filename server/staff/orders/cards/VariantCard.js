import { describeUnits } from '@hobandhatch/domain/orders/orderLines.js';
import { html } from 'htm/preact';
import { Card } from '../../components/content.js';
import { VariantField } from '../../components/VariantField.js';
import { OrderForm } from './OrderForm.js';

const ADVICE =
  'These were ordered before they had variants. Ask the customer if the order doesn’t say which.';

export function VariantCard({ view }) {
  if (view.linesWithoutVariant.length === 0) return null;
  const renderForm = ({ line, variants }) =>
    html`<${OrderForm} view=${view} name="variant" submitLabel="Use this variant">
      <input type="hidden" name="lineId" value=${line.lineId} />
      <${VariantField} label=${describeUnits(line)} variants=${variants} />
    <//>`;
  return html`<${Card} title="Choose the variant">
    <p class="secondary">${ADVICE}</p>
    ${view.linesWithoutVariant.map(renderForm)}
  <//>`;
}
