import { createFakePermission } from './createFakePermission.js';

/** The phone's calendar store, in memory. Tests read each calendar's `events`. */
export function createFakeDeviceCalendar({ permission } = {}) {
  const calendars = new Set();
  let nextCalendarId = 1;

  return {
    ...createFakePermission(permission),
    listCalendars: async () => [...calendars],

    async createCalendar(title) {
      const calendar = {
        id: String(nextCalendarId++),
        title,
        isHidden: false,
        events: [],
        rename: async (newTitle) => (calendar.title = newTitle),
        delete: async () => calendars.delete(calendar),
        createEvent: async (event) => calendar.events.push(event),
        listEvents: async (startAt, endAt) =>
          calendar.events
            .filter(({ start, end }) => !calendar.isHidden && Date.parse(start) < endAt && Date.parse(end) >= startAt)
            .map((event) => ({
              notes: event.notes,
              delete: async () => calendar.events.splice(calendar.events.indexOf(event), 1),
            })),
      };
      calendars.add(calendar);
      return calendar;
    },
  };
}
