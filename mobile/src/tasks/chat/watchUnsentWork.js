/**
 * Calls `onChange({ spaceIds, isOnline })` now and after each change of the device values or the connection.
 * Returns `{ runAgain, stopWatching }`; runAgain does nothing once watching has stopped.
 */
export function watchUnsentWork({ deviceStore, syncStatusStore }, onChange) {
  let isWatching = true;
  function runAgain() {
    const isOnline = syncStatusStore.getState().connectionStatus === 'online';
    if (isWatching) onChange({ spaceIds: Object.keys(deviceStore.getState()), isOnline });
  }
  const unsubscribers = [deviceStore.subscribe(runAgain), syncStatusStore.subscribe(runAgain)];
  runAgain();
  return {
    runAgain,
    stopWatching() {
      isWatching = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
