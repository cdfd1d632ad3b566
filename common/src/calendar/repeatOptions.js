import { dequal } from 'dequal';
import { addDaysToDate, getWeekdayIndex } from '../time/index.js';
import { compileRecurrence, formatRuleUntil, getRuleUntilDate, RULE_WEEKDAY_CODES } from './recurrenceRules.js';
import { formatRuleParts, parseRuleParts } from './ruleParts.js';

// A repeat is the editable form of an rrule. It is relative to a date, so it follows the event when that moves.

const SHORTEST_MONTH_DAYS = 28;
const DEFAULT_REPEAT_DAYS = 90;

const getDayOfMonth = (date) => Number(date.slice(8));
const isInLastDays = (date, dayCount) => addDaysToDate(date, dayCount).slice(0, 7) !== date.slice(0, 7);

/** Returns 1 for the first such weekday of the month, up to 5. */
export function getWeekdayOrdinal(date) {
  return Math.ceil(getDayOfMonth(date) / 7);
}

export function createEventRepeat(date) {
  return {
    /** null, one of RULE_FREQUENCIES, or 'CUSTOM' for an imported rule that only customParts can express. */
    frequency: null,
    customParts: null,
    interval: '1',
    weekdays: [getWeekdayIndex(date)],
    /** The member of `weekdays` that moves with the start date, until the user chooses weekdays. */
    startWeekday: getWeekdayIndex(date),
    dayPattern: null,
    endMode: 'never',
    untilDate: addDaysToDate(date, DEFAULT_REPEAT_DAYS),
    count: '10',
  };
}

/** Returns the ways in which a monthly or yearly repeat can pick its day, with the default first. */
export function listDayPatterns(frequency, date) {
  if (frequency === 'YEARLY') return date.endsWith('02-29') ? ['lastDayOfFebruary', 'leapDay'] : ['date'];
  const day = getDayOfMonth(date);
  return [
    day <= SHORTEST_MONTH_DAYS && 'date',
    day > SHORTEST_MONTH_DAYS && day < 31 && 'dateOrLastDay',
    isInLastDays(date, 1) && 'lastDay',
    day > SHORTEST_MONTH_DAYS && 'dateOrSkip',
    day <= SHORTEST_MONTH_DAYS && 'weekday',
    isInLastDays(date, 7) && 'lastWeekday',
  ].filter(Boolean);
}

export function getRepeatDayPattern({ frequency, dayPattern }, date) {
  const patterns = listDayPatterns(frequency, date);
  const similarPattern = { weekday: 'lastWeekday', lastWeekday: 'weekday' }[dayPattern];
  return [dayPattern, similarPattern].find((pattern) => patterns.includes(pattern)) ?? patterns[0];
}

export function getRepeatWeekdays({ weekdays, startWeekday }, date) {
  const weekday = getWeekdayIndex(date);
  return weekdays.map((index) => (index === startWeekday && !weekdays.includes(weekday) ? weekday : index)).sort();
}

function buildDayParts(dayPattern, date) {
  const day = getDayOfMonth(date);
  const weekdayCode = RULE_WEEKDAY_CODES[getWeekdayIndex(date)];
  switch (dayPattern) {
    case 'weekday':
      return { BYDAY: `${getWeekdayOrdinal(date)}${weekdayCode}` };
    case 'lastWeekday':
      return { BYDAY: `-1${weekdayCode}` };
    case 'lastDay':
    case 'lastDayOfFebruary':
      return { BYMONTHDAY: '-1' };
    case 'dateOrLastDay':
      return { BYMONTHDAY: [28, 29, 30].filter((candidate) => candidate <= day).join(), BYSETPOS: '-1' };
    default:
      return { BYMONTHDAY: String(day) };
  }
}

function buildPatternParts(repeat, date) {
  const { frequency } = repeat;
  if (frequency === 'CUSTOM') return repeat.customParts;
  const interval = Number(repeat.interval);
  const parts = { FREQ: frequency, ...(interval > 1 && { INTERVAL: String(interval) }) };
  if (frequency === 'DAILY') return parts;
  if (frequency === 'WEEKLY') {
    return {
      ...parts,
      BYDAY: getRepeatWeekdays(repeat, date)
        .map((index) => RULE_WEEKDAY_CODES[index])
        .join(),
    };
  }
  if (frequency === 'YEARLY') parts.BYMONTH = String(Number(date.slice(5, 7)));
  return { ...parts, ...buildDayParts(getRepeatDayPattern(repeat, date), date) };
}

