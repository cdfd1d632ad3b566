import { Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

class ExpoCalendar {}
Object.assign(ExpoCalendar.prototype, { createEvent: jest.fn(async () => ({})), listEvents: jest.fn() });
class ExpoCalendarEvent {}
ExpoCalendarEvent.prototype.delete = jest.fn();

const nativeModule = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  createCalendar: jest.fn(async ({ title }) => ({ id: 'created', title })),
  getCalendars: jest.fn(async () => [
    { id: 'work', title: 'Work', source: { id: 'google', type: 'caldav', name: 'Gmail' } },
    { id: 'family', title: 'Family', source: { id: 'cloud', type: 'caldav', name: 'iCloud' } },
    { id: 'mirror', title: 'Home (Porchlight)', isVisible: false, source: { type: 'LOCAL', name: 'Porchlight' } },
  ]),
  requestCalendarPermissions: jest.fn(async () => ({ granted: false, canAskAgain: false })),
};

// Only the native module is replaced, so the calls pass through the JavaScript of expo-calendar.
globalThis.expo.modules.CalendarNext = nativeModule;
const { deviceCalendar } = jest.requireActual('./deviceCalendar.js');

const nativeCalendar = nativeModule.ExpoCalendar.prototype;
const EVENT = { title: 'Swim', location: null, notes: 'Notes', timeZone: 'Europe/London' };

test('requests full access, and maps a permanent denial to blocked', async () => {
  expect(await deviceCalendar.requestPermission()).toBe('blocked');
  expect(nativeModule.requestCalendarPermissions).toHaveBeenCalledWith();
});

test("lists event calendars only, and on Android only those of the app's account", async () => {
  const calendarIds = (await deviceCalendar.listCalendars()).map(({ id }) => id);
  expect(calendarIds).toEqual(Platform.select({ ios: ['work', 'family', 'mirror'], android: ['mirror'] }));
  expect(nativeModule.getCalendars).toHaveBeenLastCalledWith('event');
});

test('omits an Android calendar whose source is null', async () => {
  nativeModule.getCalendars.mockResolvedValueOnce([{ id: 'noAccount', title: 'Phone', source: null }]);
  expect(await deviceCalendar.listCalendars()).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});

test('reports a calendar as hidden only if the system says that it is not visible', async () => {
  const hiddenCalendars = (await deviceCalendar.listCalendars()).filter(({ isHidden }) => isHidden);
  expect(hiddenCalendars.map(({ id }) => id)).toEqual(['mirror']);
});

test('creates the calendar in a source that accepts new calendars', async () => {
  await deviceCalendar.createCalendar('Home (Porchlight)');
  const expectedDetails = Platform.select({
    ios: { entityType: 'event', sourceId: 'cloud' },
    android: { source: { isLocalAccount: true, name: 'Porchlight' }, ownerAccount: 'Porchlight', accessLevel: 'owner' },
  });
  expect(nativeModule.createCalendar).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Home (Porchlight)', color: expect.any(Number), ...expectedDetails }),
  );
});

test('writes a timed event with its time zone and a negative alarm offset', async () => {
  const calendar = await deviceCalendar.createCalendar('Home');
  const times = { start: '2027-03-02T17:00:00.000Z', end: '2027-03-02T18:00:00.000Z', allDay: false };
  await calendar.createEvent({ ...EVENT, ...times, alarmMinutes: 30 });
  expect(nativeCalendar.createEvent).toHaveBeenLastCalledWith({
    title: 'Swim',
    notes: 'Notes',
    allDay: false,
    startDate: times.start,
    endDate: times.end,
    timeZone: 'Europe/London',
    alarms: [{ relativeOffset: -30, method: 'alert' }],
  });
});

test("writes an all-day event in the platform's own convention", async () => {
  const calendar = await deviceCalendar.createCalendar('Home');
  await calendar.createEvent({ ...EVENT, start: '2027-03-02', end: '2027-03-03', allDay: true, alarmMinutes: null });
  const expectedTimes = Platform.select({
    ios: { startDate: new Date(2027, 2, 2).toISOString(), endDate: new Date(2027, 2, 3, 23, 59, 59).toISOString() },
    android: { startDate: '2027-03-02T00:00:00.000Z', endDate: '2027-03-04T00:00:00.000Z', timeZone: 'UTC' },
  });
  expect(nativeCalendar.createEvent).toHaveBeenLastCalledWith({
    title: 'Swim',
    notes: 'Notes',
    allDay: true,
    alarms: [],
    ...expectedTimes,
  });
});

test('lists events with empty notes in place of null, and deletes through the listed object', async () => {
  nativeCalendar.listEvents.mockResolvedValue([{ notes: null }]);
  const [event] = await (await deviceCalendar.createCalendar('Home')).listEvents(1000, 2000);
  await event.delete();
  expect(event.notes).toBe('');
  expect(nativeCalendar.listEvents).toHaveBeenCalledWith('1970-01-01T00:00:01.000Z', '1970-01-01T00:00:02.000Z');
  expect(nativeModule.ExpoCalendarEvent.prototype.delete).toHaveBeenCalledTimes(1);
});
