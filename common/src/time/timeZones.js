import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS } from '../limits/index.js';
import { addDaysToDate, getUtcDate } from './calendarDates.js';

// A local time is a `YYYY-MM-DDTHH:mm` string. An instant is a number of epoch milliseconds.

const IANA_NAME_PATTERN = /^[A-Za-z][\w+/-]*$/;

// Each offset lookup calls Intl, which is a slow polyfill on Hermes.
const dayStartOffsetsByTimeZone = new Map();
const validityByTimeZone = new Map();

function computeOffsetMs(instant, timeZone) {
  return Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE_MS);
}

function getDayStartOffsetMs(utcDayIndex, timeZone) {
  if (!dayStartOffsetsByTimeZone.has(timeZone)) {
    if (!isValidTimeZone(timeZone)) throw new RangeError(`Expected an IANA time zone, got timeZone=${timeZone}`);
    dayStartOffsetsByTimeZone.set(timeZone, new Map());
  }
  const offsets = dayStartOffsetsByTimeZone.get(timeZone);
  if (!offsets.has(utcDayIndex)) offsets.set(utcDayIndex, computeOffsetMs(utcDayIndex * DAY_MS, timeZone));
  return offsets.get(utcDayIndex);
}

export function isValidTimeZone(timeZone) {
  if (!IANA_NAME_PATTERN.test(timeZone)) return false;
  if (!validityByTimeZone.has(timeZone)) {
    try {
      new Intl.DateTimeFormat('en-US', { timeZone });
      validityByTimeZone.set(timeZone, true);
    } catch {
      validityByTimeZone.set(timeZone, false);
    }
  }
  return validityByTimeZone.get(timeZone);
}

export function getOffsetMs(instant, timeZone) {
  const utcDayIndex = Math.floor(instant / DAY_MS);
  const offsetMs = getDayStartOffsetMs(utcDayIndex, timeZone);
  return offsetMs === getDayStartOffsetMs(utcDayIndex + 1, timeZone) ? offsetMs : computeOffsetMs(instant, timeZone);
}

export function getLocalTime(instant, timeZone) {
  return new Date(instant + getOffsetMs(instant, timeZone)).toISOString().slice(0, 16);
}

export function getLocalDate(instant, timeZone) {
  return getUtcDate(instant + getOffsetMs(instant, timeZone));
}

/**
 * Converts localTime (seconds optional) to an instant by RFC 5545 section 3.3.5: a repeated time is its first
 * occurrence, and a skipped time uses the offset before the gap.
 */
export function getInstant(localTime, timeZone) {
  const wallClockMs = Date.parse(`${localTime}Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (earlierOffsetMs === laterOffsetMs) return wallClockMs - earlierOffsetMs;
  const isOffsetInEffect = (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
  return wallClockMs - ([earlierOffsetMs, laterOffsetMs].find(isOffsetInEffect) ?? earlierOffsetMs);
}

export function getDayStartInstant(date, timeZone) {
  return getInstant(`${date}T00:00`, timeZone);
}

export function getNextMidnightInstant(instant, timeZone) {
  return getDayStartInstant(addDaysToDate(getLocalDate(instant, timeZone), 1), timeZone);
}
