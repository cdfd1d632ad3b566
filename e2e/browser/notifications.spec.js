import { buildEventTimeFields } from '@porchlight/common/calendar';
import { addDaysToDate, getLocalDate } from '@porchlight/common/time';
import { createChatSpace, getMessages, openGeneralThread, sendMessage } from '../support/chatSteps.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, openSpace, openTab, restartApp, setOffline, waitUntilSynced } from '../support/steps.js';

const EVENT_DATE = addDaysToDate(getLocalDate(Date.now(), 'UTC'), 3);
const DEVICE_OPTIONS = { timezoneId: 'UTC', locale: 'en-GB' };

const buildTimes = (time) => buildEventTimeFields({ start: `${EVENT_DATE}T${time}` }, 'UTC');
const getSwitch = (page, name) => page.getByRole('switch', { name });
const getEventHeading = (page) => page.getByRole('dialog').getByRole('heading', { name: 'Dentist' });
const runBackgroundSync = (page) => page.evaluate(() => globalThis.porchlightNotifications.runBackgroundSync());

function getDeviceState(page) {
  return page.evaluate(async () => {
    const { localNotifications, deviceCalendar } = globalThis.porchlightNotifications;
    const formatTime = (time) => new Date(time).toISOString().slice(11, 16);
    return {
      displayedTitles: localNotifications.displayLog.map(({ title }) => title),
      reminderTimes: (await localNotifications.listScheduled()).map(({ fireAt }) => formatTime(fireAt)),
      mirrors: (await deviceCalendar.listCalendars()).map(({ events }) => events.map(({ start }) => formatTime(start))),
    };
  });
}

const expectDeviceState = (page, expectedState) => expect.poll(() => getDeviceState(page)).toMatchObject(expectedState);

function expectReadStates(backend, { userId }, expectedStates) {
  const fetchReadStates = async () =>
    (await backend.getDocuments(`users/${userId}/notifications`)).map(({ readAt }) => readAt !== null);
  return expect.poll(fetchReadStates).toEqual(expectedStates);
}

async function createFamily(backend) {
  const [owner, adult] = await Promise.all([
    backend.createUser('Maya'),
    backend.createUser('Daniel', { emailVerified: true }),
  ]);
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  const writeEvent = (operation, fields) =>
    backend.commitAs(owner.userId, [{ spaceId, collection: 'events', documentId: 'dentist', operation, fields }]);
  return {
    owner,
    adult,
    spaceId,
    createEvent: () => writeEvent('create', { title: 'Dentist', reminderMinutes: 30, ...buildTimes('10:00') }),
    moveEvent: (time) => writeEvent('update', buildTimes(time)),
  };
}

test('displays a change once, opens its event from a tap and the inbox, and lists read ones offline', async ({
  backend,
  openDevice,
}) => {
  const { adult, spaceId, createEvent, moveEvent } = await createFamily(backend);
  await backend.createSpace(adult, { name: 'Book club' });
  const page = await openDevice({ user: adult, ...DEVICE_OPTIONS });
  await openSpace(page, 'Book club');
  await runBackgroundSync(page);

  await createEvent();
  await expectDeviceState(page, { displayedTitles: ['New event: Dentist'] });
  await page.evaluate(() => {
    const { simulateTap, displayLog } = globalThis.porchlightNotifications.localNotifications;
    simulateTap(displayLog[0].data);
  });
  await expect(getEventHeading(page)).toBeVisible();
  await getButton(page, 'Close').click();
  await openTab(page, 'Home');

  await moveEvent('11:00');
  await getButton(page, 'Notifications, 1 unread').click();
  await expectDeviceState(page, { displayedTitles: ['New event: Dentist', 'Moved: Dentist'] });
  await getButton(page, /^Unread: Moved: Dentist. Maya moved it from .+10:00.* to .+11:00/).click();
  await expect(getEventHeading(page)).toBeVisible();

  await moveEvent('12:00');
  await expect.poll(async () => (await getDeviceState(page)).displayedTitles.length).toBe(3);
  await restartApp(page);
  await waitUntilSynced(page);
  expect(await runBackgroundSync(page)).toBe(true);
  expect(await getDeviceState(page)).toMatchObject({ displayedTitles: [] });

  await setOffline(page, true);
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, 'Mark all as read').click();
  const launchTapData = { userId: adult.userId, linkPath: `spaces/${spaceId}/shopping` };
  await page.addInitScript((options) => (globalThis.porchlightNotificationOptions = options), {
    localNotifications: { launchTapData },
  });
  await restartApp(page);
  await expect(page.getByRole('heading', { name: /^Shopping/, level: 1 })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications').click();
  await expect(getButton(page, /^(New event|Moved): Dentist/)).toHaveCount(3);
  await setOffline(page, false);
  await expectReadStates(backend, adult, [true, true, true]);
});

