import { serializeEntry } from './entryQueries.js';
import { createEntryTally } from './entryTally.js';
import { createSearchEntryBuilder } from './terms/searchEntries.js';

/**
 * Returns `buildBatch(sources)`, which turns `{ id, textHash, textsJson, description }` items into `entriesJson` and the totals of their
 * tally. Texts and entries stay JSON, which passes between threads faster than objects do.
 */
export function createBatchBuilder(vocabulary) {
  const buildSearchEntry = createSearchEntryBuilder(vocabulary);
  return function buildBatch(sources) {
    const tally = createEntryTally();
    const entryJsons = sources.map(({ id, textHash, textsJson, description }) => {
      const entry = buildSearchEntry(Object.assign(JSON.parse(textsJson), { id, textHash, description }));
      tally.addEntry(entry, 1);
      return serializeEntry(entry);
    });
    return { ...tally.getTotals(), entriesJson: `[${entryJsons}]` };
  };
}
