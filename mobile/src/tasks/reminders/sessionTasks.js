import { i18n } from '../../i18n/index.js';
import { selectMirroredSpaceIds } from '../../store/calendarMirror.js';
import { selectDeviceValue } from '../../store/deviceValues.js';
import { NOTIFICATION_PERMISSION_KEY } from '../../store/notificationPreferences.js';
import { defineCoalescedTask } from '../defineCoalescedTask.js';
import { createCalendarLoader, selectCalendarDependencies } from './createCalendarLoader.js';
import { deleteAllMirrors, refreshMirrors } from './refreshMirrors.js';
import { refreshReminders } from './refreshReminders.js';

function selectDeviceDependencies(deviceState) {
  return [selectDeviceValue(deviceState, NOTIFICATION_PERMISSION_KEY), ...selectMirroredSpaceIds(deviceState)];
}

function listenToDependencies(store, selectDependencies, onChange) {
  let dependencies = selectDependencies(store.getState());
  return store.subscribe((state) => {
    const previousDependencies = dependencies;
    dependencies = selectDependencies(state);
    const isUnchanged =
      dependencies.length === previousDependencies.length &&
      dependencies.every((value, index) => value === previousDependencies[index]);
    if (!isUnchanged) onChange();
  });
}

function createWorker(session, { requestRun, isStopped }) {
  const calendarLoader = createCalendarLoader(session);
  i18n.on('languageChanged', requestRun);
  const stopFunctions = [
    () => i18n.off('languageChanged', requestRun),
    listenToDependencies(session.documentStore, selectCalendarDependencies, requestRun),
    listenToDependencies(session.deviceStore, selectDeviceDependencies, requestRun),
    calendarLoader.close,
  ];

  return {
    async run() {
      const snapshot = await calendarLoader.loadCalendars();
      if (!snapshot || isStopped()) return;
      const mirroredSpaceIds = await refreshMirrors(session, snapshot, { isStopped });
      if (!isStopped()) await refreshReminders(session, { ...snapshot, mirroredSpaceIds });
    },
    stop: () => stopFunctions.forEach((stopListening) => stopListening()),
  };
}

/** Keeps the pending reminders and the device calendar mirrors equal to the user's calendars. */
export const reminderTask = defineCoalescedTask({
  delayMs: 2000,
  maxDelayMs: 15_000,
  createWorker,
  erase: (session) => Promise.all([session.services.localNotifications.cancelAll(), deleteAllMirrors(session)]),
});
