/** Calls `listener(error, { isFatal })` for each uncaught error. A fatal one ends the app once that has settled. */
export function observeUncaughtErrors(listener) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    listener(error, { isFatal }).finally(() => defaultHandler(error, isFatal)),
  );
}
