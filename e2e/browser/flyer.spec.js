import { auditAccessibility } from '../support/auditAccessibility.js';
import { expect, test } from '../support/fixtures.js';
import { choosePhoto, openFlyerScan, pasteFlyerText, renderFlyer } from '../support/flyerSteps.js';
import { getButton, getField, openSpace, setOffline } from '../support/steps.js';

const YEAR = new Date().getUTCFullYear();
const RECOGNITION_WAIT_OPTIONS = { timeout: 60_000 };
const OPPONENTS = [
  'Oakfield',
  'Hillcrest',
  'Marlow',
  'Denby',
  'Westgate',
  'Ashford',
  'Burnham',
  'Kendal',
  'Selby',
  'Thornton',
];

const getDraft = (page, name) => page.getByRole('checkbox', { name });

async function openScanScreen({ backend, openDevice }, partnerEvents = []) {
  const [owner, adult] = await Promise.all([backend.createUser('Olive'), backend.createUser('Arun')]);
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  await backend.createDocuments(adult, spaceId, 'events', partnerEvents);
  const page = await openDevice({ user: owner, locale: 'en-US', timezoneId: 'UTC' });
  await openSpace(page, 'Home');
  await openFlyerScan(page);
  async function listEvents() {
    const events = await backend.getDocuments(`spaces/${spaceId}/events`);
    return events
      .filter(({ deletedAt }) => !deletedAt)
      .sort((first, second) => first.start.localeCompare(second.start));
  }
  return { page, owner, adult, listEvents };
}

test('acceptance 3: flyer scan', async ({ backend, openDevice, browser }) => {
  const { page, owner, listEvents } = await openScanScreen({ backend, openDevice });
  await choosePhoto(page, await renderFlyer(browser, '<h1>Bake sale Oct 4 3pm</h1>'));
  await expect(getDraft(page, 'Bake sale')).toBeChecked(RECOGNITION_WAIT_OPTIONS);
  await expect(getDraft(page, 'Bake sale')).toContainText('Oct 4, 3:00 PM');
  await expect(getButton(page, 'Photo of the flyer')).toBeVisible();
  await getButton(page, 'Import 1 event').click();
  await expect.poll(listEvents).toMatchObject([
    {
      title: 'Bake sale',
      start: `${YEAR}-10-04T15:00:00.000Z`,
      allDay: false,
      source: 'scan',
      createdBy: owner.userId,
    },
  ]);
});

test('imports a rendered ten-row fixture list while offline, after a retry of a failed recognizer', async ({
  backend,
  openDevice,
  browser,
}) => {
  const { page, adult, listEvents } = await openScanScreen({ backend, openDevice });
  const rows = OPPONENTS.map(
    (name, index) => `<tr><td>Nov ${10 + 2 * index}<td>vs ${name}<td>10:30 am<td>Riverside Park`,
  );
  const html = `<h2>Under 10 fixtures</h2><table><tr><td>Date<td>Opponent<td>Time<td>Venue${rows.join('')}</table>`;
  const workerPattern = '**/tesseract/worker.min.js';
  await page.context().route(workerPattern, (route) => route.abort());
  await choosePhoto(page, await renderFlyer(browser, html));
  await expect(page.getByText('Text recognition didn’t work')).toBeVisible(RECOGNITION_WAIT_OPTIONS);
  await page.context().unroute(workerPattern);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: '10 events found' })).toBeVisible(RECOGNITION_WAIT_OPTIONS);

  await setOffline(page, true);
  await page.getByRole('button', { name: 'People and reminder for all' }).click();
  await page.getByRole('checkbox', { name: 'Arun' }).click();
  await page.getByRole('radio', { name: '1 hour before' }).click();
  await getButton(page, 'Import 10 events').click();
  await expect(page.getByText('Imported 10 events')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(listEvents).toMatchObject(
    OPPONENTS.map((name, index) => ({
      title: `vs ${name}`,
      start: `${YEAR}-11-${10 + 2 * index}T10:30:00.000Z`,
      location: 'Riverside Park',
      assigneeIds: [adult.userId],
      reminderMinutes: 60,
      importId: expect.any(String),
    })),
  );
  expect(new Set((await listEvents()).map(({ importId }) => importId)).size).toBe(1);
});

test("skips a duplicate, moves another adult's event and undoes the import of a pasted revision", async ({
  backend,
  openDevice,
}) => {
  const nextYear = YEAR + 1;
  const partnerEvents = ['Spring concert', 'Sports day'].map((title, index) => ({
    title,
    start: `${nextYear}-05-1${index}T14:00:00.000Z`,
    end: `${nextYear}-05-1${index}T16:00:00.000Z`,
    allDay: false,
    timeZone: 'UTC',
    source: 'scan',
    importId: 'first-scan',
  }));
  const { page, adult, listEvents } = await openScanScreen({ backend, openDevice }, partnerEvents);
  await pasteFlyerText(page, 'Lost cat. Call 555-0142');
  await expect(page.getByRole('heading', { name: 'No events found — add manually' })).toBeVisible();
  await getButton(page, 'Add manually').click();
  await getButton(page.getByRole('dialog', { name: 'New event' }), 'Close').click();

  await pasteFlyerText(
    page,
    `Spring concert May 10, ${nextYear} 2pm\nSports day May 18, ${nextYear} 9am\nParty Dec 31, ${YEAR - 1}`,
  );
  await expect(getDraft(page, 'Spring concert')).not.toBeChecked();
  await expect(page.getByText('Already in the calendar')).toBeVisible();
  await expect(page.getByText(/In the calendar: May 11.*2:00 PM\s+On this flyer: May 18.*9:00 AM/)).toBeVisible();
  await getButton(page, 'Use next year').click();
  await getButton(page, 'Edit Party').click();
  await auditAccessibility(page, 'DraftFormSheet');
  await getField(page, 'Location').fill('Village hall');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Import 2 events').click();
  await expect
    .poll(listEvents, { intervals: [100] })
    .toMatchObject([
      { title: 'Party', start: `${YEAR}-12-31`, allDay: true, location: 'Village hall' },
      partnerEvents[0],
      { start: `${nextYear}-05-18T09:00:00.000Z`, end: `${nextYear}-05-18T11:00:00.000Z`, createdBy: adult.userId },
    ]);
  await getButton(page, 'Undo').click();
  await expect.poll(listEvents).toMatchObject(partnerEvents.map(({ importId, ...fields }) => fields));
});
