import { GrpcStatus } from 'firebase-admin/firestore';
import { ignoreMissingAccount } from '../accounts/ignoreMissingAccount.js';
import { createRejection } from '../functions/createRejection.js';
import { createAccountDeletion, getAccountDeletionRef } from '../privacy/accountDeletions.js';

export function validateChildProfile(membership, userId) {
  if (membership?.isChildProfile) return;
  throw createRejection(
    'permission-denied',
    'role-not-permitted',
    `userId=${userId} is not a child profile of this space`,
  );
}

export async function deletePairingCodes(firestore, userId) {
  const { docs } = await firestore.collection('pairingCodes').where('userId', '==', userId).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

export async function createChildAccount(auth, userId) {
  await auth.createUser({ uid: userId }).catch((error) => {
    if (error.code !== 'auth/uid-already-exists') throw error;
  });
}

/** Firebase Auth lets a paired device link an address and a password, with which it could sign in again. */
export async function removeLinkedCredentials(auth, userId) {
  const account = await auth.getUser(userId).catch(ignoreMissingAccount);
  if (account && !account.email && account.providerData.length === 0) return;
  // updateUser cannot remove an address.
  if (account) await auth.deleteUser(userId);
  await createChildAccount(auth, userId);
}

/** A child profile ends with its only membership. Does nothing unless userId is a child profile of spaceId. */
export async function deleteChildAccount({ firestore, auth, clock }, { spaceId, userId }) {
  const userRef = firestore.doc(`users/${userId}`);
  if ((await userRef.get()).get('childProfileSpaceId') !== spaceId) return;
  const deletion = createAccountDeletion({ requestedAt: clock.now(), spaceIds: [spaceId], keepsMessages: true });
  // The record exists after deleteChildProfile, and on a retry.
  await getAccountDeletionRef(firestore, userId)
    .create(deletion)
    .catch((error) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    });
  await deletePairingCodes(firestore, userId);
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
  // The user document goes last, because a retry needs it.
  for (const collectionRef of await userRef.listCollections()) await firestore.recursiveDelete(collectionRef);
  await userRef.delete();
}
