import { getSelectionsKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useState } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';

/**
 * While `isGuarded`, asks before the screen closes with `selections` or a `qty` that changed since it opened
 * or since `markSaved()`. `leaveScreen(navigate)` calls `navigate` without asking.
 */
export function useUnsavedInput({ selections, qty, isGuarded }) {
  const inputKey = `${qty}${getSelectionsKey(selections)}`;
  const [savedKey, setSavedKey] = useState(inputKey);
  const leaveScreen = useDiscardGuard(isGuarded && inputKey !== savedKey);
  return { leaveScreen, markSaved: () => setSavedKey(inputKey) };
}
