const COUNTED_FIELDS = ['terms', 'titleTerms', 'kindTerms'];

/** Adds up what inserted and deleted entries change in other tables, which is cheaper than reading them back. */
export function createEntryTally() {
  const countsByWord = new Map();
  const categorySetIds = new Set();
  let entryCount = 0;

  const getCounts = (word) => countsByWord.get(word) ?? countsByWord.set(word, [0, 0, 0]).get(word);

  /** Numbers and codes are not counted. */
  function addTerms(terms, fieldIndex, change) {
    for (const term of terms) {
      const counts = countsByWord.get(term) ?? (/\d/.test(term) ? undefined : getCounts(term));
      if (counts) counts[fieldIndex] += change;
    }
  }

  return {
    /** `change` is 1 for a new entry and -1 for a deleted one. */
    addEntry(entry, change) {
      entryCount += 1;
      categorySetIds.add(entry.categorySetId);
      for (const word of ['*', `#${entry.categoryId}`]) getCounts(word)[0] += change;
      COUNTED_FIELDS.forEach((field, fieldIndex) => addTerms(entry[field], fieldIndex, change));
    },
    /** Adds the result of another tally's `getTotals`. */
    addTotals(totals) {
      entryCount += totals.entryCount;
      for (const id of totals.categorySetIds) categorySetIds.add(id);
      for (const { word, counts } of totals.wordChanges) {
        const sums = getCounts(word);
        counts.forEach((change, fieldIndex) => (sums[fieldIndex] += change));
      }
    },
    /** `wordChanges` has `{ word, counts }` for each row of search_words that changes. */
    getTotals: () => ({
      entryCount,
      categorySetIds: [...categorySetIds],
      wordChanges: Array.from(countsByWord, ([word, counts]) => ({ word, counts })).filter(({ counts }) =>
        counts.some(Boolean),
      ),
    }),
  };
}
