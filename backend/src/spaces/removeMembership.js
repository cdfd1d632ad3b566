import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { commitAccessChange } from './accessChanges.js';
import { getMembershipRef } from './membershipKeys.js';

/** Idempotent. The owner's membership is refused without canRemoveOwner, which is for a space that is being deleted. */
export function removeMembership(context, { spaceId, userId, canRemoveOwner = false }) {
  const { firestore } = context;
  return commitAccessChange(context, { spaceId, userIds: [userId] }, async (transaction) => {
    const [membershipSnapshot, userSnapshot] = await transaction.getAll(
      getMembershipRef(firestore, { spaceId, userId }),
      firestore.doc(`users/${userId}`),
    );
    if (!membershipSnapshot.exists) return;
    if (membershipSnapshot.get('role') === 'owner' && !canRemoveOwner) {
      throw createRejection(
        'failed-precondition',
        'ownership-transfer-required',
        `userId=${userId} owns spaceId=${spaceId}`,
      );
    }
    transaction.delete(membershipSnapshot.ref);
    if (userSnapshot.exists)
      transaction.update(userSnapshot.ref, addUpdatedAt({ spaceIds: FieldValue.arrayRemove(spaceId) }));
  });
}
