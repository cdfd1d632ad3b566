import * as v from 'valibot';
import { isoDateSchema } from '../schemas/index.js';
import { addDaysToDate } from '../time/index.js';

const TIME_VALUE_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]([01]\d|2[0-4]):?([0-5]\d)(?::?([0-5]\d|60))?(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** Converts a UTC offset such as `+0530`, `-08:00` or `+2` to milliseconds. Returns null for anything else. */
export function parseOffsetMs(text) {
  const [, sign, hours, minutes = 0, seconds = 0] = /^([+-])(\d\d?):?(\d\d)?(\d\d)?$/.exec(text) ?? [];
  return sign ? Number(`${sign}1000`) * (hours * 3600 + minutes * 60 + Number(seconds)) : null;
}

/** Parses a DATE or DATE-TIME as `{ date, time, offsetMs }`, where time and offsetMs may be null. Null if invalid. */
export function parseTimeValue(text) {
  const [, year, month, day, hour, minute, second = '00', offset = ''] =
    TIME_VALUE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!v.is(isoDateSchema, date)) return null;
  if (!hour) return { date, time: null, offsetMs: null };
  const offsetMs = offset === 'Z' ? 0 : parseOffsetMs(offset);
  if (hour === '24') return { date: addDaysToDate(date, 1), time: `00:${minute}:${second}`, offsetMs };
  // Date cannot represent a leap second.
  return { date, time: `${hour}:${minute}:${second === '60' ? '59' : second}`, offsetMs };
}

/** Exchange names a day of an all-day series by its local midnight in UTC, which east of Greenwich is the day before. */
export function getAllDayDate({ date, time, offsetMs }) {
  const isEasternMidnight = offsetMs === 0 && time >= '11' && /:[03]0:00$/.test(time);
  return isEasternMidnight ? addDaysToDate(date, 1) : date;
}
