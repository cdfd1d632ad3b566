import { getExportFields } from '@porchlight/common/privacy';
import { FieldPath, Filter } from 'firebase-admin/firestore';

// These queries run for every collection definition. e2e/builds/indexes.test.js lists their filters.

export function getTombstoneQuery(firestore, { collection }, deletedBefore) {
  return firestore.collectionGroup(collection).where('deletedAt', '<=', deletedBefore).orderBy('deletedAt');
}

/** `cursor` is the `{ collection, documentId }` of the last document read, or null. */
function applyCursor(query, collection, cursor) {
  const orderedQuery = query.orderBy(FieldPath.documentId());
  return cursor?.collection === collection ? orderedQuery.startAfter(cursor.documentId) : orderedQuery;
}

export function getScanQuery(spaceRef, { collection }, cursor) {
  return applyCursor(spaceRef.collection(collection), collection, cursor);
}

export function getExportQuery(spaceRef, definition, { userId, cursor }) {
  const { collection } = definition;
  const filters = getExportFields(definition).map((fieldName) => Filter.where(fieldName, '==', userId));
  return applyCursor(spaceRef.collection(collection).where(Filter.or(...filters)), collection, cursor);
}
