import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const RETRY_DELAYS_MS = [1000, 3000, 10_000, 30_000];
const NO_FAILURES = { failedSources: [], retryCount: 0 };

/**
 * Tracks the failures of one image, whose addresses are `allSources`. The returned `sources` are those to try now.
 * Failed ones come back after each of RETRY_DELAYS_MS and on reconnection. `handlers` are props for the Image.
 */
export function useImageRetry(allSources) {
  const [bestSource] = allSources;
  const [state, setState] = useState(NO_FAILURES);
  // A list recycles its rows, so the state may belong to another image.
  const { failedSources, retryCount } = state.bestSource === bestSource ? state : NO_FAILURES;
  const hasFailed = failedSources.length > 0;

  useEffect(() => {
    if (!hasFailed) return undefined;
    const retrySources = (count) => setState({ bestSource, failedSources: [], retryCount: count });
    const delayMs = RETRY_DELAYS_MS[retryCount];
    const timeout =
      delayMs && setTimeout(() => onlineManager.isOnline() && retrySources(retryCount + 1), delayMs);
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && retrySources(1));
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [bestSource, hasFailed, retryCount]);

  const sources = allSources.filter((source) => !failedSources.includes(source));
  const handlers = {
    onError: () => setState({ bestSource, retryCount, failedSources: [...failedSources, sources[0]] }),
    onLoad: retryCount > 0 && !hasFailed ? () => setState(NO_FAILURES) : undefined,
  };
  return { sources, isRetrying: retryCount > 0 && !hasFailed, handlers };
}
