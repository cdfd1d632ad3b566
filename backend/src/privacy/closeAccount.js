import { ignoreMissingAccount } from '../accounts/ignoreMissingAccount.js';
import { processAccessChanges } from '../spaces/accessChanges.js';
import { getAccountDeletionRef } from './accountDeletions.js';
import { applySpaceDeletion, sendSpaceNotice } from './spaceDeletion.js';

/** The idempotent steps of a deletion request that cannot be part of its transaction. */
export async function closeAccount(context, userId) {
  const { firestore, auth } = context;
  const deletion = (await getAccountDeletionRef(firestore, userId).get()).data();
  if (!deletion) return;
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
  await processAccessChanges(context, firestore.collection('accessChanges').where('userIds', 'array-contains', userId));
  for (const { spaceId, successorId } of deletion.ownedSpaces) {
    const notice = { spaceId, type: 'ownershipInherited', eventTime: deletion.requestedAt };
    await (successorId ? sendSpaceNotice(context, [successorId], notice) : applySpaceDeletion(context, spaceId));
  }
}
