import { idSchema, titleSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { createUserDocument } from '../accounts/createUserDocument.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { getAccountDeletionRef } from '../privacy/accountDeletions.js';
import { addMembership } from './addMembership.js';

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  userId: v.pipe(v.string(), v.uuid()),
  displayName: titleSchema,
});

/**
 * The device chooses userId, so a retry after a lost response creates no second profile. Firebase Auth never
 * generates a UUID, so userId cannot name an account that has an address.
 */
export const createChildProfile = defineCallable(
  { argumentSchema, callerRoles: ['owner'] },
  async ({ spaceId, userId, displayName }, context) => {
    const { firestore, auth } = context;
    await auth.createUser({ uid: userId }).catch((error) => {
      if (error.code !== 'auth/uid-already-exists') throw error;
    });
    await firestore.runTransaction(async (transaction) => {
      const userRef = firestore.doc(`users/${userId}`);
      const existingUser = (await transaction.get(userRef)).data();
      if (existingUser?.childProfileSpaceId === spaceId) return;
      const isBeingPurged = (await transaction.get(getAccountDeletionRef(firestore, userId))).exists;
      // A new profile with the id of a removed one would own the messages that it left.
      const messageQuery = firestore.collectionGroup('messages').where('senderId', '==', userId).limit(1);
      if (existingUser || isBeingPurged || !(await messageQuery.get()).empty)
        throw createRejection('already-exists', 'invalid-argument', `userId=${userId} is in use`);

      const { docs } = await transaction.get(firestore.collection(`spaces/${spaceId}/memberships`));
      const user = createUserDocument(userId, { displayName, childProfileSpaceId: spaceId });
      transaction.create(userRef, user);
      addMembership(context, transaction, {
        spaceId,
        user,
        role: 'child',
        existingMemberships: docs.map((snapshot) => snapshot.data()),
      });
    });
    return { userId };
  },
);
