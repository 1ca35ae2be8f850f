import { listCollectionChanges } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { getAvailabilityData } from './queries.js';

/** Returns `[{ depotId, canCollect, changes }]`: the changes that pricing would report for collection at each depot. */
export async function listDepotAvailability({ pool, clock }, user, { lines, replacesOrderId }) {
  const { products, depotIds, stockLevels } = await getAvailabilityData(
    pool,
    { lines, now: clock.now() },
    { replacesOrderId, userId: user?.id },
  );
  return listCollectionChanges(lines, products, { depotIds, stockLevels }).map(({ depotId, changes }) => ({
    depotId,
    canCollect: changes.length === 0,
    changes,
  }));
}
