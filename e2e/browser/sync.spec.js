import { getEmulators } from '../support/emulators.js';
import { expect, test } from '../support/fixtures.js';
import {
  getButton,
  getField,
  getTile,
  openModule,
  openSpace,
  openTab,
  restartApp,
  setOffline,
  signIn,
  waitUntilSynced,
} from '../support/steps.js';

const getItem = (page, name) => page.getByRole('checkbox', { name });
const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });
const getOfflineLine = (page) => page.getByRole('status').filter({ hasText: 'Offline' });

async function addItem(page, text) {
  await getField(page, 'Add an item').fill(text);
  await page.keyboard.press('Enter');
}

/** Opens an adult's shopping list, which holds the owner's item `milk`. */
async function openList({ backend, openDevice }) {
  const [owner, adult] = await Promise.all([backend.createUser('Owner'), backend.createUser('Adult')]);
  const spaceId = await backend.createSpace(owner, { name: 'Elm Road', members: { adult } });
  await backend.createDocuments(owner, spaceId, 'listItems', [
    { id: 'milk', listId: 'shopping', position: 0, text: 'Milk' },
  ]);
  const page = await openDevice({ user: adult });
  await openSpace(page, 'Elm Road');
  await openModule(page, 'Shopping');
  await expect(getItem(page, 'Milk')).toBeVisible();
  const itemsPath = `spaces/${spaceId}/listItems`;
  const getServerTexts = async () => (await backend.getDocuments(itemsPath)).map(({ text }) => text).sort();
  return { page, owner, adult, spaceId, itemsPath, getServerTexts };
}

async function restartOnList(page) {
  await restartApp(page);
  await expect(page.getByRole('heading', { name: 'Elm Road', level: 1 })).toBeVisible();
  await getTile(page, 'Shopping').click();
}

/** Holds every request to the emulators without an answer until the returned function is called. */
async function hangConnection(page) {
  const ports = Object.values(getEmulators()).map(({ port }) => String(port));
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(
    ({ port }) => ports.includes(port),
    (route) => released.then(() => route.continue()),
  );
  return releaseRequests;
}

function fillLocalStorage() {
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(length);
    } catch {
      // The next, shorter string may still fit.
    }
  }
}

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('opens the last space offline, shows unsent edits and explains a rejected one', async ({
  backend,
  openDevice,
}) => {
  const { page, owner, spaceId } = await openList({ backend, openDevice });
  await setOffline(page, true);
  await restartOnList(page);
  await getItem(page, 'Milk').click();
  await addItem(page, 'Eggs');
  await expect(getItem(page, 'Eggs')).toBeVisible();
  await restartOnList(page);
  await expect(getItem(page, 'Milk')).toBeChecked();
  await expect(getOfflineLine(page)).toContainText('Offline · 2 unsent changes · Last synced: ');

  await backend.commitAs(owner.userId, [{ spaceId, collection: 'listItems', documentId: 'milk', operation: 'delete' }]);
  await setOffline(page, false);
  await expect(getAlert(page, 'Your change to “Milk” wasn’t saved. Someone deleted it.')).toBeVisible();
  await waitUntilSynced(page);
  await expect(getItem(page, 'Milk')).toBeHidden();
  await expect(getItem(page, 'Eggs')).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await expect(getAlert(page, 'wasn’t saved')).toBeHidden();
});

test('counts a hanging connection as offline, keeps the list and sends the edit afterwards', async ({
  backend,
  openDevice,
}) => {
  const { page, getServerTexts } = await openList({ backend, openDevice });
  const releaseRequests = await hangConnection(page);
  await restartOnList(page);
  await addItem(page, 'Eggs');
  await expect(getOfflineLine(page)).toContainText('1 unsent change');
  await expect(getItem(page, 'Milk')).toBeVisible();
  releaseRequests();
  await waitUntilSynced(page);
  expect(await getServerTexts()).toEqual(['Eggs', 'Milk']);
});

test('reloads a corrupt cache and gives back an edit that full storage cannot hold', async ({
  backend,
  openDevice,
}) => {
  const { page, getServerTexts } = await openList({ backend, openDevice });
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.includes('/listItems/')))
      localStorage[key] = '{"';
  });
  await restartOnList(page);
  await expect(getAlert(page, 'offline copy was damaged')).toBeVisible();
  await expect(getItem(page, 'Milk')).toBeVisible();
  await waitUntilSynced(page);
  await getButton(page, 'Dismiss').click();

  // Without cache rows, the app has nothing to erase for the edit.
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.includes('/cache/')))
      localStorage.removeItem(key);
  });
  await page.evaluate(fillLocalStorage);
  await addItem(page, 'Saffron');
  await getButton(page, 'Review').click();
  await expect(page.getByText('Your change to “Saffron” wasn’t saved. This device’s storage is full.')).toBeVisible();
  await expect(getButton(page, 'Copy what I typed')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await restartApp(page);
  await waitUntilSynced(page);
  expect(await getServerTexts()).toEqual(['Milk']);
});

test('tells a member who was removed while offline once, and erases the space', async ({ backend, openDevice }) => {
  const { page, adult, spaceId, getServerTexts } = await openList({ backend, openDevice });
  await setOffline(page, true);
  await getItem(page, 'Milk').click();
  await addItem(page, 'Eggs');
  await backend.firestore.doc(`spaces/${spaceId}/memberships/${adult.userId}`).delete();
  await setOffline(page, false);
  await expect(getAlert(page, 'You’re no longer a member of “Elm Road”.')).toHaveCount(1);
  await waitUntilSynced(page);
  await expect(getItem(page, 'Milk')).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('Milk');
  await getButton(page, 'Review').click();
  await expect(page.getByText('Eggs', { exact: true })).toBeVisible();
  expect(await getServerTexts()).toEqual(['Milk']);
});

test("shows a second user nothing of the first, and sends none of the first user's edits", async ({
  backend,
  openDevice,
}) => {
  const { page, adult, getServerTexts } = await openList({ backend, openDevice });
  const secondUser = await backend.createUser('Second');
  await setOffline(page, true);
  await addItem(page, 'Eggs');
  await expect(getItem(page, 'Eggs')).toBeVisible();
  await restartApp(page);
  await openTab(page, 'More');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t been sent yet.')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await page.getByRole('button', { name: 'Sign in' }).first().click();
  await setOffline(page, false);
  await signIn(page, secondUser);
  await expect(page.getByText('Elm Road')).toHaveCount(0);
  expect(await readStorage(page)).not.toMatch(new RegExp(`Elm Road|Milk|Eggs|${adult.userId}`));
  expect(await getServerTexts()).toEqual(['Milk']);
});

test('keeps the list usable beside malformed documents', async ({ backend, openDevice, problems }) => {
  const { page, itemsPath } = await openList({ backend, openDevice });
  const milk = await backend.getDocument(`${itemsPath}/milk`);
  for (const fields of [{ text: { nested: true } }, { deletedAt: 'yesterday' }, { text: 'Bread' }]) {
    await backend.firestore.collection(itemsPath).add({ ...milk, ...fields, updatedAt: new Date() });
  }
  await getItem(page, 'Bread').click();
  await waitUntilSynced(page);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  expect(problems.splice(0)).toEqual(
    Array(2).fill(expect.stringContaining('malformed document in collection=listItems')),
  );
});
