import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareMessages, findHistoryBoundary, MESSAGE_PAGE_SIZE } from '@porchlight/common/chat';
import { messageDefinition } from '@porchlight/common/collections';
import { updateDraft } from '@porchlight/mobile/src/store/chat/drafts.js';
import { enqueueMessage, fetchMessagePage, sendDraft } from '@porchlight/mobile/src/store/chat/messages.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { writeBackdatedMessages } from '../../dev/server/writeBackdatedMessages.js';
import { killSession, openSession, restoreConnection, waitForSync, watchCollection } from '../support/openSession.js';

// No thread has this id, so each message's trigger ends after one read.
const THREAD_ID = 'history';

const backend = createBackendDriver();
const createTexts = (prefix, length) => Array.from({ length }, (_value, index) => `${prefix} ${index}`);
const getTexts = (messages) => messages.map(({ text }) => text);

async function openThread(user, spaceId, sessionOptions) {
  const session = await openSession(user, sessionOptions);
  const getView = await watchCollection(session, spaceId, messageDefinition);
  const getMessages = () => getView().documents.toSorted(compareMessages);
  const fetchOlderPage = () =>
    fetchMessagePage(session, { spaceId, threadId: THREAD_ID, boundary: findHistoryBoundary(getMessages()) });
  return { session, getMessages, fetchOlderPage };
}

test('opens with one page, bounds the backlog after an absence, and pages across it without a gap', async () => {
  const sender = await backend.createUser('Owner');
  const spaceId = await backend.createSpace(sender);
  const [oldTexts, backlogTexts] = [createTexts('Old', 60), createTexts('Backlog', 210)];
  const createFields = (text, index) => ({ threadId: THREAD_ID, text, sentAt: 1000 + index });
  await writeBackdatedMessages(
    backend,
    spaceId,
    oldTexts.map(createFields).map((fields) => ({ ...fields, sender })),
  );

  const firstRun = await openThread(sender, spaceId);
  await waitForSync(firstRun.session);
  await firstRun.fetchOlderPage();
  assert.deepEqual(getTexts(firstRun.getMessages()), oldTexts.slice(-MESSAGE_PAGE_SIZE));
  await killSession(firstRun.session);

  // Commits of 100, 100 and 10 messages. The backlog limit splits the first, so the cache keeps the other two.
  await backend.createDocuments(sender, spaceId, 'messages', backlogTexts.map(createFields));
  const { asyncStorage } = firstRun.session.services;
  const { session, getMessages, fetchOlderPage } = await openThread(sender, spaceId, { asyncStorage });
  await waitForSync(session);
  assert.deepEqual(getTexts(getMessages()), backlogTexts.slice(100));
  const pageSizes = [];
  do pageSizes.push((await fetchOlderPage()).length);
  while (pageSizes.at(-1) === MESSAGE_PAGE_SIZE);
  assert.deepEqual(pageSizes, [50, 50, 50, 10]);
  assert.deepEqual(getTexts(getMessages()), [...oldTexts, ...backlogTexts]);
  await killSession(session);
});

test('delivers an offline backlog once and in order while the device clock runs backwards', async () => {
  const sender = await backend.createUser('Owner');
  const spaceId = await backend.createSpace(sender);
  let clockOffsetMs = 0;
  const clock = { now: () => Date.now() + clockOffsetMs, getMonotonicTime: () => performance.now() };
  const { session, getMessages } = await openThread(sender, spaceId, { isOffline: true, clock });
  const texts = createTexts('Offline', 25);
  for (const text of texts) {
    clockOffsetMs -= 1000;
    updateDraft(session, { spaceId, threadId: THREAD_ID }, { text });
    sendDraft(session, { spaceId, threadId: THREAD_ID });
  }
  await enqueueMessage(session, getMessages()[0], []);
  await restoreConnection(session);

  const storedMessages = await fetchMessagePage(session, { spaceId, threadId: THREAD_ID });
  assert.deepEqual(getTexts(storedMessages).reverse(), texts);
  assert.deepEqual(session.syncStatusStore.getState().rejections, []);
  await killSession(session);
});
