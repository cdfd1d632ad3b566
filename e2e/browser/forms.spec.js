import { expect, test } from '../support/fixtures.js';
import { getButton, getField, openSpace } from '../support/steps.js';

async function openEventForm(page) {
  await getButton(page, 'Quick add').click();
  await getButton(page.getByRole('dialog'), 'Event').click();
  await expect(getField(page, 'Title')).toBeFocused();
}

test('keeps Save in view on a long form, and scrolls to the first error', async ({ backend, openDevice }) => {
  const owner = await backend.createUser('Maya');
  await backend.createSpace(owner);
  const page = await openDevice({ user: owner, viewport: { width: 360, height: 480 } });
  await openSpace(page, 'Home');
  await openEventForm(page);
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });

  await page.getByRole('dialog').getByRole('radio').last().scrollIntoViewIfNeeded();
  await expect(getField(page, 'Title')).not.toBeInViewport();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Title')).toBeInViewport({ ratio: 1 });
});
