import { DAY_MS } from '../limits/index.js';
import { addDaysToDate, countDaysBetween, formatIsoInstant, getDayStartInstant, getLocalDate } from '../time/index.js';
import { createStartResolver, moveEventToDate } from './eventTimes.js';
import { compileRecurrence, MAX_DATE } from './recurrenceRules.js';

// Local dates in two time zones differ by at most two days.
const TIME_ZONE_MARGIN_DAYS = 2;
const CACHED_RANGES_PER_EVENT = 12;

// Both caches rely on immutability: a changed event, or a changed list of events, is a new object.
const entriesByEvent = new WeakMap();
const exceptionMatchersByEventList = new WeakMap();

const getEventKey = (spaceId, eventId = '') => (spaceId ? `${spaceId}_${eventId}` : eventId);

function addDaysWithinLimit(date, dayCount) {
  return addDaysToDate(date, Math.min(dayCount, countDaysBetween(date, MAX_DATE)));
}

function buildOccurrence(event, timeZone, { start, end, startMs, endMs, recurrenceId }) {
  const { title, allDay } = event;
  const eventKey = getEventKey(event.spaceId, event.id);
  return {
    key: recurrenceId && !event.recurrenceId ? `${eventKey}_${recurrenceId}` : eventKey,
    event,
    recurrenceId,
    title,
    allDay,
    start,
    end,
    startMs,
    endMs,
    startDate: allDay ? start : getLocalDate(startMs, timeZone),
    endDate: allDay ? end : getLocalDate(Math.max(startMs, endMs - 1), timeZone),
  };
}

/**
 * startDate and endDate (inclusive) are the days that the occurrence covers in timeZone; startMs and endMs
 * (exclusive) are its instants there. recurrenceId is its original date in its series, or null. Editing one
 * occurrence does not change its key, which is unique across spaces.
 */
export function createOccurrence(event, timeZone, { start, end, recurrenceId = null } = event) {
  const startMs = event.allDay ? getDayStartInstant(start, timeZone) : Date.parse(start);
  const endMs = event.allDay ? getDayStartInstant(addDaysWithinLimit(end, 1), timeZone) : Date.parse(end);
  return buildOccurrence(event, timeZone, { start, end, startMs, endMs, recurrenceId });
}

function getEntry(event) {
  if (!entriesByEvent.has(event)) {
    const recurrence = event.recurrenceId ? null : compileRecurrence(event);
    entriesByEvent.set(event, { event, recurrence, resolveStart: null, occurrencesByRange: new Map() });
  }
  return entriesByEvent.get(event);
}

/** Returns `(occurrence) => boolean` for whether one of `events` edits or cancels that occurrence of a series. */
function createExceptionMatcher(events) {
  const exceptionKeys = new Set();
  const exceptionDates = new Set();
  const seriesByKey = new Map();
  for (const event of events) {
    if (event.recurrenceId) {
      exceptionKeys.add(`${getEventKey(event.spaceId, event.seriesId)}_${event.recurrenceId}`);
      exceptionDates.add(event.recurrenceId);
    } else if (event.rrule && !event.isCancelled) {
      seriesByKey.set(getEventKey(event.spaceId, event.id), event);
    }
  }

  return ({ key, event, recurrenceId }) => {
    if (!exceptionDates.has(recurrenceId)) return false;
    if (exceptionKeys.has(key)) return true;
    if (!event.previousSeriesId) return false;
    // A member who had not yet received a split of the series wrote their exception against its earlier part.
    const previousKey = getEventKey(event.spaceId, event.previousSeriesId);
    const previousRecurrence = seriesByKey.has(previousKey) ? getEntry(seriesByKey.get(previousKey)).recurrence : null;
    return recurrenceId > (previousRecurrence?.lastDate ?? '') && exceptionKeys.has(`${previousKey}_${recurrenceId}`);
  };
}

/** The result can include occurrences just outside the range. */
function expandEntry(entry, { startDate, endDate, timeZone, fromMs, toMs }) {
  const { event, recurrence } = entry;
  if (!recurrence) return [createOccurrence(event, timeZone)];
  const durationMs = Date.parse(event.end) - Date.parse(event.start);
  const marginDays = event.allDay || event.timeZone === timeZone ? 0 : TIME_ZONE_MARGIN_DAYS;
  const fromDate = addDaysToDate(startDate, -Math.ceil(durationMs / DAY_MS) - 1 - marginDays);
  const occurrences = [];
  for (const recurrenceId of recurrence.listDates(fromDate, addDaysWithinLimit(endDate, marginDays - 1))) {
    if (event.allDay) {
      occurrences.push(createOccurrence(event, timeZone, { ...moveEventToDate(event, recurrenceId), recurrenceId }));
      continue;
    }
    const startMs = (entry.resolveStart ??= createStartResolver(event))(recurrenceId);
    const endMs = startMs + durationMs;
    if (endMs < fromMs || startMs >= toMs) continue;
    const times = { start: formatIsoInstant(startMs), end: formatIsoInstant(endMs), startMs, endMs, recurrenceId };
    occurrences.push(buildOccurrence(event, timeZone, times));
  }
  return occurrences;
}

function getEntryOccurrences(entry, range) {
  const cache = entry.occurrencesByRange;
  if (!cache.has(range.key)) {
    if (cache.size === CACHED_RANGES_PER_EVENT) cache.delete(cache.keys().next().value);
    const isInRange = ({ startDate, endDate }) => startDate < range.endDate && endDate >= range.startDate;
    cache.set(range.key, expandEntry(entry, range).filter(isInRange));
  }
  return cache.get(range.key);
}

const compareTexts = (left, right) => (left < right ? -1 : Number(left !== right));

/** Orders by start, then all-day first, longest first, title and key. */
export function compareOccurrences(left, right) {
  return (
    left.startMs - right.startMs ||
    right.allDay - left.allDay ||
    right.endMs - left.endMs ||
    compareTexts(left.title, right.title) ||
    compareTexts(left.key, right.key)
  );
}

/**
 * Returns the sorted occurrences (see createOccurrence) that overlap the days from startDate up to, but excluding,
 * endDate in timeZone. `events` must include the edited and cancelled occurrences of each series, so filter the
 * result rather than the input.
 */
export function expandOccurrences(events, { startDate, endDate, timeZone }) {
  if (!exceptionMatchersByEventList.has(events))
    exceptionMatchersByEventList.set(events, createExceptionMatcher(events));
  const hasException = exceptionMatchersByEventList.get(events);
  const [fromMs, toMs] = [startDate, endDate].map((date) => getDayStartInstant(date, timeZone));
  const range = { startDate, endDate, timeZone, fromMs, toMs, key: [startDate, endDate, timeZone].join() };
  // Dates and ISO instants are in time order as strings, so most events are skipped without being parsed.
  const minEnd = addDaysToDate(startDate, -TIME_ZONE_MARGIN_DAYS);
  const maxStart = addDaysWithinLimit(endDate, TIME_ZONE_MARGIN_DAYS);
  const occurrences = [];
  for (const event of events) {
    if ((!event.rrule && event.end < minEnd) || event.start > maxStart || event.isCancelled) continue;
    const entry = getEntry(event);
    for (const occurrence of getEntryOccurrences(entry, range)) {
      if (!entry.recurrence || !hasException(occurrence)) occurrences.push(occurrence);
    }
  }
  return occurrences.sort(compareOccurrences);
}
