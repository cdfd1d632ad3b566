import { addDaysToDate, countDaysBetween, getWeekStartDate } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { addMonthsToDate, countMonthsBetween, getMonthStartDate } from './months.js';
import {
  findRuleDate,
  formatRuleParts,
  formatRuleUntil,
  getRuleUntilDate,
  parseRuleParts,
  RULE_WEEKDAY_CODES,
} from './recurrenceRules.js';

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

/** Moves an unchanged end date along with the series, so that its last occurrence is not cut off. */
function extendRuleEnd(series, newSeries, dayCount) {
  const [previousUntilDate, untilDate] = [series, newSeries].map((event) => {
    const { UNTIL } = parseRuleParts(event.rrule);
    return UNTIL && getRuleUntilDate(UNTIL, event);
  });
  if (!untilDate || untilDate !== previousUntilDate || dayCount <= 0) return newSeries.rrule;
  const UNTIL = formatRuleUntil(addDaysToDate(untilDate, dayCount), newSeries);
  return formatRuleParts({ ...parseRuleParts(newSeries.rrule), UNTIL });
}

/** Returns the series after changedFields, which the user applied to its occurrence moved from fromDate to toDate. */
export function rescheduleSeries(series, changedFields, move) {
  const newSeries = { ...series, ...changedFields };
  if (!changedFields.start && !changedFields.rrule) return newSeries;
  const anchorDate = getAnchorDate(getEventStartDate(series), move, parseRuleParts(newSeries.rrule));
  return {
    ...newSeries,
    ...moveEventToDate(newSeries, findRuleDate(newSeries.rrule, { anchorDate }) ?? anchorDate),
    rrule: extendRuleEnd(series, newSeries, countDaysBetween(move.fromDate, move.toDate)),
  };
}
