import {
  compileRecurrence,
  findRuleDate,
  getEventStartDate,
  getRemainingSeries,
  parseRuleParts,
  replaceRuleEnd,
} from '../calendar/index.js';
import { addDaysToDate } from '../time/index.js';
import { convertSeries, createDateFinder } from './convertSeries.js';

// RFC 2445 lets an event have several RRULE and EXRULE properties, whereas a series has one rule.

/** Dates fall on the same weekdays again after 28 years. */
const SEARCH_DAYS = 28 * 366;
const MAX_EXCLUDED_DATE_COUNT = 200;

/** Bounds the time to parse a file, since each of these rules is evaluated for SEARCH_DAYS. */
const MAX_COMBINED_RULES_PER_FILE = 100;

/** Unlike an RRULE, an EXRULE includes the event's start only if it selects that date. */
function listExclusionDates(event, rrule, [fromDate, toDate]) {
  const listDates = (rule) => compileRecurrence({ ...event, rrule: rule }).listDates(fromDate, toDate);
  if (findRuleDate(rrule, { anchorDate: fromDate }) === fromDate) return listDates(rrule);
  const { COUNT, UNTIL } = parseRuleParts(rrule);
  return listDates(replaceRuleEnd(rrule, { UNTIL })).slice(1, COUNT && Number(COUNT) + 1);
}

/**
 * Returns `{ series, excludedDates }` for each of `rules` that adds a date. A date is excluded if one of exclusionRules
 * or an earlier rule selects it. Returns null if a series needs too many exclusions, or if they do not end.
 */
function resolveRuleSet(event, { rules, exclusionRules, extraDates }) {
  const firstDate = getEventStartDate(event);
  const range = [firstDate, addDaysToDate(firstDate, SEARCH_DAYS)];
  const exclusionDates = new Set(exclusionRules.flatMap((rrule) => listExclusionDates(event, rrule, range)));
  const excludedExtraDates = extraDates.filter((date) => exclusionDates.has(date));
  const results = [];
  for (const [index, rrule] of (rules.length > 0 ? rules : [null]).entries()) {
    const wholeSeries = { ...event, rrule };
    const dates = compileRecurrence(wholeSeries)?.listDates(...range) ?? [firstDate];
    const startDate = index === 0 ? firstDate : dates.find((date) => !exclusionDates.has(date));
    if (!startDate) continue;
    const excludedDates = dates.filter((date) => date >= startDate && exclusionDates.has(date));
    const isEndless = excludedDates.at(-1) > addDaysToDate(firstDate, SEARCH_DAYS / 2);
    if (isEndless || excludedDates.length > MAX_EXCLUDED_DATE_COUNT) return null;
    results.push({
      series:
        index === 0 ? wholeSeries : { ...getRemainingSeries(wholeSeries, startDate), id: `${event.id}_rule-${index}` },
      excludedDates: [...excludedDates, ...excludedExtraDates],
    });
    for (const date of dates) exclusionDates.add(date);
  }
  return results;
}

/** Converts an event with several rules to one series for each, or returns null if they cannot express it exactly. */
export function convertRuleSet(event, { rules, exclusionRules, ...components }, context) {
  const allRules = [...rules, ...exclusionRules];
  context.combinedRuleCount += allRules.length;
  if (allRules.includes(null) || context.combinedRuleCount > MAX_COMBINED_RULES_PER_FILE) return null;
  const extraDates = context.readTimes(components.component, 'rdate').map((value) => value?.date);
  const results = resolveRuleSet(event, { rules, exclusionRules, extraDates });
  if (!results) return null;
  const dateFinders = results.map(({ series }) => createDateFinder(series));
  const getSeriesIndex = (value) =>
    Math.max(
      0,
      dateFinders.findIndex((findDate) => findDate(value)),
    );
  return results.flatMap(({ series, excludedDates }, index) =>
    convertSeries(
      series,
      { ...components, excludedDates, isInSeries: (value) => getSeriesIndex(value) === index },
      context,
    ),
  );
}
