import { getSelectionsKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useState } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { getSource, useCheckoutStore } from '../../../stores/checkoutStore.js';

const getInputKey = ({ selections, qty }) => `${qty}${getSelectionsKey(selections)}`;

/** Calls `onOrdered`, a state update of the caller, when an order ends the Buy now of `productId`. */
function useBuyNowResult(productId, onOrdered) {
  const isUnderWay = useCheckoutStore(({ choices }) => getSource({ productId }).sourceId in choices);
  const [wasUnderWay, setWasUnderWay] = useState(isUnderWay);
  if (isUnderWay === wasUnderWay) return;
  setWasUnderWay(isUnderWay);
  if (!isUnderWay) onOrdered();
}

/**
 * Asks before the screen closes with an `input`, a `{ selections, qty }`, that is neither `initialInput` nor saved.
 * It asks about a changed `preset`, typed text, and any input after `markSaveAttempt()`; never when `isDraftSaved`.
 * Call `markSaved()` only once a save has succeeded. `leaveScreen(navigate)` calls `navigate` without asking.
 */
export function useUnsavedInput({ productId, input, initialInput, preset, isDraftSaved }) {
  const inputKey = getInputKey(input);
  const [savedKey = getInputKey(initialInput), setSavedKey] = useState();
  const [hasSaveAttempt, setHasSaveAttempt] = useState(false);
  const hasTypedText = input.selections.some(({ value }) => value !== undefined);
  const isGuarded = !isDraftSaved && (Boolean(preset) || hasTypedText || hasSaveAttempt);
  const leaveScreen = useDiscardGuard(isGuarded && inputKey !== savedKey);

  const markSaved = () => {
    setHasSaveAttempt(false);
    // Saving an edited line elsewhere leaves the old one in the basket.
    if (!preset?.lineKey) setSavedKey(inputKey);
  };
  useBuyNowResult(productId, markSaved);
  return { leaveScreen, markSaved, markSaveAttempt: () => setHasSaveAttempt(true) };
}
