/** Reads a user document and the snapshots of its memberships. `user` is undefined if the document is missing. */
export async function getUserMemberships(firestore, transaction, userId) {
  const userRef = firestore.doc(`users/${userId}`);
  const user = (await transaction.get(userRef)).data();
  const references = (user?.spaceIds ?? []).map((spaceId) => firestore.doc(`spaces/${spaceId}/memberships/${userId}`));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return { user, userRef, membershipSnapshots: snapshots.filter(({ exists }) => exists) };
}
