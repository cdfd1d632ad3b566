import { deliverOutboxEntry } from '../../store/chat/deliverOutboxEntry.js';
import { getOutbox } from '../../store/chat/outbox.js';
import { watchUnsentWork } from './watchUnsentWork.js';

const isFirstOfThread = (entry, _index, entries) =>
  entry === entries.find(({ threadId }) => threadId === entry.threadId);

/** Delivers the outbox in order within each thread. A slow upload delays no other thread. */
export const outboxTask = {
  start(session) {
    const controllersById = new Map();

    function startDelivery(entry) {
      const controller = new AbortController();
      controllersById.set(entry.id, controller);
      deliverOutboxEntry(session, entry, controller.signal).then(() => {
        controllersById.delete(entry.id);
        watcher.runAgain();
      }, session.services.crashReporter.reportError);
    }

    const watcher = watchUnsentWork(session, ({ spaceIds, isOnline }) => {
      const firstEntries = spaceIds.flatMap((spaceId) => getOutbox(session, spaceId).filter(isFirstOfThread));
      for (const [entryId, controller] of controllersById) {
        if (!firstEntries.some(({ id }) => id === entryId)) controller.abort();
      }
      for (const entry of firstEntries) {
        if (!controllersById.has(entry.id) && (isOnline || entry.files.length === 0)) startDelivery(entry);
      }
    });

    return () => {
      watcher.stopWatching();
      controllersById.forEach((controller) => controller.abort());
    };
  },
};
