export async function getMemberships(firestore, spaceId) {
  const snapshot = await firestore.collection(`spaces/${spaceId}/memberships`).get();
  return snapshot.docs.map((membershipSnapshot) => membershipSnapshot.data());
}
