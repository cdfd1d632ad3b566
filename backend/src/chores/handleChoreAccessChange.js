import { addSyncFields } from '../firestore/documents.js';

/** The tombstones name no user, and tell delta listeners to drop the documents. */
async function replaceWithTombstones(query, { spaceId, now }) {
  const { docs: snapshots } = await query.get();
  const writer = query.firestore.bulkWriter();
  const writes = snapshots.map(({ ref }) => writer.set(ref, addSyncFields({ spaceId, deletedAt: now })));
  await Promise.all([...writes, writer.close()]);
}

/**
 * Takes a removed member out of the rotations, stops their repeating chores and deletes their routines, requests and
 * point history. The balance ends with the membership, so the history of a member who rejoins still sums to it.
 */
export async function handleChoreAccessChange(context, { spaceId, userId, membership }) {
  if (membership) return;
  const { reconcileChore } = await import('./choreDocuments.js');
  const { fetchDayContext } = await import('./storedDocuments.js');
  const dayContext = await fetchDayContext(context, spaceId, 'chores');
  if (!dayContext) return;
  const { firestore } = context;
  const { now } = dayContext;
  const spaceRef = firestore.doc(`spaces/${spaceId}`);
  const unfinishedChores = await spaceRef.collection('chores').where('closedAt', '==', null).get();
  const affectedChores = unfinishedChores.docs.filter(
    (snapshot) => snapshot.get('assigneeId') === userId || snapshot.get('rotationIds')?.includes(userId),
  );
  const personalQueries = [
    spaceRef.collection('routines').where('childId', '==', userId),
    spaceRef.collection('routineDays').where('childId', '==', userId),
    spaceRef.collection('redemptions').where('childId', '==', userId),
    spaceRef.collection('pointEntries').where('userId', '==', userId),
  ];
  await Promise.all([
    ...affectedChores.map(({ ref }) => reconcileChore(firestore, ref, dayContext)),
    ...personalQueries.map((query) => replaceWithTombstones(query, { spaceId, now })),
  ]);
}
