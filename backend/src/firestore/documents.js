import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createRejection } from '../functions/createRejection.js';

export async function getRequiredDocument(transaction, reference) {
  const document = (await transaction.get(reference)).data();
  if (!document) throw createRejection('not-found', 'document-not-found', `No document at path=${reference.path}`);
  return document;
}

/** Every server write to a synchronized document sets updatedAt, or delta listeners miss it. */
export function addUpdatedAt(fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Adds the fields that the rules and the sync layer expect on a new document. */
export function addSyncFields(fields) {
  return addUpdatedAt({ fieldEditedAt: {}, deletedAt: null, createdAt: FieldValue.serverTimestamp(), ...fields });
}

/** Converts top-level Timestamps to fractional epoch milliseconds, equal to the client SDK's `toMillis()`. */
export function serializeDocument(document) {
  const convertValue = (value) => (value instanceof Timestamp ? value.seconds * 1000 + value.nanoseconds / 1e6 : value);
  return Object.fromEntries(Object.entries(document).map(([name, value]) => [name, convertValue(value)]));
}
