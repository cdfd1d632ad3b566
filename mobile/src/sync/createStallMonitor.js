const FIRST_TIMEOUT_MS = 5000;

/** The third timeout ends after 35 s. */
const STALLED_TIMEOUT_COUNT = 3;

/**
 * Detects a connection that hangs, for which neither the SDK nor the OS reports an error. While an answer is awaited,
 * it calls onTimeout() after 5 s without contact, and again after intervals that double. An idle device sets no timer.
 */
export function createStallMonitor({ onTimeout }) {
  let timer = null;
  let timeoutCount = 0;

  function startTimer() {
    timer = setTimeout(
      () => {
        timeoutCount += 1;
        startTimer();
        onTimeout();
      },
      FIRST_TIMEOUT_MS * 2 ** timeoutCount,
    );
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
    timeoutCount = 0;
  }

  return {
    isStalled: () => timeoutCount >= STALLED_TIMEOUT_COUNT,

    setAwaitingAnswer(isAwaitingAnswer) {
      if (!isAwaitingAnswer) stopTimer();
      else if (timer === null) startTimer();
    },

    recordContact() {
      if (timer === null) return;
      stopTimer();
      startTimer();
    },
  };
}
