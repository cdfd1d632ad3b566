import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDishIndex, findEarlierDishes, getMealSlotId, planWeekCopy } from './index.js';

function createDinner(date, dish, ingredients = []) {
  return { id: getMealSlotId({ date, meal: 'dinner' }), date, meal: 'dinner', dish, ingredients };
}

test('copies the week before into missing and emptied slots only, across a year boundary', () => {
  const slots = [
    createDinner('2029-12-24', 'Fish', ['cod']),
    createDinner('2029-12-25', 'Turkey'),
    createDinner('2029-12-30', 'Soup'),
    createDinner('2029-12-23', 'Two weeks before'),
    createDinner('2030-01-01', 'Lentils'),
    createDinner('2030-01-06', null),
  ];
  assert.deepEqual(planWeekCopy(new Map(slots.map((slot) => [slot.id, slot])), '2029-12-31'), [
    createDinner('2029-12-31', 'Fish', ['cod']),
    createDinner('2030-01-06', 'Soup'),
  ]);
});

test('offers the latest ingredients of each matching dish, an exact match first', () => {
  const dishIndex = buildDishIndex([
    createDinner('2030-01-01', 'Curry', ['lamb']),
    createDinner('2030-01-08', 'curry', ['lentils']),
    createDinner('2030-01-15', 'Curry'),
    createDinner('2030-01-16', 'Fish curry', ['cod']),
    createDinner('2030-01-17', 'Soup', ['leeks']),
  ]);
  assert.deepEqual(
    findEarlierDishes(dishIndex, 'CURRY ').map(({ ingredients }) => ingredients),
    [['lentils'], ['cod']],
  );
});
