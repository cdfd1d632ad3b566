import { MINUTE_MS } from '@porchlight/common/limits';
import { getDeviceValue, setDeviceValue } from '../../store/deviceValues.js';

/** Maps the id of each recently received notification to its createdAt. */
const RECEIVED_KEY = { name: 'receivedNotifications' };

/** Commits can become visible out of createdAt order, by far less than this. */
const OVERLAP_MS = 10 * MINUTE_MS;

const getCutoffTime = (createdAtById) => Math.max(0, ...Object.values(createdAtById)) - OVERLAP_MS;

/**
 * Resolves to those of `notifications` that no earlier call returned, oldest first, once that is stored on the device.
 * Anything older than the cutoff counts as received, which bounds the stored record.
 */
export async function claimNewNotifications(session, notifications) {
  const createdAtById = { ...getDeviceValue(session, RECEIVED_KEY) };
  const previousCutoffTime = getCutoffTime(createdAtById);
  const newNotifications = notifications.filter(
    ({ id, createdAt }) => createdAt > previousCutoffTime && !(id in createdAtById),
  );
  if (newNotifications.length === 0) return [];

  for (const { id, createdAt } of newNotifications) createdAtById[id] = createdAt;
  const cutoffTime = getCutoffTime(createdAtById);
  const recentEntries = Object.entries(createdAtById).filter(([, createdAt]) => createdAt > cutoffTime);
  await setDeviceValue(session, RECEIVED_KEY, Object.fromEntries(recentEntries));
  return newNotifications.sort((left, right) => left.createdAt - right.createdAt);
}
