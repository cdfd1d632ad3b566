import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getTile, openModule, openSpace, restartApp, setOffline } from '../support/steps.js';

const getItem = (page, name) => page.getByRole('checkbox', { name });

async function addItem(page, text) {
  await getField(page, 'Add an item').fill(text);
  await page.keyboard.press('Enter');
  await expect(getItem(page, text)).toBeVisible();
}

async function openSharedList({ backend, openDevice }) {
  const [owner, adult] = await Promise.all([backend.createUser('Owner'), backend.createUser('Adult')]);
  await backend.createSpace(owner, { members: { adult } });
  return Promise.all(
    [owner, adult].map(async (user) => {
      const page = await openDevice({ user });
      await openSpace(page, 'Home');
      await openModule(page, 'Shopping');
      return page;
    }),
  );
}

test('shows an added, ticked, deleted and restored item to the other member without a reload', async ({
  backend,
  openDevice,
}) => {
  const [ownerPage, adultPage] = await openSharedList({ backend, openDevice });
  const callableUrls = [];
  ownerPage.on('request', (request) => request.url().endsWith('/commitMutations') && callableUrls.push(request.url()));

  await addItem(ownerPage, 'Milk');
  await getItem(adultPage, 'Milk').click();
  await expect(getItem(ownerPage, 'Milk')).toBeChecked();
  await getButton(ownerPage, 'Delete Milk').click();
  await expect(getItem(adultPage, 'Milk')).toBeHidden();
  await getButton(ownerPage, 'Undo').click();
  await expect(getItem(adultPage, 'Milk')).toBeChecked();
  expect(callableUrls, "the owner's own document is written directly").toEqual([]);
});

test('delivers an item that was added offline before a restart', async ({ backend, openDevice }) => {
  const [ownerPage, adultPage] = await openSharedList({ backend, openDevice });
  await setOffline(ownerPage, true);
  await addItem(ownerPage, 'Eggs');
  await restartApp(ownerPage);
  await getTile(ownerPage, 'Shopping').click();
  await expect(getItem(ownerPage, 'Eggs')).toBeVisible();
  await expect(ownerPage.getByRole('status')).toContainText('Offline · 1 unsent change');
  await setOffline(ownerPage, false);
  await expect(getItem(adultPage, 'Eggs')).toBeVisible();
});
