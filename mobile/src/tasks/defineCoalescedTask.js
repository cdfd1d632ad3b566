function createRunner({ delayMs, maxDelayMs, run, onError }) {
  let delayTimer;
  let maxDelayTimer = null;
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  function clearTimers() {
    clearTimeout(delayTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = null;
  }

  /** At most one run is in progress, and one more is queued. */
  function runNow() {
    clearTimers();
    if (isQueued) return lastRun;
    isQueued = true;
    lastRun = lastRun
      .then(async () => {
        isQueued = false;
        if (!isStopped) await run();
      })
      .catch(onError);
    return lastRun;
  }

  return {
    runNow,
    isRunRequested: () => maxDelayTimer !== null,
    isStopped: () => isStopped,
    waitUntilIdle: () => lastRun,
    requestRun() {
      if (isStopped) return;
      clearTimeout(delayTimer);
      delayTimer = setTimeout(runNow, delayMs);
      maxDelayTimer ??= setTimeout(runNow, maxDelayMs);
    },
    stop() {
      isStopped = true;
      clearTimers();
    },
  };
}

/**
 * Returns a session task whose work is debounced by delayMs, up to maxDelayMs, and never runs concurrently. The first
 * run is debounced too. `createWorker(session, { requestRun, isStopped })` returns `{ run, stop }`.
 */
export function defineCoalescedTask({ delayMs, maxDelayMs, createWorker, erase }) {
  const runnersBySession = new WeakMap();
  return {
    start(session) {
      const { lifecycle, crashReporter } = session.services;
      const runner = createRunner({ delayMs, maxDelayMs, run: () => worker.run(), onError: crashReporter.reportError });
      const worker = createWorker(session, runner);
      runnersBySession.set(session, runner);
      const stopListening = lifecycle.onActiveChange((isActive) => {
        if (isActive) runner.requestRun();
        // Timers do not fire while the app is suspended.
        else if (runner.isRunRequested()) runner.runNow();
      });
      runner.requestRun();
      return () => {
        stopListening();
        runner.stop();
        worker.stop();
      };
    },

    refresh: (session) => runnersBySession.get(session).runNow(),

    async erase(session) {
      await runnersBySession.get(session).waitUntilIdle();
      await erase?.(session);
    },
  };
}
