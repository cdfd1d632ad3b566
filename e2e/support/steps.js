import { expect } from '@playwright/test';

/** Locators by role skip the screens and sheets that are covered. A string name must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTile(page, name) {
  return page.getByRole('group', { name: 'Modules' }).getByRole('button', { name });
}

export function openTab(page, name) {
  return page.getByRole('navigation').getByRole('button', { name }).click();
}

/**
 * Waits until the queue is empty and every listener has its first snapshot. Call it before another client writes:
 * the emulator can lose a write that commits while a listener is being attached.
 */
export function waitUntilSynced(page) {
  return expect(page.getByRole('button', { name: /^(Sync: Up to date|Sincronización: Al día)$/ })).toBeVisible();
}

export async function signIn(page, { email, password }) {
  await getField(page, /^(E-mail|Correo)$/).fill(email);
  await getField(page, /^(Password|Contraseña)$/).fill(password);
  await page.keyboard.press('Enter');
  await waitUntilSynced(page);
}

/** From Space list. */
export async function openSpace(page, name) {
  await page.getByRole('button', { name }).last().click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  await waitUntilSynced(page);
}

/** From Space home. */
export async function openModule(page, name) {
  await getTile(page, name).click();
  await expect(getTile(page, name)).toBeHidden();
  await waitUntilSynced(page);
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** Starts the app again as a phone would: from its installed files, also while offline, and without a link. */
export async function restartApp(page) {
  const appFilesPattern = `${process.env.PORCHLIGHT_APP_URL}**`;
  // Chromium treats a fulfilled page as remote, and asks before it lets that page reach loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.unroute(appFilesPattern);
  await page.route(appFilesPattern, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      status: response.status,
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.goto('/');
}
