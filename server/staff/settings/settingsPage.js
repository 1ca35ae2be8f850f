import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { computeVersion } from '../../platform/http/versions.js';
import { Card } from '../components/content.js';
import { Form } from '../components/forms.js';
import { StoredDifferences } from '../components/StoredDifferences.js';
import { FormNode } from './forms/FormNode.js';
import { listStoredFields } from './forms/listStoredFields.js';
import { settingsForms } from './forms/settingsForms.js';

function FormLinks({ currentForm }) {
  const renderLink = (form) =>
    html`<a
      class="chip"
      href="/staff/settings/${form.slug}"
      aria-current=${form === currentForm ? 'page' : undefined}
    >
      ${form.title}
    </a>`;
  return html`<nav class="row" aria-label="Settings">${settingsForms.map(renderLink)}</nav>`;
}

export function renderSettingsPage({ form, storedValue, lastEdit }) {
  const storedFields = listStoredFields(form, storedValue);
  return {
    title: 'Settings',
    isTopLevel: true,
    actions: html`<a class="button tinted" href="/staff/settings/file">Download as a file</a>`,
    content: html`<${FormLinks} currentForm=${form} />
      <${Card} title=${form.title}>
        <p class="secondary">${form.description}</p>
        <${Form}
          action="/staff/settings/${form.slug}"
          version=${computeVersion(storedFields)}
          autocomplete="off"
        >
          <${StoredDifferences} fields=${storedFields} />
          <${FormNode} node=${form} name=${form.key} value=${storedValue} />
          <div class="settings-footer">
            <button>Save changes</button>
            ${lastEdit && html`<span class="secondary">${`Last changed by ${lastEdit.staffName}, ${formatDateTime(lastEdit.editedAt)}`}</span>`}
          </div>
        <//>
      <//>`,
  };
}
