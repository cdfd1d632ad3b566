import { DELETED_USER_ID, getSpacePurgeTime, selectSuccessor } from '@porchlight/common/privacy';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import * as v from 'valibot';
import { authorizeNewAccount } from '../accounts/authorizeNewAccount.js';
import { createUserDocument } from '../accounts/createUserDocument.js';
import { getUserMemberships } from '../accounts/getUserMemberships.js';
import { addUpdatedAt, getRequiredDocument } from '../firestore/documents.js';
import { authorizeCaller } from '../functions/authorizeCaller.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { defineTrigger } from '../functions/defineTrigger.js';
import { addAccessChange } from '../spaces/accessChanges.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { createAccountDeletion, getAccountDeletionRef, getAllSpaceIds } from './accountDeletions.js';
import { closeAccount } from './closeAccount.js';

/** Later than any sign-in, so that no token is accepted even while the Firebase Auth account still exists. */
const MAX_TOKENS_VALID_AFTER = Date.UTC(9999, 0, 1);

async function planSuccession(transaction, spaceRef, now) {
  const space = await getRequiredDocument(transaction, spaceRef);
  const memberships = await getMemberships(spaceRef.firestore, spaceRef.id, transaction);
  const successorId = selectSuccessor(memberships)?.userId ?? null;
  const deletionFields = successorId ? {} : { purgeAt: getSpacePurgeTime(space, memberships, now) };
  return { spaceRef, successorId, spaceFields: { ownerId: successorId, ...deletionFields } };
}

function writeSuccession(transaction, { spaceRef, successorId, spaceFields }) {
  transaction.update(spaceRef, addUpdatedAt(spaceFields));
  if (!successorId) return;
  transaction.update(spaceRef.collection('memberships').doc(successorId), addUpdatedAt({ role: 'owner' }));
}

/** One transaction, so an interrupted request has either ended all access and transferred every space, or done nothing. */
async function writeDeletionRequest({ firestore, clock }, transaction, userId) {
  const requestedAt = clock.now();
  const { user, userRef, membershipSnapshots } = await getUserMemberships(firestore, transaction, userId);
  if (user?.deletionRequestedAt) return;
  const successions = await Promise.all(
    membershipSnapshots
      .filter((snapshot) => snapshot.get('role') === 'owner')
      .map(({ ref }) => planSuccession(transaction, ref.parent.parent, requestedAt)),
  );

  for (const succession of successions) writeSuccession(transaction, succession);
  for (const { ref } of membershipSnapshots) {
    const spaceRef = ref.parent.parent;
    transaction.delete(ref);
    transaction.delete(spaceRef.collection('locationPoints').doc(userId));
    addAccessChange(firestore, transaction, { spaceId: spaceRef.id, userIds: [userId] });
  }
  const userFields = { deletionRequestedAt: requestedAt, tokensValidAfter: MAX_TOKENS_VALID_AFTER, spaceIds: [] };
  // Without a profile, the new document keeps a concurrent createProfile from reopening the account.
  if (user) transaction.update(userRef, addUpdatedAt(userFields));
  else transaction.create(userRef, createUserDocument(userId, { displayName: DELETED_USER_ID, ...userFields }));
  const ownedSpaces = successions.map(({ spaceRef, successorId }) => ({ spaceId: spaceRef.id, successorId }));
  transaction.create(
    getAccountDeletionRef(firestore, userId),
    createAccountDeletion({ requestedAt, spaceIds: user ? getAllSpaceIds(user) : [], ownedSpaces }),
  );
}

/** Also admits an account that never completed its profile, and so has no user document. */
async function authorizeDeletion({ firestore, auth, caller }) {
  const { exists: hasProfile } = await firestore.doc(`users/${caller.userId}`).get();
  const { user } = await (hasProfile ? authorizeCaller(firestore, caller) : authorizeNewAccount(auth, caller));
  if (user?.childProfileSpaceId) {
    throw createRejection('permission-denied', 'role-not-permitted', `userId=${caller.userId} is a child profile`);
  }
}

const REQUEST_OPTIONS = { argumentSchema: v.strictObject({}), access: 'token' };

export const requestAccountDeletion = defineCallable(REQUEST_OPTIONS, async (_args, context) => {
  const { userId } = context.caller;
  await authorizeDeletion(context);
  await context.firestore.runTransaction((transaction) => writeDeletionRequest(context, transaction, userId));
  await closeAccount(context, userId).catch((error) =>
    logWarning(`Left userId=${userId} to retryAccountClosure after an error with code=${error.code}`),
  );
});

export const retryAccountClosure = defineTrigger(
  onDocumentCreated,
  { document: 'accountDeletions/{userId}', timeoutSeconds: 540 },
  async ({ params: { userId } }, context) => {
    // A child profile has no deletionRequestedAt: the access change that removed it closes its account.
    const userSnapshot = await context.firestore.doc(`users/${userId}`).get();
    if (userSnapshot.get('deletionRequestedAt')) await closeAccount(context, userId);
  },
);
