import { getDeviceValue } from '../../store/deviceValues.js';
import { LOCATION_PERMISSION_KEY } from '../../store/location/permission.js';
import { storeRevocations } from '../../store/location/revocations.js';
import { listSharingSwitches, selectMapAccess } from '../../store/location/sharing.js';
import { createLocationReporter } from './createLocationReporter.js';

const reportersBySession = new WeakMap();

/** Serializes everything that reconcileSharing depends on. */
function getInputSignature(session) {
  return JSON.stringify(
    listSharingSwitches(session).map((sharingSwitch) => [
      sharingSwitch,
      selectMapAccess(session.documentStore.getState(), sharingSwitch.spaceId),
      getDeviceValue(session, LOCATION_PERMISSION_KEY),
      session.syncStatusStore.getState().connectionStatus,
    ]),
  );
}

export const locationTask = {
  start(session) {
    const { deviceStore, documentStore, syncStatusStore, services } = session;
    const reporter = createLocationReporter(session);
    reportersBySession.set(session, reporter);
    let signature;

    function handleStoreChange() {
      const previousSignature = signature;
      signature = getInputSignature(session);
      if (signature !== previousSignature) reporter.reconcileSharing();
    }

    const stopFunctions = [
      ...[deviceStore, documentStore, syncStatusStore].map((store) => store.subscribe(handleStoreChange)),
      services.lifecycle.onActiveChange(reporter.reconcileSharing),
      reporter.stopReporting,
    ];
    handleStoreChange();
    return () => stopFunctions.forEach((stopListening) => stopListening());
  },

  refresh: (session) => reportersBySession.get(session).reconcileSharing(),

  /** watchRevocations sends what this stores. */
  async erase(session) {
    const sharingSwitches = listSharingSwitches(session);
    await Promise.all([
      reportersBySession.get(session).endSharing(),
      sharingSwitches.length > 0 && storeRevocations(session, sharingSwitches),
    ]);
  },
};

/** The body of the system's location task. It needs no mounted UI. */
export async function handleBackgroundReadings({ services, sessionStore, waitForSession }, readings) {
  const session = await waitForSession();
  if (session) await reportersBySession.get(session).reportBackgroundReadings(readings);
  else if (sessionStore.getState().status !== 'failed') await services.location.stopBackgroundUpdates();
}
