import { isDeepStrictEqual } from 'node:util';
import { inviteDefinition, messageDefinition, threadDefinition } from '@porchlight/common/collections';
import { getSubjectField } from '@porchlight/common/privacy';
import { FieldValue } from 'firebase-admin/firestore';
import { eraseUserMessages } from '../chat/eraseUserMessages.js';
import { rebuildThreadSummary } from '../chat/threadSummaries.js';
import { addSyncFields, addUpdatedAt } from '../firestore/documents.js';
import { PAGE_SIZE, readPages } from '../firestore/readPages.js';
import { deleteNotifications } from '../notifications/deleteNotifications.js';
import { closeAccount } from './closeAccount.js';
import { getScanQuery } from './definitionQueries.js';
import { replaceUserId } from './replaceUserId.js';
import { createCursor, getRemainingDefinitions } from './scanCursors.js';

function getAnonymizedEntries(document, userId) {
  return Object.entries(replaceUserId(document, userId)).filter(
    ([name, value]) => !isDeepStrictEqual(value, document[name]),
  );
}

/** A used invite is personal, because its label is the invitee's name. */
function isPersonalDocument(definition, document, userId) {
  return document[definition === inviteDefinition ? 'usedBy' : getSubjectField(definition)] === userId;
}

/** Removes the documents that are about userId, and anonymizes the others. */
function purgeDocuments({ firestore, clock }, references, { definition, spaceId, userId }) {
  const now = clock.now();
  // A delta listener is not told of a removed document.
  const needsTombstone =
    definition.getReadPlan({ userId, spaceId, membership: { role: 'owner' }, now }).mode === 'delta';
  return firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...references)) {
      const document = snapshot.data() ?? {};
      const anonymizedEntries = getAnonymizedEntries(document, userId);
      if (anonymizedEntries.length === 0) continue;
      if (!isPersonalDocument(definition, document, userId)) {
        transaction.update(snapshot.ref, addUpdatedAt(Object.fromEntries(anonymizedEntries)));
      } else if (needsTombstone) {
        transaction.set(snapshot.ref, addSyncFields({ spaceId, deletedAt: now }));
      } else {
        transaction.delete(snapshot.ref);
      }
    }
  });
}

async function purgePage(context, snapshots, target) {
  const { definition, spaceId, userId } = target;
  const references = snapshots
    .filter((snapshot) => getAnonymizedEntries(snapshot.data(), userId).length > 0)
    .map(({ ref }) => ref);
  if (references.length === 0) return;
  // After an interruption of eraseUserMessages, a summary can still quote an erased message.
  if (definition === threadDefinition) {
    await Promise.all(references.map(({ id: threadId }) => rebuildThreadSummary(context, { spaceId, threadId })));
  }
  await purgeDocuments(context, references, target);
}

/** Reads every document instead of querying known fields, so that no field of any collection can be missed. */
async function purgeUserFromSpace(context, deletionRef, { spaceId, cursor }) {
  const spaceRef = context.firestore.doc(`spaces/${spaceId}`);
  for (const definition of getRemainingDefinitions(cursor)) {
    // A message names only its sender, and eraseUserMessages finds those by index.
    if (definition === messageDefinition) continue;
    for await (const snapshots of readPages(getScanQuery(spaceRef, definition, cursor))) {
      await purgePage(context, snapshots, { definition, spaceId, userId: deletionRef.id });
      if (snapshots.length === PAGE_SIZE) await deletionRef.update({ cursor: createCursor(snapshots.at(-1)) });
    }
  }
  await deletionRef.update({ spaceIds: FieldValue.arrayRemove(spaceId), cursor: null });
}

/** Every step is idempotent, and the deletion record is removed last, so the next run resumes an interrupted one. */
export async function purgeAccount(context, deletionSnapshot) {
  const { firestore } = context;
  const { id: userId, ref: deletionRef } = deletionSnapshot;
  const { spaceIds, cursor, keepsMessages } = deletionSnapshot.data();
  await closeAccount(context, userId);
  if (!keepsMessages) await eraseUserMessages(context, userId);
  for (const [index, spaceId] of spaceIds.entries()) {
    await purgeUserFromSpace(context, deletionRef, { spaceId, cursor: index === 0 ? cursor : null });
  }
  await deleteNotifications(firestore.collectionGroup('notifications').where('actorId', '==', userId));
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await firestore.runTransaction(async (transaction) => {
    // eraseRemovedChildMessages can replace the record during this run.
    if ((await transaction.get(deletionRef)).get('keepsMessages') === keepsMessages) transaction.delete(deletionRef);
  });
}
