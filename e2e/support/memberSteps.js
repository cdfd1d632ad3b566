import { expect } from '@playwright/test';
import { fetchCodeMail } from './emailCodes.js';
import { getButton, getField, openTab, waitUntilSynced } from './steps.js';

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function confirmDialog(page, label) {
  return getButton(page.getByRole('alertdialog'), label).click();
}

/** From a tab of a space, opens a screen that More lists. */
export async function openMenuScreen(page, name) {
  await openTab(page, 'More');
  await getButton(page, name).click();
  await expect(getHeading(page, name)).toBeVisible();
  await waitUntilSynced(page);
}

/** From Sign in, asks for a mail with the button `buttonName`, and resolves to that mail. */
export async function requestCodeMail(page, email, buttonName = 'E-mail me a sign-in link') {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, buttonName).click();
  await getButton(page, 'Send e-mail').click();
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();
  return fetchCodeMail(email);
}
