import { addDaysToDate, countDaysBetween, getWeekStartDate } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { addMonthsToDate, countMonthsBetween, getMonthStartDate } from './months.js';
import { findRuleDate, formatRuleUntil, getRuleUntilDate, RULE_WEEKDAY_CODES } from './recurrenceRules.js';
import { formatRuleParts, parseRuleParts } from './ruleParts.js';

/** Returns where to search for the new first date: the series moves by as many periods as the edited occurrence. */
function getAnchorDate(firstDate, { fromDate, toDate }, { FREQ, BYDAY, BYMONTHDAY, WKST = 'MO' }) {
  const shiftedDate = addDaysToDate(firstDate, countDaysBetween(fromDate, toDate));
  if (fromDate === toDate || fromDate === firstDate || FREQ === 'DAILY' || !(BYDAY || BYMONTHDAY)) return shiftedDate;
  if (FREQ !== 'WEEKLY') return getMonthStartDate(addMonthsToDate(firstDate, countMonthsBetween(fromDate, toDate)));
  const getWeekStart = (date) => getWeekStartDate(date, RULE_WEEKDAY_CODES.indexOf(WKST));
  const sameWeekdayDate = addDaysToDate(firstDate, countDaysBetween(getWeekStart(fromDate), getWeekStart(toDate)));
  const [, medianDate] = [getWeekStart(sameWeekdayDate), shiftedDate, sameWeekdayDate].sort();
  return medianDate;
}

/** Keeps the rule's last date whatever the new time of day, unless the series now starts after it. */
function rewriteRuleEnd(ruleOwner, newSeries) {
  const parts = parseRuleParts(newSeries.rrule);
  if (!parts.UNTIL) return newSeries.rrule;
  const [, lastDate] = [getRuleUntilDate(parts.UNTIL, ruleOwner), getEventStartDate(newSeries)].sort();
  return formatRuleParts({ ...parts, UNTIL: formatRuleUntil(lastDate, newSeries) });
}

/** Returns the series after changedFields, which the user applied to its occurrence moved from fromDate to toDate. */
export function rescheduleSeries(series, changedFields, move) {
  const newSeries = { ...series, ...changedFields };
  if (!changedFields.start && !changedFields.rrule) return newSeries;
  const anchorDate = getAnchorDate(getEventStartDate(series), move, parseRuleParts(newSeries.rrule));
  const movedSeries = {
    ...newSeries,
    ...moveEventToDate(newSeries, findRuleDate(newSeries.rrule, { anchorDate }) ?? anchorDate),
  };
  return { ...movedSeries, rrule: rewriteRuleEnd(changedFields.rrule ? movedSeries : series, movedSeries) };
}
