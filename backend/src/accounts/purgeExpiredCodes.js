import { DAY_MS } from '@porchlight/common/limits';
import { readPages } from '../firestore/readPages.js';

/** An expired invite stays in the owner's list for this long, so that it can be reissued. */
const INVITE_RETENTION_MS = 30 * DAY_MS;

async function deleteExpiredRecords(firestore, { collection, expiredBefore, getRelatedPaths = () => [] }) {
  const query = firestore.collection(collection).where('expiresAt', '<=', expiredBefore);
  for await (const snapshots of readPages(query)) {
    const batch = firestore.batch();
    for (const snapshot of snapshots) {
      // The precondition protects a record that was renewed after the query.
      batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
      for (const path of getRelatedPaths(snapshot)) batch.delete(firestore.doc(path));
    }
    await batch.commit();
  }
}

export async function purgeExpiredCodes({ firestore, clock }) {
  await deleteExpiredRecords(firestore, {
    collection: 'inviteCodes',
    expiredBefore: clock.now() - INVITE_RETENTION_MS,
    getRelatedPaths: (snapshot) => [`spaces/${snapshot.get('spaceId')}/invites/${snapshot.id}`],
  });
  for (const collection of ['pairingCodes', 'emailCodes', 'rateLimits']) {
    await deleteExpiredRecords(firestore, { collection, expiredBefore: clock.now() });
  }
}
