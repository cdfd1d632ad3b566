import { auditAccessibility } from '../support/auditAccessibility.js';
import { expect, test } from '../support/fixtures.js';
import { getScreenPath, SCREEN_CASES } from '../support/screenCases.js';
import { seedScreenData } from '../support/seedScreenData.js';
import { getButton, waitUntilSynced } from '../support/steps.js';

const VARIANTS = [
  { themeMode: 'dark', viewport: { width: 360, height: 760 } },
  { themeMode: 'light', viewport: { width: 1100, height: 760 } },
];

let seed;
test.beforeAll(async ({ backend }) => {
  seed = await seedScreenData(backend);
});

async function inspectSheet(page, name, [screenButtonName, ...sheetButtonNames]) {
  // A click in the middle of a message can hit its link or attachment.
  await getButton(page, screenButtonName).first().press('Enter');
  for (const buttonName of sheetButtonNames) await getButton(page, buttonName).first().click();
  const closeButton = getButton(page.getByRole('dialog'), 'Close');
  await expect(closeButton).toBeInViewport();
  await auditAccessibility(page, name);
  while (await closeButton.isVisible()) await closeButton.click();
}

/** A linked screen is a root, or its Back button leads to one: Welcome, Space list or a space's tabs. */
async function returnToRoot(page, { path, user }) {
  const rootButtonName = path.startsWith('spaces/') ? 'Quick add' : /^New space/;
  const backButton = getButton(page, 'Back');
  if (await backButton.isVisible()) await backButton.click();
  await expect(getButton(page, user ? rootButtonName : 'Set up a child’s device')).toBeVisible();
}

for (const { themeMode, viewport } of VARIANTS) {
  for (const userKey of new Set(SCREEN_CASES.map(({ user }) => user))) {
    const variantName = `${themeMode}-${viewport.width}-${userKey ?? 'signedOut'}`;

    test(`opens each screen by link, finds no accessibility violation or small target, and goes back: ${variantName}`, async ({
      openDevice,
    }) => {
      test.slow();
      const page = await openDevice({ user: seed.users[userKey], appState: { themeMode }, viewport });
      for (const screenCase of SCREEN_CASES.filter(({ user }) => user === userKey)) {
        const name = `${variantName}-${screenCase.route}`;
        await page.goto(getScreenPath(screenCase, seed.ids));
        await expect(page.getByText(screenCase.text).filter({ visible: true }).first()).toBeVisible();
        if (userKey) await waitUntilSynced(page);
        await auditAccessibility(page, name);
        for (const [index, buttonNames] of screenCase.sheets.entries())
          await inspectSheet(page, `${name}-${index + 1}`, buttonNames);
        await returnToRoot(page, screenCase);
      }
    });
  }
}
