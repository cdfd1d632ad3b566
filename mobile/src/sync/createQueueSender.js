import { LIMITS } from '@porchlight/common/limits';
import { getRetryDelayMs } from './getRetryDelayMs.js';

const MAX_DIRECT_BACKLOG = 20;
const MAX_CONCURRENT_REQUESTS = 4;

/** Each failure shrinks a key's batches tenfold, until a mutation that always fails is sent alone. */
function getBatchSize(failureCount) {
  return Math.ceil(LIMITS.mutationsPerCall / 10 ** Math.min(failureCount, 2));
}

/**
 * Drains the queue through both transports. Each orderingKey is in at most one request at a time.
 * `prepareSettlement(rows)` returns the function that removes the answered rows from the queue; every other row is
 * retried without limit.
 */
export function createQueueSender({
  queue,
  transport,
  connection,
  canWriteDirectly,
  prepareSettlement,
  onSendError,
  onSealError,
}) {
  const createState = () => ({
    busyKeys: new Set(),
    failureCounts: new Map(),
    timers: new Set(),
    requestCount: 0,
    sealFailureCount: 0,
  });
  let state = createState();
  let isSealing = false;

  const getFailureCount = (orderingKey) => state.failureCounts.get(orderingKey) ?? 0;

  function scheduleRetry(failureCount, prepareRetry) {
    const { timers } = state;
    const timer = setTimeout(() => {
      timers.delete(timer);
      prepareRetry?.();
      drainQueue();
    }, getRetryDelayMs(failureCount));
    timers.add(timer);
  }

  async function sealQueue() {
    const serverTime = connection.getVerifiedServerTime();
    if (serverTime === null || isSealing) return;
    isSealing = true;
    const [{ status }] = await Promise.allSettled([queue.sealRows(serverTime)]);
    isSealing = false;
    if (status === 'fulfilled') drainQueue();
    else if (connection.isOnline()) {
      scheduleRetry(++state.sealFailureCount);
      onSealError();
    }
  }

  function selectNextRequest() {
    const pendingRows = queue.getPendingRows();
    // Sealing a row needs the edit times of the rows before it, so those stay in the queue until then.
    const unsealedKeys = new Set(pendingRows.filter(({ isSealed }) => !isSealed).map(({ orderingKey }) => orderingKey));
    const readyRows = pendingRows.filter(
      ({ orderingKey }) => !unsealedKeys.has(orderingKey) && !state.busyKeys.has(orderingKey),
    );
    if (readyRows.length === 0) return null;
    const failureCount = getFailureCount(readyRows[0].orderingKey);
    if (failureCount === 0 && pendingRows.length <= MAX_DIRECT_BACKLOG && canWriteDirectly(readyRows[0].mutation)) {
      return { rows: [readyRows[0]], isDirect: true };
    }
    const rows = readyRows.filter(({ orderingKey }) => getFailureCount(orderingKey) === failureCount);
    return { rows: rows.slice(0, getBatchSize(failureCount)), isDirect: false };
  }

  async function sendRequest({ rows, isDirect }) {
    const requestState = state;
    const orderingKeys = [...new Set(rows.map(({ orderingKey }) => orderingKey))];
    const releaseKeys = () => orderingKeys.forEach((key) => requestState.busyKeys.delete(key));
    orderingKeys.forEach((key) => requestState.busyKeys.add(key));
    requestState.requestCount += 1;
    try {
      const settleResults = prepareSettlement(rows);
      const directResult = isDirect && (await transport.writeOwnDocument(rows[0].mutation));
      if (requestState !== state) return;
      const results = directResult
        ? [directResult]
        : await transport.commitMutations(rows.map(({ mutation }) => mutation));
      // The rows have been sent again, and this response can be older than the one that settles them.
      if (requestState !== state) return;
      await settleResults(results);
      orderingKeys.forEach((key) => requestState.failureCounts.delete(key));
      releaseKeys();
    } catch (error) {
      if (requestState !== state) return;
      const failureCount = getFailureCount(orderingKeys[0]) + 1;
      orderingKeys.forEach((key) => state.failureCounts.set(key, failureCount));
      scheduleRetry(failureCount, releaseKeys);
      onSendError(error);
    }
    requestState.requestCount -= 1;
    drainQueue();
  }

  function drainQueue() {
    if (!connection.isOnline()) return;
    if (queue.getPendingRows().some(({ isSealed }) => !isSealed)) sealQueue();
    while (state.requestCount < MAX_CONCURRENT_REQUESTS) {
      const request = selectNextRequest();
      if (!request) return;
      sendRequest(request);
    }
  }

  return {
    drainQueue,

    /** Forgets backoff and requests in flight, which may hang on a lost connection. A second delivery is harmless. */
    resetRequests() {
      state.timers.forEach((timer) => clearTimeout(timer));
      state = createState();
    },
  };
}
