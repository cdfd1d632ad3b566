import { onDocumentCreated } from 'firebase-functions/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import { defineTrigger } from '../functions/defineTrigger.js';
import { deleteChildAccount } from './childProfiles.js';
import { getMembershipRef } from './membershipKeys.js';
import { runAccessChangeHandlers } from './runAccessChangeHandlers.js';

// `accessChanges/{changeId}` is a transactional outbox: the record exists until the clean-up of its change succeeds.

/** Uses the current memberships, so records can be processed repeatedly and in any order. */
async function processAccessChange(context, changeRef, { spaceId, userIds, previousRole }) {
  for (const userId of userIds) {
    const membership = (await getMembershipRef(context.firestore, { spaceId, userId }).get()).data() ?? null;
    await runAccessChangeHandlers(context, { spaceId, userId, membership, previousRole });
    if (!membership) await deleteChildAccount(context, { spaceId, userId });
  }
  await changeRef.delete();
}

/** Completes the clean-up of every record that `query` matches. */
export async function processAccessChanges(context, query) {
  const { docs } = await query.get();
  await Promise.all(docs.map((snapshot) => processAccessChange(context, snapshot.ref, snapshot.data())));
}

/** Records that `transaction` changes or removes the memberships of userIds, and returns the record's reference. */
export function addAccessChange(firestore, transaction, { spaceId, userIds, previousRole = null }) {
  const changeRef = firestore.collection('accessChanges').doc();
  transaction.create(changeRef, { spaceId, userIds, previousRole });
  return changeRef;
}

/**
 * Runs `writeChange(transaction)`, which changes or removes the memberships of userIds, and then the clean-up.
 * For one member, writeChange can resolve to their previous role, which spares the clean-up some queries.
 */
export async function commitAccessChange(context, change, writeChange) {
  const { changeRef, record } = await context.firestore.runTransaction(async (transaction) => {
    const newRecord = { ...change, previousRole: await writeChange(transaction) };
    return { changeRef: addAccessChange(context.firestore, transaction, newRecord), record: newRecord };
  });
  await processAccessChange(context, changeRef, record).catch((error) =>
    logWarning(`Left changeId=${changeRef.id} to retryAccessChange after an error with code=${error.code}`),
  );
}

export const retryAccessChange = defineTrigger(
  onDocumentCreated,
  { document: 'accessChanges/{changeId}' },
  async ({ params }, context) => {
    const snapshot = await context.firestore.doc(`accessChanges/${params.changeId}`).get();
    if (snapshot.exists) await processAccessChange(context, snapshot.ref, snapshot.data());
  },
);
