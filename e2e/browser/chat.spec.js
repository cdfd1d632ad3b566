import { HOUR_MS } from '@porchlight/common/limits';
import { writeBackdatedMessages } from '../../dev/server/writeBackdatedMessages.js';
import { auditAccessibility } from '../support/auditAccessibility.js';
import {
  chooseMessageAction,
  createChatSpace,
  deleteMessage,
  expectMessageOrder,
  getMessages,
  getThreadRow,
  openGeneralThread,
  openThread,
  sendMessage,
} from '../support/chatSteps.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, openSpace, openTab, restartApp, setOffline, waitUntilSynced } from '../support/steps.js';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Scrolls up, one screen at a time, until `locator` is in the viewport. */
async function scrollUpTo(page, locator) {
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(locator).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
}

test('acceptance 7: offline chat', async ({ backend, openDevice }) => {
  const { owner, adult, spaceId } = await createChatSpace(backend);
  const [ownerPage, adultPage] = await Promise.all([owner, adult].map((user) => openGeneralThread(openDevice, user)));
  const offlineTexts = ['First offline', 'Second offline', 'Third offline'];

  await setOffline(ownerPage, true);
  for (const text of offlineTexts) await sendMessage(ownerPage, text);
  await expectMessageOrder(getMessages(ownerPage, 'sending'), offlineTexts);
  await getField(ownerPage, 'Message').fill('Unfinished');

  await sendMessage(adultPage, 'Sent meanwhile');
  await waitUntilSynced(adultPage);
  await adultPage.goto('/spaces');
  await waitUntilSynced(adultPage);

  await restartApp(ownerPage);
  await openTab(ownerPage, 'Chat');
  await expect(getThreadRow(ownerPage, 'General')).toContainText('Draft: Unfinished');
  await openThread(ownerPage, 'General');
  await expectMessageOrder(getMessages(ownerPage, 'sending'), offlineTexts);
  await expect(getField(ownerPage, 'Message')).toHaveValue('Unfinished');

  await setOffline(ownerPage, false);
  await expect(ownerPage.getByRole('img', { name: 'Sent' })).toHaveCount(3);
  await expect(getButton(adultPage, /^Home, .+, 3 unread$/)).toBeVisible();
  await deleteMessage(ownerPage, getMessages(ownerPage, 'Second offline'));
  await expect(getButton(adultPage, /^Home, .+, 2 unread$/)).toBeVisible();
  await openSpace(adultPage, 'Home');
  await openTab(adultPage, 'Chat, 2 unread');
  await expect(getButton(adultPage, /^General.+, 2 unread$/)).toBeVisible();
  await openThread(adultPage, 'General');

  const expectedTexts = ['Sent meanwhile', 'First offline', 'Message deleted', 'Third offline'];
  for (const page of [adultPage, ownerPage]) await expectMessageOrder(getMessages(page), expectedTexts);
  await expect(adultPage.getByRole('heading', { name: 'New messages' })).toBeVisible();
  await expect(ownerPage.getByRole('img', { name: 'Read' })).toHaveCount(2);
  await getButton(adultPage, 'Back').click();
  await expect(getThreadRow(adultPage, 'General')).toHaveAccessibleName(/^General\. .+\. Maya: Third offline$/);
  expect(await backend.getDocuments(`spaces/${spaceId}/messages`)).toHaveLength(4);
});

