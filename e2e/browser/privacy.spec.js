import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { purgeAccount } from '@porchlight/backend/src/privacy/purgeAccount.js';
import { auditAccessibility } from '../support/auditAccessibility.js';
import { expect, test } from '../support/fixtures.js';
import { confirmDialog, getHeading, openMenuScreen } from '../support/memberSteps.js';
import { getButton, getField, openSpace, openTab, setOffline, waitUntilSynced } from '../support/steps.js';

const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function downloadExport(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, /^Export my data/).click()]);
  expect(download.suggestedFilename()).toMatch(/^porchlight-\d{4}-\d\d-\d\d\.json$/);
  return JSON.parse(await readFile(await download.path(), 'utf8'));
}

test('acceptance 12: data deletion', async ({ backend, openDevice }) => {
  const [owner, adult, guest] = await Promise.all(['Maya', 'Daniel', 'Rosa'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { members: { guest, adult } });
  const clubId = await backend.createSpace(owner, { name: 'Book club', members: { guest } });
  const text = 'The spare key is in the shed';
  await backend.createDocuments(owner, spaceId, 'messages', [{ threadId: 'general', text, sentAt: Date.now() }]);
  const [page, secondPage, adultPage] = await Promise.all([owner, owner, adult].map((user) => openDevice({ user })));
  await openSpace(adultPage, 'Home');
  await openTab(adultPage, 'Chat');
  await getButton(adultPage, /^General/).click();
  await waitUntilSynced(adultPage);
  await expect.poll(() => readDeviceStorage(adultPage)).toContain(text);

  await openSpace(secondPage, 'Home');
  await openTab(secondPage, 'Chat');
  await getButton(secondPage, /^General/).click();
  await getField(secondPage, 'Message').fill('Unsent draft');
  await expect.poll(() => readDeviceStorage(secondPage)).toContain('Unsent draft');

  await getButton(page, 'Settings').click();
  const { profile, spaces } = await downloadExport(page);
  expect([profile.email, spaces[0].data.messages[0].text, spaces[1].name]).toEqual([owner.email, text, 'Book club']);

  await getButton(page, /^Delete my data/).click();
  await expect(page.getByRole('group', { name: 'Home' })).toContainText('Daniel becomes the owner');
  await expect(page.getByRole('group', { name: 'Book club' })).toContainText('deleted after 14 days');
  await getButton(page, /^Make a guest an adult/).click();
  await auditAccessibility(page, 'GuestPickerSheet');
  await getButton(page, 'Rosa').click();
  await confirmDialog(page, 'Make adult');
  await expect(page.getByRole('group', { name: 'Book club' })).toContainText('Rosa becomes the owner');

  await setOffline(page, true);
  await expect(page.getByText('Deleting your data needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Delete my data')).toBeDisabled();
  await setOffline(page, false);
  await waitUntilSynced(page);
  await getButton(page, 'Delete my data').click();
  const confirmedAt = Date.now();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('Your account is closed')).toBeVisible();
  for (const devicePage of [page, secondPage]) await expect(getButton(devicePage, 'Sign in')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(owner.userId);
  await expect.poll(() => readDeviceStorage(secondPage)).not.toMatch(new RegExp(`Unsent draft|${owner.userId}`));
  const { deletionRequestedAt } = await backend.getDocument(`users/${owner.userId}`);
  expect(deletionRequestedAt).toBeGreaterThanOrEqual(confirmedAt);
  expect(deletionRequestedAt).toBeLessThanOrEqual(Date.now());
  expect((await backend.getDocument(`spaces/${spaceId}`)).ownerId).toBe(adult.userId);
  expect((await backend.getDocument(`spaces/${clubId}`)).ownerId).toBe(guest.userId);

  await purgeAccount(backend.context, await backend.firestore.doc(`accountDeletions/${owner.userId}`).get());
  await expect(adultPage.getByText(text)).toHaveCount(0);
  await expect.poll(() => readDeviceStorage(adultPage)).not.toMatch(new RegExp(`${text}|Maya|${owner.userId}`));
});

test('tells members of a pending space deletion, lets them export, and lets the owner cancel', async ({
  backend,
  openDevice,
}) => {
  const [owner, guest] = await Promise.all([backend.createUser('Maya'), backend.createUser('Rosa')]);
  const spaceId = await backend.createSpace(owner, { members: { guest } });
  await backend.createDocuments(guest, spaceId, 'listItems', [{ listId: 'shopping', text: 'Tea', position: 0 }]);
  const [ownerPage, guestPage] = await Promise.all([openDevice({ user: owner }), openDevice({ user: guest })]);
  await openSpace(ownerPage, 'Home');
  await openMenuScreen(ownerPage, 'Space settings');
  await getButton(ownerPage, /^Delete space/).click();
  await expect(ownerPage.getByRole('alertdialog')).toContainText('14 days');
  await confirmDialog(ownerPage, 'Delete');

  await getButton(guestPage, /^Notifications/).click();
  await getButton(guestPage, /Home will be deleted/).click();
  const noticeHeading = getHeading(guestPage, /^This space will be deleted on/);
  await expect(noticeHeading).toBeVisible();
  await expect(getButton(guestPage, 'Cancel deletion')).toBeHidden();
  expect((await downloadExport(guestPage)).spaces[0].data.listItems[0].text).toBe('Tea');
  await getButton(ownerPage, 'Cancel deletion').click();
  await expect(noticeHeading).toBeHidden();

  const childKey = { spaceId, userId: randomUUID() };
  await backend.callAs(owner.userId, 'createChildProfile', { ...childKey, displayName: 'Leo' });
  await backend.callAs(owner.userId, 'removeMember', childKey);
  await getButton(ownerPage, /^Delete messages left behind/).click();
  await confirmDialog(ownerPage, 'Delete');
  await expect(ownerPage.getByText('Their messages are being deleted')).toBeVisible();
  await expect(getButton(ownerPage, /^Delete messages left behind/)).toBeHidden();
  expect((await backend.getDocument(`accountDeletions/${childKey.userId}`)).keepsMessages).toBe(false);

  await backend.callAs(guest.userId, 'removeMember', { spaceId, userId: guest.userId });
  await expect.poll(() => readDeviceStorage(ownerPage)).not.toContain('Rosa');
  await getButton(ownerPage, /^Delete space/).click();
  await expect(ownerPage.getByRole('alertdialog')).toContainText('The space closes now');
  await confirmDialog(ownerPage, 'Delete');
  await expect(getButton(ownerPage, /^New space/)).toBeVisible();
  expect(await backend.getDocuments(`spaces/${spaceId}/memberships`)).toEqual([]);
});

test('deletes an account that never completed its profile', async ({ backend, openDevice }) => {
  const user = await backend.createUser('Maya');
  await backend.firestore.doc(`users/${user.userId}`).delete();
  const page = await openDevice();
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(user.email);
  await getField(page, 'Password').fill(user.password);
  await page.keyboard.press('Enter');
  await expect(getHeading(page, 'What should we call you?')).toBeVisible();
  await getButton(page, 'Delete my data').click();
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('Your account is closed')).toBeVisible();
  await expect(backend.auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('opens the privacy page before sign-up', async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, /^Private by design/).click();
  await expect(getHeading(page, 'What deletion removes')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Create/).click();
  await getButton(page, 'How your data is handled').click();
  await expect(getHeading(page, 'Who sees it')).toBeVisible();
});
