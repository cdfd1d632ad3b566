import { createListItems } from '../../dev/seed/seedShopping.js';
import { expect, test } from '../support/fixtures.js';
import {
  checkItem,
  createSharedSpace,
  dismissToast,
  expectItemLabels,
  getItem,
  openModuleAs,
  startItemDrag,
  submitItemText,
} from '../support/listSteps.js';
import { getButton, getField, getTile, restartApp, setOffline } from '../support/steps.js';

test('shows each edit to the other member without a reload, also one made offline before a restart', async ({
  backend,
  openDevice,
}) => {
  const { users } = await createSharedSpace(backend);
  const [ownerPage, adultPage] = await openModuleAs(openDevice, users, 'Shopping');
  const callableUrls = [];
  ownerPage.on('request', (request) => request.url().endsWith('/commitMutations') && callableUrls.push(request.url()));

  await submitItemText(ownerPage, 'Milk');
  await checkItem(adultPage, 'Milk', 1);
  await expect(getItem(ownerPage, 'Milk')).toBeChecked();
  await getButton(ownerPage, 'Delete Milk').click();
  await expect(getItem(adultPage, 'Milk')).toBeHidden();
  await getButton(ownerPage, 'Undo').click();
  await expect(getItem(adultPage, 'Milk')).toBeChecked();
  expect(callableUrls, "the owner's own document is written directly").toEqual([]);

  await setOffline(ownerPage, true);
  await submitItemText(ownerPage, 'Eggs');
  await getField(ownerPage, 'Add an item').fill('Chee');
  await restartApp(ownerPage);
  await getTile(ownerPage, 'Shopping').click();
  await expect(getField(ownerPage, 'Add an item')).toHaveValue('Chee');
  await expect(ownerPage.getByRole('status')).toContainText('Offline · 1 unsent change');
  await setOffline(ownerPage, false);
  await expectItemLabels(adultPage, ['Eggs', '✓ Milk']);
});

test('reads quantities and pasted lines, reuses existing items and suggests cleared ones', async ({
  backend,
  openDevice,
}) => {
  const { users } = await createSharedSpace(backend, { role: 'guest' });
  const [page] = await openModuleAs(openDevice, users.slice(1), 'Shopping');
  const field = getField(page, 'Add an item');

  await submitItemText(page, '2 kg potatoes');
  await expect(field).toBeFocused();
  await expect(field).toHaveValue('');
  await submitItemText(page, '- Milk\r\n\r\n- 6 eggs\r\n');
  await submitItemText(page, ' POTATO ');
  await expect(page.getByText('Already on the list: potatoes')).toBeVisible();
  await dismissToast(page);
  await checkItem(page, 'Milk', 1);
  await expectItemLabels(page, ['potatoes, 2 kg', 'eggs, 6', '✓ Milk']);
  await submitItemText(page, 'milk');
  await dismissToast(page);
  await expectItemLabels(page, ['potatoes, 2 kg', 'Milk', 'eggs, 6']);

  await getButton(page, 'Edit eggs').click();
  await getButton(page, 'Move up').click();
  await getField(page, 'Quantity').fill('12');
  await getButton(page, 'Save').click();
  await expectItemLabels(page, ['potatoes, 2 kg', 'eggs, 12', 'Milk']);

  await checkItem(page, 'potatoes', 1);
  await getButton(page, 'Clear checked').click();
  await getButton(page, 'Undo').click();
  await expectItemLabels(page, ['eggs, 12', 'Milk', '✓ potatoes, 2 kg']);
  await getButton(page, 'Clear checked').click();
  await field.fill('500g pot');
  await getButton(page, 'Add potatoes').click();
  await expectItemLabels(page, ['eggs, 12', 'Milk', 'potatoes, 500g']);
  await expect(field).toBeFocused();

  const longText = 'Rice\n'.repeat(201);
  await submitItemText(page, longText);
  await expect(page.getByRole('alert')).toHaveText('That’s 201 lines, and the limit is 200.');
  await expect(field).toHaveValue(longText);
});

test('mounts a window of 600 items, and writes one document for a drag that scrolls the list', async ({
  backend,
  openDevice,
}) => {
  const { users, spaceId } = await createSharedSpace(backend);
  const texts = Array.from({ length: 600 }, (_value, index) => `Item ${index + 100}`);
  await createListItems(
    backend,
    users[1],
    { spaceId },
    texts.map((text) => ({ text })),
  );
  const [page] = await openModuleAs(openDevice, users.slice(0, 1), 'Shopping');
  await expect(getItem(page, 'Item 100')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);

  await startItemDrag(page, 'Item 100', (await getField(page, 'Add an item').boundingBox()).y);
  await expect(getItem(page, /Item 1[01]\d/)).toHaveCount(0);
  await page.mouse.up();
  await expect(getItem(page, 'Item 100')).toBeInViewport();
  const changedItems = backend.firestore
    .collection(`spaces/${spaceId}/listItems`)
    .where('updatedBy', '==', users[0].userId);
  await expect.poll(async () => (await changedItems.get()).docs.map((item) => item.get('text'))).toEqual(['Item 100']);

  await submitItemText(page, 'item 650');
  await expect(getItem(page, 'Item 650')).toBeInViewport();
});
