import * as v from 'valibot';
import { HOUR_MS } from '../limits/index.js';
import { isoDateSchema } from '../schemas/index.js';
import {
  addDaysToDate,
  countDaysBetween,
  formatIsoInstant,
  getInstant,
  getLocalDate,
  getLocalTime,
  getOffsetMs,
  getUtcDate,
  getUtcDayStart,
  resolveWallClock,
} from '../time/index.js';

// A timing is the editable form of an event's time fields: `{ allDay, start, end }`. start and end are local times
// even when allDay, so that switching allDay off restores them.

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
const MAX_WALL_CLOCK_MS = Date.parse('9999-12-31T23:59Z');

const getDatePart = (localTime) => localTime.slice(0, DATE_LENGTH);
const parseWallClockMs = (localTime) => Date.parse(`${localTime}Z`);
const addToLocalTime = (localTime, durationMs) =>
  formatIsoInstant(Math.min(parseWallClockMs(localTime) + durationMs, MAX_WALL_CLOCK_MS)).slice(0, 16);

export const eventTimingSchema = v.pipe(
  v.object({ allDay: v.boolean(), start: v.string(), end: v.string() }),
  v.check(({ start, end }) => [start, end].every((localTime) => v.is(isoDateSchema, getDatePart(localTime))), 'date'),
  v.check(({ allDay, start, end }) => (allDay ? getDatePart(start) : start) <= end, 'endBeforeStart'),
);

/** start and end are local times, or dates for an all-day event. Without `end` it lasts one hour or one day. */
export function createEventTiming({ start, end, allDay = start.length === DATE_LENGTH }) {
  const localStart = start.length === DATE_LENGTH ? `${start}T${DEFAULT_START_TIME}` : start;
  const localEnd = end?.length === DATE_LENGTH ? `${end}T${DEFAULT_END_TIME}` : end;
  return { allDay, start: localStart, end: localEnd ?? addToLocalTime(localStart, HOUR_MS) };
}

/** Returns the timing with a new start and the same duration. */
export function moveTimingStart(timing, start) {
  return {
    ...timing,
    start,
    end: addToLocalTime(timing.end, parseWallClockMs(start) - parseWallClockMs(timing.start)),
  };
}

/** Converts a timing, or any input of createEventTiming, to an event's `{ start, end, allDay, timeZone }`. */
export function buildEventTimeFields(localTimes, timeZone) {
  const { allDay, start, end } = createEventTiming(localTimes);
  if (allDay) return { start: getDatePart(start), end: getDatePart(end), allDay, timeZone };
  return { ...convertLocalRange(start, end, timeZone), allDay, timeZone };
}

/** A start that daylight saving skips moves forward, and the end moves with it. */
function convertLocalRange(localStart, localEnd, timeZone) {
  const startMs = getInstant(localStart, timeZone);
  const isStartSkipped = startMs + getOffsetMs(startMs, timeZone) !== parseWallClockMs(localStart);
  const endMs = isStartSkipped
    ? startMs + parseWallClockMs(localEnd) - parseWallClockMs(localStart)
    : getInstant(localEnd, timeZone);
  return { start: formatIsoInstant(startMs), end: formatIsoInstant(Math.max(startMs, endMs)) };
}

/** Returns the timing of an event or an occurrence as a clock in timeZone shows it. */
export function getEventTiming({ start, end, allDay }, timeZone) {
  if (allDay) return createEventTiming({ start, end });
  return { allDay, start: getLocalTime(Date.parse(start), timeZone), end: getLocalTime(Date.parse(end), timeZone) };
}

/** Returns the date on which an event starts in its own time zone. */
export function getEventStartDate({ start, allDay, timeZone }) {
  return allDay ? start : getLocalDate(Date.parse(start), timeZone);
}

/** Returns `(date) => instant` for the start of a timed event that is moved to `date` with the same local start time. */
export function createStartResolver({ start, timeZone }) {
  const startMs = Date.parse(start);
  const wallClockMs = startMs + getOffsetMs(startMs, timeZone);
  const startDate = getUtcDate(wallClockMs);
  const timeOfDayMs = wallClockMs - getUtcDayStart(startDate);
  return (date) => (date === startDate ? startMs : resolveWallClock(getUtcDayStart(date) + timeOfDayMs, timeZone));
}

/** Returns the time fields of the event moved to `date`. As in RFC 5545 section 3.8.5.3, its exact duration stays. */
export function moveEventToDate(event, date) {
  const { start, end, allDay, timeZone } = event;
  if (allDay) return { start: date, end: addDaysToDate(date, countDaysBetween(start, end)), allDay, timeZone };
  const startMs = createStartResolver(event)(date);
  const endMs = startMs + Date.parse(end) - Date.parse(start);
  return { start: formatIsoInstant(startMs), end: formatIsoInstant(endMs), allDay, timeZone };
}
