import { beforeAll, expect } from '@jest/globals';
import { importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { setUpDirectory } from '../../../support/catalogueFiles.js';
import { createStaffClient } from '../../../support/staffClient.js';
import { buildWorkbook } from '../../../support/workbooks.js';

/** A row is a list of cells, or text with a semicolon between cells. */
export const splitRow = (row) => (Array.isArray(row) ? row : row.split(';'));

export function setUpImports(shop) {
  const directory = setUpDirectory();
  const importFile = async (content, name = 'range.csv', options = {}) =>
    importCatalogueFile(shop.context, await directory.writeFile(name, content), options);
  async function importSheets(rowsBySheet, options) {
    const sheets = Object.entries(rowsBySheet).map(([name, rows]) => [name, rows.map(splitRow)]);
    return importFile(await buildWorkbook(Object.fromEntries(sheets)), 'range.xlsx', options);
  }
  return { directory, importFile, importSheets };
}

export async function expectProblem(importResult, location, expectedCause) {
  const { problems } = await importResult.catch((error) => (error.problems ? error : Promise.reject(error)));
  expect(problems).toEqual([{ location, message: expect.stringContaining(expectedCause) }]);
}

export const NO_CHANGES = {
  changes: [],
  newCount: 0,
  changedCount: 0,
  newCategoryCount: 0,
  changedCategoryCount: 0,
  newOptionSetCount: 0,
  changedOptionSetCount: 0,
};

/** Returns a `staff` client, and the steps of the upload page. */
export function setUpUploads(shop) {
  const staff = {};
  beforeAll(async () => void Object.assign(staff, await createStaffClient(shop)));
  return {
    staff,
    /** Uploads `content`, runs its preview, and returns the path of its page. */
    async uploadFile(content, fileName = 'prices.csv') {
      const response = await staff
        .postMultipart('/staff/catalogue/uploads')
        .attach('file', Buffer.from(content), fileName)
        .expect(303);
      await shop.drainJobs();
      return response.headers.location;
    },
    async decideUpload(path, action) {
      await staff.post(`${path}/${action}`).expect(303);
      await shop.drainJobs();
    },
    readPage: async (path) => (await staff.get(path).expect(200)).text,
  };
}
