import { formatCount } from '@hobandhatch/domain/platform/wording.js';

const MEGABYTE = 2 ** 20;

/** The size limit of each kind of file. JSON repeats its field names, and a ZIP file holds images. */
export const MAX_BYTES_BY_EXTENSION = {
  '.xlsx': 100 * MEGABYTE,
  '.csv': 100 * MEGABYTE,
  '.tsv': 100 * MEGABYTE,
  '.txt': 100 * MEGABYTE,
  '.json': 250 * MEGABYTE,
  '.zip': 500 * MEGABYTE,
};
export const FILE_EXTENSIONS = Object.keys(MAX_BYTES_BY_EXTENSION);
export const MAX_ARCHIVE_ENTRIES = 50_000;
export const MAX_EXPANDED_ARCHIVE_BYTES = 1000 * MEGABYTE;
export const MAX_ARCHIVE_PATH_LENGTH = 500;

/** The limit of products, of categories and of option sets. */
export const MAX_ROWS = 200_000;
export const MAX_WORKBOOK_ROWS = 1_000_000;
export const PREVIEW_LIFETIME_HOURS = 24;
export const MAX_PRICE_PENCE = 999_999_999;

export function describeRowLimit(rowLimit) {
  return `it has more than the limit of ${formatCount(rowLimit)} rows. Split it into several files`;
}

export const formatMegabytes = (byteCount) => `${formatCount(Math.ceil(byteCount / MEGABYTE))} MB`;
