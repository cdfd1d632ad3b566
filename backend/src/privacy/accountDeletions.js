// `accountDeletions/{userId}` is private to the server, and exists from the request until the purge is complete.
// - spaceIds: the current and former spaces that remain to be scanned; cursor is the position in the first of them.
// - ownedSpaces: `{ spaceId, successorId }` for each space that the user owned; successorId is null without an adult.
// - keepsMessages: true for a removed child profile, whose messages and files stay like those of any former member.

export function getAccountDeletionRef(firestore, userId) {
  return firestore.doc(`accountDeletions/${userId}`);
}

export function createAccountDeletion({ requestedAt, spaceIds, ownedSpaces = [], keepsMessages = false }) {
  return { requestedAt, spaceIds, ownedSpaces, keepsMessages, cursor: null };
}

export function getAllSpaceIds({ spaceIds, formerSpaceIds = [] }) {
  return [...new Set([...spaceIds, ...formerSpaceIds])];
}
