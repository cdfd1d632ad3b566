import { RRuleTemporal } from 'rrule-temporal';
import { countDaysBetween, getUtcDate } from '../time/index.js';
import { countMonthsBetween } from './months.js';
import { formatRuleParts } from './ruleParts.js';

// Constructing a rule costs more than querying it. A rule is therefore constructed only for a range that it can match,
// and series that select the same dates share one rule and its results.

const MAX_PERIOD_COUNT = 40_000;
const CACHED_RANGES_PER_RULE = 16;
const MIN_DATE = '0000-01-01';
const PERIOD_DAYS = { DAILY: 1, WEEKLY: 7 };
const PERIOD_MONTHS = { MONTHLY: 1, YEARLY: 12 };
const SHORTEST_PERIOD_DAYS = { MONTHLY: 28, YEARLY: 365 };
const NO_DATES = Object.freeze([]);

const patternsByParts = new WeakMap();
const sharedRulesByKey = new Map();

function constructRule(parts, firstDate) {
  const rruleString = `DTSTART:${firstDate.replaceAll('-', '')}T000000\nRRULE:${formatRuleParts({ ...parts, UNTIL: null })}`;
  return new RRuleTemporal({ rruleString, maxIterations: MAX_PERIOD_COUNT });
}

/** Whether the library accepts RSCALE and SKIP, the only parts whose values it alone validates. */
export function canEvaluateRule(parts) {
  try {
    if (parts.RSCALE || parts.SKIP) constructRule(parts, getUtcDate(0));
    return true;
  } catch {
    return false;
  }
}

function createRuleQuery(parts, firstDate) {
  const datesByRange = new Map();
  let rule;

  function evaluateRule(fromDate, toDate) {
    try {
      return (rule ??= constructRule(parts, firstDate))
        .between(new Date(fromDate), new Date(toDate), true)
        .map(({ epochMilliseconds }) => getUtcDate(epochMilliseconds));
    } catch {
      // The library throws after MAX_PERIOD_COUNT periods, which ends a rule whose COUNT is never reached.
      return NO_DATES;
    }
  }

  return (fromDate, toDate) => {
    const rangeKey = fromDate + toDate;
    if (!datesByRange.has(rangeKey)) {
      if (datesByRange.size === CACHED_RANGES_PER_RULE) datesByRange.clear();
      datesByRange.set(rangeKey, Object.freeze(evaluateRule(fromDate, toDate)));
    }
    return datesByRange.get(rangeKey);
  };
}

/** A start that the rule omits counts as the first of its COUNT occurrences. */
function createCountedQuery(parts, firstDate) {
  const queryDates = createRuleQuery(parts, firstDate);
  if (queryDates(firstDate, firstDate).length > 0) return queryDates;
  return parts.COUNT > 1 ? createRuleQuery({ ...parts, COUNT: parts.COUNT - 1 }, firstDate) : () => NO_DATES;
}

/** Two series without COUNT that have the same pattern and phase select the same dates from the later start on. */
function getPhase({ FREQ, INTERVAL, RSCALE, BYWEEKNO, BYDAY, BYMONTHDAY }, firstDate) {
  if (RSCALE || BYWEEKNO) return firstDate;
  const interval = Number(INTERVAL ?? 1);
  if (PERIOD_DAYS[FREQ]) return countDaysBetween(MIN_DATE, firstDate) % (PERIOD_DAYS[FREQ] * interval);
  const monthPhase = countMonthsBetween(MIN_DATE, firstDate) % (PERIOD_MONTHS[FREQ] * interval);
  return BYDAY || BYMONTHDAY ? monthPhase : `${monthPhase}/${firstDate.slice(8)}`;
}

function createSharedQuery(parts, firstDate) {
  if (!patternsByParts.has(parts)) patternsByParts.set(parts, formatRuleParts({ ...parts, UNTIL: null }));
  const key = `${patternsByParts.get(parts)}@${getPhase(parts, firstDate)}`;
  if (!sharedRulesByKey.has(key))
    sharedRulesByKey.set(key, { firstDate, queryDates: createRuleQuery(parts, firstDate) });
  const sharedRule = sharedRulesByKey.get(key);
  return (fromDate, toDate) => {
    if (fromDate < sharedRule.firstDate)
      Object.assign(sharedRule, { firstDate, queryDates: createRuleQuery(parts, firstDate) });
    return sharedRule.queryDates(fromDate, toDate);
  };
}

/** Returns an upper bound for the days between a series' first and last dates. It is finite if no period is empty. */
function getMaxDayCount({ FREQ, INTERVAL, COUNT, BYDAY = '', BYMONTH, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYSETPOS }) {
  if (!COUNT || !PERIOD_DAYS[FREQ] || BYMONTH || BYMONTHDAY || BYYEARDAY || BYWEEKNO || BYSETPOS) return Infinity;
  const hasEmptyPeriods = FREQ === 'DAILY' ? BYDAY : /\d/.test(BYDAY);
  return hasEmptyPeriods ? Infinity : COUNT * (INTERVAL ?? 1) * PERIOD_DAYS[FREQ];
}

/** Returns the `DD` or `MM-DD` in which every date of a monthly or yearly series ends, or null if there is none. */
function getDateSuffix({ FREQ, RSCALE, BYDAY, BYMONTH, BYMONTHDAY, BYYEARDAY, BYWEEKNO }, firstDate) {
  if (!PERIOD_MONTHS[FREQ] || RSCALE || BYDAY || BYYEARDAY || BYWEEKNO) return null;
  const day = (BYMONTHDAY ?? firstDate.slice(8)).padStart(2, '0');
  const month = BYMONTH?.padStart(2, '0') ?? (BYMONTHDAY ? '' : firstDate.slice(5, 7));
  const suffix = FREQ === 'YEARLY' ? `${month}-${day}` : day;
  return /^((0\d|1[0-2])-)?\d\d$/.test(suffix) ? suffix : null;
}

/** Tests only the periods of fromDate and toDate, so the range must be shorter than a period. */
function containsDateSuffix(fromDate, toDate, suffix) {
  const firstCandidate = fromDate.slice(0, -suffix.length) + suffix;
  const date = firstCandidate >= fromDate ? firstCandidate : toDate.slice(0, -suffix.length) + suffix;
  return date >= fromDate && date <= toDate;
}

/**
 * Returns `(fromDate, toDate) => dates` for the rule `parts` that starts on firstDate, ignoring UNTIL. The bounds are
 * inclusive, fromDate must not precede firstDate, and the result is frozen.
 */
export function createDateQuery(parts, firstDate) {
  const maxDayCount = getMaxDayCount(parts);
  const suffix = getDateSuffix(parts, firstDate);
  let queryDates;
  return (fromDate, toDate) => {
    if (parts.COUNT && countDaysBetween(firstDate, fromDate) > maxDayCount) return NO_DATES;
    const isShortRange = suffix && countDaysBetween(fromDate, toDate) < SHORTEST_PERIOD_DAYS[parts.FREQ];
    if (isShortRange && !containsDateSuffix(fromDate, toDate, suffix)) return NO_DATES;
    queryDates ??= (parts.COUNT ? createCountedQuery : createSharedQuery)(parts, firstDate);
    return queryDates(fromDate, toDate);
  };
}