test("moves reminders and the mirror with another member's edit, and erases everything on removal", async ({
  backend,
  openDevice,
}) => {
  const { owner, adult, spaceId, createEvent, moveEvent } = await createFamily(backend);
  await createEvent();
  const page = await openDevice({ user: adult, ...DEVICE_OPTIONS });
  await expectDeviceState(page, { reminderTimes: ['09:30'] });
  await moveEvent('11:00');
  await expectDeviceState(page, { reminderTimes: ['10:30'] });

  await openSpace(page, /^Home/);
  await openTab(page, 'Calendar');
  await getButton(page, 'Calendar options').click();
  await getSwitch(page, 'Show in my phone’s calendar').click();
  await expectDeviceState(page, { reminderTimes: [], mirrors: [['11:00']] });
  await moveEvent('12:00');
  await expectDeviceState(page, { reminderTimes: [], mirrors: [['12:00']] });

  const countNotifications = async () => (await backend.getDocuments(`users/${adult.userId}/notifications`)).length;
  await expect.poll(countNotifications).toBe(3);
  await getButton(page, 'Close').click();
  await openTab(page, 'Home');
  await getButton(page, 'Notifications, 3 unread').click();
  await waitUntilSynced(page);
  await getButton(page, 'Mark all as read').click();
  await expectReadStates(backend, adult, [true, true, true]);
  await backend.callAs(owner.userId, 'removeMember', { spaceId, userId: adult.userId });
  await expectDeviceState(page, { reminderTimes: [], mirrors: [] });
  await expect.poll(countNotifications).toBe(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Dentist');
});

test('requests the permission on Space home, and stores module and mail preferences', async ({
  backend,
  openDevice,
}) => {
  const { adult, createEvent } = await createFamily(backend);
  await createEvent();
  const page = await openDevice({ user: adult, ...DEVICE_OPTIONS });
  await openSpace(page, /^Home/);
  await page.addInitScript((options) => (globalThis.porchlightNotificationOptions = options), {
    localNotifications: { permission: 'requestable' },
  });
  await restartApp(page);
  await getButton(page, 'Allow notifications').click();
  await expectDeviceState(page, { reminderTimes: ['09:30'] });

  await getButton(page, /^Notifications/).click();
  await getButton(page, 'Notification preferences').click();
  await getSwitch(page, /^Calendar/).click();
  await expect(getSwitch(page, 'E-mail me about Calendar')).toBeDisabled();
  await getSwitch(page, 'E-mail me about Chat').click();
  await expect
    .poll(() => backend.getDocument(`users/${adult.userId}`))
    .toMatchObject({ mutedModuleIds: ['calendar'], emailModuleIds: ['chat'] });
});

test('notifies of a message only while its thread is closed, and opens that thread from the inbox', async ({
  backend,
  openDevice,
}) => {
  const { owner, adult } = await createChatSpace(backend);
  const [ownerPage, adultPage] = await Promise.all([owner, adult].map((user) => openGeneralThread(openDevice, user)));
  await sendMessage(ownerPage, 'Dinner at six');
  await expectReadStates(backend, adult, [true]);
  expect(await getDeviceState(adultPage)).toMatchObject({ displayedTitles: [] });

  await getButton(adultPage, 'Back').click();
  await openTab(adultPage, 'Home');
  await sendMessage(ownerPage, 'Make that seven');
  await expectDeviceState(adultPage, { displayedTitles: [expect.stringContaining('Maya')] });
  await setOffline(adultPage, true);
  await restartApp(adultPage);
  await getButton(adultPage, 'Notifications, 1 unread').click();
  await expect(getButton(adultPage, /^Maya/), 'read before the inbox was first opened').toBeVisible();
  await setOffline(adultPage, false);
  await waitUntilSynced(adultPage);
  await getButton(adultPage, /^Unread: Maya/).click();
  await expect(getMessages(adultPage, 'Make that seven')).toBeVisible();
  await expectReadStates(backend, adult, [true, true]);
  await expectReadStates(backend, owner, []);
});
