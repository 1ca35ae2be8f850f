export const BATCH_SIZE = 1000;

/** Calls `processBatch(batch, startIndex)` for each slice of `items` in turn. */
export async function processInBatches(items, processBatch) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
