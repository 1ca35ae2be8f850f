import { html } from 'htm/preact';
import { z } from 'zod';
import { formatProgress, listSummaryCounts } from '../../catalogue/import/reports.js';
import { PREVIEW_LIFETIME_HOURS } from '../../catalogue/import/validation/limits.js';
import { getPreviewState, RUNNING_STATUSES } from '../../catalogue/importUploads/changeUploadStatus.js';
import { findCatalogueUpload } from '../../catalogue/importUploads/queries.js';
import { findSummaryPage, SUMMARY_LIST_NAMES } from '../../catalogue/importUploads/summaryPages.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { computeVersion } from '../../platform/http/versions.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Card, Columns, History, Notice } from '../components/content.js';
import { Form } from '../components/forms.js';
import { TableCard } from '../components/lists.js';
import { ImportSummary } from './ImportSummary.js';
import { getEventLabel, UploadStatus } from './statuses.js';
import { UploadCard, UploadScript } from './UploadCard.js';

const PROBLEM_COLUMNS = [
  { heading: 'Where', renderCell: ({ location }) => html`<strong>${location}</strong>` },
  { heading: 'Problem', renderCell: ({ message }) => message },
];
const COUNT_COLUMNS = [
  { heading: 'In this file', renderCell: ([label]) => label },
  { heading: 'Count', isNumeric: true, renderCell: ([, count]) => count },
];
const OUTCOMES = {
  applied: { tone: 'success', text: 'The file was imported. Customers can see the changes now.' },
  refused: {
    tone: 'danger',
    text: 'Nothing was imported. Correct these problems and upload the file again.',
    canRetry: true,
  },
  failed: {
    tone: 'danger',
    text: 'The import stopped unexpectedly, and nothing was imported. Upload the file again.',
    canRetry: true,
  },
  discarded: { tone: 'info', text: 'This file was discarded, and nothing was imported.' },
};

function ProgressCard({ upload: { status, progress } }) {
  const label = progress ? formatProgress(progress) : 'Reading the file';
  return html`<${Card} title=${status === 'checking' ? 'Checking the file' : 'Importing the file'}>
    <div id="upload-progress" class="stack">
      <progress aria-label=${label} value=${progress?.completedCount} max=${progress?.totalCount} />
      <p>${label}</p>
    </div>
    <p class="secondary">You can leave this page. Customers can keep ordering.</p>
    <${UploadScript} />
  <//>`;
}

function DecisionCard({ upload }) {
  const { id } = upload;
  return html`<${Card} title="Check the preview">
    <p>
      Nothing has changed yet. The preview is kept for ${PREVIEW_LIFETIME_HOURS} hours. Goods that leave in
      the meantime are taken off its stock counts.
    </p>
    <div class="row">
      <${Form}
        action="/staff/catalogue/uploads/${id}/apply"
        version=${computeVersion(getPreviewState(upload))}
        submitLabel="Import this file"
      />
      <${Form} action="/staff/catalogue/uploads/${id}/discard" submitLabel="Discard" tone="tinted" />
    </div>
  <//>`;
}

function UploadDetails({ upload, events, selectedPage }) {
  const { status, summary, problems } = upload;
  const outcome = OUTCOMES[status] ?? {};
  const aside = html`
    ${summary && html`<${TableCard} title="Summary" columns=${COUNT_COLUMNS} rows=${listSummaryCounts(summary)} />`}
    <${Card} title="History"><${History} events=${events} getLabel=${getEventLabel} /><//>
  `;
  return html`<${Columns} aside=${aside}>
    <${Notice} tone=${outcome.tone}>${outcome.text}<//>
    ${RUNNING_STATUSES.includes(status) && html`<${ProgressCard} upload=${upload} />`}
    ${summary?.notes.map((note) => html`<${Notice} tone="warning">${note}<//>`)}
    ${status === 'ready' && html`<${DecisionCard} upload=${upload} />`}
    ${problems && html`<${TableCard} title="Problems" columns=${PROBLEM_COLUMNS} rows=${problems} />`}
    ${outcome.canRetry && html`<${UploadCard} title="Upload again" />`}
    ${summary && html`<${ImportSummary} upload=${upload} selectedPage=${selectedPage} />`}
  <//>`;
}

export const uploadPage = {
  method: 'get',
  path: '/catalogue/uploads/:id',
  query: z.object({
    list: z.enum(SUMMARY_LIST_NAMES).optional(),
    page: z.coerce.number().pipe(z.int32()).default(1),
  }),
  async handle({ pool }, { params, query }) {
    const upload = requireFound(await findCatalogueUpload(pool, params.id), params);
    const events = await listStaffEvents(pool, upload.id);
    const page = { uploadId: upload.id, listName: query.list, pageNumber: query.page };
    const items = query.list && (await findSummaryPage(pool, page));
    return {
      title: upload.fileName,
      badge: html`<${UploadStatus} status=${upload.status} />`,
      content: html`<${UploadDetails}
        upload=${upload}
        events=${events}
        selectedPage=${items && { ...page, items }}
      />`,
    };
  },
};
