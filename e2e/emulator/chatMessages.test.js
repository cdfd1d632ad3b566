import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseUserMessages, QUERY_PAGE_SIZE } from '@porchlight/backend/src/chat/eraseUserMessages.js';
import { handleChatAccessChange } from '@porchlight/backend/src/chat/handleChatAccessChange.js';
import { countUnreadMessages } from '@porchlight/common/chat';
import { Query } from 'firebase-admin/firestore';
import { writeBackdatedMessages } from '../../dev/server/writeBackdatedMessages.js';
import { createChatFixture } from '../support/createChatFixture.js';

const getRecentIds = ({ recentMessages }) => recentMessages.map(({ id }) => id);

function createHistory(sender, length) {
  return Array.from({ length }, (_value, index) => ({
    sender,
    threadId: 'general',
    text: `Old ${index}`,
    sentAt: 1000 + index,
  }));
}

test('lists each undeleted message once when events are repeated, reordered and concurrent', async () => {
  const { owner, sendMessage, deleteMessage, deliverEvent, getGeneralThread } = await createChatFixture();
  const creations = [];
  for (let index = 0; index < 12; index++) creations.push(await sendMessage(owner, { text: `Message ${index}` }));
  for (const index of [5, 2, 11]) await deliverEvent(creations[index]);
  const deletions = [await deleteMessage(owner, creations[11]), await deleteMessage(owner, creations[0])];
  await Promise.all([...deletions, ...creations.toReversed(), ...creations, ...deletions].map(deliverEvent));

  const thread = await getGeneralThread();
  const expectedIds = creations.slice(1, 11).map(({ messageId }) => messageId);
  assert.deepEqual(getRecentIds(thread), expectedIds.reverse());
  assert.equal(thread.lastMessage.text, 'Message 10');
});

test('keeps the newest 100 messages in the summary, and refills it after a deletion', async () => {
  const { backend, spaceId, owner, sendMessage, deleteMessage, deliverEvent, getGeneralThread } =
    await createChatFixture();
  const historyIds = (await writeBackdatedMessages(backend, spaceId, createHistory(owner, 120))).reverse();
  const first = await sendMessage(owner, { text: 'First' });
  await deliverEvent(first);
  const second = await sendMessage(owner, { text: 'Second' });
  await deliverEvent(second);
  assert.deepEqual(getRecentIds(await getGeneralThread()), [
    second.messageId,
    first.messageId,
    ...historyIds.slice(0, 98),
  ]);
  await deliverEvent(await deleteMessage(owner, first));
  assert.deepEqual(getRecentIds(await getGeneralThread()), [second.messageId, ...historyIds.slice(0, 99)]);
});

test('counts a message as unread when it was typed before the read mark but received after it', async () => {
  const { owner, adult, child, sendMessage, deliverEvent, getGeneralThread } = await createChatFixture();
  await deliverEvent(await sendMessage(child, { text: 'Online', sentAt: Date.now() }));
  const receipt = { readUntil: { general: (await getGeneralThread()).lastMessage.createdAt } };
  await deliverEvent(await sendMessage(owner, { text: 'Typed offline', sentAt: 1 }));
  assert.equal(countUnreadMessages(await getGeneralThread(), { userId: adult.userId, receipt }), 1);
});

test("notifies each other member once, with the message's id and not its text, unless they muted the thread", async () => {
  const { backend, spaceId, owner, adult, child, sendMessage, deliverEvent } = await createChatFixture();
  await backend.firestore.doc(`users/${child.userId}`).update({ mutedThreadKeys: [`${spaceId}:general`] });
  const event = await sendMessage(owner, { text: 'Confidential' });
  await Promise.all([event, event].map(deliverEvent));
  assert.deepEqual(
    backend.pushGateway.sends.map(({ userId, payload }) => [userId, payload.linkPath, payload.params]),
    [[adult.userId, `spaces/${spaceId}/threads/general`, { threadId: 'general', messageId: event.messageId }]],
  );
  assert.doesNotMatch(JSON.stringify(backend.pushGateway.sends), /Confidential/);
});

