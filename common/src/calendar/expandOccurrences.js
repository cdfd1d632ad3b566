import { DAY_MS } from '../limits/index.js';
import { addDaysToDate, countDaysBetween, getDayStartInstant, getLocalDate } from '../time/index.js';
import { createEventMover } from './eventTimes.js';
import { compileRecurrence, MAX_DATE } from './recurrenceRules.js';

// Local dates in two time zones differ by at most two days.
const TIME_ZONE_MARGIN_DAYS = 2;
const CACHED_RANGES_PER_EVENT = 12;

// Both caches rely on immutability: a changed event, or a changed list of events, is a new object.
const entriesByEvent = new WeakMap();
const indexesByEventList = new WeakMap();

const joinKey = (...parts) => parts.filter(Boolean).join('_');

function addDaysWithinLimit(date, dayCount) {
  return addDaysToDate(date, Math.min(dayCount, countDaysBetween(date, MAX_DATE)));
}

/**
 * startDate and endDate (inclusive) are the days that the occurrence covers in timeZone; startMs and endMs
 * (exclusive) are its instants there. recurrenceId is its original date in its series, or null. Editing one
 * occurrence does not change its key, which is unique across spaces.
 */
export function createOccurrence(event, timeZone, { start, end, recurrenceId = null } = event) {
  const { title, allDay } = event;
  const startMs = allDay ? getDayStartInstant(start, timeZone) : Date.parse(start);
  const endMs = allDay ? getDayStartInstant(addDaysWithinLimit(end, 1), timeZone) : Date.parse(end);
  return {
    key: joinKey(event.spaceId, event.id, !event.recurrenceId && recurrenceId),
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

function getEntry(event) {
  if (!entriesByEvent.has(event)) {
    const recurrence = event.rrule && !event.recurrenceId ? compileRecurrence(event) : null;
    const firstMs = Date.parse(event.start);
    const durationMs = Date.parse(event.end) - firstMs;
    const lastMs = (recurrence ? Date.parse(recurrence.lastDate) + DAY_MS : firstMs) + durationMs;
    entriesByEvent.set(event, { event, recurrence, firstMs, lastMs, durationMs, occurrencesByRange: null });
  }
  return entriesByEvent.get(event);
}

function buildIndex(events) {
  const exceptionKeys = new Set();
  const seriesEntriesByKey = new Map();
  const entries = [];
  for (const event of events) {
    if (event.recurrenceId) exceptionKeys.add(joinKey(event.spaceId, event.seriesId, event.recurrenceId));
    if (event.isCancelled) continue;
    const entry = getEntry(event);
    entries.push(entry);
    if (entry.recurrence) seriesEntriesByKey.set(joinKey(event.spaceId, event.id), entry);
  }

  function isReplaced({ key, event, recurrenceId }) {
    if (exceptionKeys.has(key)) return true;
    if (!event.previousSeriesId) return false;
    // A member who had not yet received a split of the series wrote their exception against its earlier part.
    const previousKey = joinKey(event.spaceId, event.previousSeriesId);
    const previousLastDate = seriesEntriesByKey.get(previousKey)?.recurrence.lastDate ?? '';
    return recurrenceId > previousLastDate && exceptionKeys.has(joinKey(previousKey, recurrenceId));
  }

  return { entries, isReplaced };
}

function expandEntry({ event, recurrence, durationMs }, { startDate, endDate, timeZone }) {
  if (!recurrence) return [createOccurrence(event, timeZone)];
  const marginDays = event.allDay || event.timeZone === timeZone ? 0 : TIME_ZONE_MARGIN_DAYS;
  const fromDate = addDaysToDate(startDate, -Math.ceil(durationMs / DAY_MS) - 1 - marginDays);
  const moveEvent = createEventMover(event);
  return recurrence
    .listDates(fromDate, addDaysWithinLimit(endDate, marginDays))
    .map((date) => createOccurrence(event, timeZone, { ...moveEvent(date), recurrenceId: date }));
}

function getEntryOccurrences(entry, range, rangeKey) {
  const cache = (entry.occurrencesByRange ??= new Map());
  if (!cache.has(rangeKey)) {
    if (cache.size === CACHED_RANGES_PER_EVENT) cache.delete(cache.keys().next().value);
    const isInRange = ({ startDate, endDate }) => startDate < range.endDate && endDate >= range.startDate;
    cache.set(rangeKey, expandEntry(entry, range).filter(isInRange));
  }
  return cache.get(rangeKey);
}

/** Orders by start, then all-day first, longest first, title and key. */
export function compareOccurrences(left, right) {
  const compareText = (name) => (left[name] > right[name]) - (left[name] < right[name]);
  return (
    left.startMs - right.startMs ||
    right.allDay - left.allDay ||
    right.endMs - left.endMs ||
    compareText('title') ||
    compareText('key')
  );
}

/**
 * Returns the sorted occurrences (see createOccurrence) that overlap the days from startDate up to, but excluding,
 * endDate in timeZone. `events` must include the edited and cancelled occurrences of each series, so filter the
 * result rather than the input.
 */
export function expandOccurrences(events, range) {
  if (!indexesByEventList.has(events)) indexesByEventList.set(events, buildIndex(events));
  const { entries, isReplaced } = indexesByEventList.get(events);
  const rangeKey = joinKey(range.startDate, range.endDate, range.timeZone);
  const fromMs = Date.parse(range.startDate) - TIME_ZONE_MARGIN_DAYS * DAY_MS;
  const toMs = Date.parse(range.endDate) + TIME_ZONE_MARGIN_DAYS * DAY_MS;
  const occurrences = [];
  for (const entry of entries) {
    if (entry.lastMs < fromMs || entry.firstMs > toMs) continue;
    for (const occurrence of getEntryOccurrences(entry, range, rangeKey)) {
      if (!entry.recurrence || !isReplaced(occurrence)) occurrences.push(occurrence);
    }
  }
  return occurrences.sort(compareOccurrences);
}
