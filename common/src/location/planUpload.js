import { HOUR_MS, MINUTE_MS } from '../limits/index.js';
import { getDistanceM, isInsideZone } from './geometry.js';
import { isAccurateReading } from './limits.js';

/** How often the system is asked for a reading. */
export const READING_INTERVAL_MS = 15_000;

/** Longer than a car takes to cross a small zone, so that a drive past gives no second reading inside it. */
export const MINIMUM_UPLOAD_INTERVAL_MS = 40_000;

const HEARTBEAT_INTERVAL_MS = 15 * MINUTE_MS;
const MAXIMUM_UPLOAD_INTERVAL_MS = 19 * MINUTE_MS;
const MOVEMENT_DISTANCE_M = 100;

/** With at most 4 heartbeats, this limits a stationary phone to 6 uploads in any hour. */
const HOURLY_EXTRA_UPLOAD_LIMIT = 2;

/**
 * Multiples of the sum of two readings' accuracyM, a 68% confidence radius. Noise exceeds `probable` about once in ten
 * hours. An inaccurate reading needs more evidence, since a cell-tower fix would otherwise count as a move.
 */
const MOVEMENT_RATIOS = { probable: 2, certain: 3, certainIfInaccurate: 4 };

/** Returns the extraUploadTimes that still count against the limit. An unused confirmation is released. */
function listExtraUploadTimes({ extraUploadTimes = [], needsConfirmation }, reading) {
  const usedTimes = needsConfirmation && !isAccurateReading(reading) ? extraUploadTimes.slice(0, -1) : extraUploadTimes;
  return usedTimes.filter((time) => reading.recordedAt - time < HOUR_MS);
}

/**
 * Returns the point that replaces lastPoint (undefined if there is none), or null if `reading` is not worth an upload.
 * `zones` are those that watch the member. needsConfirmation on a point asks for the next reading as soon as allowed.
 * extraUploadTimes has the time of each upload besides heartbeats, made or requested since the last certain movement.
 */
export function planUpload({ lastPoint, reading, zones }) {
  const { recordedAt } = reading;
  if (!lastPoint) return { ...reading, needsConfirmation: true, extraUploadTimes: [recordedAt] };
  const elapsedMs = recordedAt - lastPoint.recordedAt;
  if (elapsedMs < MINIMUM_UPLOAD_INTERVAL_MS) return null;

  const distanceM = getDistanceM(lastPoint, reading);
  const isAccurate = isAccurateReading(reading);
  const crossesZone = zones.some((zone) => isInsideZone(lastPoint, zone) !== isInsideZone(reading, zone));
  const exceedsNoise = (ratio) => distanceM > ratio * (lastPoint.accuracyM + reading.accuracyM);
  const hasMoved = exceedsNoise(isAccurate ? MOVEMENT_RATIOS.certain : MOVEMENT_RATIOS.certainIfInaccurate);
  if (hasMoved && (crossesZone || distanceM >= MOVEMENT_DISTANCE_M))
    return { ...reading, needsConfirmation: true, extraUploadTimes: [] };

  const extraUploadTimes = hasMoved ? [] : listExtraUploadTimes(lastPoint, reading);
  // A heartbeat waits a little for an accurate reading that noise has not pushed across a boundary.
  const isHeartbeatDue = elapsedMs >= (isAccurate && !crossesZone ? HEARTBEAT_INTERVAL_MS : MAXIMUM_UPLOAD_INTERVAL_MS);
  if (!isHeartbeatDue && !(isAccurate && lastPoint.needsConfirmation)) {
    const isProbableCrossing = isAccurate && crossesZone && exceedsNoise(MOVEMENT_RATIOS.probable);
    // A crossing takes two uploads: its own and its confirmation.
    if (!isProbableCrossing || extraUploadTimes.length + 2 > HOURLY_EXTRA_UPLOAD_LIMIT) return null;
    extraUploadTimes.push(recordedAt);
  }

  const isUnconfirmed = crossesZone || !isAccurate || !isAccurateReading(lastPoint);
  const needsConfirmation = isUnconfirmed && extraUploadTimes.length < HOURLY_EXTRA_UPLOAD_LIMIT;
  if (needsConfirmation) extraUploadTimes.push(recordedAt);
  return { ...reading, needsConfirmation, extraUploadTimes };
}
