import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated has an equivalent hook, which would evaluate that library at start-up. */
export function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  return isMotionReduced;
}
