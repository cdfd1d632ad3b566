import { idSchema, titleSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { createUserDocument } from '../accounts/createUserDocument.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { getAccountDeletionRef } from '../privacy/accountDeletions.js';
import { addMembership } from './addMembership.js';
import { getMemberships } from './getMemberships.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  userId: v.pipe(v.string(), v.uuid()),
  displayName: titleSchema,
});

/** A new profile with the id of a removed one would own the messages that it left. */
async function isRemovedProfileId(firestore, userId) {
  const query = firestore.collection('spaces').where('removedChildIds', 'array-contains', userId);
  return !(await query.limit(1).get()).empty;
}

/**
 * The device chooses userId, so a retry after a lost response creates no second profile. Firebase Auth never
 * generates a UUID, so userId cannot name an account that has an address. createPairingCode creates the account.
 */
export const createChildProfile = defineCallable(
  { argumentSchema, callerRoles: ['owner'] },
  async ({ spaceId, userId, displayName }, context) => {
    const { firestore } = context;
    await firestore.runTransaction(async (transaction) => {
      const userRef = firestore.doc(`users/${userId}`);
      const [[userSnapshot, deletionSnapshot], existingMemberships, isRemoved] = await Promise.all([
        transaction.getAll(userRef, getAccountDeletionRef(firestore, userId)),
        getMemberships(firestore, spaceId, transaction),
        isRemovedProfileId(firestore, userId),
      ]);
      if (userSnapshot.get('childProfileSpaceId') === spaceId) return;
      if (userSnapshot.exists || deletionSnapshot.exists || isRemoved)
        throw createRejection('already-exists', 'invalid-argument', `userId=${userId} is in use`);

      const user = createUserDocument(userId, { displayName, childProfileSpaceId: spaceId });
      transaction.create(userRef, user);
      addMembership(context, transaction, { spaceId, user, role: 'child', existingMemberships });
    });
    return { userId };
  },
);
