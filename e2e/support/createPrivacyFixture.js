import { HOUR_MS } from '@porchlight/common/limits';
import { MODULE_IDS } from '@porchlight/common/modules';
import { createIsolatedBackend } from './emulators.js';
import {
  createMarkedUser,
  joinWithLabeledInvite,
  sendMarkedMessage,
  writePersonalDocuments,
  writeSharedDocuments,
} from './writeMarkedData.js';

/** The text of the shared documents that `user` creates, which outlive the account. */
export const SHARED_TEXT = 'Shared plan';

async function createFilledSpace(backend, { owner, user }) {
  const spaceId = await backend.createSpace(owner, { enabledModules: MODULE_IDS });
  await joinWithLabeledInvite(backend, { spaceId, owner, user, role: 'adult' });
  await sendMarkedMessage(backend, spaceId, owner);
  const [sharedIds] = await Promise.all([
    writeSharedDocuments(backend, spaceId, { author: owner, subject: user, text: owner.marker, meal: 'lunch' }),
    writeSharedDocuments(backend, spaceId, { author: user, subject: owner, text: SHARED_TEXT, meal: 'dinner' }),
  ]);
  await writePersonalDocuments(backend, spaceId, { owner, user, sharedIds });
  return spaceId;
}

/** Spaces of `owner` in which both `owner` and `user` have used every module. */
export async function createPrivacyFixture({ spaceCount }) {
  // Noon yesterday, so that the purge delay crosses no midnight.
  const backend = createIsolatedBackend(new Date().setUTCHours(-12, 0, 0, 0));
  const [owner, user] = await Promise.all([createMarkedUser(backend), createMarkedUser(backend)]);
  const spaceIds = [];
  while (spaceIds.length < spaceCount) spaceIds.push(await createFilledSpace(backend, { owner, user }));
  return { backend, owner, user, spaceIds };
}

export function runCleanupAfter(backend, durationMs = HOUR_MS) {
  backend.advanceTime(durationMs);
  return backend.runJob('runCleanup');
}