test('replies to a message, copies it, converts it, and manages a named thread', async ({ backend, openDevice }) => {
  const { owner, adult, spaceId } = await createChatSpace(backend);
  const page = await openGeneralThread(openDevice, owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  const getStored = (collection) => backend.getDocuments(`spaces/${spaceId}/${collection}`);
  const text = 'Bake sale Oct 4 3pm';
  const [messageId] = await backend.createDocuments(adult, spaceId, 'messages', [
    { threadId: 'general', text, sentAt: 1 },
  ]);
  const message = getMessages(page, text).first();

  await chooseMessageAction(page, message, 'Reply');
  await expect(getField(page, 'Message')).toBeFocused();
  await sendMessage(page, '<b>Details</b> at https://example.org/sale.');
  await expect(getMessages(page, '<b>Details</b>')).toContainText(text);
  await expect(page.getByRole('link')).toHaveText('https://example.org/sale');
  await waitUntilSynced(page);
  const reply = (await getStored('messages')).find(({ replyToId }) => replyToId === messageId);
  expect(JSON.stringify(reply)).not.toContain(text);

  await chooseMessageAction(page, message, 'Copy text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await chooseMessageAction(page, message, 'Add to shopping list');
  await auditAccessibility(page, 'ShoppingItemsSheet');
  await expect(getField(page, 'Items')).toHaveValue(text);
  await getField(page, 'Items').fill('Flour');
  await getButton(page, 'Add').click();
  await expect.poll(() => getStored('listItems')).toMatchObject([{ text: 'Flour' }]);
  await chooseMessageAction(page, message, 'Create event');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => getStored('events'))
    .toMatchObject([{ title: 'Bake sale', start: expect.stringMatching(/-10-04T15:00/) }]);

  await getField(page, 'Message').fill('x'.repeat(4001));
  await expect(page.getByText('A message can have up to 4000 characters. This one has 4001.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await page.goto(`/spaces/${spaceId}/chat`);
  await getButton(page, 'New thread').click();
  await getField(page, 'Thread name').fill('Camping');
  await getButton(page, 'Create thread').click();
  await expect(getField(page, 'Message')).toHaveValue('');
  await getButton(page, 'Thread options').click();
  await page.getByRole('switch', { name: 'Mute thread' }).click();
  await getButton(page, 'Archive thread').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await waitUntilSynced(page);
  const thread = (await getStored('threads')).find(({ isArchived }) => isArchived);
  expect((await backend.getDocument(`users/${owner.userId}`)).mutedThreadKeys).toEqual([`${spaceId}:${thread.id}`]);

  await openTab(page, 'Quick add');
  await getButton(page.getByRole('dialog'), 'Message').click();
  await expect(page.getByRole('heading', { name: 'General', level: 1 })).toBeVisible();
  await expect(getField(page, 'Message')).toBeFocused();
});

test('pages history without gaps, keeps the scroll position, and erases a message deleted on an older page', async ({
  backend,
  openDevice,
}) => {
  const { owner, adult, spaceId } = await createChatSpace(backend);
  const startTime = Date.now() - HOUR_MS;
  const history = Array.from({ length: 110 }, (_value, index) => ({
    id: `message${index}`,
    sender: adult,
    threadId: 'general',
    text: `Entry ${index}.`,
    replyToId: index === 109 ? 'message1' : null,
    sentAt: startTime + index,
  }));
  await writeBackdatedMessages(backend, spaceId, history);
  const deleteOnServer = (documentId) =>
    backend.commitAs(adult.userId, [{ spaceId, collection: 'messages', documentId, operation: 'delete' }]);
  const page = await openGeneralThread(openDevice, owner);

  await expect(getMessages(page, 'Entry 109.')).toBeInViewport();
  await expect(getMessages(page, 'Entry 109.')).toContainText('Entry 1.');
  expect(await readStorage(page)).toContain('Entry 100.');
  await Promise.all(['message1', 'message100'].map(deleteOnServer));
  await expect(getMessages(page, 'Entry 109.')).toContainText('Message deleted');
  await expect.poll(() => readStorage(page)).not.toContain('Entry 100.');

  await setOffline(page, true);
  await scrollUpTo(page, page.getByText('Connect to load earlier messages'));
  await expect(getMessages(page, 'Entry 60.')).toBeInViewport();
  await expect(getMessages(page, 'Entry 59.')).toHaveCount(0);
  await setOffline(page, false);
  await expect(getMessages(page, 'Entry 59.')).toHaveCount(1);
  await waitUntilSynced(page);
  await backend.createDocuments(adult, spaceId, 'messages', [{ threadId: 'general', text: 'Latest', sentAt: 1 }]);
  await expect(getButton(page, 'Go to the latest message, 1 unread')).toBeVisible();
  await expect(getMessages(page, 'Entry 60.')).toBeInViewport();

  await scrollUpTo(page, getMessages(page, 'Entry 0.'));
  await expect(getMessages(page, 'Entry 2.')).toBeInViewport();
  await deleteOnServer('message2');
  await expect(getMessages(page, 'Entry 2.')).toHaveCount(0);
  await getButton(page, 'Go to the latest message, 1 unread').click();
  await expect(getMessages(page, 'Latest')).toBeInViewport();
});
