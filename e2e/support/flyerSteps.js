import { getButton, getField } from './steps.js';

const FLYER_STYLE = 'body { margin: 0; padding: 60px; font: 32px sans-serif } td { padding: 10px 60px 10px 0 }';

/** Resolves to a PNG of `html`. */
export async function renderFlyer(browser, html) {
  const page = await browser.newPage({ viewport: { width: 1100, height: 400 }, deviceScaleFactor: 1, isMobile: false });
  await page.setContent(`<!doctype html><style>${FLYER_STYLE}</style>${html}`);
  const buffer = await page.screenshot({ fullPage: true });
  await page.close();
  return buffer;
}

export async function openFlyerScan(page) {
  await getButton(page, 'Quick add').click();
  await getButton(page.getByRole('dialog'), 'Scan flyer').click();
}

export async function choosePhoto(page, buffer) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooserPromise).setFiles({ name: 'flyer.png', mimeType: 'image/png', buffer });
}

export async function pasteFlyerText(page, text) {
  await getButton(page, 'Paste text').click();
  await getField(page, 'Flyer text').fill(text);
  await getButton(page, 'Find events').click();
}
