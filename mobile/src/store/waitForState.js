/** Resolves to true once `isReached(state)` holds for a zustand store, or to false after timeoutMs. */
export function waitForState(store, isReached, timeoutMs) {
  if (isReached(store.getState())) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => isReached(state) && finishWaiting(true));
    function finishWaiting(wasReached) {
      clearTimeout(timer);
      unsubscribe();
      resolve(wasReached);
    }
  });
}
