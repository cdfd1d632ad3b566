import { shallow } from 'zustand/vanilla/shallow';
import { i18n } from '../../i18n/index.js';
import { selectSpaces } from '../../store/spaces.js';
import { waitUntilSynced } from '../../store/syncStatus.js';
import { selectView, subscribeToSource } from '../../store/views.js';
import { applyWidgetAction, loadWidgetSources, omitActions } from './widgetActions.js';
import { buildSignedOutModel, buildWidgetTimeline, selectWidgetSources } from './widgetModel.js';

// `services.widgetHost` is `{ readPendingActions(), publishTimeline(entries, queuedActions) }`. Pending actions are the
// taps that the widget stored by itself, as on iOS. Publishing removes queuedActions from them and keeps the others.

/** Keeps the redraw out of the frame that answers a tap, and merges a burst of changes. */
const UPDATE_DELAY_MS = 300;

/** The widget needs the chores of every space, which must not delay Space home. */
const START_DELAY_MS = 1000;
const SEND_TIMEOUT_MS = 5000;

const lastUpdatesBySession = new WeakMap();
const erasedSessions = new WeakSet();

const buildSignedOutTimeline = ({ clock }) => [{ startsAt: clock.now(), model: buildSignedOutModel() }];

/** Queues the pending actions and publishes, and repeats both for taps that arrived meanwhile. */
async function publishAfterPendingActions(session, buildTimeline) {
  const { widgetHost } = session.services;
  const seenActions = [];
  const queuedActions = [];
  await loadWidgetSources(session);
  let newActions = await widgetHost.readPendingActions();
  do {
    for (const action of newActions) {
      seenActions.push(action);
      if (await applyWidgetAction(session, action)) queuedActions.push(action);
    }
    await widgetHost.publishTimeline(buildTimeline(), queuedActions);
    newActions = omitActions(await widgetHost.readPendingActions(), seenActions);
  } while (newActions.length > 0);
}

function enqueueUpdate(session, buildTimeline) {
  const update = Promise.allSettled([lastUpdatesBySession.get(session)]).then(() =>
    publishAfterPendingActions(session, buildTimeline),
  );
  lastUpdatesBySession.set(session, update);
  return update;
}

async function refreshWidget(session) {
  if (erasedSessions.has(session)) return;
  const { userId, documentStore, services } = session;
  await enqueueUpdate(session, () =>
    buildWidgetTimeline(documentStore.getState(), { userId, now: services.clock.now() }),
  );
}

function startWidgetUpdates(session) {
  const { documentStore, services } = session;
  let inputs = [];
  let sourceKeys = [];
  let sourceUnsubscribers = [];
  let timer = null;

  function runUpdate() {
    clearTimeout(timer);
    timer = null;
    refreshWidget(session).catch(services.crashReporter.reportError);
  }

  function subscribeToSources(sources) {
    const newKeys = sources.map(({ spaceId, definition }) => `${spaceId}/${definition.collection}`);
    if (shallow(newKeys, sourceKeys)) return;
    sourceKeys = newKeys;
    const previousUnsubscribers = sourceUnsubscribers;
    sourceUnsubscribers = sources.map((source) => subscribeToSource(session, source));
    previousUnsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  function handleDocumentChange(state) {
    const sources = selectWidgetSources(state);
    subscribeToSources(sources);
    const newInputs = [session, ...selectSpaces(state), ...sources.map((source) => selectView(state, source))];
    if (!shallow(newInputs, inputs)) timer ??= setTimeout(runUpdate, UPDATE_DELAY_MS);
    inputs = newInputs;
  }

  function subscribeToDocuments() {
    handleDocumentChange(documentStore.getState());
    unsubscribers.push(documentStore.subscribe(handleDocumentChange));
  }

  i18n.on('languageChanged', runUpdate);
  const unsubscribers = [services.lifecycle.onActiveChange(runUpdate)];
  const startTimer = services.lifecycle.isActive() ? setTimeout(subscribeToDocuments, START_DELAY_MS) : null;
  // A headless run waits only for the listeners that are already open.
  if (startTimer === null) subscribeToDocuments();
  return () => {
    clearTimeout(startTimer);
    clearTimeout(timer);
    i18n.off('languageChanged', runUpdate);
    [...unsubscribers, ...sourceUnsubscribers].forEach((unsubscribe) => unsubscribe());
  };
}

export const widgetTask = {
  start: startWidgetUpdates,

  /** The system suspends the app after the background task, so the taps that this queues are sent first. */
  async refresh(session) {
    await refreshWidget(session);
    await waitUntilSynced(session, { timeoutMs: SEND_TIMEOUT_MS });
  },

  /** Pending taps are queued first, because the queue survives an expired token. */
  erase(session) {
    erasedSessions.add(session);
    return enqueueUpdate(session, () => buildSignedOutTimeline(session.services));
  },
};

/** Gives the widget its first content on a device where nobody has signed in yet. */
export async function initializeSignedOutWidget({ services, waitForSession }) {
  if (await waitForSession()) return;
  await services.widgetHost.publishTimeline(buildSignedOutTimeline(services), []);
}
