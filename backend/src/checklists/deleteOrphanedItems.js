import { checklistDefinition, isTombstone, listItemDefinition } from '@porchlight/common/collections';
import { DAY_MS, LIMITS } from '@porchlight/common/limits';
import { applyMutation } from '@porchlight/common/mutations';
import { addUpdatedAt } from '../firestore/documents.js';
import { readPages } from '../firestore/readPages.js';
import { getTombstoneQuery } from '../privacy/definitionQueries.js';

async function deleteChecklistItems({ firestore, clock }, checklistSnapshot) {
  const { spaceId, createdBy: userId } = checklistSnapshot.data();
  const itemsQuery = firestore.collection(`spaces/${spaceId}/listItems`).where('listId', '==', checklistSnapshot.id);
  const mutation = { operation: 'delete', fields: {}, editedAt: clock.now() };
  for await (const snapshots of readPages(itemsQuery)) {
    const liveSnapshots = snapshots.filter((snapshot) => !isTombstone(snapshot.data()));
    await Promise.all(
      liveSnapshots.map((snapshot) => {
        const { document } = applyMutation(listItemDefinition, snapshot.data(), mutation, { userId });
        return snapshot.ref.set(addUpdatedAt(document));
      }),
    );
  }
}

/**
 * Deletes the items that a device had not received when it deleted their checklist. It runs on the last day of the
 * checklist's tombstone, which also covers items that an offline device delivers weeks later.
 */
export async function deleteOrphanedItems(context) {
  const cutoffTime = context.clock.now() - LIMITS.tombstoneRetentionMs + DAY_MS;
  for await (const snapshots of readPages(getTombstoneQuery(context.firestore, checklistDefinition, cutoffTime))) {
    for (const snapshot of snapshots) await deleteChecklistItems(context, snapshot);
  }
}
