/** A cursor holds the sort values of the last product on a page, so it stays valid while the catalogue changes. */
import { z } from 'zod';

const CURSOR_PATTERN = /^(?<sortKey>-?\d{1,15}):(?<sku>.+)$/s;

/** Encodes `text`, which is "sortKey:sku". */
export function encodeCursor(text) {
  return Buffer.from(text).toString('base64url');
}

export const cursorSchema = z
  .string()
  .transform((cursor) => Buffer.from(cursor, 'base64url').toString())
  .pipe(z.string().regex(CURSOR_PATTERN, 'expected the nextCursor of an earlier page'))
  .transform((text) => CURSOR_PATTERN.exec(text).groups);
