import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { comparePositions, computeMoveChanges, POSITION_SPACING } from './positions.js';

const createItems = (positions) =>
  positions.map((position, index) => ({ id: `item${index}`, position })).sort(comparePositions);
const getIds = (items) => items.map(({ id }) => id);

function applyChanges(items, changes) {
  const positionsById = new Map(changes.map(({ item, position }) => [item.id, position]));
  return items.map(({ id, position }) => ({ id, position: positionsById.get(id) ?? position })).sort(comparePositions);
}

test('gives the requested order with integer positions, also when positions are equal or adjacent', () => {
  const positionsArbitrary = fc.array(fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer()), { minLength: 1 });
  const property = fc.property(positionsArbitrary, fc.array(fc.tuple(fc.nat(), fc.nat())), (positions, moves) => {
    let items = createItems(positions);
    for (const move of moves) {
      const [fromIndex, toIndex] = move.map((value) => value % items.length);
      const expectedIds = getIds(items).toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex].id);
      items = applyChanges(items, computeMoveChanges(items, fromIndex, toIndex));
      assert.deepEqual(getIds(items), expectedIds);
      assert.ok(items.every(({ position }) => Number.isSafeInteger(position)));
    }
  });
  fc.assert(property, { seed: 10 });
});

test('writes one item in each of 20 moves into one gap of 600 items, then renumbers at most 20', () => {
  let items = createItems(Array.from({ length: 600 }, (_value, index) => index * POSITION_SPACING));
  const writeCounts = Array.from({ length: 21 }, () => {
    const changes = computeMoveChanges(items, 599, 1);
    items = applyChanges(items, changes);
    return changes.length;
  });
  assert.deepEqual(writeCounts.slice(0, 20), Array(20).fill(1));
  assert.ok(writeCounts[20] > 1 && writeCounts[20] <= 20);
});

test('returns no change for an index outside the list', () => {
  const items = createItems([1, 2]);
  assert.deepEqual([computeMoveChanges(items, 0, -1), computeMoveChanges(items, 1, 2)], [[], []]);
});
