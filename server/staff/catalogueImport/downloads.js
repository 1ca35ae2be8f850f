import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { EXPORT_FORMAT_LABELS, EXPORT_FORMATS } from '../../catalogue/export/formats.js';
import { runCatalogueTask } from '../../catalogue/tasks/runCatalogueTask.js';
import { createWorkQueue } from '../../platform/runtime/createWorkQueue.js';
import { Card } from '../components/content.js';
import { Checkbox, Field } from '../components/forms.js';

const EXPORT_TASK = {
  moduleUrl: new URL('../../catalogue/export/exportCatalogue.js', import.meta.url).href,
  exportName: 'exportCatalogue',
};
const FORMAT_OPTIONS = Object.entries(EXPORT_FORMAT_LABELS).map(([value, label]) => ({ value, label }));

const runExport = createWorkQueue({ work: 'exports', concurrency: 1, maxTaskCount: 4 });

/** A download that the browser cancels is no failure. */
function sendDownload(response, filePath, fileName) {
  return new Promise((resolve, reject) => {
    response
      .attachment(fileName)
      .sendFile(filePath, { dotfiles: 'allow', acceptRanges: false }, (error) =>
        error && !response.destroyed ? reject(error) : resolve(),
      );
  });
}

export const exportRoute = {
  method: 'get',
  path: '/catalogue/export',
  query: z.object({ format: z.enum(EXPORT_FORMATS).default('xlsx'), stock: z.stringbool().default(false) }),
  async handle(context, { query: { format, stock }, response }) {
    const fileName = `catalogue-${getUkClock(context.clock.now()).date}.${format}`;
    const onFinished = (filePath) => sendDownload(response, filePath, fileName);
    await runExport(() =>
      runCatalogueTask(context, { ...EXPORT_TASK, input: { format, hasStock: stock }, onFinished }),
    );
    response.end();
  },
};

export const templateRoutes = ['xlsx', 'csv'].map((extension) => ({
  method: 'get',
  path: `/catalogue/template.${extension}`,
  async handle(context, { response }) {
    // The export's modules would slow the server's start.
    const { createCsvTemplate, createTemplate } =
      await import('../../catalogue/export/workbook/createTemplate.js');
    response
      .attachment(`catalogue-template.${extension}`)
      .send(extension === 'csv' ? createCsvTemplate() : createTemplate());
  },
}));

export function ExportCard() {
  return html`<${Card} title="Export">
    <form action="/staff${exportRoute.path}">
      <p class="secondary">Start each round of edits from a new export, so that it has everyone's changes.</p>
      <${Field} name="format" label="Format" options=${FORMAT_OPTIONS} />
      <${Checkbox} name="stock" label="Include stock, for a stock count" />
      <button class="tinted">Export the catalogue</button>
    </form>
  <//>`;
}
