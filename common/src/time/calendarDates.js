import { DAY_MS, MINUTE_MS } from '../limits/index.js';

// A date is a `YYYY-MM-DD` string. Arithmetic runs in UTC, where every day has 24 hours.

// A month of a large calendar converts the same few dates and times thousands of times.
const datesByDayIndex = new Map();
const dayStartsByDate = new Map();
const isoTimesByMinute = new Map();

export function getUtcDate(instant) {
  const dayIndex = Math.floor(instant / DAY_MS);
  if (!datesByDayIndex.has(dayIndex))
    datesByDayIndex.set(dayIndex, new Date(dayIndex * DAY_MS).toISOString().slice(0, 10));
  return datesByDayIndex.get(dayIndex);
}

/** Returns what `Date.prototype.toISOString` does for the years 0 to 9999. */
export function formatIsoInstant(instant) {
  if (instant % MINUTE_MS !== 0) return new Date(instant).toISOString();
  const minute = (instant - Math.floor(instant / DAY_MS) * DAY_MS) / MINUTE_MS;
  if (!isoTimesByMinute.has(minute)) isoTimesByMinute.set(minute, new Date(minute * MINUTE_MS).toISOString().slice(10));
  return getUtcDate(instant) + isoTimesByMinute.get(minute);
}

export function getUtcDayStart(date) {
  if (!dayStartsByDate.has(date)) dayStartsByDate.set(date, Date.parse(date));
  return dayStartsByDate.get(date);
}

export function addDaysToDate(date, dayCount) {
  return getUtcDate(getUtcDayStart(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate, endDate) {
  return (getUtcDayStart(endDate) - getUtcDayStart(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date) {
  return new Date(date).getUTCDay();
}

export function getWeekStartDate(date, firstWeekdayIndex) {
  return addDaysToDate(date, -((getWeekdayIndex(date) - firstWeekdayIndex + 7) % 7));
}
