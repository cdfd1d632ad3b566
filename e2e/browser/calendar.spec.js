import { readFile } from 'node:fs/promises';
import { buildEventTimeFields } from '@porchlight/common/calendar';
import { getLocalDate } from '@porchlight/common/time';
import { auditAccessibility } from '../support/auditAccessibility.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, openModule, openSpace, setOffline, waitUntilSynced } from '../support/steps.js';

const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const getEvents = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const getSheet = (page, name) => page.getByRole('dialog', { name, exact: true });

async function openCalendar(openDevice, options) {
  const page = await openDevice(options);
  await openSpace(page, 'Home');
  await openModule(page, 'Calendar');
  return page;
}

async function goToDate(page, date) {
  await getButton(page, /go to date$/).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await getButton(page, 'Go').click();
}

async function scrollAgendaUntilVisible(page, locator) {
  await page.mouse.move(180, 450);
  const scrollOnce = () => page.mouse.wheel(0, 4000).then(() => locator.isVisible());
  await expect.poll(scrollOnce, { intervals: [50] }).toBe(true);
}

async function pickCalendarFile(page, text) {
  await getButton(page, 'Calendar options').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import a calendar/).click();
  await (await fileChooser).setFiles({ name: 'school.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
  return getSheet(page, 'Import a calendar');
}

test('shows a repeating event, its edits and its deletion live to a member in another time zone', async ({
  backend,
  openDevice,
}) => {
  const [owner, adult] = await Promise.all([backend.createUser('Maya'), backend.createUser('Daniel')]);
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  await backend.createDocuments(owner, spaceId, 'events', [
    {
      title: 'Dentist',
      ...buildEventTimeFields({ start: '2021-03-08T20:00' }, 'America/New_York'),
      assigneeIds: [owner.userId],
    },
  ]);
  const [ownerPage, adultPage] = await Promise.all([
    openCalendar(openDevice, { user: owner, timezoneId: 'America/New_York' }),
    openCalendar(openDevice, { user: adult, timezoneId: 'Europe/Berlin' }),
  ]);
  await goToDate(adultPage, '2021-03-01');
  await getRadio(adultPage, 'Agenda').click();

  await getButton(ownerPage, 'Add event').click();
  await getField(ownerPage, 'Title').fill('Choir');
  await ownerPage.getByLabel('Start date').fill('2021-03-01');
  await ownerPage.getByLabel('Start time').fill('20:30');
  await expect(ownerPage.getByLabel('End time')).toHaveValue('21:30');
  await ownerPage.getByLabel('End time').fill('19:00');
  await expect(ownerPage.getByRole('alert')).toHaveText('The end can’t be before the start.');
  await ownerPage.getByLabel('End time').fill('21:00');
  await ownerPage.getByRole('checkbox', { name: 'Maya' }).click();
  await getRadio(ownerPage, 'Weekly').click();
  await getRadio(ownerPage, 'After a number of times').click();
  await getField(ownerPage, 'Number of times').fill('4');
  await expect(getSheet(ownerPage, 'New event')).toContainText('Every week on Monday, 4 times');
  await expect(getSheet(ownerPage, 'New event')).toContainText('Maya is already busy: Dentist');
  const formElement = await getSheet(ownerPage, 'New event').elementHandle();
  await getButton(ownerPage, 'Save').click();
  await formElement.waitForElementState('hidden');
  // The detached element has the last rendered text, in which the saved event must not clash with itself.
  expect(await formElement.textContent()).toContain('Maya is already busy: Dentist');
  await expect(getRadio(ownerPage, 'Monday, March 15, 1 event')).toBeVisible();
  await expect(getEvents(adultPage, 'Choir')).toContainText(['2:30', '2:30', '1:30', '1:30']);

  await getEvents(adultPage, 'Choir').nth(1).click();
  await getButton(adultPage, 'Edit').click();
  await expect(getSheet(adultPage, 'Edit event')).toContainText('Times are in New York time.');
  await getField(adultPage, 'Title').fill('Concert');
  await getButton(adultPage, 'Save').click();
  await getButton(adultPage, 'This event only').click();
  await getRadio(ownerPage, 'Monday, March 8, 2 events').click();
  await getEvents(ownerPage, 'Concert').click();
  await expect(getSheet(ownerPage, 'Concert')).toContainText('Last changed by Daniel');

  await getButton(ownerPage, 'Delete').click();
  await getButton(ownerPage, 'This and following events').click();
  // The toast expires, so nothing before Undo waits for the network.
  await expect(getRadio(ownerPage, 'Monday, March 15, no events')).toBeVisible();
  await getButton(ownerPage, 'Undo').click();
  await expect(getRadio(ownerPage, 'Monday, March 15, 1 event')).toBeVisible();
  await waitUntilSynced(ownerPage);
  await expect(getEvents(adultPage, '(Choir|Concert)')).toContainText(['Choir', 'Concert', 'Choir', 'Choir']);

  await setOffline(adultPage, true);
  await getRadio(ownerPage, 'Monday, March 1, 1 event').click();
  for (const page of [adultPage, ownerPage]) {
    await getEvents(page, 'Choir').last().click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'This event only').click();
  }
  await waitUntilSynced(ownerPage);
  await setOffline(adultPage, false);
  await expect(getEvents(adultPage, '(Choir|Concert)')).toHaveText([/^Concert/, /^Choir/]);
  await expect(getRadio(ownerPage, 'Monday, March 22, no events')).toBeVisible();
  await getRadio(ownerPage, 'Monday, March 8, 2 events').click();

  await getRadio(adultPage, 'Daniel').click();
  await expect(adultPage.getByRole('heading', { name: 'Nothing coming up' })).toBeVisible();

  await getRadio(ownerPage, 'Week').click();
  const overlappingEvents = getEvents(ownerPage, 'Dentist.*Concert');
  await overlappingEvents.scrollIntoViewIfNeeded();
  const [leftBox, rightBox] = await Promise.all(
    ['Dentist', 'Concert'].map((title) => overlappingEvents.getByText(title).boundingBox()),
  );
  expect(leftBox.x + leftBox.width).toBeLessThanOrEqual(rightBox.x);
  await ownerPage.mouse.move(340, 450);
  await ownerPage.mouse.down();
  await ownerPage.mouse.move(120, 450, { steps: 5 });
  await ownerPage.mouse.up();
  await getButton(ownerPage, 'Add event on Tuesday, March 16').click({ position: { x: 20, y: 18.5 * 60 } });
  await expect(ownerPage.getByLabel('Start time')).toHaveValue('18:00');
});

