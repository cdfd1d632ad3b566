import { safeZoneDefinition } from '@porchlight/common/collections';
import { i18n } from '../../i18n/index.js';
import { AppError } from '../../store/errors.js';
import { createPointUploader } from '../../store/location/createPointUploader.js';
import { createReadingSource } from '../../store/location/createReadingSource.js';
import { refreshLocationPermission } from '../../store/location/permission.js';
import {
  deleteOwnPoint,
  endDeviceSharing,
  listSharingSwitches,
  selectMapAccess,
} from '../../store/location/sharing.js';
import { subscribeToSource } from '../../store/views.js';

const DELETION_RETRY_DELAY_MS = 15_000;

/** Makes the system's location updates and the server's points follow one session's switches. */
export function createLocationReporter(session) {
  const { location, lifecycle, crashReporter } = session.services;
  const uploader = createPointUploader(session);
  const setMode = createReadingSource(location, {
    initialMode: listSharingSwitches(session).length > 0 ? 'unknown' : 'off',
    getNotice: () => ({ title: i18n.t('location.serviceTitle'), body: i18n.t('location.serviceBody') }),
    onReading: (reading) => uploader.uploadReadings([reading]).catch(crashReporter.reportError),
  });
  let zoneUnsubscribers = [];
  let retryTimer;
  let isStopped = false;

  const listActiveSwitches = () => (isStopped ? [] : listSharingSwitches(session).filter(({ isOn }) => isOn));

  /** The zones tell planUpload which readings matter. */
  function subscribeToZones() {
    const previousUnsubscribers = zoneUnsubscribers;
    zoneUnsubscribers = listActiveSwitches().map(({ spaceId }) =>
      subscribeToSource(session, { spaceId, definition: safeZoneDefinition }),
    );
    previousUnsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  async function updateReadingSource() {
    const permission = listActiveSwitches().length > 0 ? await refreshLocationPermission(session) : null;
    for (const sharingSwitch of listActiveSwitches()) {
      const isMapDenied = selectMapAccess(session.documentStore.getState(), sharingSwitch.spaceId) === 'denied';
      if (isMapDenied || permission.status !== 'granted') endDeviceSharing(session, sharingSwitch);
    }
    subscribeToZones();
    if (listActiveSwitches().length === 0) return setMode('off');
    const canStart = lifecycle.isActive() && permission.isServiceEnabled;
    if (!permission.isBackgroundAllowed) return setMode(canStart ? 'foreground' : 'off');
    // Updates that are already running continue while they cannot be started.
    return canStart ? setMode('background') : undefined;
  }

  async function deleteEndedPoints() {
    if (isStopped || session.syncStatusStore.getState().connectionStatus === 'offline') return;
    const endedSwitches = listSharingSwitches(session).filter(({ isOn }) => !isOn);
    try {
      await Promise.all(endedSwitches.map((sharingSwitch) => deleteOwnPoint(session, sharingSwitch)));
    } catch (error) {
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(reconcileSharing, DELETION_RETRY_DELAY_MS);
      if (!(error instanceof AppError)) throw error;
    }
  }

  async function reconcileSharing() {
    await updateReadingSource().catch(crashReporter.reportError);
    await uploader.runAfterUploads(deleteEndedPoints).catch(crashReporter.reportError);
  }

  return {
    reconcileSharing,

    async reportBackgroundReadings(readings) {
      await updateReadingSource().catch(crashReporter.reportError);
      if (listActiveSwitches().length > 0) await uploader.uploadReadings(readings);
      else await location.stopBackgroundUpdates();
    },

    stopReporting() {
      isStopped = true;
      clearTimeout(retryTimer);
      subscribeToZones();
    },

    /** Turns every switch off, and resolves once no reading can be uploaded any more. */
    async endSharing() {
      listSharingSwitches(session).forEach((sharingSwitch) => endDeviceSharing(session, sharingSwitch));
      await uploader.runAfterUploads(() => setMode('off'));
    },
  };
}
