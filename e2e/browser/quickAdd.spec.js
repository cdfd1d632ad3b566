import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getTile, openSpace } from '../support/steps.js';

test('focuses the field of a new event, item or message two taps from Space home', async ({ backend, openDevice }) => {
  const owner = await backend.createUser('Maya');
  await backend.createSpace(owner);
  const page = await openDevice({ user: owner, reducedMotion: 'no-preference' });
  await openSpace(page, 'Home');

  for (const [actionName, fieldName, exitName] of [
    ['Event', 'Title', 'Close'],
    ['Shopping item', 'Add an item', 'Back'],
    ['Message', 'Message', 'Back'],
  ]) {
    await getButton(page, 'Quick add').click();
    await getButton(page.getByRole('dialog'), actionName).click();
    await expect(getField(page, fieldName)).toBeFocused();
    await getButton(page, exitName).click();
    await expect(getTile(page, 'Calendar')).toBeVisible();
  }
});
