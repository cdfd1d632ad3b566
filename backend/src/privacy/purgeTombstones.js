import { LIMITS } from '@porchlight/common/limits';
import { SPACE_CONTENT_DEFINITIONS } from '@porchlight/common/privacy';
import { readPages } from '../firestore/readPages.js';
import { getTombstoneQuery } from './definitionQueries.js';

async function purgeCollectionTombstones(firestore, definition, cutoffTime) {
  for await (const snapshots of readPages(getTombstoneQuery(firestore, definition, cutoffTime))) {
    // deletedAt is the time of the edit, which an offline device can deliver weeks later. Listeners follow updatedAt.
    const expiredSnapshots = snapshots.filter((snapshot) => snapshot.get('updatedAt').toMillis() <= cutoffTime);
    if (expiredSnapshots.length === 0) continue;
    const batch = firestore.batch();
    // The precondition protects a document that was restored after the query.
    for (const { ref, updateTime } of expiredSnapshots) batch.delete(ref, { lastUpdateTime: updateTime });
    await batch.commit();
  }
}

export async function purgeTombstones({ firestore, clock }) {
  const cutoffTime = clock.now() - LIMITS.tombstoneRetentionMs;
  await Promise.all(
    SPACE_CONTENT_DEFINITIONS.map((definition) => purgeCollectionTombstones(firestore, definition, cutoffTime)),
  );
}