test('previews and imports a file, updates it on a second import, and exports it', async ({ backend, openDevice }) => {
  const owner = await backend.createUser('Maya');
  await backend.createSpace(owner);
  const page = await openCalendar(openDevice, { user: owner });
  const text = `BEGIN:VCALENDAR
BEGIN:VEVENT\nUID:holiday\nSUMMARY:Spring break\nDTSTART;VALUE=DATE:20210330\nDTEND;VALUE=DATE:20210403\nEND:VEVENT
BEGIN:VEVENT\nUID:bell\nSUMMARY:Bell\nDTSTART:20210301T090000Z\nRRULE:FREQ=HOURLY\nEND:VEVENT
END:VCALENDAR`;

  await expect(await pickCalendarFile(page, 'Subject,Start date')).toContainText('This isn’t a calendar file.');
  await getButton(page, 'Done').click();
  for (const [fileText, expectedCount] of [
    [text, '1 new'],
    [text.replace('Spring', 'Easter'), '1 changed'],
  ]) {
    const sheet = await pickCalendarFile(page, fileText);
    await expect(sheet).toContainText(expectedCount);
    await expect(sheet.getByRole('group', { name: 'Can’t be imported' })).toContainText(/Bell.*once a day/);
    await auditAccessibility(page, 'ImportCalendarSheet');
    await getButton(sheet, 'Import').click();
    await expect(sheet).toContainText('Imported 1 event.');
    await getButton(sheet, 'Done').click();
  }
  await goToDate(page, '2021-03-01');
  await getButton(page, 'Next month').click();
  await expect(getRadio(page, 'Thursday, April 1, 1 event')).toBeChecked();
  await expect(page.getByRole('radiogroup', { name: 'April 2021' })).toContainText('Easter break');
  await getButton(page, 'Today').click();
  await expect(page.getByRole('heading', { name: /^Today · / })).toBeVisible();

  await getButton(page, 'Calendar options').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export this calendar/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Home.ics');
  const sheet = await pickCalendarFile(page, await readFile(await download.path(), 'utf8'));
  await expect(sheet).toContainText('Your calendar already has these events.');
});

