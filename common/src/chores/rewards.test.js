import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../limits/index.js';
import { selectCurrentRedemptions, selectGoalReward } from './rewards.js';

test('selects the most expensive affordable reward as the goal, else the cheapest', () => {
  const rewards = [100, 20, 50].map((cost) => ({ title: 'Reward', cost }));
  assert.deepEqual(
    [0, 20, 49, 50, 500].map((points) => selectGoalReward(rewards, points).cost),
    [20, 20, 20, 50, 100],
  );
  assert.equal(selectGoalReward([], 10), undefined);
});

test("selects a child's undecided redemption of each reward, else its latest decision of the last three days", () => {
  const now = 100 * DAY_MS;
  const redemptions = [
    ['leo', 'film', 'requested', null],
    ['leo', 'film', 'approved', now],
    ['leo', 'pizza', 'approved', now - DAY_MS],
    ['leo', 'pizza', 'declined', now - 2 * DAY_MS],
    ['leo', 'game', 'approved', now - 4 * DAY_MS],
    ['zoe', 'pizza', 'requested', null],
  ].map(([childId, rewardId, status, decidedAt]) => ({ childId, rewardId, status, decidedAt }));
  const currentRedemptions = [...selectCurrentRedemptions(redemptions, { childId: 'leo', now })];
  assert.deepEqual(Object.fromEntries(currentRedemptions.map(([rewardId, { status }]) => [rewardId, status])), {
    film: 'requested',
    pizza: 'approved',
  });
});
