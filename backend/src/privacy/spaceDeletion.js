import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { commitAccessChange } from '../spaces/accessChanges.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { getMembershipRef } from '../spaces/membershipKeys.js';

/** Sends one notification for each type and eventTime. It has no moduleId, so it cannot be muted. */
export function sendSpaceNotice(context, userIds, { spaceId, type, eventTime, params }) {
  const linkPath = `spaces/${spaceId}/home`;
  return notifyUsers(context, userIds, { id: `${type}_${eventTime}`, type, moduleId: null, spaceId, linkPath, params });
}

async function notifyOtherAccountHolders(context, notice) {
  const memberships = await getMemberships(context.firestore, notice.spaceId);
  const recipientIds = memberships
    .filter(({ role, isChildProfile }) => role !== 'owner' && !isChildProfile)
    .map(({ userId }) => userId);
  await sendSpaceNotice(context, recipientIds, notice);
}

/** Removes every membership atomically, which also deletes the child profiles. Resolves to the number removed. */
export async function removeAllMemberships(context, spaceId) {
  const { firestore } = context;
  const userIds = (await getMemberships(firestore, spaceId)).map(({ userId }) => userId);
  if (userIds.length === 0) return 0;
  await commitAccessChange(context, { spaceId, userIds }, (transaction) => {
    for (const userId of userIds) {
      transaction.delete(getMembershipRef(firestore, { spaceId, userId }));
      transaction.update(firestore.doc(`users/${userId}`), addUpdatedAt({ spaceIds: FieldValue.arrayRemove(spaceId) }));
    }
  });
  return userIds.length;
}

/**
 * Acts on the stored purgeAt, so calls can repeat in any order: announces a pending deletion, ends all access once it
 * is due, or announces that the deletion at previousPurgeAt is cancelled.
 */
export async function applySpaceDeletion(context, spaceId, previousPurgeAt = null) {
  const purgeAt = (await context.firestore.doc(`spaces/${spaceId}`).get()).get('purgeAt');
  if (purgeAt > context.clock.now()) {
    const notice = { spaceId, type: 'spaceDeletionScheduled', eventTime: purgeAt, params: { purgeAt } };
    await notifyOtherAccountHolders(context, notice);
  } else if (purgeAt) {
    await removeAllMemberships(context, spaceId);
  } else if (previousPurgeAt) {
    await notifyOtherAccountHolders(context, { spaceId, type: 'spaceDeletionCancelled', eventTime: previousPurgeAt });
  }
}
