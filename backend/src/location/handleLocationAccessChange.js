import { hasMapAccess } from '@porchlight/common/spaces';
import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { getMemberStatesQuery, getPointRef, getSwitchRef, getWatchingZonesQuery } from './locationDocuments.js';

/** Deletes the point and zone states of a member without map access. A removed member also leaves every zone. */
export async function handleLocationAccessChange({ firestore }, { membership, ...key }) {
  if (membership && hasMapAccess(membership)) return;
  await firestore.runTransaction(async (transaction) => {
    const { docs: stateSnapshots } = await transaction.get(getMemberStatesQuery(firestore, key));
    if (!membership) {
      const { docs: zoneSnapshots } = await transaction.get(getWatchingZonesQuery(firestore, key));
      for (const { ref } of zoneSnapshots)
        transaction.update(ref, addUpdatedAt({ watchedUserIds: FieldValue.arrayRemove(key.userId) }));
      transaction.delete(getSwitchRef(firestore, key));
    }
    for (const { ref } of stateSnapshots) transaction.delete(ref);
    transaction.delete(getPointRef(firestore, key));
  });
}
