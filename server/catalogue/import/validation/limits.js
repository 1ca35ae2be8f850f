export const FILE_EXTENSIONS = ['.xlsx', '.csv', '.tsv', '.txt', '.json'];
export const MAX_FILE_BYTES = 100 * 2 ** 20;
export const MAX_ROWS = 200_000;
export const PREVIEW_LIFETIME_HOURS = 24;
export const MAX_PRICE_PENCE = 999_999_999;

export const TOO_MANY_ROWS_MESSAGE = `it has more than the limit of ${MAX_ROWS.toLocaleString('en-GB')} rows. Split it into several files`;
