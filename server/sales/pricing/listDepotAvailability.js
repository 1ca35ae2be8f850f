import { priceLines } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';
import { listDepotStock } from '../../shop/depots/queries.js';

/** Returns `[{ depotId, canCollect, changes }]`: the changes that pricing would report for collection at each depot. */
export async function listDepotAvailability({ pool }, user, { lines, replacesOrderId }) {
  const scope = { productIds: lines.map((line) => line.productId), replacesOrderId, userId: user?.id };
  const [{ products }, depots] = await Promise.all([
    getPricingData(pool, { lines }),
    listDepotStock(pool, scope),
  ]);
  // Price does not decide availability, and the lines of a quote may have no catalogue price.
  const unpricedLines = lines.map((line) => ({ ...line, unitExVatPence: null, quotedUnitExVatPence: 0 }));
  return depots.map(({ depotId, stockByProductId }) => {
    const depotProducts = products.map((product) => ({
      ...product,
      stock: stockByProductId[product.id] ?? 0,
    }));
    const { changes } = priceLines(unpricedLines, depotProducts, 'collect');
    return { depotId, canCollect: changes.length === 0, changes };
  });
}
