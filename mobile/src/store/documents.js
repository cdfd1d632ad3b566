import { getPermissionErrorCode, pickFields } from '@porchlight/common/mutations';
import { dequal } from 'dequal';
import * as v from 'valibot';

// The build*Edit functions describe one mutation each. A module's actions combine them and call enqueueEdits.

function buildEdit({ collection }, { spaceId, id }, operation, fields) {
  return { spaceId, collection, documentId: id, operation, fields };
}

/** `target` is `{ spaceId, id }`. On an existing id, the supplied fields merge as an update. */
export function buildCreateEdit(definition, target, fields) {
  return buildEdit(definition, target, 'create', pickFields(v.parse(definition.schema, fields), Object.keys(fields)));
}

/**
 * Includes only the fields that differ from `document`, plus the rest of their groups, so that it overwrites no
 * concurrent edit of another field. A form passes the document as it was when it opened. Returns null for no change.
 */
export function buildUpdateEdit(definition, document, newFields) {
  const parsedFields = v.parse(definition.partialSchema, newFields);
  const changedNames = Object.keys(newFields).filter((name) => !dequal(parsedFields[name], document[name]));
  if (changedNames.length === 0) return null;
  const groupNames = definition.fieldGroups.filter((group) => group.some((name) => changedNames.includes(name))).flat();
  return buildEdit(definition, document, 'update', {
    ...pickFields(document, groupNames),
    ...pickFields(parsedFields, changedNames),
  });
}

export function buildDeleteEdit(definition, document) {
  return buildEdit(definition, document, 'delete', {});
}

export function buildRestoreEdit(definition, document) {
  return buildEdit(definition, document, 'restore', pickFields(document, definition.editableFields));
}

export function buildCommandEdit(definition, target, operation, fields = {}) {
  return buildEdit(definition, target, operation, v.parse(definition.commands[operation].schema, fields));
}

/**
 * Shows the edits in the same frame and queues them; null entries are skipped. Throws an AppError if one is invalid.
 * An edit of an existing document needs its source loaded. The promise resolves to whether the edits are stored on
 * the device; screens need not await it.
 */
export function enqueueEdits({ sync }, edits) {
  return sync.enqueueMutations(edits.filter(Boolean));
}

/** Returns the new document's id. */
export function createDocument(session, definition, spaceId, fields) {
  const id = session.services.createId();
  enqueueEdits(session, [buildCreateEdit(definition, { spaceId, id }, fields)]);
  return id;
}

export function updateDocument(session, definition, document, newFields) {
  enqueueEdits(session, [buildUpdateEdit(definition, document, newFields)]);
}

/** Returns a function that undoes the deletion. */
export function deleteDocuments(session, definition, documents, { expectedFields } = {}) {
  enqueueEdits(
    session,
    documents.map((document) => ({ ...buildDeleteEdit(definition, document), expectedFields })),
  );
  return () =>
    enqueueEdits(
      session,
      documents.map((document) => buildRestoreEdit(definition, document)),
    );
}

/** Whether `membership` may create a document (when `document` is omitted), or change or delete `document`. */
export function canWriteDocument(definition, { userId, role }, document = null) {
  const mutation = {
    operation: definition.operations[0],
    fields: pickFields(document ?? {}, definition.editableFields),
  };
  return getPermissionErrorCode(definition, { mutation, currentDocument: document, userId, role }) === null;
}
