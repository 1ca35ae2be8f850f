import { hash } from 'node:crypto';
import { awaitPipeline } from '../../../platform/database/awaitPipeline.js';
import { deleteEntries, mapDescriptions } from './entryQueries.js';
import { buildListing } from './listings/buildListing.js';
import { deleteListings, upsertListings } from './listings/listingQueries.js';

function describeEntry({ searchTexts, categoryIds, newDescription, storedTextHash }, listing) {
  const { product_id: id, category_set_id: categorySetId, default_rank: defaultRank } = listing;
  const textsJson = JSON.stringify(Object.assign(searchTexts, { categoryIds, categorySetId, defaultRank }));
  return { id, textsJson, textHash: hash('md5', textsJson), storedTextHash, description: newDescription };
}

/** Returns the indexer of `runIndexer`. Its functions take one batch, and send their first statements at once. */
export function createIndexer(transaction, { sink, tally, isRebuild }) {
  const isOutdated = ({ textHash, storedTextHash, description }) =>
    isRebuild || textHash !== storedTextHash || description !== undefined;

  async function removeEntries(productIds) {
    if (productIds.length === 0) return;
    for (const entry of await deleteEntries(transaction, productIds)) tally.addEntry(entry, -1);
  }

  async function addEntries(sources) {
    const unreadIds = sources.filter(({ description }) => description === undefined).map(({ id }) => id);
    const descriptionsById = await mapDescriptions(transaction, unreadIds);
    for (const source of sources) source.description ??= descriptionsById.get(source.id);
    if (sources.length > 0) await sink.addBatch(sources);
  }

  return {
    /** Takes the `indexInput` of each product, from `deriveListedProduct`. */
    async indexProducts(inputs) {
      const listings = inputs.map(buildListing);
      const sources = inputs.map((input, index) => describeEntry(input, listings[index])).filter(isOutdated);
      return awaitPipeline([
        upsertListings(transaction, listings),
        removeEntries(sources.filter(({ storedTextHash }) => storedTextHash).map(({ id }) => id)),
        addEntries(sources),
      ]);
    },
    removeProducts: (productIds) =>
      awaitPipeline([deleteListings(transaction, productIds), removeEntries(productIds)]),
  };
}
