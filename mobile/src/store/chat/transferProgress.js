import { createStore } from 'zustand/vanilla';

const storesBySession = new WeakMap();

/** A store of fractions from 0 to 1: for an upload by the id of its message, for a download by that of its file. */
export function getProgressStore(session) {
  if (!storesBySession.has(session))
    storesBySession.set(
      session,
      createStore(() => ({})),
    );
  return storesBySession.get(session);
}

/** Calls `runTransfer(onProgress)`, and publishes the byte counts that it reports until it ends. */
export async function trackProgress(session, { id, sizeBytes }, runTransfer) {
  const progressStore = getProgressStore(session);
  try {
    return await runTransfer((byteCount) =>
      progressStore.setState({ [id]: Math.min(1, byteCount / Math.max(1, sizeBytes)) }),
    );
  } finally {
    progressStore.setState(({ [id]: _fraction, ...otherFractions }) => otherFractions, true);
  }
}
