import { useEffect, useRef } from 'react';

/** Returns a ref for a view, which scrolls into sight when `ownsProblem` accepts the first reported problem. */
export function useProblemScroll({ reportedProblems, actions }, ownsProblem) {
  const viewRef = useRef(null);
  const isFirstProblem = reportedProblems.length > 0 && ownsProblem(reportedProblems[0]);
  useEffect(() => {
    if (isFirstProblem && viewRef.current) actions.scrollToView(viewRef.current);
  }, [isFirstProblem, reportedProblems, actions]);
  return viewRef;
}
