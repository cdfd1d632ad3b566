import { LIMITS } from '@porchlight/common/limits';
import { selectLeastUsedColor } from '@porchlight/common/spaces';
import { FieldValue } from 'firebase-admin/firestore';
import { addSyncFields, addUpdatedAt } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';

function validateNewMembership({ spaceId, user, existingMemberships }) {
  if (user.deletionRequestedAt) {
    throw createRejection('unauthenticated', 'session-expired', `userId=${user.authId} has deletionRequestedAt`);
  }
  if (user.childProfileSpaceId && user.childProfileSpaceId !== spaceId) {
    throw createRejection('permission-denied', 'child-profile-restricted', `userId=${user.authId} is a child profile`);
  }
  if (user.spaceIds.length >= LIMITS.spacesPerUser) {
    const message = `userId=${user.authId} has reached spacesPerUser=${LIMITS.spacesPerUser}`;
    throw createRejection('resource-exhausted', 'too-many-spaces', message, { limit: LIMITS.spacesPerUser });
  }
  if (existingMemberships.length >= LIMITS.membersPerSpace) {
    const message = `spaceId=${spaceId} has reached membersPerSpace=${LIMITS.membersPerSpace}`;
    throw createRejection('resource-exhausted', 'too-many-members', message, { limit: LIMITS.membersPerSpace });
  }
}

/** `user` and `existingMemberships` must have been read in the same transaction. */
export function addMembership({ firestore, clock }, transaction, { spaceId, user, role, existingMemberships }) {
  validateNewMembership({ spaceId, user, existingMemberships });
  const { authId: userId, displayName, avatarUrl, tokensValidAfter } = user;
  const membership = {
    spaceId,
    userId,
    role,
    displayName,
    avatarUrl,
    color: selectLeastUsedColor(existingMemberships.map(({ color }) => color)),
    points: 0,
    canViewMap: false,
    isChildProfile: Boolean(user.childProfileSpaceId),
    joinedAt: clock.now(),
    tokensValidAfter,
  };
  transaction.create(firestore.doc(`spaces/${spaceId}/memberships/${userId}`), addSyncFields(membership));
  transaction.update(firestore.doc(`users/${userId}`), addUpdatedAt({ spaceIds: FieldValue.arrayUnion(spaceId) }));
}
