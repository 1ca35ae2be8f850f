import { z } from 'zod';
import { idSchema } from './schemas.js';

/** The query of a list whose cursor is the id of the last item on the previous page. */
export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(50),
  cursor: idSchema.optional(),
});

/** Builds `{ items, nextCursor }` from `rows`, which were fetched with a limit of `limit + 1`. */
export function buildPage(rows, limit) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : undefined };
}
