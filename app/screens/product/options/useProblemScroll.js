import { useEffect, useRef } from 'react';
import { spacing } from '../../../theme/metrics.js';

const SCROLL_MARGIN = 2 * spacing.xxl;

/** Returns a ref for a view, which scrolls into sight when `ownsProblem` accepts the first reported problem. */
export function useProblemScroll({ reportedProblems, scrollRef }, ownsProblem) {
  const viewRef = useRef(null);
  const isFirstProblem = reportedProblems.length > 0 && ownsProblem(reportedProblems[0]);
  useEffect(() => {
    if (!isFirstProblem) return;
    viewRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), (left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  }, [isFirstProblem, reportedProblems, scrollRef]);
  return viewRef;
}
