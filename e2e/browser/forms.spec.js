import { auditAccessibility } from '../support/auditAccessibility.js';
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

test('asks before a form with changes closes, in every way of closing it', async ({ backend, openDevice }) => {
  const page = await openDevice({ user: await backend.createUser('Maya') });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Change name').click();
  await getField(page, 'Name').fill('Mum');

  async function swipeDown() {
    const { y } = await page.getByRole('heading', { name: 'Change name' }).boundingBox();
    await page.mouse.move(195, y - 20);
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 8 });
    await page.mouse.up();
  }
  const pressClose = () => getButton(page, 'Close').click();
  const pressBackdrop = () => page.mouse.click(195, 40);
  const leaveScreen = () => page.goBack();

  for (const closeForm of [pressClose, swipeDown, pressBackdrop, leaveScreen]) {
    await test.step(closeForm.name, async () => {
      await closeForm();
      await getButton(page, 'Keep editing').click();
      await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
      await expect(getField(page, 'Name')).toHaveValue('Mum');
    });
  }
  await pressClose();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await auditAccessibility(page, 'DiscardDialog');
  await getButton(page, 'Discard').click();
  await expect(getButton(page, /^New space/)).toBeVisible();
});

test('opens a sheet at its final position when motion is reduced', async ({ backend, openDevice }) => {
  const page = await openDevice({ user: await backend.createUser('Maya'), reducedMotion: 'reduce' });
  const positions = await page.evaluateHandle(() => {
    const visiblePositions = new Set();
    requestAnimationFrame(function recordPosition() {
      const y = document.querySelector('[role=dialog] [role=heading]')?.getBoundingClientRect().y;
      if (y < innerHeight) visiblePositions.add(y);
      requestAnimationFrame(recordPosition);
    });
    return visiblePositions;
  });
  await getButton(page, /^Join with code/).click();
  await getField(page, /code/i).click();
  expect(await positions.evaluate((values) => [...values])).toHaveLength(1);
});

test('moves to the next field on Enter, and asks before leaving a partly filled sign-up', async ({ openDevice }) => {
  const page = await openDevice({ path: '/sign-up' });
  await getField(page, 'Your name').fill('Maya');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'E-mail')).toBeFocused();
  await getField(page, 'E-mail').fill('maya@porchlight.test');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Already have an account/).click();
  await expect(getButton(page, 'Forgot password?')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue('maya@porchlight.test');
});
