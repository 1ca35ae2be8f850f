import { getSettings } from '../settings/queries.js';
import {
  listProductTexts,
  lockListings,
  optimizeSearchIndexes,
  refreshVocabulary,
  upsertListings,
} from './searchIndexQueries.js';
import { buildBarcodeTerm, compactCode, createSynonymLookup, splitWords } from './searchTerms.js';

const BATCH_SIZE = 2000;

function buildSearchEntry({ id, sku, partNumber, title, brand, barcodes }, listSynonyms) {
  const titleWords = splitWords(title);
  return {
    id,
    titleWordCount: titleWords.length,
    codes: ` ${[sku, partNumber].filter(Boolean).map(compactCode).join(' ')} `,
    terms: [
      ...titleWords,
      ...listSynonyms(titleWords),
      ...splitWords(brand ?? ''),
      ...barcodes.map(buildBarcodeTerm),
    ],
  };
}

/**
 * Updates the listings of `skus`, or of every product without `skus`, as a change of synonyms requires.
 * Call it after the last stock write of `transaction`: an order that sells out locks stock and then the listing.
 */
export async function refreshSearchIndex(transaction, skus) {
  const { searchSynonyms } = await getSettings(transaction, ['searchSynonyms']);
  const listSynonyms = createSynonymLookup(searchSynonyms);
  const products = await listProductTexts(transaction, skus);
  await lockListings(transaction);
  for (let offset = 0; offset < products.length; offset += BATCH_SIZE) {
    const batch = products.slice(offset, offset + BATCH_SIZE);
    await upsertListings(
      transaction,
      batch.map((product) => buildSearchEntry(product, listSynonyms)),
    );
  }
  await refreshVocabulary(transaction);
  await optimizeSearchIndexes(transaction, { shouldAnalyze: products.length >= BATCH_SIZE });
}
