import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { DetailList } from './content.js';
import { useRefusedForm } from './forms.js';

function formatValue({ value, type, options }) {
  if (!value) return 'Empty';
  if (type === 'date') return formatDate(value);
  return options?.find((option) => String(option.value) === value)?.label ?? value;
}

/**
 * A stale Form keeps the posted text, so this shows the stored values that saving it again would replace.
 * `fields` holds the `{ name, label, value, type?, options? }` of each Field, with its stored text as `value`.
 */
export function StoredDifferences({ fields }) {
  const refusedForm = useRefusedForm();
  if (!refusedForm?.isStale) return null;
  const entries = fields
    .filter(({ name, value }) => value !== (refusedForm.values[name] ?? ''))
    .map((field) => [field.label, html`<p class="quoted">${formatValue(field)}</p>`]);
  return html`<div class="stored-differences stack">
    ${
      entries.length > 0 &&
      html`<h3>What is saved now</h3>
        <${DetailList} details=${Object.fromEntries(entries)} />`
    }
    <p>
      ${'Saving again replaces the saved version with yours, below. Or '}<a href="?"
        >start from the saved version</a
      >.
    </p>
  </div>`;
}
