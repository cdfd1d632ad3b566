import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../limits/index.js';
import { planUpload } from './index.js';
import { SCENARIOS, scoreScenario } from './testing/scenarios.js';
import {
  createPosition,
  createRandom,
  createSamples,
  INDOOR_DEVIATION_M,
  replayReadings,
} from './testing/simulateTrack.js';

const SEEDS = [...Array(50).keys()];
const ZONE = { ...createPosition(0), radiusM: 100 };

/** Checks the hours that begin at and just after each upload, which have the highest and lowest counts. */
function assertHourlyUploadCounts(readings, message) {
  const times = replayReadings(readings, [ZONE]).points.map(({ recordedAt }) => recordedAt);
  const startTimes = times.flatMap((time) => [time, time + 1]);
  for (const startTime of startTimes.filter((time) => time + HOUR_MS <= readings.at(-1).recordedAt)) {
    const uploadCount = times.filter((time) => time >= startTime && time < startTime + HOUR_MS).length;
    assert.ok(uploadCount >= 3 && uploadCount <= 6, `uploadCount=${uploadCount}, ${message}`);
  }
}

const createReadings = (offsetsM, accuracyM) =>
  offsetsM.map((eastM, index) => ({ ...createPosition(eastM), accuracyM, recordedAt: index * 45_000 }));

const createEdgeOffsets = (length) => Array.from({ length }, (_value, index) => (index % 2 === 0 ? 145 : 55));

test('uploads 3 to 6 points in every hour from a stationary phone, at any distance from the edge', () => {
  for (const seed of SEEDS) {
    for (const fromM of [0, 80, 100, 120]) {
      const legs = [{ durationS: 3 * 3600, deviationM: INDOOR_DEVIATION_M }];
      const readings = createSamples({ fromM, legs }, createRandom(seed)).map(({ reading }) => reading);
      assertHourlyUploadCounts(readings, `seed=${seed}, fromM=${fromM}`);
    }
  }
});

test('uploads 3 to 6 points in every hour when each reading crosses the edge', () => {
  assertHourlyUploadCounts(createReadings(createEdgeOffsets(400), 20), 'alternating readings');
});

test('confirms an arrival with the next reading after noise has exhausted the hourly limit', () => {
  const readings = createReadings([...createEdgeOffsets(10), 1000, 1000], 20);
  const { alertsByZone } = replayReadings(readings, [ZONE, { ...createPosition(1000), radiusM: 100 }]);
  assert.deepEqual(alertsByZone[1], [{ inside: true, changedAt: 450_000, sentAt: 495_000 }]);
});

test('uploads 3 to 6 points in the first hour at one reading a second, precise or approximate', () => {
  const countUploads = (accuracyM) => {
    const readings = Array.from({ length: 3600 }, (_value, index) => ({
      ...createPosition(0),
      accuracyM,
      recordedAt: index * 1000,
    }));
    return replayReadings(readings, []).points.length;
  };
  assert.deepEqual([10, 3000].map(countUploads), [5, 4]);
});

test('uploads the second reading of a transition within 75 seconds of the first', () => {
  for (const seed of SEEDS) {
    const { samples, zones } = SCENARIOS.walkToSchool(createRandom(seed));
    const [alerts] = replayReadings(
      samples.map(({ reading }) => reading),
      zones,
    ).alertsByZone;
    assert.deepEqual(
      alerts.map(({ sentAt, changedAt }) => sentAt - changedAt <= 75_000),
      [true, true],
      `seed=${seed}`,
    );
  }
});

test('never replaces a point with an older reading', () => {
  const lastPoint = { ...createPosition(0), accuracyM: 10, recordedAt: 100_000, needsConfirmation: true };
  assert.equal(
    planUpload({ lastPoint, reading: { ...createPosition(900), accuracyM: 10, recordedAt: 0 }, zones: [] }),
    null,
  );
});

for (const name of ['walkToSchool', 'drivePast', 'singleJump', 'overlappingZones']) {
  test(`gives no missed or false alert in 200 tracks of ${name}`, () => {
    const { missedCount, falseCount } = scoreScenario(name, 200);
    assert.deepEqual({ missedCount, falseCount }, { missedCount: 0, falseCount: 0 });
  });
}

test('misses at most 2% of arrivals and gives at most 0.3 false alerts an hour within 30 m of the edge', () => {
  const { missedCount, falseCount } = scoreScenario('classroomNearEdge', 200);
  assert.ok(missedCount <= 4 && falseCount <= 60, `missedCount=${missedCount}, falseCount=${falseCount}`);
});
