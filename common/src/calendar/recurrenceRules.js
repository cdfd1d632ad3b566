import * as v from 'valibot';
import { addDaysToDate, getDayStartInstant, getInstant, getLocalDate } from '../time/index.js';
import { canEvaluateRule, createDateQuery } from './createDateQuery.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { parseRuleParts } from './ruleParts.js';

// Rules are no finer than daily, so they are evaluated on dates alone. The time of day is applied afterwards.

export const RULE_WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const RULE_FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

export const MAX_DATE = '9999-12-31';
const WEEKDAY_PATTERN = `(${RULE_WEEKDAY_CODES.join('|')})`;

const createListSchema = (itemPattern) =>
  v.optional(v.pipe(v.string(), v.regex(new RegExp(`^${itemPattern}(,${itemPattern})*$`))));
const positiveIntegerSchema = v.optional(v.pipe(v.string(), v.regex(/^0*[1-9]\d{0,8}$/)));

/** Its output has only the parts that select dates. */
const rulePartsSchema = v.object({
  RSCALE: v.optional(v.string()),
  FREQ: v.picklist(RULE_FREQUENCIES),
  INTERVAL: positiveIntegerSchema,
  BYMONTH: createListSchema('(0?[1-9]|1[0-3])L?'),
  BYWEEKNO: createListSchema('[+-]?(0?[1-9]|[1-4]\\d|5[0-5])'),
  BYYEARDAY: createListSchema('[+-]?0*[1-9]\\d{0,2}'),
  BYMONTHDAY: createListSchema('[+-]?(0?[1-9]|[12]\\d|3[01])'),
  BYDAY: createListSchema(`([+-]?[1-9]\\d?)?${WEEKDAY_PATTERN}`),
  BYSETPOS: createListSchema('[+-]?[1-9]\\d{0,2}'),
  WKST: v.optional(v.picklist(RULE_WEEKDAY_CODES)),
  SKIP: v.optional(v.string()),
  COUNT: positiveIntegerSchema,
  UNTIL: v.optional(
    v.pipe(v.string(), v.regex(/^\d{4}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])(T([01]\d|2[0-3])([0-5]\d){2}Z?)?$/)),
  ),
});

const supportedPartsByRule = new Map();

/** Returns the UNTIL value that includes all of lastDate, in the type that RFC 5545 requires for the event. */
export function formatRuleUntil(lastDate, { allDay, timeZone }) {
  if (allDay) return lastDate.replaceAll('-', '');
  const lastInstant = Math.min(getInstant(`${lastDate}T23:59:59`, timeZone), getDayStartInstant(MAX_DATE, 'UTC'));
  return new Date(lastInstant).toISOString().replace(/[-:]|\.000/g, '');
}

export function convertUntilToIso(until) {
  return until.replace(/^(\d{4})(\d\d)/, '$1-$2-').replace(/T(\d\d)(\d\d)/, 'T$1:$2:');
}

/** Returns the last date on which the UNTIL value lets an occurrence of the event start. */
export function getRuleUntilDate(until, event) {
  const isoUntil = convertUntilToIso(until);
  const writtenDate = isoUntil.slice(0, 10);
  if (event.allDay || isoUntil === writtenDate || writtenDate === MAX_DATE) return writtenDate;
  const untilMs = until.endsWith('Z') ? Date.parse(isoUntil) : getInstant(isoUntil, event.timeZone);
  const date = getLocalDate(untilMs, event.timeZone);
  return Date.parse(moveEventToDate(event, date).start) <= untilMs ? date : addDaysToDate(date, -1);
}

/** Returns the parts of rrule that select dates, or null if it is unsupported. */
function getSupportedParts(rrule) {
  if (!supportedPartsByRule.has(rrule)) {
    const { success, output } = v.safeParse(rulePartsSchema, parseRuleParts(rrule));
    supportedPartsByRule.set(rrule, success && canEvaluateRule(output) ? output : null);
  }
  return supportedPartsByRule.get(rrule);
}

/**
 * Returns `{ frequency, firstDate, lastDate, listDates(fromDate, toDate) }`, with inclusive bounds, or null if
 * event.rrule is missing or unsupported. As in RFC 5545, the event's start is an occurrence even if the rule omits it.
 */
export function compileRecurrence(event) {
  const parts = event.rrule && getSupportedParts(event.rrule);
  if (!parts) return null;
  const firstDate = getEventStartDate(event);
  const lastDate = parts.UNTIL ? getRuleUntilDate(parts.UNTIL, event) : MAX_DATE;
  const queryDates = createDateQuery(parts, firstDate);

  function listDates(fromDate, toDate) {
    const cappedToDate = toDate < lastDate ? toDate : lastDate;
    if (cappedToDate < fromDate || cappedToDate < firstDate) return [];
    if (fromDate > firstDate) return queryDates(fromDate, cappedToDate);
    const dates = queryDates(firstDate, cappedToDate);
    return dates[0] === firstDate ? dates : [firstDate, ...dates];
  }

  return { frequency: parts.FREQ, firstDate, lastDate, listDates };
}

/** Returns the first date from anchorDate on which a series with this rule could start, or null if there is none. */
export function findRuleDate(rrule, { anchorDate }) {
  const parts = getSupportedParts(rrule);
  if (!parts) return null;
  const queryDates = createDateQuery({ ...parts, INTERVAL: null, COUNT: null }, anchorDate);
  // A given weekday falls on 29 February at least once in 40 years.
  for (const dayCount of [7, 62, 366, 40 * 366]) {
    const [date] = queryDates(anchorDate, addDaysToDate(anchorDate, dayCount));
    if (date) return date;
  }
  return null;
}
