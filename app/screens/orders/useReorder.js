import { sumQuantitiesByProduct } from '@hobandhatch/domain/basketPricing.js';
import { summariseLines } from '@hobandhatch/domain/lineSummary.js';
import { useState } from 'react';
import { navigateToTab } from '../../navigation/rootNavigation.js';
import { addBasketLine, useBasketLines } from '../../stores/basketStore.js';
import { showPrompt } from '../../stores/feedbackStore.js';
import { useEditOptions } from '../product/useEditOptions.js';

function confirmOmission(items) {
  return showPrompt({
    icon: 'warning-outline',
    tone: 'warning',
    title: items.length === 1 ? 'Leave one item out?' : `Leave ${items.length} items out?`,
    message: `We can't add ${summariseLines(items.map((item) => item.line))} as ordered before.`,
    confirmLabel: 'Add the rest',
    cancelLabel: 'Go back',
  });
}

/**
 * Pairs each line of `order` with its line in `pricedBasket`, and holds what the customer decides about it.
 * An item without a price today is never added as it was. It `isReplaced` once they have chosen its options again.
 */
export function useReorder(order, pricedBasket) {
  const editOptions = useEditOptions();
  const basketQuantities = sumQuantitiesByProduct(useBasketLines());
  const [editsByLineId, setEditsByLineId] = useState({});

  const items = order.lines.map((orderedLine, index) => {
    const { lineId, productId } = orderedLine;
    const { qty = orderedLine.qty, isSelected = true, basketQtyBeforeEdit } = editsByLineId[lineId] ?? {};
    const line = { ...pricedBasket.lines[index], qty };
    const isAvailable = line.unitExVatPence !== null;
    const basketQty = basketQuantities.get(productId) ?? 0;
    const updateItem = (edit) =>
      setEditsByLineId((edits) => ({ ...edits, [lineId]: { ...edits[lineId], ...edit } }));
    return {
      lineId,
      line: isAvailable ? line : { ...orderedLine, unitExVatPence: null },
      // Stock depends on the fulfilment, so the basket reports it.
      change: pricedBasket.changes.find(({ lineIndex, kind }) => lineIndex === index && kind !== 'stock'),
      isAvailable,
      isSelected: isAvailable && isSelected,
      isReplaced: basketQty > basketQtyBeforeEdit,
      updateItem,
      chooseOptions() {
        updateItem({ basketQtyBeforeEdit: basketQty });
        editOptions(orderedLine);
      },
    };
  });
  const selectedItems = items.filter((item) => item.isSelected);

  async function addSelectedItems() {
    const omittedItems = items.filter((item) => !item.isAvailable && !item.isReplaced);
    if (omittedItems.length > 0 && !(await confirmOmission(omittedItems))) return;
    for (const { line, updateItem } of selectedItems) {
      if (!addBasketLine(line)) return;
      // If a later line exceeds a basket limit, another try must not add this one again.
      updateItem({ isSelected: false });
    }
    navigateToTab('Basket');
  }
  return { items, selectedLines: selectedItems.map((item) => item.line), addSelectedItems };
}
