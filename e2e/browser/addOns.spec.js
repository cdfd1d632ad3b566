import { addDaysToDate, getLocalDate } from '@porchlight/common/time';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from '../support/fixtures.js';
import { checkItem, createSharedSpace, expectItemLabels, openModuleAs, submitItemText } from '../support/listSteps.js';
import { getButton, getField, openTab, setOffline } from '../support/steps.js';

/** From a module's screen. */
async function openQuickAddForm(page, label) {
  await getButton(page, 'Back').click();
  await openTab(page, 'Quick add');
  await getButton(page, label).click();
}

test('shows the totals when a poll closes, and tells an offline voter that the vote was late', async ({
  backend,
  openDevice,
}) => {
  const { users, spaceId } = await createSharedSpace(backend, { role: 'child', enabledModules: ['polls'] });
  const [ownerPage, childPage] = await openModuleAs(openDevice, users, 'Polls');
  await expect(getButton(childPage, 'New poll')).toBeHidden();

  await openQuickAddForm(ownerPage, 'Poll');
  await getField(ownerPage, 'Question').fill('Where to?');
  await getField(ownerPage, 'Option 1').fill('Beach');
  await getButton(ownerPage, 'Start poll').click();
  await expect(ownerPage.getByRole('alert')).toHaveText('Give at least two options.');
  await getField(ownerPage, 'Option 2').fill('Zoo');
  await getButton(ownerPage, 'Start poll').click();
  await ownerPage.getByRole('radio', { name: 'Beach' }).click();
  await ownerPage.getByRole('radio', { name: 'Zoo' }).click();
  await expect(ownerPage.getByText('Your vote is in.')).toBeVisible();

  await expect(childPage.getByRole('radio', { checked: false })).toHaveCount(2);
  await setOffline(childPage, true);
  await childPage.getByRole('radio', { name: 'Beach' }).click();
  await expect(childPage.getByText('Not sent yet.')).toBeVisible();
  const [{ id: pollId }] = await backend.getDocuments(`spaces/${spaceId}/polls`);
  await backend.firestore
    .doc(`spaces/${spaceId}/polls/${pollId}`)
    .update({ closesAt: Date.now() + 1000, updatedAt: FieldValue.serverTimestamp() });
  await expect(ownerPage.getByRole('listitem')).toHaveText([/Beach0 votes0%/, /Zoo1 vote · your choice.*100%/]);

  await setOffline(childPage, false);
  await expect(childPage.getByRole('alert')).toContainText('The poll closed before your vote arrived');
  await expect(childPage.getByRole('listitem')).toHaveText([/Beach0 votes0%/, /Zoo1 vote.?100%/]);
});

test('shares a checklist with a guest, and shows the nearest countdown on Space home', async ({
  backend,
  openDevice,
}) => {
  const { users, spaceId } = await createSharedSpace(backend, {
    role: 'guest',
    enabledModules: ['checklists', 'countdowns'],
  });
  const today = getLocalDate(Date.now(), 'UTC');
  await backend.createDocuments(users[0], spaceId, 'countdowns', [
    { title: 'Party', targetDate: addDaysToDate(today, -1) },
    { title: 'Holiday', targetDate: addDaysToDate(today, 30) },
  ]);
  const [ownerPage, guestPage] = await openModuleAs(openDevice, users, 'Checklists');

  await openQuickAddForm(ownerPage, 'Checklist');
  await getField(ownerPage, 'Name').fill('Camping');
  await getButton(ownerPage, 'Save').click();
  await submitItemText(ownerPage, 'Tent\n10 minute check');
  await getButton(guestPage, /^Camping 0 of 2 done/).click();
  await checkItem(guestPage, 'Tent', 1);
  await expect(getButton(guestPage, 'Edit checklist')).toBeHidden();
  await expect(ownerPage.getByText('1 of 2 done').filter({ visible: true })).toBeVisible();
  await getButton(ownerPage, 'Untick all').click();
  await expectItemLabels(guestPage, ['Tent', '10 minute check']);

  await getButton(ownerPage, 'Edit checklist').click();
  await getButton(ownerPage, 'Delete').click();
  await expect(guestPage.getByText('This checklist isn’t here')).toBeVisible();
  await getButton(ownerPage, 'Undo').click();
  await expectItemLabels(guestPage, ['Tent', '10 minute check']);

  await getButton(guestPage, 'Back').click();
  await getButton(guestPage, 'Back').click();
  await expect(getButton(guestPage, /^30 days Holiday/)).toBeVisible();
  await openQuickAddForm(ownerPage, 'Countdown');
  await getField(ownerPage, 'Title').fill('Birthday');
  await getField(ownerPage, 'Date').fill(addDaysToDate(today, 3));
  await getButton(ownerPage, 'Save').click();
  await expect(getButton(guestPage, /^3 days Birthday/)).toBeVisible();
  await getButton(ownerPage, /Birthday/).click();
  await getButton(ownerPage, 'Delete').click();
  await expect(getButton(guestPage, /^30 days Holiday/)).toBeVisible();
});
