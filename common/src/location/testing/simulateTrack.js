import { createHash } from 'node:crypto';
import { evaluateZone, isInsideZone, offsetPosition, planUpload, READING_INTERVAL_MS } from '../index.js';

const ORIGIN = { lat: 51.46, lng: -0.3 };
const ERROR_CORRELATION = Math.exp(-READING_INTERVAL_MS / 60_000);
/** The radius, in standard deviations, that holds 68% of a circular normal distribution. */
const ACCURACY_RATIO = 1.51;
const CELL_FIX = { probability: 0.02, deviationM: 500 };

const OUTDOOR_DEVIATION_M = 5;
export const INDOOR_DEVIATION_M = 15;

export const createPosition = (eastM, northM = 0) => offsetPosition(ORIGIN, { eastM, northM });

/** Returns a seeded generator of numbers in (0, 1). */
export function createRandom(seed) {
  let state = (createHash('sha256').update(String(seed)).digest().readUInt32BE() % 2_147_483_646) + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/**
 * Samples a journey along an east-west line, starting at fromM. A leg is `{ toM, speedMps }` or `{ durationS }`, with an
 * optional deviationM. The error on each axis is a first-order Gauss-Markov process.
 */
export function createSamples({ fromM, northM = 0, legs }, getRandom) {
  const getNormal = () => Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  const samples = [];
  let errors = [getNormal(), getNormal()];
  let [startM, startTime] = [fromM, 0];
  for (const { toM = startM, speedMps, durationS, deviationM = OUTDOOR_DEVIATION_M } of legs) {
    const durationMs = 1000 * (durationS ?? Math.abs(toM - startM) / speedMps);
    while (samples.length * READING_INTERVAL_MS < startTime + durationMs) {
      const recordedAt = samples.length * READING_INTERVAL_MS;
      const position = createPosition(startM + ((toM - startM) * (recordedAt - startTime)) / durationMs, northM);
      errors = errors.map((error) => ERROR_CORRELATION * error + Math.sqrt(1 - ERROR_CORRELATION ** 2) * getNormal());
      const scaleM = getRandom() < CELL_FIX.probability ? CELL_FIX.deviationM : deviationM;
      const measuredPosition = offsetPosition(position, { eastM: errors[0] * scaleM, northM: errors[1] * scaleM });
      const accuracyM = scaleM * ACCURACY_RATIO * (0.7 + 0.6 * getRandom());
      samples.push({ position, reading: { ...measuredPosition, accuracyM, recordedAt } });
    }
    [startM, startTime] = [toM, startTime + durationMs];
  }
  return samples;
}

/** Runs readings through the device's upload policy and the server's evaluation. alertsByZone is parallel to zones. */
export function replayReadings(readings, zones) {
  const points = [];
  const states = [];
  const alertsByZone = zones.map(() => []);
  for (const reading of readings) {
    const lastPoint = points.at(-1);
    const point = planUpload({ lastPoint, reading, zones });
    if (!point) continue;
    points.push(point);
    zones.forEach((zone, index) => {
      const result = evaluateZone({ zone, state: states[index], point, replacedPoint: lastPoint });
      states[index] = result?.state ?? states[index];
      if (result?.transition) alertsByZone[index].push({ ...result.transition, sentAt: point.recordedAt });
    });
  }
  return { points, alertsByZone };
}

/** Returns the times at which the true position enters and leaves a zone, alternately. */
export function findCrossingTimes(samples, zone) {
  const sides = samples.map(({ position }) => isInsideZone(position, zone));
  return samples
    .filter((_sample, index) => sides[index] !== (sides[index - 1] ?? false))
    .map(({ reading }) => reading.recordedAt);
}
