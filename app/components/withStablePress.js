import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/** Returns `Component` memoized on every prop but `onPress`. A press calls the `onPress` of the latest render. */
export function withStablePress(Component) {
  const MemoizedComponent = memo(Component);
  return function StablePress({ onPress, ...props }) {
    const onPressRef = useRef(onPress);
    useLayoutEffect(() => {
      onPressRef.current = onPress;
    });
    const handlePress = useCallback(() => onPressRef.current(), []);
    return <MemoizedComponent {...props} onPress={handlePress} />;
  };
}
