import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS } from '../limits/index.js';
import { addDaysToDate, formatIsoInstant, getUtcDate, getUtcDayStart } from './calendarDates.js';

// A local time is a `YYYY-MM-DDTHH:mm` string. An instant is a number of epoch milliseconds.

const IANA_NAME_PATTERN = /^[A-Za-z][\w+/-]*$/;

/** 6.2 days. No IANA time zone changes its offset twice within this span. */
const MAX_SAMPLE_SPAN_MS = 2 ** 29;

// Each offset lookup calls Intl, which is a slow polyfill on Hermes.
const offsetReadersByTimeZone = new Map();
const validityByTimeZone = new Map();

/** Returns `(instant) => offsetMs`, which halves the span around `instant` until both its ends have the same offset. */
function createOffsetReader(timeZone) {
  if (!isValidTimeZone(timeZone)) throw new RangeError(`Expected an IANA time zone, got timeZone=${timeZone}`);
  const offsetsByInstant = new Map();

  function sampleOffsetMs(instant) {
    const offsetMs = Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE_MS);
    offsetsByInstant.set(instant, offsetMs);
    return offsetMs;
  }

  return (instant) => {
    for (let spanMs = MAX_SAMPLE_SPAN_MS; ; spanMs /= 2) {
      const fromMs = Math.floor(instant / spanMs) * spanMs;
      const toMs = fromMs + spanMs;
      const offsetMs = offsetsByInstant.get(fromMs) ?? sampleOffsetMs(fromMs);
      if (spanMs === 1 || offsetMs === (offsetsByInstant.get(toMs) ?? sampleOffsetMs(toMs))) return offsetMs;
    }
  };
}

export function isValidTimeZone(timeZone) {
  if (!validityByTimeZone.has(timeZone)) {
    try {
      new Intl.DateTimeFormat('en-US', { timeZone });
      validityByTimeZone.set(timeZone, IANA_NAME_PATTERN.test(timeZone));
    } catch {
      validityByTimeZone.set(timeZone, false);
    }
  }
  return validityByTimeZone.get(timeZone);
}

export function getOffsetMs(instant, timeZone) {
  if (!offsetReadersByTimeZone.has(timeZone)) offsetReadersByTimeZone.set(timeZone, createOffsetReader(timeZone));
  return offsetReadersByTimeZone.get(timeZone)(instant);
}

export function getLocalTime(instant, timeZone) {
  return formatIsoInstant(instant + getOffsetMs(instant, timeZone)).slice(0, 16);
}

export function getLocalDate(instant, timeZone) {
  return getUtcDate(instant + getOffsetMs(instant, timeZone));
}

/**
 * Converts wallClockMs, a local time read as UTC, to an instant by RFC 5545 section 3.3.5: a repeated time is its first
 * occurrence, and a skipped time uses the offset before the gap.
 */
export function resolveWallClock(wallClockMs, timeZone) {
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (earlierOffsetMs === laterOffsetMs) return wallClockMs - earlierOffsetMs;
  const isOffsetInEffect = (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
  return wallClockMs - ([earlierOffsetMs, laterOffsetMs].find(isOffsetInEffect) ?? earlierOffsetMs);
}

/** Converts localTime (seconds optional) as resolveWallClock does. */
export function getInstant(localTime, timeZone) {
  return resolveWallClock(Date.parse(`${localTime}Z`), timeZone);
}

export function getDayStartInstant(date, timeZone) {
  return resolveWallClock(getUtcDayStart(date), timeZone);
}

export function getNextMidnightInstant(instant, timeZone) {
  return getDayStartInstant(addDaysToDate(getLocalDate(instant, timeZone), 1), timeZone);
}
