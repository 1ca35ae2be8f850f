import { readFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '../../catalogue/import/validation/limits.js';
import { commitUploadStatus } from '../../catalogue/importUploads/changeUploadStatus.js';
import { createUpload } from '../../catalogue/importUploads/createUpload.js';
import { createUploadParser } from '../../platform/http/createUploadParser.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { uploadListPage } from './uploadListPage.js';
import { uploadPage } from './uploadPage.js';

const TEMPLATE_URL = new URL('../../catalogue/import/template.csv', import.meta.url);

const templateRoute = {
  method: 'get',
  path: '/catalogue/template.csv',
  async handle(context, { response }) {
    response.attachment('catalogue-template.csv').send(await readFile(TEMPLATE_URL));
  },
};

const createUploadRoute = {
  method: 'post',
  path: '/catalogue/uploads',
  page: uploadListPage,
  bodyParser: createUploadParser({ limitBytes: MAX_FILE_BYTES }),
  async handle(context, { staff, request: { file } }) {
    if (!file)
      throw new ApiError('invalid_input', {
        issues: [{ parameter: 'file', message: 'Choose a file to upload.' }],
      });
    const id = await createUpload(context, {
      fileName: file.originalname,
      filePath: file.path,
      staffId: staff.id,
    });
    return { redirectTo: `/staff/catalogue/uploads/${id}` };
  },
};

/** The first decision on a preview stands. A later one changes nothing, and the page shows what happened. */
function createDecisionRoute(action, status) {
  return {
    method: 'post',
    path: `/catalogue/uploads/:id/${action}`,
    page: uploadPage,
    async handle(context, { staff, params: { id } }) {
      await commitUploadStatus(context, { id, expectedStatus: 'ready', status, staffId: staff.id });
      return { redirectTo: `/staff/catalogue/uploads/${id}` };
    },
  };
}

export const catalogueImportSection = {
  label: 'Catalogue',
  path: '/catalogue',
  routes: [
    uploadListPage,
    templateRoute,
    createUploadRoute,
    uploadPage,
    createDecisionRoute('apply', 'applying'),
    createDecisionRoute('discard', 'discarded'),
  ],
};
