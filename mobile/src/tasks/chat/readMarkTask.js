import { getUnsentReadMarks, sendReadMark } from '../../store/chat/readMarks.js';
import { watchUnsentWork } from './watchUnsentWork.js';

/** Sends read marks one at a time, so those that are set during a write coalesce into the next one. */
export const readMarkTask = {
  start(session) {
    let isSending = false;

    async function sendNextMark({ spaceIds, isOnline }) {
      if (!isOnline || isSending) return;
      const [mark] = spaceIds.flatMap((spaceId) => getUnsentReadMarks(session, spaceId));
      if (!mark) return;
      isSending = true;
      try {
        await sendReadMark(session, mark);
      } finally {
        isSending = false;
      }
      watcher.runAgain();
    }

    const { reportError } = session.services.crashReporter;
    const watcher = watchUnsentWork(session, (state) => sendNextMark(state).catch(reportError));
    return watcher.stopWatching;
  },
};
