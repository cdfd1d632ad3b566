import { dequal } from 'dequal';
import * as v from 'valibot';
import { isTombstone } from '../collections/documents.js';
import { isCommand } from './mutationSchema.js';

const rejectMutation = (errorCode) => ({ status: 'rejected', errorCode });
const keepDocument = (document) => ({ status: 'superseded', document });

/** Leaves out the fields that are undefined. */
export function pickFields(source, fieldNames) {
  return Object.fromEntries(
    fieldNames.filter((name) => source[name] !== undefined).map((name) => [name, source[name]]),
  );
}

export function getFieldEditedAt(document, fieldName) {
  return document?.fieldEditedAt?.[fieldName] ?? 0;
}

/** Returns the fieldEditedAt keys that a mutation competes for. Existence is the last-write-wins field `deletedAt`. */
export function getEditedFieldNames({ operation, fields }) {
  if (operation === 'create') return [...Object.keys(fields), 'deletedAt'];
  return operation === 'delete' || operation === 'restore' ? ['deletedAt'] : Object.keys(fields);
}

function isNewerThanField(mutation, document, fieldName) {
  return mutation.editedAt > getFieldEditedAt(document, fieldName);
}

/** Returns the normalized fields that the mutation supplies, or null if they are invalid. */
function parseFields(definition, { operation, fields }) {
  if (operation === 'delete') return Object.keys(fields).length === 0 ? {} : null;
  const { success, output } = v.safeParse(
    operation === 'update' ? definition.partialSchema : definition.schema,
    fields,
  );
  if (!success) return null;
  const suppliedFields = pickFields(output, Object.keys(fields));
  const isSupplied = (name) => name in suppliedFields;
  if (operation !== 'update') {
    const suppliedGroups = definition.fieldGroups.filter((group) => group.some(isSupplied));
    return { ...suppliedFields, ...pickFields(output, suppliedGroups.flat()) };
  }
  const hasPartialGroup = definition.fieldGroups.some((group) => group.some(isSupplied) && !group.every(isSupplied));
  return hasPartialGroup ? null : suppliedFields;
}

/** Writes each of `values` whose stored edit time is strictly older than mutation.editedAt. */
function mergeFields(document, values, { mutation, userId }) {
  const newerNames = Object.keys(values).filter((name) => isNewerThanField(mutation, document, name));
  if (newerNames.length === 0) return keepDocument(document);
  const { editedAt } = mutation;
  const fieldEditedAt = {
    ...document.fieldEditedAt,
    ...Object.fromEntries(newerNames.map((name) => [name, editedAt])),
  };
  return {
    status: 'applied',
    document: { ...document, ...pickFields(values, newerNames), fieldEditedAt, editedAt, updatedBy: userId },
  };
}

function applyDelete(definition, currentDocument, context) {
  if (!currentDocument || !isNewerThanField(context.mutation, currentDocument, 'deletedAt')) {
    return keepDocument(currentDocument);
  }
  const keptNames = ['id', 'spaceId', 'createdAt', 'updatedAt', 'fieldEditedAt', definition.ownerField];
  const tombstone = pickFields(currentDocument, [...keptNames, ...definition.tombstoneFields]);
  return mergeFields(tombstone, { deletedAt: context.mutation.editedAt }, context);
}

function applyUpdate(currentDocument, fields, context) {
  if (!currentDocument) return rejectMutation('document-not-found');
  // A tombstone keeps its edit times, so the repeated delivery of an update from before the deletion is no rejection.
  const result = mergeFields(currentDocument, fields, context);
  if (!isTombstone(currentDocument) || result.status === 'superseded') return result;
  // With the tombstone, the device removes the row instead of rolling it back until its listener catches up.
  return { ...rejectMutation('document-deleted'), document: currentDocument };
}

function applyCreateOrRestore(definition, currentDocument, fields, context) {
  const { mutation, userId } = context;
  // A restore is not an edit of its fields: it keeps their edit times, so a concurrent edit outlives delete and Undo.
  const values =
    mutation.operation === 'restore' && currentDocument ? { deletedAt: null } : { ...fields, deletedAt: null };
  if (currentDocument && !isTombstone(currentDocument)) return mergeFields(currentDocument, values, context);
  if (currentDocument) {
    if (!isNewerThanField(mutation, currentDocument, 'deletedAt')) return keepDocument(currentDocument);
    if (!definition.operations.includes('restore')) return rejectMutation('document-deleted');
  }
  const initialDocument = {
    spaceId: mutation.spaceId,
    [definition.ownerField]: userId,
    ...v.getDefaults(definition.serverSchema),
    ...currentDocument,
    ...v.parse(definition.schema, fields),
  };
  const result = mergeFields(initialDocument, values, context);
  return result.status === 'applied' ? result : keepDocument(currentDocument);
}

function applyCommand(definition, storedDocument, mutation) {
  const { schema, getChangedFields, isIgnoredTombstone } = definition.commands[mutation.operation];
  if (!v.is(schema, mutation.fields)) return rejectMutation('invalid-document');
  const currentDocument = isIgnoredTombstone?.(storedDocument) ? null : storedDocument;
  if (isTombstone(currentDocument)) return rejectMutation('document-deleted');
  const changedFields = getChangedFields(currentDocument, mutation);
  if (!changedFields) return keepDocument(currentDocument);
  return { status: 'applied', document: { ...currentDocument, ...changedFields } };
}

function validateResult(definition, currentDocument, result) {
  if (result.status !== 'applied') return result;
  const isChanged = (name) =>
    currentDocument?.[name] !== undefined && !dequal(currentDocument[name], result.document[name]);
  if (definition.immutableFields.some(isChanged)) return rejectMutation('field-immutable');
  return definition.isConsistent(result.document) ? result : rejectMutation('invalid-document');
}

/**
 * The one merge function of the optimistic view and both transports. currentDocument is null when missing.
 * Returns `{ status: 'applied' | 'superseded', document }` or `{ status: 'rejected', errorCode }`.
 * The caller checks permissions, and sets createdAt and updatedAt when it writes the document.
 */
export function applyMutation(definition, currentDocument, mutation, { userId }) {
  const { operation, expectedFields = {} } = mutation;
  if (isCommand(definition, operation)) return applyCommand(definition, currentDocument, mutation);
  if (!definition.operations.includes(operation)) return rejectMutation('operation-not-permitted');
  const fields = parseFields(definition, mutation);
  if (!fields) return rejectMutation('invalid-document');
  const hasMismatch = Object.entries(expectedFields).some(
    ([name, value]) => !dequal(currentDocument?.[name] ?? null, value),
  );
  if (hasMismatch) return keepDocument(currentDocument);

  const context = { mutation, userId };
  if (operation === 'delete') return applyDelete(definition, currentDocument, context);
  const result =
    operation === 'update'
      ? applyUpdate(currentDocument, fields, context)
      : applyCreateOrRestore(definition, currentDocument, fields, context);
  return validateResult(definition, currentDocument, result);
}
