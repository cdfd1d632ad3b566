import { randomUUID } from 'node:crypto';

/** Leo is six, and has no e-mail address. */
export async function seedChildProfile(backend, { users, homeSpaceId }) {
  const profile = { userId: randomUUID(), displayName: 'Leo' };
  await backend.callAs(users.owner.userId, 'createChildProfile', { spaceId: homeSpaceId, ...profile });
  return profile;
}
