import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@porchlight/backend/src/firestore/readPages.js';
import { SPACE_CONTENT_DEFINITIONS } from '@porchlight/common/privacy';
import { collectExport } from '@porchlight/mobile/src/api/privacy.js';
import { writeBackdatedMessages } from '../../dev/server/writeBackdatedMessages.js';
import { createPrivacyFixture, SHARED_TEXT } from '../support/createPrivacyFixture.js';
import { matchRejection } from '../support/emulators.js';
import { containsAnyText } from '../support/scanDatabase.js';

const { backend, owner, user, spaceIds } = await createPrivacyFixture({ spaceCount: 2 });
const exportUserData = () => collectExport((name, args) => backend.callAs(user.userId, name, args));

test('exports the profile and every collection that the user wrote, across pages', async () => {
  const message = { sender: user, threadId: 'general', text: '"Hi"\n😀', sentAt: 1000 };
  await writeBackdatedMessages(backend, spaceIds[0], Array(PAGE_SIZE).fill(message));
  const { profile, spaces } = await exportUserData();
  assert.deepEqual([profile.email, profile.displayName], [user.email, user.marker]);
  assert.ok(Buffer.from(profile.photoJpegBase64, 'base64').includes(user.marker));

  const { listItems, chores, pointEntries, ...otherData } = spaces[0].data;
  assert.deepEqual(
    SPACE_CONTENT_DEFINITIONS.map(({ collection }) => collection).filter((name) => !(name in spaces[0].data)),
    ['invites', 'rewards', 'safeZones'],
  );
  assert.equal(new Set(otherData.messages.map(({ id }) => id)).size, PAGE_SIZE + 1);
  const isCopy = ({ text, sentAt }) => text === message.text && sentAt === '1970-01-01T00:00:01.000Z';
  assert.equal(otherData.messages.filter(isCopy).length, PAGE_SIZE);
  assert.deepEqual(listItems.map(({ text }) => text).sort(), [SHARED_TEXT, owner.marker]);
  assert.deepEqual([chores[0].points, pointEntries[0].points], [5, 5]);
  assert.equal(containsAnyText(otherData, [owner.marker]), false);
});

test('exports a space that the user has left, without what others have written since', async () => {
  const spaceId = spaceIds[1];
  await backend.callAs(owner.userId, 'removeMember', { spaceId, userId: user.userId });
  const event = (await backend.getDocuments(`spaces/${spaceId}/events`)).find(({ title }) => title === SHARED_TEXT);
  backend.advanceTime(1);
  await backend.commitAs(owner.userId, [
    { spaceId, collection: 'events', documentId: event.id, operation: 'update', fields: { location: 'Secret' } },
    { spaceId, collection: 'spaces', documentId: spaceId, operation: 'update', fields: { name: 'Secret' } },
  ]);
  const space = (await exportUserData()).spaces.find(({ id }) => id === spaceId);
  assert.deepEqual([space.data.messages[0].text, space.data.mealSlots[0].dish], [user.marker, SHARED_TEXT]);
  assert.equal(space.data.events, undefined);
  assert.equal(containsAnyText(space, ['Secret']), false);
});

test('rejects a page of a space that the caller never joined', async () => {
  const spaceId = await backend.createSpace(owner);
  await assert.rejects(
    backend.callAs(user.userId, 'exportSpacePage', { spaceId, cursor: null }),
    matchRejection('not-a-member'),
  );
});
