import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitCamera, getDistanceM, isInsideZone, isStalePoint } from './index.js';

test('measures great-circle distances, also across the antimeridian and to the antipode', () => {
  const getKilometers = (from, to) => Math.round(getDistanceM(from, to) / 1000);
  assert.equal(getKilometers({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }), 344);
  assert.equal(getKilometers({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }), 111);
  assert.equal(getKilometers({ lat: 10, lng: 20 }, { lat: -10, lng: -160 }), 20_015);
});

test('counts a distance equal to radiusM as inside', () => {
  const [center, position] = [
    { lat: 0, lng: 0 },
    { lat: 0.001, lng: 0 },
  ];
  const radiusM = getDistanceM(position, center);
  assert.equal(isInsideZone(position, { ...center, radiusM }), true);
  assert.equal(isInsideZone(position, { ...center, radiusM: radiusM - 0.001 }), false);
});

test('fits shapes on both sides of the antimeridian', () => {
  const { lng, spanM } = fitCamera([
    { lat: 0, lng: 179.99 },
    { lat: 0, lng: -179.97 },
  ]);
  assert.deepEqual([lng.toFixed(2), Math.round(spanM)], ['-179.99', 6672]);
});

test('treats a point as stale only past 30 minutes', () => {
  assert.deepEqual(
    [1_800_000, 1_800_001].map((now) => isStalePoint({ recordedAt: 0 }, now)),
    [false, true],
  );
});
