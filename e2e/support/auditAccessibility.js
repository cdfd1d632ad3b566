import { join } from 'node:path';
import { expect } from '@playwright/test';
import axeCore from 'axe-core';

const MIN_TARGET_SIZE = 44;

/** Runs in the page. A link inside a sentence is exempt, as in WCAG. */
function findSmallTargets(minSize) {
  const controls = document.querySelectorAll(
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch]',
  );
  return [...controls].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const isSmall =
      width > 0 && Math.round(Math.min(width, height)) < minSize && !control.closest('[aria-hidden=true]');
    return isSmall
      ? [`target-size: ${Math.round(width)}x${Math.round(height)} ${control.ariaLabel ?? control.textContent}`]
      : [];
  });
}

/**
 * Fails the test, without ending it, for each serious or critical axe-core violation and each small touch target.
 * With SCREENSHOT_DIRECTORY set, it also saves a picture named viewName.
 */
export async function auditAccessibility(page, viewName) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const axeProblems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
  expect.soft([...axeProblems, ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE))], viewName).toEqual([]);
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY, `${viewName}.png`) });
}
