import { getStockDemand, setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { calculateRestockableQty } from '@hobandhatch/domain/sales/serviceForms.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { restockUnits } from '../../catalogue/stock/reservations.js';
import { resolveCurrentGoods } from '../../orders/goods/chooseVariant.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { findDepot } from '../../shop/depots/queries.js';
import { addRestockedQty } from './queries.js';
import { runFormAction } from './runFormAction.js';

/**
 * Puts `qty` units of an accepted return, with their components, on sale at `locationId`.
 * `variantId` is required when the product has since gained variants and the line names none.
 * Returns the restocked line, or undefined for a repeat.
 */
export function restockReturn(context, { qty, locationId, variantId, ...action }) {
  return runFormAction(context, action, async (transaction, { form, state }) => {
    const restockableQty = calculateRestockableQty(form, state.restockedQty);
    if (qty > restockableQty) throw new ApiError('restock_exceeds_return', { qty, restockableQty });
    requireFound(locationId === WAREHOUSE_ID || (await findDepot(transaction, locationId)), { locationId });

    const now = context.clock.now();
    const returnedLine = setLineQuantity(form.line, qty);
    const { line, variants } = await resolveCurrentGoods(transaction, returnedLine, { variantId, now });
    if (variants.length > 0) throw new ApiError('variant_not_chosen', { sku: line.sku });
    await addRestockedQty(transaction, form.id, qty);
    await restockUnits(transaction, {
      orderId: form.orderId,
      locationId,
      quantities: getStockDemand([line]),
      now,
    });
    return line;
  });
}
