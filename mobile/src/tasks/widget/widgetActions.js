import { getLocalDate } from '@porchlight/common/time';
import { dequal } from 'dequal';
import { setChoreDone } from '../../store/chores.js';
import { AppError } from '../../store/errors.js';
import { setRoutineStep } from '../../store/routines.js';
import { selectSpace, selectSpaceAccess } from '../../store/spaces.js';
import { reconnectSession, selectSyncPhase, waitUntilSynced } from '../../store/syncStatus.js';
import { loadView } from '../../store/views.js';
import { buildSignedOutModel, buildWidgetModel, selectWidgetSources } from './widgetModel.js';

/** Android ends a widget's headless task after 30 seconds. */
const SYNC_TIMEOUT_MS = 15_000;

export function omitActions(actions, omittedActions) {
  return actions.filter((action) => !omittedActions.some((omittedAction) => dequal(omittedAction, action)));
}

export function loadWidgetSources(session) {
  return Promise.all(selectWidgetSources(session.documentStore.getState()).map((source) => loadView(session, source)));
}

/**
 * Queues the `action` of a tapped row, which has `tappedAt` on the device's clock if it is not from just now.
 * Resolves to false if it must be retried, because the space is not cached yet or the tick could not be stored.
 * A repeated action changes nothing.
 */
export async function applyWidgetAction(session, action) {
  const now = session.services.clock.now();
  const { kind, userId, spaceId, tappedAt = now } = action;
  const state = session.documentStore.getState();
  const spaceAccess = selectSpaceAccess(state, spaceId);
  if (userId !== session.userId || spaceAccess === 'denied') return true;
  if (spaceAccess === 'loading') return false;
  const space = selectSpace(state, spaceId);
  const tick = { isDone: true, tickedAt: Math.round(tappedAt + session.sync.estimateServerTime() - now) };
  try {
    if (kind === 'chore') return await setChoreDone(session, action, tick);
    return await setRoutineStep(session, action, { ...tick, date: getLocalDate(tappedAt, space.timeZone) });
  } catch (error) {
    // The chore was deleted after the widget was rendered; the next render omits its row.
    if (error instanceof AppError && error.errorCode === 'document-deleted') return true;
    throw error;
  }
}

/** Handles a tap, or without `action` a render request, with no UI mounted: enqueue, render, sync, render again. */
export async function handleWidgetEvent(runtime, { action, renderModel }) {
  async function renderCurrentModel() {
    const session = await runtime.waitForSession();
    if (!session) return renderModel(buildSignedOutModel());
    await loadWidgetSources(session);
    const now = session.services.clock.now();
    return renderModel(buildWidgetModel(session.documentStore.getState(), { userId: session.userId, now }));
  }

  const session = await runtime.waitForSession();
  if (session && action) {
    await loadWidgetSources(session);
    await applyWidgetAction(session, action);
  }
  await renderCurrentModel();
  if (!session) return;
  if (selectSyncPhase(session.syncStatusStore.getState()) === 'offline') await reconnectSession(session);
  await waitUntilSynced(session, { timeoutMs: SYNC_TIMEOUT_MS });
  await renderCurrentModel();
}
