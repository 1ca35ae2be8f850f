import { useEffect, useState } from 'react';

// Android's double-tap timeout of 300 ms, and the length of the second press.
const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Returns `guardAction(action)`, which takes and returns Button props. After a press, every guarded button is
 * disabled for the length of a double tap, whose second half would reach whatever the first put in its place.
 */
export function useDoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(false);
  useEffect(() => {
    if (!isBlocking) return undefined;
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isBlocking]);

  return ({ onPress, ...action }) => ({
    ...action,
    // Unlike `isDisabled`, this leaves the button's colours alone.
    ...(isBlocking && { disabled: true }),
    onPress() {
      setIsBlocking(true);
      onPress();
    },
  });
}
