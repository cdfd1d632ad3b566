import * as v from 'valibot';
import { getRetryDelayMs } from './getRetryDelayMs.js';

const STORAGE_KEY = 'connection';
const MAX_CLOCK_DRIFT_MS = 5000;

const storedStateSchema = v.object({ serverOffsetMs: v.number(), lastOnlineAt: v.number() });

/**
 * Tracks whether the server answers, and its clock. The status is 'connecting' until the first probe ends, then
 * 'online' or 'offline'; a probe that times out counts as offline. Calls onChange({ hasReconnected }).
 */
export function createConnection({ transport, storage, clock, onChange, onStorageError }) {
  let status = 'connecting';
  let storedState = { serverOffsetMs: 0, lastOnlineAt: null };
  let lastReading = null;
  let activeProbe = null;
  let failureCount = 0;
  let retryTimer;

  function setStatus(newStatus) {
    const hasReconnected = newStatus === 'online' && status !== 'online';
    if (newStatus === 'online' || status === 'online') {
      storedState = { ...storedState, lastOnlineAt: clock.now() };
      storage.writeRows([[STORAGE_KEY, JSON.stringify(storedState)]]).catch(() => onStorageError('cache-not-stored'));
    }
    status = newStatus;
    onChange({ hasReconnected });
  }

  function markOffline() {
    if (status === 'closed') return;
    activeProbe = null;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(verifyConnection, getRetryDelayMs(++failureCount));
    setStatus('offline');
  }

  async function probeServer({ shouldRestartListeners }) {
    if (status === 'closed') return;
    const probe = {};
    activeProbe = probe;
    clearTimeout(retryTimer);
    try {
      const serverTime = await transport.fetchServerTime();
      const reading = { serverTime, deviceTime: clock.now(), monotonicTime: clock.getMonotonicTime() };
      if (activeProbe === probe && shouldRestartListeners && lastReading) await transport.restartListeners();
      if (activeProbe !== probe) return;
      lastReading = reading;
    } catch {
      if (activeProbe === probe) markOffline();
      return;
    }
    activeProbe = null;
    failureCount = 0;
    storedState = { ...storedState, serverOffsetMs: lastReading.serverTime - lastReading.deviceTime };
    setStatus('online');
  }

  function verifyConnection() {
    if (!activeProbe) probeServer({ shouldRestartListeners: status === 'offline' });
  }

  const estimateServerTime = () => Math.round(clock.now() + storedState.serverOffsetMs);

  return {
    getStatus: () => status,
    isOnline: () => status === 'online',
    getLastOnlineAt: () => storedState.lastOnlineAt,
    estimateServerTime,

    /** The last time that the server itself reported in this run of the app, or null. */
    getFetchedServerTime: () => lastReading?.serverTime ?? null,

    /** Returns null, and starts a probe, if the device clock was changed or the device slept since the last reading. */
    getVerifiedServerTime() {
      const driftMs = clock.now() - lastReading.deviceTime - (clock.getMonotonicTime() - lastReading.monotonicTime);
      if (Math.abs(driftMs) <= MAX_CLOCK_DRIFT_MS) return estimateServerTime();
      verifyConnection();
      return null;
    },

    async loadState() {
      const [row] = await storage.readRows([STORAGE_KEY]);
      if (v.is(storedStateSchema, row)) storedState = row;
    },

    verifyConnection,
    markOffline,
    reconnect: () => probeServer({ shouldRestartListeners: true }),

    close() {
      status = 'closed';
      activeProbe = null;
      clearTimeout(retryTimer);
    },
  };
}
