/** Adds up the changes to search_words, which is cheaper here than by reading the entries back. */

const COUNTED_FIELDS = ['terms', 'titleTerms', 'kindTerms'];

export function createWordCounter() {
  const countsByWord = new Map();

  function addWord(word, fieldIndex, change) {
    const counts = countsByWord.get(word) ?? countsByWord.set(word, [0, 0, 0]).get(word);
    counts[fieldIndex] += change;
  }

  return {
    /** `change` is 1 for a new entry and -1 for a deleted one. Numbers and codes are not counted. */
    addEntry(entry, change) {
      addWord('*', 0, change);
      addWord(`#${entry.categoryId}`, 0, change);
      for (const [fieldIndex, field] of COUNTED_FIELDS.entries()) {
        for (const term of entry[field]) if (!/\d/.test(term)) addWord(term, fieldIndex, change);
      }
    },
    /** Lists `{ word, counts }` for the words whose counts changed. */
    listChanges: () =>
      Array.from(countsByWord, ([word, counts]) => ({ word, counts })).filter(({ counts }) =>
        counts.some(Boolean),
      ),
  };
}
