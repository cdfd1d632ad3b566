import { DAY_MS, MINUTE_MS } from '../limits/index.js';
import { addDaysToDate, formatIsoInstant, getUtcDate, getUtcDayStart } from './calendarDates.js';
import { loadZoneDatabase } from './loadZoneDatabase.cjs';

// A local time is a `YYYY-MM-DDTHH:mm` string. An instant is a number of epoch milliseconds.

// The IANA database is bundled, so every device and the server accept the same names and compute the same times.
// Hermes's Intl rejects some valid names, and a polyfill unpacks every zone at start-up instead of the one in use.
const zonesByName = new Map();
let lowerCaseZoneNames;

export function isValidTimeZone(timeZone) {
  lowerCaseZoneNames ??= new Set(Array.from(loadZoneDatabase().names(), (name) => name.toLowerCase()));
  return lowerCaseZoneNames.has(timeZone?.toLowerCase());
}

/** Returns reportedTimeZone or, if the database lacks that name, a zone with the system's offsets. */
export function resolveSystemTimeZone(reportedTimeZone) {
  return isValidTimeZone(reportedTimeZone) ? reportedTimeZone : (loadZoneDatabase().guess() ?? 'UTC');
}

function loadZone(timeZone) {
  if (!isValidTimeZone(timeZone)) throw new RangeError(`Expected an IANA time zone, got timeZone=${timeZone}`);
  zonesByName.set(timeZone, loadZoneDatabase().zone(timeZone));
  return zonesByName.get(timeZone);
}

const getZone = (timeZone) => zonesByName.get(timeZone) ?? loadZone(timeZone);

export function getOffsetMs(instant, timeZone) {
  // utcOffset is in minutes behind UTC. A negation would turn 0 into -0.
  return 0 - Math.round(getZone(timeZone).utcOffset(instant) * MINUTE_MS);
}

/** Returns a name such as `EST` or, for a zone that has only a numeric one, `UTC+0545`. */
export function getTimeZoneAbbreviation(instant, timeZone) {
  return getZone(timeZone).abbr(instant).replace(/^[+-]/, 'UTC$&');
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
