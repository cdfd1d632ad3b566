import { createSerialRunner } from '../../sync/createSerialRunner.js';

/**
 * Returns `setMode(mode)`, which starts and stops the system's updates: 'off', 'foreground' or 'background'.
 * Background updates outlive the process, so initialMode is 'unknown' if an earlier one may have started them.
 */
export function createReadingSource(location, { initialMode, getNotice, onReading }) {
  const runInOrder = createSerialRunner();
  let currentMode = initialMode;
  let stopWatching = null;

  async function applyMode(mode) {
    if (mode === currentMode) return;
    currentMode = 'unknown';
    stopWatching?.();
    stopWatching = null;
    if (mode === 'background') await location.startBackgroundUpdates(getNotice());
    else await location.stopBackgroundUpdates();
    if (mode === 'foreground') stopWatching = await location.watchReadings(onReading);
    currentMode = mode;
  }

  return (mode) => runInOrder(() => applyMode(mode));
}
