import { isSwitchSuperseded } from '@porchlight/common/location';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { AppError } from './AppError.js';
import { applyTimeout } from './applyTimeout.js';
import { getSignedInUserId } from './authentication.js';
import { callFunction } from './callFunction.js';

/** Android ends a background job after 15 seconds. */
export const LOCATION_TIMEOUT_MS = 12_000;

/**
 * Runs updateDocuments once on a member's point and switch. Unlike setDoc, a transaction is
 * never queued. A Firestore error is replaced without a cause, since its message can quote coordinates.
 */
async function runLocationTransaction(firebase, { spaceId, userId, timeoutMs = LOCATION_TIMEOUT_MS }, updateDocuments) {
  const { auth, firestore } = firebase;
  const pointRef = doc(firestore, `spaces/${spaceId}/locationPoints/${userId}`);
  const switchRef = doc(firestore, `spaces/${spaceId}/locationSwitches/${userId}`);
  const addMetadata = (fields) => ({ ...fields, spaceId, userId, updatedAt: serverTimestamp() });

  async function sendTransaction() {
    await auth.authStateReady();
    if (getSignedInUserId(firebase) !== userId) throw new AppError('network');
    const runUpdate = (transaction) =>
      updateDocuments({
        getPoint: async () => (await transaction.get(pointRef)).data(),
        getSwitch: async () => (await transaction.get(switchRef)).data(),
        setPoint: (fields) => transaction.set(pointRef, addMetadata(fields)),
        setSwitch: (fields) => transaction.set(switchRef, addMetadata(fields)),
        deletePoint: () => transaction.delete(pointRef),
      });
    return runTransaction(firestore, runUpdate, { maxAttempts: 1 });
  }

  try {
    return await applyTimeout(sendTransaction(), timeoutMs);
  } catch (error) {
    if (error.name !== 'FirebaseError') throw error;
    throw new AppError(error.code === 'permission-denied' ? 'role-not-permitted' : 'network');
  }
}

/**
 * Stores `selectPoint(lastPoint)` unless that is null or older than the stored point. lastPoint is this device's stored
 * point, if any. Resolves to `{ lastPoint }` after the write, or `{ isSuperseded: true }` if the switch changed later.
 */
export function writeLocationPoint(firebase, target, { switchedAt, revocationKey, selectPoint }) {
  return runLocationTransaction(firebase, target, async ({ getPoint, getSwitch, setPoint, setSwitch }) => {
    const [storedPoint, storedSwitch] = await Promise.all([getPoint(), getSwitch()]);
    if (isSwitchSuperseded({ switchedAt, revocationKey }, storedSwitch)) return { isSuperseded: true };

    const lastPoint = storedPoint?.sharingStartedAt === switchedAt ? storedPoint : undefined;
    const point = selectPoint(lastPoint);
    if (!point || point.recordedAt <= storedPoint?.recordedAt) return { lastPoint };
    if (storedSwitch?.switchedAt !== switchedAt) setSwitch({ switchedAt, revocationKey });
    setPoint({ ...point, sharingStartedAt: switchedAt });
    return { lastPoint: point };
  });
}

/** Deletes the point and stops the reporting device, unless that is another one that began after switchedAt. */
export function deleteLocationPoint(firebase, target, { switchedAt, revocationKey }) {
  return runLocationTransaction(firebase, target, async ({ getSwitch, setSwitch, deletePoint }) => {
    const storedSwitch = await getSwitch();
    if (storedSwitch?.switchedAt > switchedAt && storedSwitch.revocationKey !== revocationKey) return;
    setSwitch({ switchedAt: Math.max(switchedAt, storedSwitch?.switchedAt ?? 0), revocationKey: null });
    deletePoint();
  });
}

/** Works signed out. `revocation` is `{ spaceId, userId, revocationKey, accountRevocationKey?, switchedAt? }`. */
export function revokeLocationSharing(firebase, revocation) {
  return callFunction(firebase, 'revokeLocationSharing', revocation, { timeoutMs: LOCATION_TIMEOUT_MS });
}
