import { createRejection } from '../functions/createRejection.js';

export function validateSpaceAcceptsMembers(spaceSnapshot) {
  const purgeAt = spaceSnapshot.get('purgeAt');
  if (!purgeAt) return;
  const message = `spaceId=${spaceSnapshot.id} has purgeAt=${purgeAt}`;
  throw createRejection('failed-precondition', 'space-deletion-pending', message);
}
