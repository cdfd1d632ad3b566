import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { commitAccessChange } from './accessChanges.js';
import { getMembershipRef } from './membershipKeys.js';

/** Idempotent. The owner's membership is refused. `addWrites(transaction, membership)` commits with the removal. */
export function removeMembership(context, { spaceId, userId }, addWrites) {
  const { firestore } = context;
  return commitAccessChange(context, { spaceId, userIds: [userId] }, async (transaction) => {
    const [membershipSnapshot, userSnapshot] = await transaction.getAll(
      getMembershipRef(firestore, { spaceId, userId }),
      firestore.doc(`users/${userId}`),
    );
    if (!membershipSnapshot.exists) return;
    if (membershipSnapshot.get('role') === 'owner') {
      throw createRejection(
        'failed-precondition',
        'ownership-transfer-required',
        `userId=${userId} owns spaceId=${spaceId}`,
      );
    }
    addWrites?.(transaction, membershipSnapshot.data());
    transaction.delete(membershipSnapshot.ref);
    const userFields = { spaceIds: FieldValue.arrayRemove(spaceId), formerSpaceIds: FieldValue.arrayUnion(spaceId) };
    if (userSnapshot.exists) transaction.update(userSnapshot.ref, addUpdatedAt(userFields));
    return membershipSnapshot.get('role');
  });
}
