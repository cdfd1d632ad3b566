import { eventDefinition, membershipDefinition, spaceDefinition, userDefinition } from '@porchlight/common/collections';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createNotificationServices } from '../../../../../dev/standIns/notifications/index.js';
import { initializeTranslations } from '../../../i18n/index.js';
import { eraseDeviceValues } from '../../../store/deviceValues.js';
import { getView } from '../../../store/views.js';
import { getSourceKey, ownMembershipDefinition } from '../../../sync/sources.js';

export const START_TIME = Date.parse('2027-03-01T08:00Z');

const MEMBERSHIPS = [
  { id: 'owner', userId: 'owner', role: 'owner', displayName: 'Maya' },
  { id: 'adult', userId: 'adult', role: 'adult', displayName: 'Daniel' },
  { id: 'child', userId: 'child', role: 'child', displayName: 'Zoe' },
];

export function buildEvent(id, start, { spaceId = 'home', ...fields } = {}) {
  const allDay = start.length === 'YYYY-MM-DD'.length;
  const time = allDay ? start : new Date(start).toISOString();
  const defaults = { title: id, start: time, end: time, allDay, timeZone: 'Europe/London', reminderMinutes: 30 };
  return { ...v.parse(eventDefinition.schema, { ...defaults, ...fields }), id, spaceId };
}

/** Runs one session task for the user 'adult' in the space 'home', on views that the test sets directly. */
export function createFakeDevice(testContext, task) {
  const localeSettings = { languageTag: 'en-GB', timeZone: 'Europe/London', uses24HourClock: true };
  initializeTranslations(localeSettings);
  const lifecycleStore = createStore(() => ({ isActive: true }));
  const spaceIds = new Set();
  const errors = [];
  let currentTime = START_TIME;
  let stopTask;

  const services = {
    ...createNotificationServices(),
    clock: { now: () => currentTime },
    crashReporter: { reportError: (error) => errors.push(error) },
    getLocaleSettings: () => localeSettings,
    lifecycle: {
      isActive: () => lifecycleStore.getState().isActive,
      onActiveChange: (onChange) => lifecycleStore.subscribe(({ isActive }) => onChange(isActive)),
    },
  };
  const session = {
    userId: 'adult',
    services,
    documentStore: createStore(() => ({})),
    deviceStore: createStore(() => ({})),
    syncStatusStore: createStore(() => ({})),
    sync: {
      subscribeToSource: () => () => {},
      loadSource: async () => {},
      estimateServerTime: () => currentTime,
      updateCache,
    },
    // The device is offline, so a write stays pending.
    firebase: { auth: { authStateReady: () => new Promise(() => {}) } },
  };

  function setView(spaceId, definition, documents, { isSynced = true } = {}) {
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    const view = { documents, documentsById, tombstones: [], isLoaded: true, isSynced };
    session.documentStore.setState({ [getSourceKey({ spaceId, definition })]: view });
  }

  async function updateCache(source, changesById) {
    if (changesById.size === 0) return;
    const documentsById = new Map([...getView(session, source).documentsById, ...changesById]);
    setView(source.spaceId, source.definition, [...documentsById.values()].filter(Boolean));
  }

  function setSpace(id, { name = 'Home', enabledModules = ['calendar'] } = {}) {
    setView(null, userDefinition, [{ id: 'adult', spaceIds: [...spaceIds.add(id)] }]);
    setView(id, spaceDefinition, [{ id, name, enabledModules }]);
    setView(id, ownMembershipDefinition, [MEMBERSHIPS[1]]);
    setView(id, membershipDefinition, MEMBERSHIPS);
  }

  function restartTask() {
    stopTask?.();
    stopTask = task.start(session);
  }

  setSpace('home');
  restartTask();
  testContext.after(() => {
    stopTask();
    if (errors.length > 0) throw errors[0];
  });

  return {
    ...services,
    session,
    /** The test fails unless it has removed every reported error from this list. */
    errors,
    setView,
    setSpace,
    restartTask,
    setEvents: (events, spaceId = 'home') => setView(spaceId, eventDefinition, events),
    setTime: (time) => (currentTime = time),
    setActive: (isActive) => lifecycleStore.setState({ isActive }),
    refreshTask: () => task.refresh(session),
    removeSpace(spaceId) {
      spaceIds.delete(spaceId);
      setView(null, userDefinition, [{ id: 'adult', spaceIds: [...spaceIds] }]);
      setView(spaceId, ownMembershipDefinition, []);
      eraseDeviceValues(session, spaceId);
    },
    signOut() {
      stopTask();
      return task.erase(session);
    },
  };
}
