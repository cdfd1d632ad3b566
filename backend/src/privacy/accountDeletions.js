// `accountDeletions/{userId}` is private to the server, and exists from the request until the purge is complete.
// - spaceIds: the current and former spaces that remain to be scanned; cursor is the position in the first of them.
// - ownedSpaces: `{ spaceId, successorId }` for each space that the user owned; successorId is null without an adult.

export function getAccountDeletionRef(firestore, userId) {
  return firestore.doc(`accountDeletions/${userId}`);
}

export function createAccountDeletion({ requestedAt, spaceIds, ownedSpaces = [] }) {
  return { requestedAt, spaceIds, ownedSpaces, cursor: null };
}

export function getAllSpaceIds({ spaceIds, formerSpaceIds = [] }) {
  return [...new Set([...spaceIds, ...formerSpaceIds])];
}
