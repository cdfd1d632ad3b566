import { notifyUsers } from '@porchlight/backend/src/notifications/notifyUsers.js';
import { getMealSlotId } from '@porchlight/common/meals';
import { getLocalDate } from '@porchlight/common/time';
import { expect, test } from '../support/fixtures.js';
import {
  checkItem,
  createSharedSpace,
  dismissToast,
  dragItem,
  expectItemLabels,
  getItem,
  openModuleAs,
  reconnectInOrder,
  submitItemText,
} from '../support/listSteps.js';
import { getButton, getField, getTile, openTab, setOffline, waitUntilSynced } from '../support/steps.js';

const getSlot = (page, slotName) => getButton(page, new RegExp(`^${slotName}.*: `));

async function planMeal(page, slotName, dish, ingredientText = '') {
  await getSlot(page, slotName).click();
  await getField(page, 'Dish').fill(dish);
  await getField(page, 'Ingredients').fill(ingredientText);
  await getButton(page, 'Save').click();
  await expect(getSlot(page, slotName)).toHaveText(dish);
}

test('acceptance 2: module off', async ({ backend, openDevice }) => {
  const { users, spaceId } = await createSharedSpace(backend);
  const slot = { date: getLocalDate(Date.now(), 'UTC'), meal: 'dinner', dish: 'Curry', ingredients: [] };
  await backend.createDocuments(users[0], spaceId, 'mealSlots', [{ id: getMealSlotId(slot), ...slot }]);
  const pages = await openModuleAs(openDevice, users, 'Meals');
  const [ownerPage, adultPage] = pages;

  async function toggleMeals() {
    await openTab(ownerPage, 'More');
    await getButton(ownerPage, 'Module library').click();
    await ownerPage.getByRole('switch', { name: 'Meals' }).click();
    await waitUntilSynced(ownerPage);
    await getButton(ownerPage, 'Back').click();
    await openTab(ownerPage, 'Home');
  }

  await notifyUsers(backend.context, [users[0].userId], {
    id: 'meal',
    type: 'typeOfLaterRelease',
    moduleId: 'meals',
    spaceId,
    linkPath: `spaces/${spaceId}/meals`,
  });
  await setOffline(adultPage, true);
  await planMeal(adultPage, 'Lunch, Tuesday', 'Soup');
  await getSlot(adultPage, 'Lunch, Friday').click();
  await getButton(ownerPage, 'Back').click();
  await expect(getButton(ownerPage, 'Curry')).toBeVisible();
  await expect(getButton(ownerPage, 'Notifications, 1 unread')).toBeVisible();
  await toggleMeals();
  await reconnectInOrder([adultPage]);

  for (const page of pages) {
    await expect(getTile(page, 'Shopping')).toBeVisible();
    await expect(getTile(page, 'Meals')).toBeHidden();
    await expect(getButton(page, 'Curry')).toBeHidden();
    await expect(getButton(page, 'Notifications')).toBeVisible();
  }
  await openTab(adultPage, 'Quick add');
  await expect(getButton(adultPage, 'Shopping item')).toBeVisible();
  await expect(getButton(adultPage, 'Meal')).toBeHidden();

  await toggleMeals();
  await expect(getButton(ownerPage, 'Notifications, 1 unread')).toBeVisible();
  await getTile(ownerPage, 'Meals').click();
  await expect(getButton(ownerPage, /^Dinner.*: Curry$/)).toBeVisible();
  await expect(getSlot(ownerPage, 'Lunch, Tuesday'), 'the edit that was queued').toHaveText('Soup');
  await getButton(adultPage, 'Meal').click();
  await getButton(adultPage, 'Continue').click();
  await expect(getField(adultPage, 'Dish')).toHaveValue('Curry');
});

