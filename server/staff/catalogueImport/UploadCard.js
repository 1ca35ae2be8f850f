import { html } from 'htm/preact';
import {
  FILE_EXTENSIONS,
  formatMegabytes,
  MAX_BYTES_BY_EXTENSION,
} from '../../catalogue/import/validation/limits.js';
import { Card } from '../components/content.js';
import { Field, Form } from '../components/forms.js';

const formatLimit = (extension) => `up to ${formatMegabytes(MAX_BYTES_BY_EXTENSION[extension])}`;
const HINT = `Excel or CSV ${formatLimit('.xlsx')}, JSON ${formatLimit('.json')}, or a ZIP of one with its images and documents, ${formatLimit('.zip')}. You'll see what changes first.`;

export function UploadScript() {
  return html`<script type="module" src="/assets/catalogue-upload.js"></script>`;
}

export function UploadCard({ title }) {
  return html`<${Card} title=${title}>
    <${Form} action="/staff/catalogue/uploads" submitLabel="Upload and preview" isMultipart>
      <${Field}
        name="file"
        label="Catalogue file"
        type="file"
        accept=${FILE_EXTENSIONS.join()}
        hint=${HINT}
        data-byte-limits=${JSON.stringify(MAX_BYTES_BY_EXTENSION)}
        required
      />
    <//>
    <${UploadScript} />
  <//>`;
}
