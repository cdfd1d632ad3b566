import { DAY_MS } from '../limits/index.js';

// A date is a `YYYY-MM-DD` string. Arithmetic runs in UTC, where every day has 24 hours.

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date) {
  return new Date(date).getUTCDay();
}

export function getWeekStartDate(date, firstWeekdayIndex) {
  return addDaysToDate(date, -((getWeekdayIndex(date) - firstWeekdayIndex + 7) % 7));
}
