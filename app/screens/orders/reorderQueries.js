import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { getLineItemId } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { useBasketPriceQuery } from '../../purchase/checkoutQueries.js';

/** Returns the units of an order's line that were kept. A line that was removed whole offers what was ordered. */
export function getReorderQuantity({ qty, remainingQty }) {
  return remainingQty || qty;
}

/** The variant's id finds the same goods after a change to its family. */
function buildRequestLine(orderedLine, qty) {
  const { selections, unitExVatPence, configurationId } = orderedLine;
  return { productId: getLineItemId(orderedLine), qty, selections, unitExVatPence, configurationId };
}

/** Prices every line of `order` today. */
export function useReorderPriceQuery(order) {
  const lines = order.lines.map((line) => buildRequestLine(line, getReorderQuantity(line)));
  return useBasketPriceQuery({ lines }, { enabled: true });
}

/**
 * Checks the stock of `selectedItems` together, where `order` came from. For a whole delivery order, it shares the
 * request of `useReorderPriceQuery`. Returns a Map from line key to `{ stockChanges, backorderDays }`.
 */
export function useReorderAvailability({ depotId }, selectedItems) {
  const basket = {
    lines: selectedItems.map(({ orderedLine, line }) => buildRequestLine(orderedLine, line.qty)),
    ...(depotId && { fulfilment: 'collect', depotId }),
  };
  const { lines = [], changes } =
    useBasketPriceQuery(basket, { enabled: selectedItems.length > 0 }).data ?? {};
  return new Map(
    lines.map((line, index) => {
      const stockChanges = changes.filter(({ lineIndex, kind }) => lineIndex === index && kind === 'stock');
      return [getLineKey(line), { stockChanges, backorderDays: line.backorderDays }];
    }),
  );
}
