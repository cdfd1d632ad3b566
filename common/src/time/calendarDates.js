import { DAY_MS } from '../limits/index.js';

// A date is a `YYYY-MM-DD` string. Arithmetic runs in UTC, where every day has 24 hours.

// A month of a large calendar converts the same few dates thousands of times.
const datesByDayIndex = new Map();
const dayStartsByDate = new Map();

export function getUtcDate(instant) {
  const dayIndex = Math.floor(instant / DAY_MS);
  if (!datesByDayIndex.has(dayIndex))
    datesByDayIndex.set(dayIndex, new Date(dayIndex * DAY_MS).toISOString().slice(0, 10));
  return datesByDayIndex.get(dayIndex);
}

function getUtcDayStart(date) {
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
