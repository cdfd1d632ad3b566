import { expandOccurrences } from '@porchlight/common/calendar';
import { MINUTE_MS } from '@porchlight/common/limits';
import { addDaysToDate, getLocalDate } from '@porchlight/common/time';
import hashString from 'string-hash';
import { i18n } from '../../i18n/index.js';
import { createReminderTimeResolver } from './reminderTimes.js';
import { widenSearch } from './widenSearch.js';

export const MIRRORED_FUTURE_DAYS = 366;
const MIRRORED_PAST_DAYS = 30;
const MAX_UPCOMING_EVENTS = 1500;
const MAX_PAST_EVENTS = 300;

const FUTURE_SEARCH_DAY_COUNTS = [21, 92, MIRRORED_FUTURE_DAYS];
const PAST_SEARCH_DAY_COUNTS = [5, MIRRORED_PAST_DAYS];

const FINGERPRINT_PATTERN = /\[porchlight:([\w.-]+)\]\s*$/;

/** Returns the fingerprint at the end of a mirrored event's notes, or undefined for any other event. */
export function parseFingerprint(notes) {
  return notes.match(FINGERPRINT_PATTERN)?.[1];
}

function buildMirrorEvent(occurrence, { getReminderTime, footerText }) {
  const { key, event, title, start, end, allDay, startMs } = occurrence;
  const { location, note, timeZone } = event;
  const fireAt = getReminderTime(occurrence);
  const alarmMinutes = fireAt === null ? null : (startMs - fireAt) / MINUTE_MS;
  const fields = { title, start, end, allDay, timeZone, location, alarmMinutes };
  const fingerprint = [hashString(key), hashString(JSON.stringify([fields, note]))]
    .map((hash) => hash.toString(36))
    .join('.');
  const footer = `${footerText} [porchlight:${fingerprint}]`;
  return { ...fields, notes: note ? `${note}\n\n${footer}` : footer };
}

/** Returns one device event for each occurrence, so that the phone's own recurrence logic never decides a date. */
export function planMirrorEvents({ events, memberships }, { userId, now, timeZone }) {
  const today = getLocalDate(now, timeZone);
  const expandDays = (firstDayOffset, endDayOffset) =>
    expandOccurrences(events, {
      startDate: addDaysToDate(today, firstDayOffset),
      endDate: addDaysToDate(today, endDayOffset),
      timeZone,
    });
  const upcomingOccurrences = widenSearch(FUTURE_SEARCH_DAY_COUNTS, {
    searchDays: (dayCount) => expandDays(0, dayCount),
    isSufficient: ({ length }) => length >= MAX_UPCOMING_EVENTS,
  });
  const pastOccurrences = widenSearch(PAST_SEARCH_DAY_COUNTS, {
    searchDays: (dayCount) => expandDays(-dayCount, 0).filter(({ endDate }) => endDate < today),
    isSufficient: ({ length }) => length >= MAX_PAST_EVENTS,
  });
  const options = {
    getReminderTime: createReminderTimeResolver({ userId, memberships, timeZone }),
    footerText: i18n.t('reminders.mirrorNote'),
  };
  // Upcoming events come first, so that an interrupted refresh has written the most useful ones.
  return [...upcomingOccurrences.slice(0, MAX_UPCOMING_EVENTS), ...pastOccurrences.slice(-MAX_PAST_EVENTS)].map(
    (occurrence) => buildMirrorEvent(occurrence, options),
  );
}
