import ICAL from 'ical.js';
import { MINUTES_PER_DAY } from '../calendar/index.js';
import { DAY_MS, HOUR_MS, LIMITS } from '../limits/index.js';
import { addDaysToDate, formatIsoInstant, getDayStartInstant, getInstant } from '../time/index.js';
import { getKeyword, getProperty, getText, parseProperties } from './components.js';
import { convertRichText } from './convertRichText.js';
import { isOwnUid } from './eventIds.js';
import { replaceControlCharacters } from './replaceControlCharacters.js';
import { getAllDayDate } from './timeValues.js';

const MIDNIGHT = '00:00:00';
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Never cuts between the two halves of a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function parseDuration(text) {
  try {
    return ICAL.Duration.fromString(text.toUpperCase());
  } catch {
    return null;
  }
}

/** A title or location that is too long is kept in full at the top of the note. */
function readTextFields(component, { defaultTitle, addWarning }) {
  const [title, location, description] = ['summary', 'location', 'description'].map((name) =>
    replaceControlCharacters(getText(component, name)).trim(),
  );
  const longTexts = [
    title.length > LIMITS.titleLength && title,
    location.length > LIMITS.shortTextLength && location,
  ].filter(Boolean);
  const plainDescription = isOwnUid(getText(component, 'uid')) ? description : convertRichText(description);
  const note = [...longTexts, plainDescription].join('\n\n').trim();
  if (note.length > LIMITS.longTextLength) addWarning(component, 'note-shortened', { limit: LIMITS.longTextLength });
  else if (longTexts.length > 0)
    addWarning(component, 'text-moved-to-note', {
      titleLimit: LIMITS.titleLength,
      locationLimit: LIMITS.shortTextLength,
    });
  if ((title + location + note).includes(REPLACEMENT_CHARACTER)) addWarning(component, 'invalid-characters');
  return {
    title: truncateText(title, LIMITS.titleLength) || defaultTitle,
    location: truncateText(location, LIMITS.shortTextLength) || null,
    note: truncateText(note, LIMITS.longTextLength) || null,
  };
}

function readAlarmMinutes(alarm, { start, end, allDay }, { readTimes }) {
  const duration = parseDuration(getText(alarm, 'trigger'));
  const isFromEnd = String(getProperty(alarm, 'trigger')?.params.related).toUpperCase() === 'END';
  const instant = duration
    ? Date.parse(isFromEnd ? end : start) + duration.toSeconds() * 1000
    : readTimes(alarm, 'trigger')[0]?.instant;
  const minutes = Math.round((Date.parse(start) - instant) / 60_000);
  // The reminder of an all-day event counts whole days. Adding 0 turns -0 into 0.
  return (allDay ? Math.ceil(minutes / MINUTES_PER_DAY) * MINUTES_PER_DAY : minutes) + 0;
}

function readReminderMinutes(component, timeFields, context) {
  const minuteCounts = component.children
    .filter(({ name }) => name === 'VALARM')
    .map(parseProperties)
    .filter((alarm) => getKeyword(alarm, 'action') !== 'NONE')
    .map((alarm) => readAlarmMinutes(alarm, timeFields, context));
  return minuteCounts.find((minutes) => minutes >= 0 && minutes <= LIMITS.reminderMinutes) ?? null;
}

/** `end` is a time value or the text of a duration, whose days are calendar days and whose hours are exact. */
export function getEndInstant(start, end) {
  if (typeof end !== 'string') return end.instant ?? getDayStartInstant(end.date, start.timeZone);
  const duration = parseDuration(end);
  if (!duration || duration.isNegative) return NaN;
  const dayCount = duration.weeks * 7 + duration.days;
  const getDayInstant = (date) => getInstant(`${date}T${start.time}`, start.timeZone);
  const calendarDaysMs = getDayInstant(addDaysToDate(start.date, dayCount)) - getDayInstant(start.date);
  return start.instant + calendarDaysMs + duration.toSeconds() * 1000 - dayCount * DAY_MS;
}

function getExclusiveEndDate(start, end) {
  if (typeof end !== 'string') return end.time && end.time !== MIDNIGHT ? addDaysToDate(end.date, 1) : end.date;
  const duration = parseDuration(end);
  return duration ? addDaysToDate(start.date, Math.ceil((duration.toSeconds() * 1000) / DAY_MS)) : '';
}

/** Returns `[startDate, exclusiveEndDate]`, or null for a timed event. */
function getAllDayRange(component, start, end) {
  const isMarkedAllDay =
    getProperty(component, 'dtstart')?.type === 'date' ||
    getKeyword(component, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  if (!start.time || (isMarkedAllDay && start.time === MIDNIGHT)) return [start.date, getExclusiveEndDate(start, end)];
  // Exchange can write both local midnights in UTC. The shortest local day has 23 hours.
  const isInUtc = isMarkedAllDay && start.offsetMs === 0 && end.instant - start.instant >= DAY_MS - HOUR_MS;
  const dayCount = Math.round((end.instant - start.instant) / DAY_MS);
  return isInUtc ? [getAllDayDate(start), addDaysToDate(getAllDayDate(start), dayCount)] : null;
}

function readTimeFields(component, start, { readTimes, timeZone, addWarning }) {
  const [endValue] = readTimes(component, 'dtend', start.timeZone);
  const end = endValue ?? (getText(component, 'duration') || 'PT0S');
  const allDayRange = getAllDayRange(component, start, end);
  const allDay = allDayRange !== null;
  const [from, to] = allDayRange ?? [start.instant, getEndInstant(start, end)];
  if (endValue === null || !(to >= from)) addWarning(component, 'invalid-end');
  if (allDay) return { start: from, end: to > from ? addDaysToDate(to, -1) : from, allDay, timeZone };
  const isSingleInUtc = start.timeZone === 'UTC' && !getText(component, 'rrule');
  return {
    start: formatIsoInstant(from),
    end: formatIsoInstant(to > from ? to : from),
    allDay,
    timeZone: isSingleInUtc ? timeZone : start.timeZone,
  };
}

/** Reads the text, times and reminder of a VEVENT that begins at the time value `start`. */
export function readEventFields(component, start, context) {
  const { warning } = start;
  if (warning && (!warning.isForRepeats || getText(component, 'rrule')))
    context.addWarning(component, warning.code, warning.params);
  if (component.hasMalformedLine) context.addWarning(component, 'malformed-line');
  const timeFields = readTimeFields(component, start, context);
  const { title, location, note } = readTextFields(component, context);
  return { title, location, note, reminderMinutes: readReminderMinutes(component, timeFields, context), ...timeFields };
}
