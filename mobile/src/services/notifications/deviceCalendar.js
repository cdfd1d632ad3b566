import { addDaysToDate } from '@porchlight/common/time';
import {
  AlarmMethod,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { PALETTES } from '../../theme/index.js';
import { convertPermission } from './convertPermission.js';

const ANDROID_ACCOUNT_NAME = 'Porchlight';

/** iOS hides the local source while iCloud Calendar is on, and other accounts refuse new calendars. */
async function getIosCalendarDetails() {
  const sourcesInUse = (await getCalendars(EntityTypes.EVENT)).map(({ source }) => source);
  const isLocal = ({ type }) => type === SourceType.LOCAL;
  const isICloud = ({ type, name }) => type === SourceType.CALDAV && name === 'iCloud';
  const source = sourcesInUse.find(isLocal) ?? sourcesInUse.find(isICloud) ?? getSourcesSync().find(isLocal);
  return { entityType: EntityTypes.EVENT, sourceId: source?.id };
}

const ANDROID_CALENDAR_DETAILS = {
  name: ANDROID_ACCOUNT_NAME,
  source: { isLocalAccount: true, name: ANDROID_ACCOUNT_NAME },
  ownerAccount: ANDROID_ACCOUNT_NAME,
  accessLevel: CalendarAccessLevel.OWNER,
};

/** Android stores an all-day event as UTC midnights with an exclusive end; iOS, as local days with an inclusive end. */
function convertTimes({ start, end, allDay, timeZone }) {
  if (!allDay) return { startDate: new Date(start), endDate: new Date(end), timeZone };
  return Platform.OS === 'android'
    ? { startDate: new Date(start), endDate: new Date(addDaysToDate(end, 1)), timeZone: 'UTC' }
    : { startDate: new Date(`${start}T00:00:00`), endDate: new Date(`${end}T23:59:59`) };
}

function convertCalendar(calendar) {
  return {
    id: calendar.id,
    title: calendar.title,
    // isVisible exists only on Android.
    isHidden: calendar.isVisible === false,
    rename: (title) => calendar.update({ title }),
    delete: () => calendar.delete(),
    listEvents: async (startAt, endAt) =>
      (await calendar.listEvents(new Date(startAt), new Date(endAt))).map((event) => ({
        notes: event.notes ?? '',
        delete: () => event.delete(),
      })),
    createEvent: ({ title, location, notes, alarmMinutes, ...times }) =>
      calendar.createEvent({
        title,
        notes,
        location: location ?? undefined,
        allDay: times.allDay,
        ...convertTimes(times),
        alarms: alarmMinutes === null ? [] : [{ relativeOffset: -alarmMinutes, method: AlarmMethod.ALERT }],
      }),
  };
}

export const deviceCalendar = {
  getPermission: async () => convertPermission(await getCalendarPermissions()),
  requestPermission: async () => convertPermission(await requestCalendarPermissions()),

  /** Android reuses the id of a deleted calendar, so there the list has only the calendars of the app's account. */
  listCalendars: async () =>
    (await getCalendars(EntityTypes.EVENT))
      .filter(({ source }) => Platform.OS === 'ios' || source?.name === ANDROID_ACCOUNT_NAME)
      .map(convertCalendar),

  async createCalendar(title) {
    const details = Platform.OS === 'ios' ? await getIosCalendarDetails() : ANDROID_CALENDAR_DETAILS;
    return convertCalendar(await createCalendar({ title, color: PALETTES.dark.accentFill, ...details }));
  },
};
