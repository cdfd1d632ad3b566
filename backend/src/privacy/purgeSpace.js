import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { readPages } from '../firestore/readPages.js';
import { processAccessChanges } from '../spaces/accessChanges.js';

async function writeEachDocument(query, writeDocument) {
  for await (const snapshots of readPages(query)) await Promise.all(snapshots.map(({ ref }) => writeDocument(ref)));
}

/** Deletes a space that has no members. The space document goes last, so the next run resumes an interrupted one. */
export async function purgeSpace(context, spaceRef) {
  const { firestore } = context;
  const spaceId = spaceRef.id;
  await processAccessChanges(context, firestore.collection('accessChanges').where('spaceId', '==', spaceId));
  await writeEachDocument(firestore.collection('inviteCodes').where('spaceId', '==', spaceId), (ref) => ref.delete());
  await writeEachDocument(firestore.collection('users').where('formerSpaceIds', 'array-contains', spaceId), (ref) =>
    ref.update(addUpdatedAt({ formerSpaceIds: FieldValue.arrayRemove(spaceId) })),
  );
  // A trigger or the rollover can create a chore's next instance during a pass.
  let collectionRefs = await spaceRef.listCollections();
  while (collectionRefs.length > 0) {
    for (const collectionRef of collectionRefs) await firestore.recursiveDelete(collectionRef);
    collectionRefs = await spaceRef.listCollections();
  }
  await spaceRef.delete();
}
