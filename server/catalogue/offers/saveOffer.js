import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { storeImage } from '../../platform/media/storeMedia.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { findOfferTarget, upsertOffer } from './queries.js';

async function resolveTarget(database, { productSku, categoryId }) {
  const target = await findOfferTarget(database, { sku: productSku, categoryId });
  if (target.productId || target.categoryId) return target;
  const issue = productSku
    ? { parameter: 'productSku', message: `No product has the SKU "${productSku}".` }
    : { parameter: 'categoryId', message: 'Choose a category from the list.' };
  throw new ApiError('invalid_input', { issues: [issue] });
}

/** Creates or updates `offer`, which names exactly one of `productSku` and `categoryId`. */
export async function saveOffer({ pool, clock }, { offer, imageBytes, staffId }) {
  const target = await resolveTarget(pool, offer);
  const imageUrl = imageBytes && (await storeImage(pool, imageBytes));
  await runInTransaction(pool, async (transaction) => {
    await upsertOffer(transaction, { ...offer, ...target, imageUrl });
    await insertStatusEvent(transaction, {
      resourceId: offer.id,
      status: 'saved',
      staffId,
      createdAt: clock.now(),
    });
  });
}
