import { FieldValue } from 'firebase-admin/firestore';
import { addSyncFields, addUpdatedAt } from '../firestore/documents.js';

/** The only writer of a membership's points, so a member's entries always sum to the balance. */
export function addPointEntry(transaction, spaceRef, { id, ...entry }) {
  transaction.create(spaceRef.collection('pointEntries').doc(id), addSyncFields({ ...entry, spaceId: spaceRef.id }));
  transaction.update(
    spaceRef.collection('memberships').doc(entry.userId),
    addUpdatedAt({ points: FieldValue.increment(entry.points) }),
  );
}
