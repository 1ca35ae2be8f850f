import { html } from 'htm/preact';
import { FILE_EXTENSIONS, MAX_FILE_BYTES, MAX_ROWS } from '../../catalogue/import/validation/limits.js';
import { formatCount } from '../../catalogue/import/reports.js';
import { Card } from '../components/content.js';
import { Field, Form } from '../components/forms.js';

const LIMIT_MEGABYTES = MAX_FILE_BYTES / 2 ** 20;
const HINT = `Excel, CSV or JSON, up to ${LIMIT_MEGABYTES} MB and ${formatCount(MAX_ROWS)} rows. You'll see what changes first.`;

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
        data-limit-megabytes=${LIMIT_MEGABYTES}
        required
      />
    <//>
    <${UploadScript} />
  <//>`;
}
