import { RRuleTemporal } from 'rrule-temporal';
import * as v from 'valibot';
import { addDaysToDate, getDayStartInstant, getInstant, getLocalDate, getUtcDate } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';

// Rules are no finer than daily, so they are evaluated on dates alone. The time of day is applied afterwards.

export const RULE_WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const RULE_FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

export const MAX_DATE = '9999-12-31';
const MAX_PERIOD_COUNT = 40_000;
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

/** Splits an RRULE value into `{ FREQ: 'WEEKLY', BYDAY: 'MO,WE', … }`. */
export function parseRuleParts(rrule) {
  const entries = rrule
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .map((part) => part.split('='));
  return Object.fromEntries(entries.filter(([, value]) => value));
}

export function formatRuleParts(parts) {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

export function replaceRuleEnd(rrule, { COUNT, UNTIL }) {
  return formatRuleParts({ ...parseRuleParts(rrule), COUNT, UNTIL });
}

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

function createDateRule(parts, firstDate) {
  const rruleString = `DTSTART:${firstDate.replaceAll('-', '')}T000000\nRRULE:${formatRuleParts(parts)}`;
  return new RRuleTemporal({ rruleString, maxIterations: MAX_PERIOD_COUNT });
}

function queryDates(dateRule, fromDate, toDate) {
  try {
    return dateRule
      .between(new Date(fromDate), new Date(toDate), true)
      .map(({ epochMilliseconds }) => getUtcDate(epochMilliseconds));
  } catch {
    // The library throws after MAX_PERIOD_COUNT periods, which ends a rule whose COUNT is never reached.
    return [];
  }
}

/**
 * Returns `{ frequency, firstDate, lastDate, listDates(fromDate, toDate) }`, with inclusive bounds, or null if
 * event.rrule is missing or unsupported. As in RFC 5545, the event's start is an occurrence even if the rule omits it.
 */
export function compileRecurrence(event) {
  if (!event.rrule) return null;
  const { success, output } = v.safeParse(rulePartsSchema, parseRuleParts(event.rrule));
  if (!success) return null;
  const { UNTIL, ...parts } = output;
  const firstDate = getEventStartDate(event);
  let lastDate = UNTIL ? getRuleUntilDate(UNTIL, event) : MAX_DATE;
  let dateRule;
  try {
    dateRule = createDateRule(parts, firstDate);
  } catch {
    return null;
  }
  if (parts.COUNT && queryDates(dateRule, firstDate, firstDate).length === 0) {
    if (parts.COUNT > 1) dateRule = createDateRule({ ...parts, COUNT: parts.COUNT - 1 }, firstDate);
    else lastDate = firstDate;
  }

  function listDates(fromDate, toDate) {
    const cappedToDate = toDate < lastDate ? toDate : lastDate;
    if (cappedToDate < fromDate || cappedToDate < firstDate) return [];
    const dates = queryDates(dateRule, fromDate, cappedToDate);
    return firstDate >= fromDate && dates[0] !== firstDate ? [firstDate, ...dates] : dates;
  }

  return { frequency: parts.FREQ, firstDate, lastDate, listDates };
}

/** Returns the first date from anchorDate on which a series with this rule could start, or null if there is none. */
export function findRuleDate(rrule, { anchorDate }) {
  const { success, output } = v.safeParse(rulePartsSchema, parseRuleParts(rrule));
  if (!success) return null;
  const dateRule = createDateRule({ ...output, INTERVAL: null, COUNT: null, UNTIL: null }, anchorDate);
  // A given weekday falls on 29 February at least once in 40 years.
  for (const dayCount of [7, 62, 366, 40 * 366]) {
    const [date] = queryDates(dateRule, anchorDate, addDaysToDate(anchorDate, dayCount));
    if (date) return date;
  }
  return null;
}
