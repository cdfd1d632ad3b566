import { expect } from '@playwright/test';
import { getButton, getField, openModule, openSpace, setOffline, waitUntilSynced } from './steps.js';

export const getItem = (page, name) => page.getByRole('checkbox', { name });

export async function submitItemText(page, text) {
  await getField(page, 'Add an item').fill(text);
  await page.keyboard.press('Enter');
}

/** Resolves to the names of the mounted rows from top to bottom, with "✓ " before a checked one. */
function getItemLabels(page) {
  // FlashList recycles rows, so the DOM order is not the visual order.
  return page
    .getByRole('checkbox')
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => (row.ariaChecked === 'true' ? '✓ ' : '') + row.ariaLabel),
    );
}

export function expectItemLabels(page, expectedLabels) {
  return expect.poll(() => getItemLabels(page)).toEqual(expectedLabels);
}

/** Ticks an item and waits until it has moved to the checked section, which then has checkedCount items. */
export async function checkItem(page, name, checkedCount) {
  await getItem(page, name).click();
  await expect(page.getByRole('heading', { name: `Checked · ${checkedCount}` })).toBeVisible();
}

/** Presses the item's drag handle and moves the pointer to pointerY, without releasing it. */
export async function startItemDrag(page, name, pointerY) {
  const handle = getItem(page, name).locator('..').getByTestId('drag-handle');
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, pointerY, { steps: 6 });
}

export async function dragItem(page, name, targetName) {
  const { y, height } = await getItem(page, targetName).boundingBox();
  await startItemDrag(page, name, y + height / 2);
  await page.mouse.up();
}

export function dismissToast(page) {
  return getButton(page, 'Dismiss').click();
}

/** Reconnects the pages one after the other, which fixes the order in which their edits arrive. */
export async function reconnectInOrder(pages) {
  for (const page of pages) {
    await setOffline(page, false);
    await waitUntilSynced(page);
  }
}

/** Creates the space "Home" with an owner and one member who has `role`. */
export async function createSharedSpace(backend, { role = 'adult', enabledModules } = {}) {
  const users = await Promise.all([backend.createUser('Owner'), backend.createUser('Member')]);
  return { users, spaceId: await backend.createSpace(users[0], { enabledModules, members: { [role]: users[1] } }) };
}

/** Resolves to one page for each user, on the module's screen in "Home". */
export function openModuleAs(openDevice, users, moduleName) {
  return Promise.all(
    users.map(async (user) => {
      const page = await openDevice({ user });
      await openSpace(page, 'Home');
      await openModule(page, moduleName);
      return page;
    }),
  );
}
