/** Wraps `onProgress` so that it runs when a stage starts, and then at most once per `intervalMs`. */
export function throttleProgress(onProgress, intervalMs) {
  let lastReport;
  return (progress) => {
    const time = performance.now();
    if (progress.stage === lastReport?.stage && time - lastReport.time < intervalMs) return undefined;
    lastReport = { stage: progress.stage, time };
    return onProgress(progress);
  };
}
