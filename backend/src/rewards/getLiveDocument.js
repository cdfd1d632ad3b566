import { isTombstone } from '@porchlight/common/collections';
import { getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';

export async function getLiveDocument(transaction, reference) {
  const document = await getRequiredDocument(transaction, reference);
  if (!isTombstone(document)) return document;
  throw createRejection('not-found', 'document-deleted', `Found a tombstone at path=${reference.path}`);
}
