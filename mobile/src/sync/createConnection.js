import { MINUTE_MS } from '@porchlight/common/limits';
import * as v from 'valibot';
import { getRetryDelayMs } from './getRetryDelayMs.js';

const STORAGE_KEY = 'connection';
const MAX_CLOCK_DRIFT_MS = 5000;

const storedStateSchema = v.object({ serverOffsetMs: v.number(), lastOnlineAt: v.nullable(v.number()) });

/**
 * Tracks whether the server answers, and its clock. The status is 'connecting' until the first probe ends, then
 * 'online' or 'offline'; a probe that times out counts as offline. Calls onChange({ hasReconnected }).
 */
export function createConnection({ transport, storage, clock, onChange, onContact, onStorageError }) {
  let status = 'connecting';
  let storedState = { serverOffsetMs: 0, lastOnlineAt: null };
  let lastReading = null;
  let activeProbe = null;
  let failureCount = 0;
  let retryTimer;

  function storeState() {
    storage.writeRows([[STORAGE_KEY, JSON.stringify(storedState)]]).catch(() => onStorageError('cache-not-stored'));
  }

  /** lastOnlineAt is the time of the last snapshot or acknowledgement. It is shown, and therefore stored, to the minute. */
  function recordContact() {
    const lastOnlineAt = clock.now();
    if (Math.floor(lastOnlineAt / MINUTE_MS) !== Math.floor(storedState.lastOnlineAt / MINUTE_MS)) {
      storedState = { ...storedState, lastOnlineAt };
      storeState();
    }
    onContact();
  }

  function setStatus(newStatus) {
    const hasReconnected = newStatus === 'online' && status !== 'online';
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
    storeState();
    setStatus('online');
  }

  function verifyConnection() {
    if (!activeProbe) probeServer({ shouldRestartListeners: status === 'offline' });
  }

  /** The monotonic clock stops while the device sleeps, so it gives only a lower bound, for a clock that is set back. */
  function estimateServerTime() {
    const lowerBound = lastReading ? lastReading.serverTime + clock.getMonotonicTime() - lastReading.monotonicTime : 0;
    return Math.round(Math.max(clock.now() + storedState.serverOffsetMs, lowerBound));
  }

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

    recordContact,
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
