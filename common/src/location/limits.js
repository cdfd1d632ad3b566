import { MINUTE_MS } from '../limits/index.js';

export const LOCATION_LIMITS = Object.freeze({
  minimumRadiusM: 50,
  maximumRadiusM: 2000,
  /** Zones ignore a reading with a greater accuracyM. The map still shows it. */
  zoneAccuracyM: 100,
  maximumAccuracyM: 100_000,
  /** An older point shows as "last seen". */
  freshPointAgeMs: 30 * MINUTE_MS,
});

export function isAccurateReading({ accuracyM }) {
  return accuracyM <= LOCATION_LIMITS.zoneAccuracyM;
}

export function isStalePoint({ recordedAt }, now) {
  return now - recordedAt > LOCATION_LIMITS.freshPointAgeMs;
}
