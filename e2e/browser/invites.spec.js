import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures.js';
import { confirmDialog, getHeading, openMenuScreen } from '../support/memberSteps.js';
import { getButton, getField, openModule, openSpace, openTab } from '../support/steps.js';
import { createClient } from '../support/emulators.js';

async function submitCode(page, code) {
  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Join space').click();
}

test('acceptance 4: join by code', async ({ backend, openDevice }) => {
  const [owner, invitee] = await Promise.all([backend.createUser('Maya'), backend.createUser('Rose')]);
  const spaceId = await backend.createSpace(owner);
  const [ownerPage, inviteePage] = await Promise.all([openDevice({ user: owner }), openDevice({ user: invitee })]);
  await openSpace(ownerPage, 'Home');
  await openMenuScreen(ownerPage, 'Members');
  await getButton(ownerPage, 'Invite someone').click();
  await expect(ownerPage.getByRole('radio', { name: /^Adult/ })).toBeChecked();
  await expect(ownerPage.getByText('New members can read past messages')).toBeVisible();
  await ownerPage.getByRole('radio', { name: /^Guest/ }).click();
  await getButton(ownerPage, 'Create invite code').click();
  const code = await ownerPage.getByTestId('invite-code').textContent();
  await getButton(ownerPage, 'Close').click();

  await getButton(inviteePage, /^Join with code/).click();
  await submitCode(inviteePage, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await expect(getButton(ownerPage, 'Rose Guest')).toBeVisible();

  await getButton(ownerPage, 'Back').click();
  await openTab(ownerPage, 'Home');
  await Promise.all([openModule(ownerPage, 'Shopping'), openModule(inviteePage, 'Shopping')]);
  await getField(ownerPage, 'Add an item').fill('Milk');
  await ownerPage.keyboard.press('Enter');
  await inviteePage.getByRole('checkbox', { name: 'Milk' }).click();
  await expect(ownerPage.getByRole('checkbox', { name: 'Milk' })).toBeChecked();

  const createInvite = () => backend.callAs(owner.userId, 'createInvite', { spaceId, role: 'adult' });
  const [openInvite, expiredInvite] = [await createInvite(), await createInvite()];
  await backend.firestore.doc(`spaces/${spaceId}/invites/${expiredInvite.code}`).update({ expiresAt: 1 });
  await getButton(inviteePage, 'Back').click();
  await getButton(inviteePage, 'All spaces').click();
  await getButton(inviteePage, /^Join with code/).click();
  for (const [typedCode, expectedMessage] of [
    [code, 'Code already used'],
    [expiredInvite.code, 'This code has expired. Ask for a new one.'],
    [openInvite.code, 'You’re already a member of this space.'],
    ['OOOOOO', 'We don’t know that code. Check it and try again.'],
    ['K7M', 'A code has 6 letters and digits.'],
  ]) {
    await submitCode(inviteePage, typedCode);
    await expect(inviteePage.getByRole('alert')).toHaveText(expectedMessage);
  }
});

test('creates 30 labeled invites from pasted names, whose links survive a sign-up', async ({ backend, openDevice }) => {
  const coach = await backend.createUser('Coach');
  await backend.createSpace(coach, { name: 'Lions', type: 'team' });
  const page = await openDevice({ user: coach });
  await openSpace(page, 'Lions');
  await openMenuScreen(page, 'Members');
  await getButton(page, /^Invite a list of people/).click();
  await expect(page.getByRole('radio', { name: /^Guest/ })).toBeChecked();
  await getField(page, 'Names').fill(
    Array.from({ length: 30 }, (_, index) => `${index + 1}. Family ${index + 10}\r\n`).join(''),
  );
  await getButton(page, 'Create 30 invites').click();
  await expect(page.getByText('0 of 30 joined')).toBeVisible();

  const inviteCard = page.getByRole('group', { name: 'Family 10' });
  const earlierDetail = await inviteCard.getByText('· Guest ·').textContent();
  await getButton(inviteCard, 'Reissue').click();
  await confirmDialog(page, 'Reissue');
  await expect(inviteCard).not.toContainText(earlierDetail);
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(inviteCard, 'Share').click()]);
  const [link] = (await readFile(await download.path(), 'utf8')).match(/http\S+/);

  const parentPage = await openDevice({ path: link });
  await getButton(parentPage, 'Create account').click();
  await getField(parentPage, 'Your name').fill('Priya');
  await getField(parentPage, 'E-mail').fill(`${crypto.randomUUID()}@porchlight.test`);
  await getField(parentPage, 'Password').fill('a long password');
  await parentPage.keyboard.press('Enter');
  await getButton(parentPage, 'Join space').click();
  await expect(getHeading(parentPage, 'Lions')).toBeVisible();
  await expect(page.getByText('1 of 30 joined')).toBeVisible();

  await getButton(page.getByRole('group', { name: 'Family 11' }), 'Revoke').click();
  await confirmDialog(page, 'Revoke');
  await expect(page.getByText('1 of 29 joined')).toBeVisible();

  // A used invite is sorted after the unused ones.
  await page.getByRole('group', { name: 'Family 13' }).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return page.getByRole('group', { name: /^Family (10|39)/ }).count();
    })
    .toBe(2);
  await expect(inviteCard).toContainText('Used by Priya');
});

test('the link page passes its fragment to the app scheme and shows the code', async ({ openDevice }) => {
  const { functionsUrl } = await createClient();
  const page = await openDevice({ path: `${functionsUrl}/openAppLink#join?code=K7M4XP`, locale: 'es-MX' });
  await expect(page.getByRole('link', { name: 'Abrir Porchlight' })).toHaveAttribute(
    'href',
    'porchlight://join?code=K7M4XP',
  );
  await expect(page.getByText('K7M4XP')).toBeVisible();
});
