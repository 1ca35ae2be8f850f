export function observeUncaughtErrors(listener) {
  addEventListener('error', ({ error }) => listener(error, { isFatal: false }));
}
