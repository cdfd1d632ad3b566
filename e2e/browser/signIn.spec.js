import { createClient } from '../support/emulators.js';
import { expect, test } from '../support/fixtures.js';
import { requestCodeMail } from '../support/memberSteps.js';
import { getButton, getField, setOffline, waitUntilSynced } from '../support/steps.js';

test('explains an offline and a refused sign-in, and resets the password by code', async ({ backend, openDevice }) => {
  const user = await backend.createUser('Adult', { emailVerified: true });
  const page = await openDevice({ path: '/sign-in' });
  await getField(page, 'E-mail').fill(user.email);
  await getField(page, 'Password').fill('a wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');

  await setOffline(page, true);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Connect to sign in');
  await getButton(page, 'E-mail me a sign-in link').click();
  await getButton(page, 'Send e-mail').click();
  await expect(page.getByRole('alert')).toHaveText('Connect to sign in');
  await getButton(page, 'Back').click();
  await setOffline(page, false);

  const { code } = await requestCodeMail(page, user.email, 'Forgot password?');
  await getField(page, 'Code').fill('OOOOOO');
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('That code isn’t right.');
  await getField(page, 'Code').fill(code.toLowerCase());
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Create your first space')).toBeVisible();
  await expect(createClient({ ...user, password: 'a new password' })).resolves.toBeTruthy();
});

test('asks for a new password when an unverified address first signs in by code', async ({ backend, openDevice }) => {
  const user = await backend.createUser('Adult');
  const earlierPage = await openDevice({ user });
  const page = await openDevice({ path: '/sign-in' });
  const { code } = await requestCodeMail(page, user.email);
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Sign in').click();
  await expect(getButton(earlierPage, 'Create account')).toBeVisible();

  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();
  await waitUntilSynced(page);
  await expect(createClient({ ...user, password: 'a new password' })).resolves.toBeTruthy();
});
