import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eraseUserAttachments } from '@porchlight/backend/src/attachments/eraseAttachments.js';
import { storeAttachment } from '@porchlight/backend/src/attachments/storeAttachment.js';
import { getAttachmentId, getThumbnailId } from '@porchlight/common/chat';
import { LIMITS } from '@porchlight/common/limits';
import { createChatFixture } from '../support/createChatFixture.js';
import { matchRejection } from '../support/emulators.js';

const EMPTY_STORAGE = { usedBytes: 0, recordCount: 0, chunkCount: 0 };

async function createStorageFixture() {
  const fixture = await createChatFixture();
  const { backend, spaceId } = fixture;
  const countDocuments = async (name) => (await backend.firestore.collectionGroup(name).select().get()).size;
  return {
    ...fixture,
    async uploadFile({ userId: uploaderId }, sizeBytes, attachmentId = randomUUID()) {
      const file = { name: 'file.bin', mime: 'application/pdf', bytes: Buffer.alloc(sizeBytes, 1) };
      return { ...(await storeAttachment(backend, { ...file, spaceId, attachmentId, uploaderId })), name: file.name };
    },
    getStorage: async () => ({
      usedBytes: (await backend.getDocument(`spaces/${spaceId}`)).storageUsedBytes,
      recordCount: await countDocuments('attachments'),
      chunkCount: await countDocuments('chunks'),
    }),
  };
}

test('admits only the concurrent uploads that fit the quota', async () => {
  const { backend, spaceId, owner, adult, uploadFile, getStorage } = await createStorageFixture();
  await backend.firestore.doc(`spaces/${spaceId}`).update({ storageQuotaBytes: 100 });
  const results = await Promise.allSettled([uploadFile(owner, 60), uploadFile(adult, 60)]);
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.details.errorCode ?? []),
    ['storage-quota-exceeded'],
  );
  await uploadFile(owner, 40);
  assert.deepEqual(await getStorage(), { usedBytes: 100, recordCount: 2, chunkCount: 2 });
});

test('charges a repeated upload once, and rejects its id with other bytes or from another member', async () => {
  const { owner, adult, uploadFile, getStorage } = await createStorageFixture();
  const attachmentId = randomUUID();
  assert.deepEqual(await uploadFile(owner, 10, attachmentId), await uploadFile(owner, 10, attachmentId));
  await assert.rejects(uploadFile(owner, 11, attachmentId), matchRejection('upload-failed'));
  await assert.rejects(uploadFile(adult, 10, attachmentId), matchRejection('upload-failed'));
  assert.deepEqual(await getStorage(), { usedBytes: 10, recordCount: 1, chunkCount: 1 });
});

for (const isCreationLate of [false, true]) {
  test(`erases a deleted message's text, photo and thumbnail when isCreationLate=${isCreationLate}`, async () => {
    const { owner, uploadFile, getStorage, sendMessage, deleteMessage, deliverEvent, getGeneralThread } =
      await createStorageFixture();
    const photo = { ...(await uploadFile(owner, 1_000_000)), aspectRatio: 1.5 };
    await uploadFile(owner, 100, getThumbnailId(getAttachmentId(photo)));
    const creation = await sendMessage(owner, { text: 'Confidential', attachments: [photo] });
    if (!isCreationLate) await deliverEvent(creation);
    const deletion = await deleteMessage(owner, creation);
    for (const event of [deletion, creation, deletion]) await deliverEvent(event);
    assert.deepEqual(await getStorage(), EMPTY_STORAGE);
    assert.doesNotMatch(
      JSON.stringify([deletion.data.after.data(), await getGeneralThread()]),
      /Confidential|file\.bin/,
    );
  });
}

test('keeps a file when another member deletes a message that refers to it, or discards it', async () => {
  const { backend, spaceId, owner, child, uploadFile, getStorage, sendMessage, deleteMessage, deliverEvent } =
    await createStorageFixture();
  const attachment = await uploadFile(owner, 10);
  const discardAs = ({ userId }) =>
    backend.callAs(userId, 'discardAttachments', { spaceId, attachmentIds: [getAttachmentId(attachment)] });
  const creation = await sendMessage(child, { attachments: [attachment] });
  await deliverEvent(creation);
  await deliverEvent(await deleteMessage(child, creation));
  await discardAs(child);
  assert.deepEqual(await getStorage(), { usedBytes: 10, recordCount: 1, chunkCount: 1 });
  await discardAs(owner);
  assert.deepEqual(await getStorage(), EMPTY_STORAGE);
});

test('purges an upload that no message refers to once it expires, and a sent one with its uploader', async () => {
  const { backend, owner, uploadFile, getStorage, sendMessage, deliverEvent } = await createStorageFixture();
  await deliverEvent(await sendMessage(owner, { attachments: [await uploadFile(owner, 10)] }));
  await uploadFile(owner, 20);
  backend.advanceTime(LIMITS.unsentUploadLifetimeMs - 1);
  await backend.runJob('runCleanup');
  assert.equal((await getStorage()).usedBytes, 30);
  backend.advanceTime(1);
  await backend.runJob('runCleanup');
  assert.deepEqual(await getStorage(), { usedBytes: 10, recordCount: 1, chunkCount: 1 });
  await eraseUserAttachments(backend, owner.userId);
  assert.deepEqual(await getStorage(), EMPTY_STORAGE);
});