test('ends with the same plan and list after two members plan and shop offline', async ({ backend, openDevice }) => {
  const { users } = await createSharedSpace(backend);
  const pages = await openModuleAs(openDevice, users, 'Meals');
  const [ownerPage, adultPage] = pages;
  const runOnBoth = (runStep) => Promise.all(pages.map(runStep));

  await test.step('both fill the same empty slot', async () => {
    await runOnBoth((page) => setOffline(page, true));
    await planMeal(ownerPage, 'Dinner, Monday', 'Pasta', '500 g pasta');
    await planMeal(adultPage, 'Dinner, Monday', 'Curry', '2 onions\n1,5 kg chicken\n1½ cups rice\nsalt');
    await planMeal(ownerPage, 'Lunch, Tuesday', 'Soup', ' 1 Onion\n500g chicken\n100 g rice\na few herbs');
    await reconnectInOrder([adultPage, ownerPage]);
    await runOnBoth(async (page) => {
      await expect(getSlot(page, 'Dinner, Monday')).toHaveText('Curry');
      await expect(getSlot(page, 'Lunch, Tuesday')).toHaveText('Soup');
    });
  });

  const [onions, chicken, rice, herbs] = ['onions, 3', 'chicken, 2 kg', 'rice, 1½ cups + 100 g', 'a few herbs'];
  await test.step('both add the ingredients, reorder and tick', async () => {
    await runOnBoth(async (page) => {
      await setOffline(page, true);
      await getButton(page, 'Add ingredients to list').click();
      await getItem(page, 'salt').click();
      await getButton(page, 'Add 4 items').click();
      await dismissToast(page);
      await getButton(page, 'Add ingredients to list').click();
      await expectItemLabels(page, ['salt']);
      await getButton(page, 'Close').click();
      await getButton(page, 'Back').click();
      await getTile(page, 'Shopping').click();
      await expectItemLabels(page, [onions, chicken, rice, herbs]);
    });
    await dragItem(ownerPage, 'herbs', 'onions');
    await checkItem(ownerPage, 'onions', 1);
    await dragItem(adultPage, 'chicken', 'rice');
    await submitItemText(adultPage, 'Tea');
    await checkItem(adultPage, 'rice', 1);
    await reconnectInOrder([ownerPage, adultPage]);
    await runOnBoth((page) => expectItemLabels(page, [herbs, chicken, 'Tea', `✓ ${onions}`, `✓ ${rice}`]));
  });

  await test.step('Clear checked keeps what the other member has unticked or ticked meanwhile', async () => {
    await runOnBoth((page) => setOffline(page, true));
    await checkItem(adultPage, 'Tea', 3);
    await getItem(adultPage, 'rice').click();
    await getButton(ownerPage, 'Clear checked').click();
    await reconnectInOrder([adultPage, ownerPage]);
    await runOnBoth(async (page) => {
      await expectItemLabels(page, [herbs, rice, chicken, '✓ Tea']);
      await expect(page.getByRole('alert')).toHaveCount(0);
    });
  });
});

test('reuses an earlier dish, moves a meal with its shopping items, and copies the week', async ({
  backend,
  openDevice,
}) => {
  const { users } = await createSharedSpace(backend);
  const [page] = await openModuleAs(openDevice, users.slice(0, 1), 'Meals');
  await planMeal(page, 'Dinner, Monday', 'Fish pie', '400 g cod');
  await planMeal(page, 'Lunch, Monday', 'Salad');

  await getSlot(page, 'Dinner, Monday').click();
  await getButton(page, 'Add ingredients to list').click();
  await getButton(page, 'Add 1 item').click();
  await getSlot(page, 'Dinner, Monday').click();
  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await getButton(page, 'Move').click();
  await expect(getSlot(page, 'Lunch, Monday')).toHaveText('Fish pie');
  await expect(getSlot(page, 'Dinner, Monday')).toHaveText('Salad');
  await dismissToast(page);
  await getButton(page, 'Add ingredients to list').click();
  await expect(page.getByText('Everything is on the shopping list.')).toBeVisible();
  await getButton(page, 'Close').click();

  await getButton(page, 'Next week').click();
  await getSlot(page, 'Dinner, Monday').click();
  await getField(page, 'Dish').fill('pie');
  await getButton(page, /^Fish pie/).click();
  await expect(getField(page, 'Ingredients')).toHaveValue('400 g cod');
  await getButton(page, 'Save').click();
  await getButton(page, 'Copy last week').click();
  await expect(getButton(page, /: Fish pie$/)).toHaveCount(2);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /: Fish pie$/)).toHaveCount(1);
  await getSlot(page, 'Dinner, Monday').click();
  await getButton(page, 'Remove meal').click();
  await expect(getButton(page, /: nothing planned$/)).toHaveCount(21);
  await waitUntilSynced(page);
});