test('merges My day across spaces, opens an event read-only for a guest, and pages an adult’s copy in the agenda', async ({
  backend,
  openDevice,
}) => {
  const [parent, child, coach] = await Promise.all(['Maya', 'Zoe', 'Amir'].map((name) => backend.createUser(name)));
  const homeId = await backend.createSpace(parent, { members: { child } });
  const teamId = await backend.createSpace(coach, { name: 'Team', type: 'team', members: { guest: parent } });
  const clubId = await backend.createSpace(parent, { name: 'Club', type: 'club' });
  // Daily repeats keep the test valid if it runs across midnight.
  const buildDailyEvent = (title, time, assigneeIds = []) => ({
    title,
    assigneeIds,
    rrule: 'FREQ=DAILY',
    ...buildEventTimeFields({ start: `${getLocalDate(Date.now(), 'UTC')}T${time}` }, 'UTC'),
  });
  await backend.createDocuments(parent, homeId, 'events', [buildDailyEvent('Piano', '16:30', [child.userId])]);
  await backend.createDocuments(coach, teamId, 'events', [
    buildDailyEvent('Training', '17:00'),
    buildDailyEvent('Planning', '09:00', [coach.userId]),
  ]);
  const page = await openDevice({ user: parent });
  await expect(page.getByRole('group', { name: 'My day' }).getByRole('button')).toHaveText([
    /Piano.*Zoe.*Home.*Clash/,
    /Training.*Team.*Clash/,
  ]);

  await getEvents(page, 'Training').click();
  await expect(getSheet(page, 'Training')).toContainText('Last changed by Amir');
  await expect(getSheet(page, 'Training').getByRole('button')).toHaveAccessibleName('Close');
  await getButton(page, 'Close').click();
  await expect(getEvents(page, 'Planning')).toBeVisible();
  await expect(getButton(page, 'Add event')).toBeHidden();

  await page.goto(`/spaces/${homeId}/home`);
  await getEvents(page.getByRole('group', { name: 'Today’s events' }), 'Piano').click();
  await getButton(page, 'Copy to another space').click();
  await expect(getSheet(page, 'Copy to another space')).not.toContainText('Team');
  await auditAccessibility(page, 'CopyEventSheet');
  await getButton(page, 'Club').click();
  await expect
    .poll(() => backend.getDocuments(`spaces/${clubId}/events`))
    .toMatchObject([{ title: 'Piano', assigneeIds: [], rrule: 'FREQ=DAILY' }]);

  const [copy] = await backend.getDocuments(`spaces/${clubId}/events`);
  await page.goto(`/spaces/${clubId}/calendar?date=2090-05-04&eventId=${copy.id}`);
  await expect(getSheet(page, 'Piano')).toContainText('May 4, 2090, 4:30 – 5:30 PM');

  await getButton(page, 'Close').click();
  await getRadio(page, 'Agenda').click();
  await scrollAgendaUntilVisible(page, page.getByRole('heading', { name: 'Thursday, August 3' }));
  await getButton(page, /^Show later/).click();
  await scrollAgendaUntilVisible(page, page.getByRole('heading', { name: 'Friday, November 3' }));
  await getButton(page, 'Next month').click();
  await expect(page.getByRole('heading', { name: 'Thursday, June 1', exact: true })).toBeInViewport();
});
