import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { LIMITS } from '@porchlight/common/limits';
import {
  attachFiles,
  createChatSpace,
  deleteMessage,
  expectMessageOrder,
  getMessages,
  openGeneralThread,
  openThread,
  sendMessage,
} from '../support/chatSteps.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, openTab, restartApp, setOffline } from '../support/steps.js';

const UPLOAD_URL_PATTERN = '**/uploadAttachment?*';
const GPS_MARKER = 'GPSLatitude=51.5007';

const countDeviceFiles = (page) => page.evaluate(async () => (await (await caches.open('attachments')).keys()).length);

async function saveFile(page) {
  const downloadEvent = page.waitForEvent('download', { timeout: 90_000 });
  await getButton(page, 'Save').click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns a JPEG whose EXIF segment contains GPS_MARKER. */
async function createTaggedPhoto(page, name) {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const payload = Buffer.from(`Exif\0\0${GPS_MARKER}`);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Returns `png` with GPS_MARKER in an eXIf chunk after its header chunk. */
function createTaggedPng(png, name) {
  const chunk = Buffer.from(`\0\0\0${String.fromCharCode(GPS_MARKER.length)}eXIf${GPS_MARKER}\0\0\0\0`);
  return { name, mimeType: 'image/png', buffer: Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]) };
}

test('delivers a 25 MB file byte for byte, and erases it everywhere with its message', async ({
  backend,
  openDevice,
}, testInfo) => {
  const { owner, adult, spaceId } = await createChatSpace(backend);
  const [ownerPage, adultPage] = await Promise.all([owner, adult].map((user) => openGeneralThread(openDevice, user)));
  const name = '運動会 отчёт.pdf';
  const bytes = randomBytes(LIMITS.attachmentSizeBytes);
  const paths = [name, 'big.zip'].map((fileName) => testInfo.outputPath(fileName));
  await Promise.all([writeFile(paths[0], bytes), writeFile(paths[1], Buffer.alloc(bytes.length + 1))]);

  await getField(ownerPage, 'Message').fill('The programme');
  await attachFiles(ownerPage, 'File', paths);
  await expect(ownerPage.getByText('“big.zip” is too big. A file can be up to 25 MB.')).toBeVisible();
  await expect(getField(ownerPage, 'Message')).toHaveValue('The programme');
  await getButton(ownerPage, 'Send').click();

  await getButton(adultPage, `${name} 25 MB`).click({ timeout: 90_000 });
  const savedFile = await saveFile(adultPage);
  expect([savedFile.name, savedFile.bytes.equals(bytes)]).toEqual([name, true]);
  expect(await countDeviceFiles(adultPage)).toBe(1);

  await deleteMessage(ownerPage, getMessages(ownerPage, 'The programme'));
  await expect(getMessages(adultPage)).toHaveText([/Message deleted/]);
  await expect.poll(() => Promise.all([ownerPage, adultPage].map(countDeviceFiles))).toEqual([0, 0]);
  await expect.poll(() => backend.getDocument(`spaces/${spaceId}`)).toMatchObject({ storageUsedBytes: 0 });
});

test('keeps the draft of a cancelled or failed upload, and sends photos without GPS data after a restart', async ({
  backend,
  openDevice,
}) => {
  const { owner, adult } = await createChatSpace(backend);
  const [page, adultPage] = await Promise.all([owner, adult].map((user) => openGeneralThread(openDevice, user)));
  await attachFiles(page, 'Photos', await createTaggedPhoto(page, 'gallery.jpg'));
  await attachFiles(page, 'File', await createTaggedPhoto(page, 'document.jpg'));
  const png = await page.screenshot();
  await attachFiles(page, 'File', createTaggedPng(png, 'map.png'));

  await page.route(UPLOAD_URL_PATTERN, () => {});
  await sendMessage(page, 'At the lake');
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await expect(getButton(page, 'Sync: Up to date')).toBeHidden();
  await getButton(page, 'Cancel upload').click();
  await expect(getField(page, 'Message')).toHaveValue('At the lake');

  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await getButton(page, 'Send').click();
  await expect(page.getByText('The upload failed, so your message wasn’t sent.')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('At the lake');
  await page.unroute(UPLOAD_URL_PATTERN);

  await setOffline(page, true);
  await getButton(page, 'Try again').click();
  await sendMessage(page, 'Back by six');
  await restartApp(page);
  await openTab(page, 'Chat');
  await openThread(page, 'General');
  await expect(getMessages(page, 'sending')).toHaveCount(2);
  await setOffline(page, false);
  await expectMessageOrder(getMessages(adultPage), ['At the lake', 'Back by six']);

  await expect(getButton(adultPage, 'View photo gallery.jpg').locator('img')).toHaveJSProperty('naturalHeight', 640);
  await getButton(adultPage, 'View photo gallery.jpg').click();
  await expect(adultPage.getByRole('img', { name: 'gallery.jpg' }).last()).toHaveJSProperty('naturalHeight', 844);
  const savedPhotos = [await saveFile(adultPage)];
  await getButton(adultPage, 'Next photo').click();
  savedPhotos.push(await saveFile(adultPage));
  expect(savedPhotos.map(({ name, bytes }) => [name, bytes.includes(GPS_MARKER)])).toEqual([
    ['gallery.jpg', false],
    ['document.jpg', false],
  ]);
  await getButton(adultPage, 'Back').click();
  await getButton(adultPage, /^map.png/).click();
  expect((await saveFile(adultPage)).bytes.equals(png)).toBe(true);
});
