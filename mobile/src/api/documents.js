import {
  and,
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { AppError } from './AppError.js';
import { applyTimeout } from './applyTimeout.js';

// Above this module a Timestamp is a number of fractional epoch milliseconds.
const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];
const LISTENER_OPTIONS = { includeMetadataChanges: true };

/** The exact inverse of `toMillis()` at Firestore's microsecond precision; `Timestamp.fromMillis` rounds down. */
function createTimestamp(epochMs) {
  const epochMicroseconds = Math.round(epochMs * 1000);
  return new Timestamp(Math.floor(epochMicroseconds / 1e6), (epochMicroseconds % 1e6) * 1000);
}

export function serializeDocument(id, data) {
  const document = { ...data, id };
  for (const [name, value] of Object.entries(data)) {
    if (value instanceof Timestamp) document[name] = value.toMillis();
  }
  return document;
}

function readSnapshot(snapshot) {
  return serializeDocument(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
}

function encodeFieldValue(field, value) {
  return TIMESTAMP_FIELDS.includes(field) ? createTimestamp(value) : value;
}

function createFilter([field, operator, value]) {
  return where(field, operator, encodeFieldValue(field, value));
}

/** order.startAfter has one value for each entry of order.orderBy. */
function createPageCursor(order) {
  return startAfter(...order.orderBy.map(([field], index) => encodeFieldValue(field, order.startAfter[index])));
}

/** Builds a query from the data form that a collection definition's getReadPlan describes. */
function createQuery({ firestore }, { path, filters = [], anyOf, ...order }) {
  const conditions = [...filters.map(createFilter), ...(anyOf ? [or(...anyOf.map(createFilter))] : [])];
  return query(
    collection(firestore, path),
    and(...conditions),
    ...(order.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(order.startAfter ? [createPageCursor(order)] : []),
    ...(order.limit ? [limit(order.limit)] : []),
  );
}

export async function fetchDocuments(firebase, request) {
  try {
    return (await applyTimeout(getDocsFromServer(createQuery(firebase, request)))).docs.map(readSnapshot);
  } catch (error) {
    if (error.code === 'permission-denied') throw new AppError('role-not-permitted', { cause: error });
    throw error.code === 'unavailable' ? new AppError('network', { cause: error }) : error;
  }
}

/**
 * Calls onServerSnapshot with a Map from id to document (null if removed) of the changes since its last call.
 * Changes in a fromCache snapshot are held back until the server confirms them, and onCacheSnapshot is called instead.
 */
export function listenToDocuments(firebase, request, { onServerSnapshot, onCacheSnapshot, onError }) {
  const { path, documentId } = request;
  let changesById = new Map();

  function handleSnapshot(snapshot) {
    if (documentId) changesById.set(documentId, snapshot.exists() ? readSnapshot(snapshot) : null);
    else {
      for (const change of snapshot.docChanges()) {
        changesById.set(change.doc.id, change.type === 'removed' ? null : readSnapshot(change.doc));
      }
    }
    if (snapshot.metadata.fromCache) return onCacheSnapshot();
    const confirmedChanges = changesById;
    changesById = new Map();
    return onServerSnapshot(confirmedChanges, snapshot.metadata);
  }

  const target = documentId ? doc(firebase.firestore, path, documentId) : createQuery(firebase, request);
  return onSnapshot(target, LISTENER_OPTIONS, handleSnapshot, onError);
}
