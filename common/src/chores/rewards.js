import { DAY_MS } from '../limits/index.js';

const DECISION_VISIBILITY_MS = 3 * DAY_MS;

export function compareRewards(left, right) {
  return left.cost - right.cost || (left.title < right.title ? -1 : 1);
}

/** Returns the most expensive reward that `points` cover, else the cheapest one, else undefined. */
export function selectGoalReward(rewards, points) {
  const sortedRewards = [...rewards].sort(compareRewards);
  return sortedRewards.findLast(({ cost }) => cost <= points) ?? sortedRewards[0];
}

/** Returns the undecided redemptions, oldest first. */
export function selectOpenRedemptions(redemptions) {
  return redemptions
    .filter(({ status }) => status === 'requested')
    .sort((left, right) => left.editedAt - right.editedAt);
}

/** Returns a Map from a rewardId to the undecided redemption of childId, else to its latest recently decided one. */
export function selectCurrentRedemptions(redemptions, { childId, now }) {
  const childRedemptions = redemptions.filter((redemption) => redemption.childId === childId);
  const decidedRedemptions = childRedemptions
    .filter(({ decidedAt }) => decidedAt > now - DECISION_VISIBILITY_MS)
    .sort((left, right) => left.decidedAt - right.decidedAt);
  return new Map(
    [...decidedRedemptions, ...selectOpenRedemptions(childRedemptions)].map((redemption) => [
      redemption.rewardId,
      redemption,
    ]),
  );
}
