import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCountdownRows } from './countdowns.js';

test('counts calendar days across a leap day and a daylight-saving change, and sorts past dates last', () => {
  const countdowns = ['2028-04-01', '2028-02-20', '2028-02-28', '2028-02-27', '2028-03-01'].map((targetDate) => ({
    id: targetDate,
    targetDate,
  }));
  assert.deepEqual(
    getCountdownRows(countdowns, '2028-02-28').map(({ dayCount }) => dayCount),
    [0, 2, 33, -1, -8],
  );
});