/** Returns the rrule of a repeat for an event that occurs on `date`, or null if it does not repeat. */
export function buildEventRule(repeat, { date, allDay, timeZone }) {
  if (!repeat.frequency) return null;
  return formatRuleParts({
    ...buildPatternParts(repeat, date),
    COUNT: repeat.endMode === 'count' && Number(repeat.count),
    UNTIL: repeat.endMode === 'until' && formatRuleUntil(repeat.untilDate, { allDay, timeZone }),
  });
}

/** Rewrites equivalent spellings of a pattern as buildPatternParts writes them. */
function normalizePatternParts({ INTERVAL, WKST, ...parts }, date) {
  if (Number(INTERVAL) > 1) parts.INTERVAL = String(Number(INTERVAL));
  if (parts.FREQ === 'WEEKLY') {
    const codes = parts.BYDAY?.split(',') ?? [RULE_WEEKDAY_CODES[getWeekdayIndex(date)]];
    parts.BYDAY = RULE_WEEKDAY_CODES.filter((code) => codes.includes(code)).join();
    const groupsLikeMonday = !WKST || WKST === 'MO' || (WKST === 'SU' && !codes.includes('SU'));
    if (parts.INTERVAL && codes.length > 1 && !groupsLikeMonday) parts.WKST = WKST;
  } else if (parts.FREQ !== 'DAILY' && !parts.BYDAY && !parts.BYMONTHDAY) {
    parts.BYMONTHDAY = String(getDayOfMonth(date));
    if (parts.FREQ === 'YEARLY') parts.BYMONTH ??= String(Number(date.slice(5, 7)));
  } else if (parts.FREQ === 'MONTHLY' && parts.BYSETPOS && RULE_WEEKDAY_CODES.includes(parts.BYDAY)) {
    parts.BYDAY = parts.BYSETPOS + parts.BYDAY;
    delete parts.BYSETPOS;
  }
  return parts;
}

/** The inverse of buildEventRule, for a series that occurs on `date`. */
export function parseEventRepeat(series, date) {
  const { COUNT, UNTIL, ...customParts } = parseRuleParts(series.rrule);
  const parts = normalizePatternParts(customParts, date);
  const repeat = {
    ...createEventRepeat(date),
    frequency: parts.FREQ,
    interval: parts.INTERVAL ?? '1',
    ...(parts.FREQ === 'WEEKLY' && {
      weekdays: parts.BYDAY.split(',').map((code) => RULE_WEEKDAY_CODES.indexOf(code)),
    }),
    ...(COUNT && { endMode: 'count', count: COUNT }),
    ...(UNTIL && { endMode: 'until', untilDate: getRuleUntilDate(UNTIL, series) }),
  };
  const matchingRepeat = listDayPatterns(parts.FREQ, date)
    .map((dayPattern) => ({ ...repeat, dayPattern }))
    .find((candidate) => dequal(buildPatternParts(candidate, date), parts));
  return matchingRepeat ?? { ...repeat, frequency: 'CUSTOM', customParts };
}

/**
 * Returns a series' `{ repeat, date }` relative to its occurrence on recurrenceId, or to a later one if that date
 * does not show the pattern, as 28 February does not show "day 30".
 */
export function findSeriesRepeat(series, recurrenceId) {
  const parseAtDate = (date) => ({ repeat: parseEventRepeat(series, date), date });
  const isEditable = ({ repeat }) => repeat.frequency !== 'CUSTOM';
  const result = parseAtDate(recurrenceId);
  if (isEditable(result)) return result;
  const { frequency, firstDate, listDates } = compileRecurrence(series);
  const laterDates = listDates(recurrenceId, addDaysToDate(recurrenceId, (frequency === 'YEARLY' ? 4 : 1) * 366));
  return [...laterDates, firstDate].map(parseAtDate).find(isEditable) ?? result;
}
