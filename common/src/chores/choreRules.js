import { RRuleTemporal } from 'rrule-temporal';
import { addDaysToDate, getLocalDate } from '../time/index.js';

export const CHORE_FREQUENCIES = ['never', 'daily', 'weekly', 'fortnightly', 'monthly'];

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const FORTNIGHTLY_PART = ';INTERVAL=2';
const MONTH_END_DAYS = [28, 29, 30, 31];

/** A day that some months lack falls on the last day of those months. */
function buildMonthlyRule(monthDay) {
  if (monthDay <= MONTH_END_DAYS[0]) return `FREQ=MONTHLY;BYMONTHDAY=${monthDay}`;
  return `FREQ=MONTHLY;BYMONTHDAY=${MONTH_END_DAYS.filter((day) => day <= monthDay)};BYSETPOS=-1`;
}

/** `weekdays` are indexes from 0 for Sunday. Returns null for frequency='never'. */
export function buildChoreRule({ frequency, weekdays, monthDay }) {
  if (frequency === 'never') return null;
  if (frequency === 'daily') return 'FREQ=DAILY';
  if (frequency === 'monthly') return buildMonthlyRule(monthDay);
  const codes = WEEKDAY_CODES.filter((_code, index) => weekdays.includes(index));
  return `FREQ=WEEKLY${frequency === 'fortnightly' ? FORTNIGHTLY_PART : ''};BYDAY=${codes}`;
}

/** The inverse of buildChoreRule. */
export function parseChoreRule(rrule) {
  if (!rrule) return { frequency: 'never', weekdays: [], monthDay: null };
  const parts = Object.fromEntries(rrule.split(';').map((part) => part.split('=')));
  return {
    frequency: parts.INTERVAL ? 'fortnightly' : parts.FREQ.toLowerCase(),
    weekdays: parts.BYDAY?.split(',').map((code) => WEEKDAY_CODES.indexOf(code)) ?? [],
    monthDay: parts.BYMONTHDAY ? Number(parts.BYMONTHDAY.split(',').at(-1)) : null,
  };
}

function createRecurrence({ rrule, dueDate }) {
  return new RRuleTemporal({ rruleString: `DTSTART:${dueDate.replaceAll('-', '')}T000000\nRRULE:${rrule}` });
}

/** Returns the first day of a repeating chore's rule on or after earliestDate. */
export function getChoreOccurrenceDate(chore, earliestDate) {
  return getLocalDate(createRecurrence(chore).next(new Date(earliestDate), true).epochMilliseconds, 'UTC');
}

/** Counts the days of a repeating chore's rule after its dueDate, up to and including endDate. */
export function countChoreOccurrences(chore, endDate) {
  return createRecurrence(chore).between(new Date(addDaysToDate(chore.dueDate, 1)), new Date(endDate), true).length;
}

/** Returns the first day of rrule on or after dueDate. A fortnightly rule counts its weeks from that day. */
export function getFirstDueDate({ rrule, dueDate }) {
  return rrule ? getChoreOccurrenceDate({ rrule: rrule.replace(FORTNIGHTLY_PART, ''), dueDate }, dueDate) : dueDate;
}
