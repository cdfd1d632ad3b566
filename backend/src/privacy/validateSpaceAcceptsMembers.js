import { createRejection } from '../functions/createRejection.js';

export async function validateSpaceAcceptsMembers(firestore, transaction, spaceId) {
  const purgeAt = (await transaction.get(firestore.doc(`spaces/${spaceId}`))).get('purgeAt');
  if (!purgeAt) return;
  throw createRejection('failed-precondition', 'space-deletion-pending', `spaceId=${spaceId} has purgeAt=${purgeAt}`);
}
