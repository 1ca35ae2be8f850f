import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { html } from 'htm/preact';
import {
  APP_ERROR_RETENTION_DAYS,
  listAppErrors,
  MAX_STORED_APP_ERRORS,
} from '../../platform/appErrors/queries.js';
import { Card, DetailList, Pill } from '../components/content.js';

const PLATFORM_LABELS = { ios: 'iOS', android: 'Android' };

function renderAppError({ report, occurrenceCount, firstSeenAt, lastSeenAt }) {
  const details = {
    Effect: report.isFatal && html`<${Pill} tone="danger">The app closed<//>`,
    Screen: report.screen,
    App: `${PLATFORM_LABELS[report.platform]} ${report.version}, build ${report.buildNumber}`,
    Reports: formatCount(occurrenceCount),
    'First seen': formatDateTime(firstSeenAt),
    'Last seen': formatDateTime(lastSeenAt),
  };
  const stack = html`<details>
    <summary>Stack trace</summary>
    <p class="quoted"><code>${report.stack}</code></p>
  </details>`;
  return html`<${Card} title=${report.message}
    ><${DetailList} details=${details} />${report.stack && stack}<//
  >`;
}

const listPage = {
  method: 'get',
  path: '/app-errors',
  async handle({ pool }) {
    const appErrors = await listAppErrors(pool);
    return {
      title: 'App errors',
      subtitle: `The latest ${MAX_STORED_APP_ERRORS} faults that customers’ phones have reported in the last ${APP_ERROR_RETENTION_DAYS} days. Pass them to your developer.`,
      content:
        appErrors.length > 0
          ? appErrors.map(renderAppError)
          : html`<p class="empty">No errors have been reported.</p>`,
    };
  },
};

export const appErrorSection = { label: 'App errors', path: '/app-errors', routes: [listPage] };
