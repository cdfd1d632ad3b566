import { getCollectionDefinition, getDocumentPath } from '@porchlight/common/collections';
import { applyMutation, getPermissionErrorCode } from '@porchlight/common/mutations';

export const SPACE_ID = 'space1';
export const ITEMS_PATH = `spaces/${SPACE_ID}/listItems`;

/** One space in memory, with the product's merge. `deliveries` lists each `{ userId, mutation, status, time }`. */
export function createSimulatedServer(timers) {
  const documentsByPath = new Map();
  const changeListeners = new Set();
  const deliveries = [];
  let lastCommitTime = 0;

  /** A document of null is removed without a tombstone. */
  function setDocument(path, document) {
    lastCommitTime = Math.max(timers.now, lastCommitTime + 0.01);
    if (document) documentsByPath.set(path, { ...document, id: path.split('/').at(-1), updatedAt: lastCommitTime });
    else documentsByPath.delete(path);
    changeListeners.forEach((handleChange) => handleChange(path));
  }

  /** A role of null removes the membership. */
  function setRole(userId, role) {
    const membership = role && { userId, role, displayName: userId, color: 'blue', joinedAt: 0 };
    setDocument(`spaces/${SPACE_ID}/memberships/${userId}`, membership);
  }

  function evaluateMutation(userId, mutation) {
    const role = documentsByPath.get(`spaces/${SPACE_ID}/memberships/${userId}`)?.role;
    const definition = getCollectionDefinition(mutation.collection);
    const path = getDocumentPath(definition, { ...mutation, userId });
    const currentDocument = documentsByPath.get(path) ?? null;
    const errorCode = role
      ? getPermissionErrorCode(definition, { mutation, currentDocument, userId, role })
      : 'not-a-member';
    if (errorCode) return { status: 'rejected', errorCode };
    const result = applyMutation(definition, currentDocument, mutation, { userId });
    if (result.status === 'applied') setDocument(path, result.document);
    return result;
  }

  setDocument(`spaces/${SPACE_ID}`, {
    name: 'Home',
    type: 'household',
    timeZone: 'UTC',
    enabledModules: [],
    nextRolloverAt: 0,
  });

  return {
    deliveries,
    changeListeners,
    setDocument,
    setRole,
    getDocument: (path) => documentsByPath.get(path),

    addMember(userId) {
      setDocument(`users/${userId}`, { authId: userId, displayName: userId, spaceIds: [SPACE_ID] });
      setRole(userId, 'adult');
    },

    commitMutation(userId, mutation) {
      const result = evaluateMutation(userId, mutation);
      deliveries.push({ userId, mutation, status: result.status, time: timers.now });
      return { id: mutation.id, ...result };
    },

    /** Supports only the filter of a delta listener. */
    queryDocuments({ path, documentId, filters = [] }) {
      const [, , cursor = -1] = filters.find(([fieldName]) => fieldName === 'updatedAt') ?? [];
      return [...documentsByPath]
        .filter(
          ([documentPath, { id, updatedAt }]) => documentPath === `${path}/${documentId ?? id}` && updatedAt > cursor,
        )
        .map(([, document]) => document);
    },
  };
}
