import { isAdultRole } from '@porchlight/common/spaces';
import { addUpdatedAt } from '../firestore/documents.js';

const ADULT_COLLECTIONS = ['countdowns', 'checklists', 'polls', 'threads'];
const OWNER_COLLECTIONS = ['rewards', 'safeZones'];
const PAGE_SIZE = 400;

/** Resolves to the number of documents reassigned. ownerId is read in the transaction, since it can change meanwhile. */
function reassignPage(firestore, { spaceId, userId, collection }) {
  return firestore.runTransaction(async (transaction) => {
    const spaceRef = firestore.doc(`spaces/${spaceId}`);
    const ownerId = (await transaction.get(spaceRef)).get('ownerId');
    if (!ownerId || ownerId === userId) return 0;
    const { docs } = await transaction.get(
      spaceRef.collection(collection).where('createdBy', '==', userId).limit(PAGE_SIZE),
    );
    for (const { ref } of docs) transaction.update(ref, addUpdatedAt({ createdBy: ownerId }));
    return docs.length;
  });
}

/** Gives the space owner the documents of userId that nobody could edit under `membership` (null after a removal). */
export async function reassignDocuments(firestore, { spaceId, userId, membership }) {
  for (const collection of [...OWNER_COLLECTIONS, ...(isAdultRole(membership?.role) ? [] : ADULT_COLLECTIONS)]) {
    let documentCount = PAGE_SIZE;
    while (documentCount === PAGE_SIZE) documentCount = await reassignPage(firestore, { spaceId, userId, collection });
  }
}
