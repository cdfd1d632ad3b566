import { addSyncFields } from '../firestore/documents.js';

/** The tombstones name no user, and tell delta listeners to drop the documents. */
async function replaceWithTombstones(query, { spaceId, now }) {
  const { docs: snapshots } = await query.get();
  if (snapshots.length === 0) return;
  const writer = query.firestore.bulkWriter();
  const writes = snapshots.map(({ ref }) => writer.set(ref, addSyncFields({ spaceId, deletedAt: now })));
  await Promise.all([...writes, writer.close()]);
}

async function reconcileAssignedChores(context, { spaceId, userId }) {
  const { firestore } = context;
  const { docs } = await firestore.collection(`spaces/${spaceId}/chores`).where('closedAt', '==', null).get();
  const snapshots = docs.filter(
    (snapshot) => snapshot.get('assigneeId') === userId || snapshot.get('rotationIds')?.includes(userId),
  );
  if (snapshots.length === 0) return;
  const { reconcileChore } = await import('./choreDocuments.js');
  const { fetchDayContext } = await import('./storedDocuments.js');
  const dayContext = await fetchDayContext(context, spaceId, 'chores');
  if (dayContext) await Promise.all(snapshots.map(({ ref }) => reconcileChore(firestore, ref, dayContext)));
}

/**
 * Takes a removed member out of the rotations, stops their repeating chores and deletes their routines, requests and
 * point history. The balance ends with the membership, so the history of a member who rejoins still sums to it.
 */
export async function handleChoreAccessChange(context, { spaceId, userId, membership }) {
  if (membership) return;
  const now = context.clock.now();
  const spaceRef = context.firestore.doc(`spaces/${spaceId}`);
  const personalQueries = [
    spaceRef.collection('routines').where('childId', '==', userId),
    spaceRef.collection('routineDays').where('childId', '==', userId),
    spaceRef.collection('redemptions').where('childId', '==', userId),
    spaceRef.collection('pointEntries').where('userId', '==', userId),
  ];
  await Promise.all([
    reconcileAssignedChores(context, { spaceId, userId }),
    ...personalQueries.map((query) => replaceWithTombstones(query, { spaceId, now })),
  ]);
}
