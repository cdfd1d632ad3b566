// Actors. `outsider` owns another space, `mapGuest` is a guest with canViewMap, and `revokedAdult` is an adult whose
// ID token precedes tokensValidAfter.
export const ADULTS = ['adult', 'owner'];
export const GUESTS = ['guest', 'mapGuest'];
export const MEMBERS = [...GUESTS, 'child', ...ADULTS];
export const MAP_VIEWERS = ['mapGuest', 'child', ...ADULTS];
export const ACCOUNT_HOLDERS = ['outsider', 'removedMember', ...MEMBERS];
export const ACTORS = ['signedOut', 'revokedAdult', ...ACCOUNT_HOLDERS];

const SYNC_FIELD_NAMES = ['spaceId', 'createdAt', 'updatedAt', 'updatedBy', 'editedAt', 'fieldEditedAt', 'deletedAt'];

/** An entry of `limits`: `createValue(limit)` must be accepted and `createValue(limit + 1)` rejected. */
export function defineLimit(fieldName, limit, createValue) {
  return { atLimit: { [fieldName]: createValue(limit) }, pastLimit: { [fieldName]: createValue(limit + 1) } };
}

export const defineTextLimit = (fieldName, limit) => defineLimit(fieldName, limit, (length) => 'x'.repeat(length));
export const defineNumberLimit = (fieldName, limit) => defineLimit(fieldName, limit, (value) => value);
export const defineIdListLimit = (fieldName, limit) =>
  defineLimit(fieldName, limit, (length) => Array.from({ length }, (_value, index) => `id${index}`));

/**
 * Completes the default export of a file in cases/. Expectations are lists of actors, written out independently of
 * the collection definitions; every actor that is not listed must be denied. `collection` is required.
 * Each function receives `{ spaceId, userId, userIds, now }`: userId is the user that the document belongs to, and
 * userIds maps each actor, and the member `otherAdult`, to its id.
 */
export function defineCase(options) {
  const { collection, readers = [], writers = [], editors = [], ownReaders = [], deleters = writers } = options;
  const { listers = readers } = options;
  return {
    ownerField: null,
    getCollectionPath: ({ spaceId }) => `spaces/${spaceId}/${collection}`,
    getDocumentId: () => 'document1',
    /** Valid fields that a client sends in a create. */
    getFields: () => ({}),
    /** The other stored fields, at the values that they have in a new document. */
    getServerFields: () => ({}),
    /** A valid update. */
    getChangedFields: () => ({}),
    /** Documents that must exist, by path under the space, such as `{ 'polls/poll1': fields }`. */
    getPrerequisites: () => ({}),
    /** True if the fixture's own document is the target, as it is. */
    usesFixtureDocument: false,
    /** If false, clients write only directly, and commitMutations must reject every mutation. */
    isQueued: true,
    /** The sync fields that a direct write sets. */
    syncFieldNames: SYNC_FIELD_NAMES,
    tombstoneFieldNames: [],

    /** Get another's document, and their own. */
    readers,
    /** List the collection without a filter. */
    listers,
    /** Get only their own document. */
    ownReaders,
    /** The field that makes a document a reader's own, if they may also list with `ownReadField == userId`. */
    ownReadField: null,
    ownListers: [...listers, ...ownReaders],

    // These four apply to an actor's own document on both transports, and default to `writers`.
    creators: writers,
    updaters: writers,
    /** Write a tombstone. */
    deleters,
    restorers: deleters,
    /** Remove their own document outright, with a direct write. */
    hardDeleters: [],
    /** Update another's document through commitMutations. The rules must deny that to everyone. */
    editors,
    /** Delete and restore another's document through commitMutations. */
    deletersForOwner: editors.filter((actor) => deleters.includes(actor)),
    /** `[{ fields, editors }]`: updates of another's document that have their own list of editors. */
    specialEdits: [],

    // Each entry below overrides some of getFields, and is an object or a function that returns one.
    validFields: [],
    /** Rejected by both transports, in a create and in an update. */
    invalidFields: [],
    /** Rejected by both transports in an update, such as a change of an immutable field. */
    invalidUpdates: [],
    /** Values that rules cannot detect: commitMutations must reject them, and readers must skip the document. */
    malformedFields: [],
    /** Results of defineLimit. */
    limits: [],
    ...options,
  };
}
