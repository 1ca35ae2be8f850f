export const BATCH_SIZE = 1000;

/** Calls `processBatch(batch, startIndex)` for each slice of `items` in turn. */
export async function processInBatches(items, processBatch) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}

/** Calls `writeBatch(prepareBatch(batch), startIndex)` for each slice, and prepares the next during the write. */
export async function writeInBatches(items, prepareBatch, writeBatch) {
  let previousWrite;
  await processInBatches(items, async (batch, startIndex) => {
    const preparedBatch = prepareBatch(batch);
    await previousWrite;
    previousWrite = writeBatch(preparedBatch, startIndex);
  });
  await previousWrite;
}
