import { callFunction } from './callFunction.js';

export function decideRedemption(firebase, { spaceId, redemptionId, status }) {
  return callFunction(firebase, 'decideRedemption', { spaceId, redemptionId, status });
}

export function requestRewardForChild(firebase, { spaceId, redemptionId, rewardId, childId }) {
  return callFunction(firebase, 'requestRewardForChild', { spaceId, redemptionId, rewardId, childId });
}
