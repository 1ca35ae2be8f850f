/**
 * Resolves to the results of `operations`, promises that were started in this order on one transaction. Their first
 * statements share a round trip, and PostgreSQL runs them in order, each with its own snapshot.
 * Unlike `Promise.all`, it rejects with the error of the earliest operation, and only once all have ended, so that
 * none can send a statement after the rollback.
 */
export async function awaitPipeline(operations) {
  const outcomes = await Promise.allSettled(operations);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.map(({ value }) => value);
}
