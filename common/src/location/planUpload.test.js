import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planUpload } from './index.js';
import { countStationaryUploads, SCENARIOS, scoreScenario } from './testing/scenarios.js';
import { createPosition, createRandom, replayReadings } from './testing/simulateTrack.js';

const SEEDS = [...Array(50).keys()];

test('uploads 3 to 6 points an hour from a phone that stands still', () => {
  const counts = SEEDS.flatMap((seed) => [0, 500].map((distanceM) => countStationaryUploads(seed, distanceM)));
  assert.deepEqual(
    counts.filter((count) => count < 3 || count > 6),
    [],
  );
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
