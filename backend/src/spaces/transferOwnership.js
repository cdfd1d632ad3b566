import { addUpdatedAt, getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { commitAccessChange } from './accessChanges.js';
import { getMembershipRef } from './membershipKeys.js';

/** Changes space.ownerId and both roles atomically. newOwnerId must be an adult; previousOwnerId becomes one. */
export function transferOwnership(context, { spaceId, previousOwnerId, newOwnerId }) {
  const { firestore } = context;
  return commitAccessChange(context, { spaceId, userIds: [previousOwnerId, newOwnerId] }, async (transaction) => {
    const spaceRef = firestore.doc(`spaces/${spaceId}`);
    const newOwnerRef = getMembershipRef(firestore, { spaceId, userId: newOwnerId });
    const { ownerId } = await getRequiredDocument(transaction, spaceRef);
    if (ownerId !== previousOwnerId) {
      throw createRejection(
        'permission-denied',
        'role-not-permitted',
        `Expected ownerId=${previousOwnerId}, got ownerId=${ownerId}`,
      );
    }
    const { role } = await getRequiredDocument(transaction, newOwnerRef);
    if (role !== 'adult') {
      throw createRejection(
        'failed-precondition',
        'new-owner-not-adult',
        `Expected role=adult for newOwnerId=${newOwnerId}, got role=${role}`,
      );
    }
    transaction.update(spaceRef, addUpdatedAt({ ownerId: newOwnerId }));
    transaction.update(newOwnerRef, addUpdatedAt({ role: 'owner' }));
    transaction.update(
      getMembershipRef(firestore, { spaceId, userId: previousOwnerId }),
      addUpdatedAt({ role: 'adult' }),
    );
  });
}
