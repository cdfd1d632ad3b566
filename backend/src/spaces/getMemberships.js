const getDocuments = ({ docs }) => docs.map((snapshot) => snapshot.data());

/** Reads in `transaction` if one is given. */
export async function getMemberships(firestore, spaceId, transaction) {
  const query = firestore.collection(`spaces/${spaceId}/memberships`);
  return getDocuments(await (transaction ? transaction.get(query) : query.get()));
}
