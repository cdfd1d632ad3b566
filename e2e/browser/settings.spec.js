import { fileURLToPath } from 'node:url';
import { auditAccessibility } from '../support/auditAccessibility.js';
import { fetchCodeMail } from '../support/emailCodes.js';
import { createClient } from '../support/emulators.js';
import { expect, test } from '../support/fixtures.js';
import { confirmDialog, getHeading, openMenuScreen } from '../support/memberSteps.js';
import { getButton, getField, openSpace, openTab, restartApp, setOffline } from '../support/steps.js';

const PHOTO_PATH = fileURLToPath(new URL('../../mobile/assets/icon.png', import.meta.url));

async function pickPhoto(page, file) {
  await getButton(page, 'Change photo').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a photo').click(),
  ]);
  await fileChooser.setFiles(file);
}

async function changeName(page, name) {
  await getButton(page, 'Change name').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
}

test('shows a new name and photo to another member, also offline, until they sign out', async ({
  backend,
  openDevice,
}) => {
  const [owner, adult] = await Promise.all([backend.createUser('Maya'), backend.createUser('Daniel')]);
  await backend.createSpace(owner, { members: { adult } });
  const [ownerPage, adultPage] = await Promise.all([openDevice({ user: owner }), openDevice({ user: adult })]);
  await openSpace(adultPage, 'Home');
  await openMenuScreen(adultPage, 'Members');
  await getButton(ownerPage, 'Settings').click();
  await changeName(ownerPage, 'Mum');
  await pickPhoto(ownerPage, { name: 'damaged.png', mimeType: 'image/png', buffer: Buffer.from('no image') });
  await expect(ownerPage.getByText('We couldn’t read that file as a photo.')).toBeVisible();
  await pickPhoto(ownerPage, PHOTO_PATH);
  const photo = adultPage.getByRole('listitem').filter({ hasText: 'Mum' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 320);

  await expect.poll(() => adultPage.evaluate(() => JSON.stringify(localStorage))).toMatch(/"avatar:/);
  await setOffline(adultPage, true);
  await restartApp(adultPage);
  await openTab(adultPage, 'More');
  await getButton(adultPage, 'Members').click();
  await expect(photo).toHaveJSProperty('naturalWidth', 320);

  await getButton(adultPage, 'Back').click();
  await getButton(adultPage, 'Settings').click();
  await changeName(adultPage, 'Dad');
  await getButton(adultPage, 'Sign out').click();
  await expect(adultPage.getByRole('alertdialog')).toContainText('1 change hasn’t been sent yet.');
  await confirmDialog(adultPage, 'Sign out');
  await expect.poll(() => adultPage.evaluate(() => JSON.stringify(localStorage))).not.toContain('porchlight/users/');
});

test('verifies the address, changes the password in both ways, which signs other devices out, and saves the language', async ({
  backend,
  openDevice,
}) => {
  const user = await backend.createUser('Maya');
  const [page, otherPage] = await Promise.all([openDevice({ user }), openDevice({ user })]);
  // auth_time is in whole seconds, and the password change must follow that of otherPage.
  const nextSecond = Math.ceil(Date.now() / 1000) * 1000;
  await getButton(page, 'Settings').click();
  await getButton(page, 'Verify your e-mail').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill('AAAAAA');
  await auditAccessibility(page, 'VerifyEmailSheet');
  await getButton(page, 'Send a new code').click();
  await expect(getField(page, 'Code')).toHaveValue('');
  await getField(page, 'Code').fill((await fetchCodeMail(user.email)).code);
  await getButton(page, 'Verify').click();
  await expect(getButton(page, 'Change password')).toBeVisible();
  await expect(getButton(page, 'Verify your e-mail')).toBeHidden();

  async function savePassword(password) {
    await getField(page, 'New password').fill(password);
    await getButton(page, 'Save password').click();
  }
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('a wrong password');
  await savePassword('a second password');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('That isn’t your current password.');
  await expect(getButton(otherPage, 'Settings')).toBeVisible();
  await expect.poll(Date.now).toBeGreaterThan(nextSecond);
  await getField(page, 'Current password').fill(user.password);
  await savePassword('a second password');
  await expect(otherPage.getByText(/signed out, most likely because your password was changed/)).toBeVisible();
  await getButton(page, 'Change password').click();
  await expect(createClient({ ...user, password: 'a second password' })).resolves.toBeTruthy();

  await getButton(page, /Get a code$/).click();
  await expect(getField(page, 'Code')).toBeVisible();
  await page.goto((await fetchCodeMail(user.email)).link);
  await savePassword('a third password');
  await getButton(page, 'Dismiss').click();
  await expect(createClient({ ...user, password: 'a third password' })).resolves.toBeTruthy();

  await getButton(page, 'Settings').click();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getHeading(page, 'Idioma')).toBeVisible();
  await expect.poll(async () => (await backend.getDocument(`users/${user.userId}`)).language).toBe('es');
});