test('notifies no one of a deleted message, a message in a missing thread, or one sent while chat is off', async () => {
  const { backend, spaceId, owner, sendMessage, deleteMessage, deliverEvent } = await createChatFixture();
  const creation = await sendMessage(owner, { text: 'Deleted at once' });
  await deleteMessage(owner, creation);
  await deliverEvent(creation);
  await deliverEvent(await sendMessage(owner, { text: 'No thread', threadId: 'missing' }));
  await backend.firestore.doc(`spaces/${spaceId}`).update({ enabledModules: [] });
  await deliverEvent(await sendMessage(owner, { text: 'Module off' }));
  assert.deepEqual(backend.pushGateway.sends, []);
});

test("deletes a deleted message's notifications, and keeps those of other messages", async () => {
  const { backend, owner, adult, sendMessage, deleteMessage, deliverEvent } = await createChatFixture();
  const creations = [await sendMessage(owner, { text: 'Kept' }), await sendMessage(owner, { text: 'Deleted' })];
  await Promise.all(creations.map(deliverEvent));
  await deliverEvent(await deleteMessage(owner, creations[1]));
  await deliverEvent(creations[1]);
  assert.deepEqual(
    (await backend.getDocuments(`users/${adult.userId}/notifications`)).map(({ params }) => params.messageId),
    [creations[0].messageId],
  );
});

test('leaves no notification of a message that is deleted while its notifications are being sent', async (context) => {
  const { backend, owner, adult, sendMessage, deleteMessage, deliverEvent } = await createChatFixture();
  const creation = await sendMessage(owner, { text: 'Deleted' });
  const { send } = backend.pushGateway;
  let deletion;
  context.mock.method(backend.pushGateway, 'send', async (userId, payload) => {
    await (deletion ??= deleteMessage(owner, creation).then(deliverEvent));
    return send(userId, payload);
  });
  await deliverEvent(creation);
  assert.equal(backend.pushGateway.sends.length, 2);
  assert.deepEqual(await backend.getDocuments(`users/${adult.userId}/notifications`), []);
});

test("tombstones all of a user's messages, across query pages, and keeps the others", async () => {
  const { backend, spaceId, owner, adult, getGeneralThread } = await createChatFixture();
  const keptMessage = { sender: owner, threadId: 'general', text: 'Kept', sentAt: 5 };
  await writeBackdatedMessages(backend, spaceId, [keptMessage, ...createHistory(adult, QUERY_PAGE_SIZE + 1)]);
  await eraseUserMessages(backend.context, adult.userId);
  await eraseUserMessages(backend.context, adult.userId);
  const messages = await backend.getDocuments(`spaces/${spaceId}/messages`);
  assert.equal(messages.filter(({ deletedAt }) => deletedAt !== null).length, QUERY_PAGE_SIZE + 1);
  assert.deepEqual(
    messages.flatMap(({ text }) => text ?? []),
    ['Kept'],
  );
  assert.equal((await getGeneralThread()).lastMessage.text, 'Kept');
});

test('the message trigger queries nothing for a tombstone of the account purge', async (context) => {
  const { backend, spaceId, adult } = await createChatFixture();
  const [messageId] = await writeBackdatedMessages(backend, spaceId, createHistory(adult, 1));
  const messageRef = backend.firestore.doc(`spaces/${spaceId}/messages/${messageId}`);
  const before = await messageRef.get();
  await eraseUserMessages(backend.context, adult.userId);
  const after = await messageRef.get();
  const { mock } = context.mock.method(Query.prototype, 'get');
  await backend.functions.processMessageWrite.run({ data: { before, after } });
  assert.equal(mock.callCount(), 0);
});

test("erases a member's read marks and mutes on removal, but not on a role change", async () => {
  const { backend, spaceId, adult } = await createChatFixture();
  const { userId } = adult;
  const receiptPath = `spaces/${spaceId}/readReceipts/${userId}`;
  await backend.firestore.doc(receiptPath).set({ userId, readUntil: { general: 1 } });
  await backend.firestore.doc(`users/${userId}`).update({ mutedThreadKeys: [`${spaceId}:general`, 'other:general'] });
  await handleChatAccessChange(backend.context, { spaceId, userId, membership: { role: 'guest' } });
  assert.notEqual(await backend.getDocument(receiptPath), undefined);
  await handleChatAccessChange(backend.context, { spaceId, userId, membership: null });
  assert.equal(await backend.getDocument(receiptPath), undefined);
  assert.deepEqual((await backend.getDocument(`users/${userId}`)).mutedThreadKeys, ['other:general']);
});
