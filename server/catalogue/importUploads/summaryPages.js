/** An upload's row holds the first page of each list in its summary, so that reading it costs the same for any file. */
import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { queryRow } from '../../platform/database/query.js';

export const SUMMARY_PAGE_SIZE = 200;
export const SUMMARY_LIST_NAMES = ['changes', 'newProducts', 'newCategories'];

const slicePage = (items, pageNumber) =>
  items.slice((pageNumber - 1) * SUMMARY_PAGE_SIZE, pageNumber * SUMMARY_PAGE_SIZE);

/** Returns `summary` with only the first page of each list. */
export function truncateSummary(summary) {
  const firstPages = [...SUMMARY_LIST_NAMES, 'notes'].map((listName) => [
    listName,
    slicePage(summary[listName], 1),
  ]);
  return { ...summary, ...Object.fromEntries(firstPages), hasPages: true };
}

export async function deleteSummaryPages(transaction, uploadId) {
  await queryRow(transaction, 'DELETE FROM catalogue_upload_pages WHERE upload_id = $1', [uploadId]);
}

/** Stores what `truncateSummary` leaves out. */
export async function replaceSummaryPages(transaction, uploadId, summary) {
  await deleteSummaryPages(transaction, uploadId);
  for (const listName of SUMMARY_LIST_NAMES) {
    const items = summary[listName];
    const pageNumbers = Array.from(
      { length: Math.ceil(items.length / SUMMARY_PAGE_SIZE) - 1 },
      (_, index) => index + 2,
    );
    const insertPage = (pageNumber) =>
      queryRow(
        transaction,
        'INSERT INTO catalogue_upload_pages (upload_id, list_name, page_number, items) VALUES ($1, $2, $3, $4)',
        [uploadId, listName, pageNumber, JSON.stringify(slicePage(items, pageNumber))],
      );
    await awaitPipeline(pageNumbers.map(insertPage));
  }
}

export async function findSummaryPage(database, { uploadId, listName, pageNumber }) {
  const row = await queryRow(
    database,
    'SELECT items FROM catalogue_upload_pages WHERE (upload_id, list_name, page_number) = ($1, $2, $3)',
    [uploadId, listName, pageNumber],
  );
  return row?.items;
}
