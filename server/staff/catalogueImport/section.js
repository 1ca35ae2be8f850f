import { extname } from 'node:path';
import { MAX_BYTES_BY_EXTENSION } from '../../catalogue/import/validation/limits.js';
import { decideUpload } from '../../catalogue/importUploads/changeUploadStatus.js';
import { createUpload } from '../../catalogue/importUploads/createUpload.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { createUploadParser } from '../../platform/http/createUploadParser.js';
import { exportRoute, templateRoutes } from './downloads.js';
import { uploadListPage } from './uploadListPage.js';
import { uploadPage } from './uploadPage.js';

const createUploadRoute = {
  method: 'post',
  path: '/catalogue/uploads',
  page: uploadListPage,
  bodyParser: createUploadParser({ limitBytes: Math.max(...Object.values(MAX_BYTES_BY_EXTENSION)) }),
  async handle(context, { staff, request: { file } }) {
    if (!file)
      throw new ApiError('invalid_input', {
        issues: [{ parameter: 'file', message: 'Choose a file to upload.' }],
      });
    const limitBytes = MAX_BYTES_BY_EXTENSION[extname(file.originalname).toLowerCase()];
    if (file.size > limitBytes) throw new ApiError('request_too_large', { limitBytes });
    const id = await createUpload(context, {
      fileName: file.originalname,
      filePath: file.path,
      staffId: staff.id,
    });
    return { redirectTo: `/staff/catalogue/uploads/${id}` };
  },
};

function createDecisionRoute(action, status) {
  return {
    method: 'post',
    path: `/catalogue/uploads/:id/${action}`,
    page: uploadPage,
    async handle(context, { staff, params: { id }, expectedVersion }) {
      await decideUpload(context, { id, status, staffId: staff.id, expectedVersion });
      return { redirectTo: `/staff/catalogue/uploads/${id}` };
    },
  };
}

export const catalogueImportSection = {
  label: 'Catalogue',
  path: '/catalogue',
  routes: [
    uploadListPage,
    ...templateRoutes,
    exportRoute,
    createUploadRoute,
    uploadPage,
    createDecisionRoute('apply', 'applying'),
    createDecisionRoute('discard', 'discarded'),
  ],
};
