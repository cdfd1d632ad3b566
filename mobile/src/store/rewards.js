import { redemptionDefinition, rewardDefinition } from '@porchlight/common/collections';
import * as rewardsApi from '../api/rewards.js';
import { createDocument, deleteDocuments, updateDocument } from './documents.js';

export function saveReward(session, { spaceId, reward }, fields) {
  if (reward) updateDocument(session, rewardDefinition, reward, fields);
  else createDocument(session, rewardDefinition, spaceId, fields);
}

export function deleteReward(session, reward) {
  return deleteDocuments(session, rewardDefinition, [reward]);
}

/** A child's own request is queued; an adult's request for a child needs a connection. */
export async function requestReward(session, { spaceId, id: rewardId, title, cost }, childId) {
  if (childId === session.userId) {
    createDocument(session, redemptionDefinition, spaceId, { rewardId, title, cost });
    return;
  }
  const redemptionId = session.services.createId();
  await rewardsApi.requestRewardForChild(session.firebase, { spaceId, redemptionId, rewardId, childId });
}

export function decideRedemption({ firebase }, { spaceId, id: redemptionId }, status) {
  return rewardsApi.decideRedemption(firebase, { spaceId, redemptionId, status });
}
