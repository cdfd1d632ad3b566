import { expect } from '@playwright/test';
import { getButton, getField, openSpace, openTab, waitUntilSynced } from './steps.js';

export const getMessages = (page, text) => page.getByRole('log').getByRole('article').filter({ hasText: text });
export const getThreadRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}[,.]`) });

/** Compares from top to bottom, because FlashList recycles its rows in any DOM order. */
export function expectMessageOrder(messages, expectedTexts) {
  const readTexts = () =>
    messages.evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(({ textContent }) => textContent),
    );
  return expect.poll(readTexts).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
}

export async function createChatSpace(backend) {
  const [owner, adult] = await Promise.all([backend.createUser('Maya'), backend.createUser('Daniel')]);
  return { owner, adult, spaceId: await backend.createSpace(owner, { members: { adult } }) };
}

/** From the thread list. */
export async function openThread(page, name) {
  await getThreadRow(page, name).click();
  await expect(getField(page, 'Message')).toBeVisible();
}

export async function openGeneralThread(openDevice, user, deviceOptions) {
  const page = await openDevice({ user, ...deviceOptions });
  await openSpace(page, 'Home');
  await openTab(page, 'Chat');
  await openThread(page, 'General');
  await waitUntilSynced(page);
  return page;
}

export async function sendMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** Opens the menu with the keyboard, because a click in the middle of a bubble can hit a link or an attachment. */
export async function chooseMessageAction(page, message, actionName) {
  await message.getByRole('button', { name: 'Message options' }).press('Enter');
  await getButton(page.getByRole('dialog'), actionName).click();
}

export async function deleteMessage(page, message) {
  await chooseMessageAction(page, message, 'Delete message');
  await getButton(page, 'Delete').click();
}

/** sourceName is 'Camera', 'Photos' or 'File'. */
export async function attachFiles(page, sourceName, files) {
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page.getByRole('dialog'), new RegExp(`^${sourceName}`)).click();
  await (await fileChooser).setFiles(files);
}
