import { safeZoneDefinition } from '@porchlight/common/collections';
import { MINUTE_MS } from '@porchlight/common/limits';
import { LOCATION_LIMITS, planUpload } from '@porchlight/common/location';
import { LOCATION_TIMEOUT_MS, writeLocationPoint } from '../../api/location.js';
import { createSerialRunner } from '../../sync/createSerialRunner.js';
import { AppError } from '../errors.js';
import { loadView } from '../views.js';
import { estimateServerTime, isSwitchCurrent, listSharingSwitches, removeSharingSwitch } from './sharing.js';

/** iOS can deliver a reading every second, and each would otherwise repeat a failed request. */
const FAILURE_PAUSE_MS = 10_000;

/** Of a batch, only the readings that can give the latest point and its confirmation are used. */
const BATCH_WINDOW_MS = 1.5 * MINUTE_MS;

/** Converts `{ lat, lng, accuracyM, timestamp }` from the device's clock to the server's, oldest first. */
function normalizeReadings(session, readings) {
  const [serverTime, deviceTime] = [estimateServerTime(session), session.services.clock.now()];
  const newestTimestamp = Math.max(...readings.map(({ timestamp }) => timestamp));
  return readings
    .filter(({ timestamp }) => newestTimestamp - timestamp <= BATCH_WINDOW_MS)
    .map(({ lat, lng, accuracyM, timestamp }) => ({
      lat,
      lng,
      accuracyM: Math.min(accuracyM ?? Infinity, LOCATION_LIMITS.maximumAccuracyM),
      recordedAt: Math.round(serverTime - Math.max(0, deviceTime - timestamp)),
    }))
    .sort((left, right) => left.recordedAt - right.recordedAt);
}

/** Uploads readings to each space whose switch is on. A reading that cannot be sent now is discarded. */
export function createPointUploader(session) {
  const { firebase, userId, services } = session;
  const runInOrder = createSerialRunner();
  // Saves a read for each reading. The stored point is the authority, so nothing has to survive a restart.
  const progressBySpaceId = new Map();

  async function uploadToSpace(sharingSwitch, readings, deadline) {
    const { spaceId, switchedAt } = sharingSwitch;
    if (progressBySpaceId.get(spaceId)?.switchedAt !== switchedAt) progressBySpaceId.set(spaceId, { switchedAt });
    const progress = progressBySpaceId.get(spaceId);
    const { documents } = await loadView(session, { spaceId, definition: safeZoneDefinition });
    const zones = documents.filter(({ watchedUserIds }) => watchedUserIds.includes(userId));

    for (const reading of readings.filter(({ recordedAt }) => recordedAt >= switchedAt)) {
      const getRemainingMs = () => deadline - services.clock.getMonotonicTime();
      // It runs again inside the transaction, whose reads can outlast the timeout or a change of the switch.
      const selectPoint = (lastPoint) =>
        getRemainingMs() > 0 && isSwitchCurrent(session, sharingSwitch)
          ? planUpload({ lastPoint, reading, zones })
          : null;
      if (reading.recordedAt < progress.pausedUntil || !selectPoint(progress.lastPoint)) continue;
      try {
        const target = { spaceId, userId, timeoutMs: getRemainingMs() };
        const { lastPoint, isSuperseded } = await writeLocationPoint(firebase, target, {
          ...sharingSwitch,
          selectPoint,
        });
        if (isSuperseded) removeSharingSwitch(session, sharingSwitch);
        progress.lastPoint = lastPoint;
      } catch (error) {
        progress.pausedUntil = estimateServerTime(session) + FAILURE_PAUSE_MS;
        if (!(error instanceof AppError)) services.crashReporter.reportError(error);
      }
    }
  }

  return {
    uploadReadings(deviceReadings) {
      const deadline = services.clock.getMonotonicTime() + LOCATION_TIMEOUT_MS;
      const readings = normalizeReadings(session, deviceReadings);
      const activeSwitches = listSharingSwitches(session).filter(({ isOn }) => isOn);
      return runInOrder(() =>
        Promise.all(activeSwitches.map((sharingSwitch) => uploadToSpace(sharingSwitch, readings, deadline))),
      );
    },

    /** Runs an operation once the uploads in progress have ended. */
    runAfterUploads: runInOrder,
  };
}
