import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { sumQuantitiesByProduct } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useEditOptions } from '../../hooks/useEditOptions.js';
import { buildReorderChoice } from '../../purchase/orderChoice.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { addBasketLine, useBasketStore } from '../../stores/basketStore.js';
import { BASKET_SOURCE_ID, updateCheckoutChoice } from '../../stores/checkoutStore.js';
import { showPrompt } from '../../stores/feedbackStore.js';
import { getReorderQuantity, useReorderAvailability } from './reorderQueries.js';

function confirmOmission(items) {
  return showPrompt({
    icon: 'warning-outline',
    tone: 'warning',
    title: items.length === 1 ? 'Leave one item out?' : `Leave ${items.length} items out?`,
    message: `We can't add ${summarizeLines(items.map((item) => item.line))} as ordered before.`,
    confirmLabel: 'Add the rest',
    cancelLabel: 'Go back',
  });
}

function getBasketQuantity(productId) {
  return sumQuantitiesByProduct(useBasketStore.getState().lines).get(productId) ?? 0;
}

/** `chooseOptions(line)` opens the line's options. It counts as replaced if the customer adds it before returning. */
function useLineReplacement(onReplaced) {
  const editOptions = useEditOptions();
  const [replacedLineIds, setReplacedLineIds] = useState([]);
  const openedLineRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const openedLine = openedLineRef.current;
      openedLineRef.current = null;
      if (openedLine && getBasketQuantity(openedLine.productId) > openedLine.basketQty) {
        setReplacedLineIds((lineIds) => [...lineIds, openedLine.lineId]);
        onReplaced();
      }
    }, [onReplaced]),
  );
  const chooseOptions = (line) => {
    openedLineRef.current = { ...line, basketQty: getBasketQuantity(line.productId) };
    editOptions(line);
  };
  return { replacedLineIds, chooseOptions };
}

function buildItem(orderedLine, { pricedBasket, index, edit = {} }) {
  const { qty = getReorderQuantity(orderedLine), isSelected = orderedLine.remainingQty !== 0 } = edit;
  const { requestedLineKey, ...pricedLine } = pricedBasket.lines[index];
  const isAvailable = pricedLine.unitExVatPence !== null;
  return {
    orderedLine,
    line: setLineQuantity(isAvailable ? pricedLine : { ...orderedLine, unitExVatPence: null }, qty),
    // Stock depends on the fulfilment, and on the other lines that are selected.
    change: pricedBasket.changes.find(({ lineIndex, kind }) => lineIndex === index && kind !== 'stock'),
    isAvailable,
    isSelected: isAvailable && isSelected,
  };
}

/**
 * Pairs each line of `order` with its line in `pricedBasket`, and holds what the customer decides about it.
 * An item without a price today is never added as it was.
 */
export function useReorder(order, pricedBasket) {
  const [editsByLineId, setEditsByLineId] = useState({});
  const restoreOrderChoice = useCallback(
    () => updateCheckoutChoice(BASKET_SOURCE_ID, buildReorderChoice(order)),
    [order],
  );
  const { replacedLineIds, chooseOptions } = useLineReplacement(restoreOrderChoice);

  const items = order.lines.map((orderedLine, index) => {
    const { lineId } = orderedLine;
    return {
      ...buildItem(orderedLine, { pricedBasket, index, edit: editsByLineId[lineId] }),
      isReplaced: replacedLineIds.includes(lineId),
      updateItem: (edit) =>
        setEditsByLineId((edits) => ({ ...edits, [lineId]: { ...edits[lineId], ...edit } })),
      chooseOptions: () => chooseOptions({ ...pricedBasket.lines[index], lineId }),
    };
  });
  const selectedItems = items.filter((item) => item.isSelected);
  const availabilityByLineKey = useReorderAvailability(order, selectedItems);
  const getAvailability = ({ line, isSelected }) =>
    isSelected ? availabilityByLineKey.get(getLineKey(line)) : undefined;

  async function addSelectedItems() {
    const omittedItems = items.filter((item) => !item.isAvailable && !item.isReplaced);
    if (omittedItems.length > 0 && !(await confirmOmission(omittedItems))) return;
    restoreOrderChoice();
    for (const { line, updateItem } of selectedItems) {
      if (!addBasketLine(line)) return;
      // If a later line exceeds a basket limit, another try must not add this one again.
      updateItem({ isSelected: false });
    }
    navigateToTab('Basket');
  }
  return { items, selectedLines: selectedItems.map((item) => item.line), getAvailability, addSelectedItems };
}
