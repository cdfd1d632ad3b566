import { selectSpaces } from '../../store/spaces.js';
import { reconnectSession, waitUntilSynced } from '../../store/syncStatus.js';
import { subscribeToSource } from '../../store/views.js';
import { waitUntilOutboxDelivered } from '../chat/waitUntilOutboxDelivered.js';
import { selectBackgroundSources } from '../offlineSources.js';
import { SESSION_TASKS } from '../sessionTasks.js';

/** Leaves time to refresh within the 30 seconds or so that the system grants. */
const SYNC_TIMEOUT_MS = 18_000;

/** Uploads run concurrently with the synchronization and the refresh, so they delay no notification. */
const UPLOAD_TIMEOUT_MS = 25_000;

/**
 * The body of the one background task: drains the queue and the chat outbox, synchronizes the spaces, then refreshes
 * every session task, also while offline. Resolves to whether all of that succeeded.
 */
export async function runBackgroundSync({ waitForSession }, sessionTasks = SESSION_TASKS) {
  const session = await waitForSession();
  if (!session) return true;

  const state = session.documentStore.getState();
  const unsubscribers = selectSpaces(state)
    .flatMap(({ id }) => selectBackgroundSources(state, id))
    .map((source) => subscribeToSource(session, source));
  await reconnectSession(session);
  const outboxDelivery = waitUntilOutboxDelivered(session, { timeoutMs: UPLOAD_TIMEOUT_MS });
  const isSynced = await waitUntilSynced(session, { timeoutMs: SYNC_TIMEOUT_MS });
  if ((await waitForSession()) !== session) return true;

  const results = await Promise.allSettled(sessionTasks.map(async (task) => task.refresh?.(session)));
  unsubscribers.forEach((unsubscribe) => unsubscribe());
  const failures = results.filter(({ status }) => status === 'rejected');
  failures.forEach(({ reason }) => session.services.crashReporter.reportError(reason));
  return (await outboxDelivery) && isSynced && failures.length === 0;
}
