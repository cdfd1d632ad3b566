import { getFirstDueDate } from '@porchlight/common/chores';
import { choreDefinition } from '@porchlight/common/collections';
import { buildCommandEdit, createDocument, deleteDocuments, enqueueEdits, updateDocument } from './documents.js';

/** Creates a chore, or updates `chore`. A repeating chore's dueDate moves forward to a day of its rule. */
export function saveChore(session, { spaceId, chore }, fields) {
  const alignedFields = { ...fields, dueDate: getFirstDueDate(fields) };
  if (chore) updateDocument(session, choreDefinition, chore, alignedFields);
  else createDocument(session, choreDefinition, spaceId, alignedFields);
}

export function deleteChore(session, chore) {
  return deleteDocuments(session, choreDefinition, [chore]);
}

/** Resolves to whether the tick is stored on the device. */
export function setChoreDone(session, { spaceId, id, sourceChoreId }, { isDone, tickedAt }) {
  const operation = isDone ? 'completeChore' : 'reopenChore';
  return enqueueEdits(session, [
    buildCommandEdit(choreDefinition, { spaceId, id }, operation, { sourceChoreId, tickedAt }),
  ]);
}
