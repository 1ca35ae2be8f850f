import { formatDecimalPounds } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { Field } from '../components/forms.js';

export function PoundsField({ pence, ...props }) {
  const value = pence === null ? '' : formatDecimalPounds(pence);
  return html`<${Field} value=${value} inputmode="decimal" autocomplete="off" required ...${props} />`;
}
