import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clusterPositions, getDistanceM, getOffset } from './index.js';
import { createPosition, createRandom } from './testing/simulateTrack.js';

const createMarkerSize = (heightM) => ({ heightM, getWidthM: (positionCount) => heightM * Math.min(positionCount, 3) });

test('merges overlapping positions at their centroid, and separates them at a smaller marker size', () => {
  const [west, distant, east] = [0, 1000, 30].map((eastM) => createPosition(eastM));
  const [single, pair] = clusterPositions([west, distant, east], createMarkerSize(40));
  assert.deepEqual([single, pair.positions], [{ ...distant, positions: [distant] }, [west, east]]);
  assert.ok(getDistanceM(pair, createPosition(15)) < 0.01);
  assert.equal(clusterPositions([west, distant, east], createMarkerSize(20)).length, 3);
});

test('merges positions on both sides of the antimeridian', () => {
  const positions = [179.9999, -179.9997].map((lng) => ({ lat: 0, lng }));
  const longitudes = clusterPositions(positions, createMarkerSize(50)).map(({ lng }) => lng.toFixed(4));
  assert.deepEqual(longitudes, ['-179.9999']);
});

test('assigns each of 200 random positions to exactly one cluster, and leaves no overlapping markers', () => {
  for (let seed = 0; seed < 30; seed += 1) {
    const getRandom = createRandom(seed);
    const positions = Array.from({ length: 200 }, () => createPosition(2000 * getRandom(), 2000 * getRandom()));
    const { heightM, getWidthM } = createMarkerSize(20 + 400 * getRandom());
    const clusters = clusterPositions(positions, { heightM, getWidthM });
    const indexes = clusters.flatMap((cluster) => cluster.positions.map((position) => positions.indexOf(position)));
    assert.deepEqual(indexes.sort(), [...positions.keys()].sort(), `seed=${seed}`);
    for (const [index, first] of clusters.entries()) {
      for (const second of clusters.slice(index + 1)) {
        const { eastM, northM } = getOffset(first, second);
        const minimumEastM = (getWidthM(first.positions.length) + getWidthM(second.positions.length)) / 2;
        assert.ok(Math.abs(northM) >= heightM || Math.abs(eastM) >= minimumEastM, `seed=${seed}`);
      }
    }
  }
});
