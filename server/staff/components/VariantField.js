import { html } from 'htm/preact';
import { Field } from './forms.js';

/** A select, without a default, of the `variants` from `listVariantCandidates`. */
export function VariantField({ variants, ...props }) {
  const options = [
    { value: '', label: 'Choose…' },
    ...variants.map(({ id, label }) => ({ value: id, label })),
  ];
  return html`<${Field} name="variantId" options=${options} required ...${props} />`;
}
