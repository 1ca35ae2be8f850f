import { findOfferTarget, upsertOffer } from '../../server/catalogue/offers/queries.js';
import { listOffers } from './catalogue/offers.js';

/** Creates current offers for the demo catalogue, which must be loaded first. */
export async function seedOffers({ pool, clock }) {
  for (const { sku, categoryId, ...offer } of listOffers(clock.now())) {
    await upsertOffer(pool, { ...offer, ...(await findOfferTarget(pool, { sku, categoryId })) });
  }
}
