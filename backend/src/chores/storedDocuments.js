import { isDeepStrictEqual } from 'node:util';
import { createDayContext } from '@porchlight/common/chores';
import { isTombstone } from '@porchlight/common/collections';
import { isAdultRole } from '@porchlight/common/spaces';
import { addUpdatedAt } from '../firestore/documents.js';

/** Returns the snapshot's fields and id, or null if the document is missing. */
export function readSnapshot(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export function isLiveDocument(document) {
  return Boolean(document) && !isTombstone(document);
}

/** Writes those of `fields` that differ from storedDocument, if any do. */
export function updateChangedFields(transaction, reference, storedDocument, fields) {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isDeepStrictEqual(value, storedDocument[name]),
  );
  if (changedEntries.length > 0) transaction.update(reference, addUpdatedAt(Object.fromEntries(changedEntries)));
}

/** Resolves to null if the space has been purged. */
export async function fetchDayContext({ firestore, clock }, spaceId, moduleId) {
  const space = (await firestore.doc(`spaces/${spaceId}`).get()).data();
  return space ? createDayContext(space, moduleId, clock.now()) : null;
}

/** Returns why `membership` cannot tick `document`, which belongs to the user in its userIdField, or null. */
export function getTickPermissionErrorCode(document, userIdField, { userId, role }) {
  if (!document) return 'document-not-found';
  if (document[userIdField] !== userId && !isAdultRole(role)) return 'not-assignee';
  return isTombstone(document) ? 'document-deleted' : null;
}
