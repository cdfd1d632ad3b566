import * as v from 'valibot';

export function isTombstone(document) {
  return typeof document?.deletedAt === 'number';
}

export function getDocumentPath(definition, { spaceId, userId, documentId }) {
  return `${definition.getCollectionPath({ spaceId, userId })}/${documentId}`;
}

/** Returns the document with defaults filled in, or null if it does not match the definition. */
export function parseDocument(definition, document) {
  if (isTombstone(document)) return document;
  const { success, output } = v.safeParse(definition.documentSchema, document, { abortEarly: true });
  return success && definition.isConsistent(output) ? output : null;
}
