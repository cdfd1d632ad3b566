import { test } from 'node:test';
import * as v from 'valibot';
import { eventDefinition } from '../../collections/index.js';
import { getLocalTime } from '../../time/index.js';
import { buildEventTimeFields, expandOccurrences } from '../index.js';

const PROCESS_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

export const NEW_YORK = 'America/New_York';

/** Runs a synchronous test once under each of several TZ values. */
export function testInEachTimeZone(title, runTest) {
  for (const timeZone of PROCESS_TIME_ZONES) {
    test(`${title} (TZ=${timeZone})`, () => {
      process.env.TZ = timeZone;
      runTest();
    });
  }
}

/** start and end are local times in timeZone, or dates. */
export function buildEvent({ id = 'event1', spaceId = 'space1', start, end, timeZone = NEW_YORK, ...fields }) {
  const timeFields = buildEventTimeFields({ start, end }, timeZone);
  return { id, spaceId, ...v.parse(eventDefinition.schema, { title: 'Swim', ...timeFields, ...fields }) };
}

/** Returns "start title" for each occurrence, with the start as a date or a local time. */
export function describeOccurrences(
  events,
  { startDate = '2027-01-01', endDate = '2028-01-01', timeZone = NEW_YORK } = {},
) {
  return expandOccurrences(events, { startDate, endDate, timeZone }).map(
    ({ allDay, start, startMs, title }) => `${allDay ? start : getLocalTime(startMs, timeZone)} ${title}`,
  );
}

export function listStarts(events, range) {
  return describeOccurrences(events, range).map((description) => description.split(' ')[0]);
}

/** Returns the events after a plan's changes, each validated as the server would. */
export function applyChanges(events, changes) {
  const eventsById = indexById(events);
  for (const { operation, event, fields } of changes) {
    const { id = event.id, spaceId = 'space1', ...storedFields } = eventsById.get(event.id) ?? {};
    if (operation === 'delete') eventsById.delete(id);
    else eventsById.set(id, { id, spaceId, ...v.parse(eventDefinition.schema, { ...storedFields, ...fields }) });
  }
  return [...eventsById.values()];
}

export function indexById(events) {
  return new Map(events.map((event) => [event.id, event]));
}
