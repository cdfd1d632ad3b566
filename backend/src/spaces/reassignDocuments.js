import { ADULT_ROLES } from '@porchlight/common/spaces';
import { addUpdatedAt } from '../firestore/documents.js';
import { readPages } from '../firestore/readPages.js';

const ADULT_COLLECTIONS = ['countdowns', 'checklists', 'polls', 'threads'];
const OWNER_COLLECTIONS = ['rewards', 'safeZones'];

/** ownerId is read in the transaction, since it can change meanwhile. */
function reassignPage(spaceRef, references, userId) {
  return spaceRef.firestore.runTransaction(async (transaction) => {
    const [spaceSnapshot, ...snapshots] = await transaction.getAll(spaceRef, ...references);
    const ownerId = spaceSnapshot.get('ownerId');
    if (!ownerId || ownerId === userId) return;
    for (const snapshot of snapshots) {
      if (snapshot.get('createdBy') === userId) transaction.update(snapshot.ref, addUpdatedAt({ createdBy: ownerId }));
    }
  });
}

async function reassignCollection(spaceRef, collection, userId) {
  for await (const snapshots of readPages(spaceRef.collection(collection).where('createdBy', '==', userId).select())) {
    const references = snapshots.map(({ ref }) => ref);
    await reassignPage(spaceRef, references, userId);
  }
}

/**
 * Gives the space owner the documents of userId that nobody could edit under `membership` (null after a removal).
 * Without previousRole, the member can have had any role.
 */
export async function reassignDocuments({ firestore }, { spaceId, userId, membership, previousRole }) {
  const spaceRef = firestore.doc(`spaces/${spaceId}`);
  const hasLostRole = (roles) => roles.includes(previousRole ?? 'owner') && !roles.includes(membership?.role);
  const reassignCollections = (collections) =>
    Promise.all(collections.map((collection) => reassignCollection(spaceRef, collection, userId)));
  await Promise.all([
    hasLostRole(['owner']) && reassignCollections(OWNER_COLLECTIONS),
    hasLostRole(ADULT_ROLES) && reassignCollections(ADULT_COLLECTIONS),
  ]);
}
