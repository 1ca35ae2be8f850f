import { createContext, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced.js';
import { spacing } from '../theme/metrics.js';

// With a longer interval, Android drops the event for the final offset.
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Holds `revealField(view)`, whose identity changes whenever the keyboard or a footer resizes the scroll view. */
export const RevealFieldContext = createContext(null);

/** A ScrollView that keeps its focused TextField in view, from the label to the error. */
export function FormScrollView({ ref, children, ...props }) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isMotionReduced = useIsMotionReduced();
  useImperativeHandle(ref, () => scrollRef.current, []);

  const revealField = useCallback(
    (view) => {
      const scrollView = scrollRef.current;
      view.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
        const minOffset = top + height + spacing.lg - viewportHeight;
        const offset = Math.min(Math.max(offsetRef.current, minOffset), top);
        if (offset !== offsetRef.current) scrollView.scrollTo({ y: offset, animated: !isMotionReduced });
      });
    },
    [isMotionReduced, viewportHeight],
  );
  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
    </ScrollView>
  );
}
