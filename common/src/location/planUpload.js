import { MINUTE_MS } from '../limits/index.js';
import { getDistanceM, isInsideZone } from './geometry.js';
import { isAccurateReading } from './limits.js';

/** How often the system is asked for a reading. */
export const READING_INTERVAL_MS = 15_000;

/** Longer than a car takes to cross a small zone, so that a drive past gives no second reading inside it. */
export const MINIMUM_UPLOAD_INTERVAL_MS = 40_000;

const HEARTBEAT_INTERVAL_MS = 15 * MINUTE_MS;
const MAXIMUM_UPLOAD_INTERVAL_MS = 19 * MINUTE_MS;
const MOVEMENT_DISTANCE_M = 100;

/** accuracyM is a 68% confidence radius, so two readings of one position rarely differ by this multiple of their sum. */
const NOISE_RATIO = 2;

/** An inaccurate reading needs more evidence, since one cell-tower fix among many would otherwise count as a move. */
const INACCURATE_NOISE_RATIO = 4;

/**
 * Returns the point that replaces lastPoint (undefined if there is none), or null if `reading` is not worth an upload.
 * `zones` are those that watch the member. needsConfirmation on a point asks for the next reading as soon as allowed.
 */
export function planUpload({ lastPoint, reading, zones }) {
  if (!lastPoint) return { ...reading, needsConfirmation: true };
  const elapsedMs = reading.recordedAt - lastPoint.recordedAt;
  if (elapsedMs < MINIMUM_UPLOAD_INTERVAL_MS) return null;

  const distanceM = getDistanceM(lastPoint, reading);
  const isAccurate = isAccurateReading(reading);
  const crossesZone = zones.some((zone) => isInsideZone(lastPoint, zone) !== isInsideZone(reading, zone));
  const noiseRatio = isAccurate ? NOISE_RATIO : INACCURATE_NOISE_RATIO;
  const exceedsNoise = distanceM > noiseRatio * (lastPoint.accuracyM + reading.accuracyM);
  const hasMoved = exceedsNoise && (crossesZone || distanceM >= MOVEMENT_DISTANCE_M);
  // A heartbeat waits a little for an accurate reading that noise has not pushed across a boundary.
  const isHeartbeatDue = elapsedMs >= (isAccurate && !crossesZone ? HEARTBEAT_INTERVAL_MS : MAXIMUM_UPLOAD_INTERVAL_MS);
  if (!hasMoved && !isHeartbeatDue && !(isAccurate && lastPoint.needsConfirmation)) return null;

  return { ...reading, needsConfirmation: hasMoved || crossesZone || !isAccurate || !isAccurateReading(lastPoint) };
}
