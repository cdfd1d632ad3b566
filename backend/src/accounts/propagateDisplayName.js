import { onDocumentUpdated } from 'firebase-functions/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { defineTrigger } from '../functions/defineTrigger.js';
import { getUserMemberships } from './getUserMemberships.js';

/** Copies the stored name, not the event's, to each membership, so the order of events does not matter. */
export const propagateDisplayName = defineTrigger(
  onDocumentUpdated,
  { document: 'users/{userId}' },
  async ({ data, params }, { firestore }) => {
    if (data.before.get('displayName') === data.after.get('displayName')) return;
    await firestore.runTransaction(async (transaction) => {
      const { user, membershipSnapshots } = await getUserMemberships(firestore, transaction, params.userId);
      const staleSnapshots = membershipSnapshots.filter((snapshot) => snapshot.get('displayName') !== user.displayName);
      for (const { ref } of staleSnapshots) transaction.update(ref, addUpdatedAt({ displayName: user.displayName }));
    });
  },
);
