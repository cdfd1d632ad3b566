import * as v from 'valibot';
import { ALL_ROLES } from '../spaces/index.js';

/**
 * Completes a collection definition, which forms, the sync layer and commitMutations all read.
 * `collection` is required; the other options and their defaults are below.
 */
export function defineCollection(options) {
  const definition = {
    /** Fields that clients write. A field with a default may be omitted from a create. */
    schema: v.strictObject({}),
    /** Fields that only the server changes. In a client-created document each starts at its default. */
    serverSchema: v.object({}),
    ownerField: null,
    readerRoles: ALL_ROLES,
    writerRoles: [],
    /** False for collections under users/, whose mutations and cache entries have spaceId=null. */
    isSpaceScoped: true,
    /** Without 'restore', nothing revives a tombstone. */
    operations: ['create', 'update', 'delete', 'restore'],
    /**
     * `{ [operation]: { schema, getChangedFields(document, mutation), isIgnoredTombstone?(document) } }`. The changed
     * fields are the optimistic view. An ignored tombstone counts as a missing document, which the server will create.
     */
    commands: {},
    /** Lists of dependent fields, which are always written together. */
    fieldGroups: [],
    immutableFields: [],
    /** Fields without user content that a tombstone keeps, such as a parent id. */
    tombstoneFields: [],
    /** The fields that users type, which a rejection gives back. The first names the document in its message. */
    textFields: ['title'],
    /** `(document)`: the orderingKey of the document's mutations; null means its own id. */
    getParentId: () => null,
    getCollectionPath: ({ spaceId }) => `spaces/${spaceId}/${options.collection}`,
    /** `(fields)`: checks the constraints between the fields of a group. */
    isConsistent: () => true,
    /** `({ role, mutation })`: whether the server may write another member's document for this caller. */
    canEditForOwner: () => false,
    /** `(fields)`: returns the `{ collection, documentId }` that getWriteErrorCode receives as relatedDocument. */
    getRelatedDocumentKey: () => null,
    /** `({ documentId, document, previousDocument, relatedDocument, membership, now })`: a server-side guard. */
    getWriteErrorCode: () => null,
    /**
     * `({ userId, spaceId, membership, now })`: how a device listens. One of
     * - `{ mode: 'delta', filters?, skipsHistory? }`: `updatedAt > cursor`; filters only on immutable fields.
     *   With skipsHistory the first cursor is the server time, and older documents are fetched in pages.
     *   With backlogLimit as well, only that many of the newest changes are read; reaching it replaces the cache.
     * - `{ mode: 'whole', filters?, anyOf?, orderBy?, limit? }`: each server snapshot replaces the cache.
     * - `{ mode: 'whole', documentId }`: the same for one document.
     * A filter is `[field, operator, value]`, and orderBy is a list of `[field, direction]`.
     */
    getReadPlan: () => ({ mode: 'delta' }),
    /** If true, documents are never stored on the device and the listener closes with its last subscriber. */
    isEphemeral: false,
    /** `(documents)`: the subset that the device stores. */
    selectStoredDocuments: (documents) => documents,
    /** `(documents, now)`: the subset that the first screens need. A large source's view holds it before isLoaded. */
    selectPreviewDocuments: null,
    ...options,
  };
  return {
    ...definition,
    editableFields: Object.keys(definition.schema.entries),
    serverOnlyFields: Object.keys(definition.serverSchema.entries),
    partialSchema: v.partial(definition.schema),
    /** Loose, so that a document with fields from a later release stays readable. */
    documentSchema: v.looseObject({ ...definition.schema.entries, ...definition.serverSchema.entries }),
  };
}
