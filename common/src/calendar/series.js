import { addDaysToDate, countDaysBetween } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { compileRecurrence, formatRuleUntil } from './recurrenceRules.js';
import { formatRuleParts, parseRuleParts, replaceRuleEnd } from './ruleParts.js';

// A series is an event with an rrule. An exception is the event that replaces or cancels one of its occurrences;
// its recurrenceId is that occurrence's original date in the series' time zone.

export function getExceptionId(seriesId, recurrenceId) {
  return `${seriesId}_${recurrenceId}`;
}

/** Returns the series of an occurrence, or null for a single event or an exception whose series is gone. */
export function getOccurrenceSeries({ event, recurrenceId }, eventsById) {
  const series = recurrenceId && eventsById.get(event.seriesId ?? event.id);
  return series && compileRecurrence(series) ? series : null;
}

/** Returns the scopes in which an occurrence can be changed: 'this', 'following' and 'all'. */
export function listChangeScopes(occurrence, series, { isRepeatChanged = false } = {}) {
  if (!series) return ['this'];
  const isFirst = !series.previousSeriesId && occurrence.recurrenceId <= getEventStartDate(series);
  return [!isRepeatChanged && 'this', !isFirst && 'following', 'all'].filter(Boolean);
}

export function getRuleEndingBefore(series, recurrenceId) {
  const UNTIL = formatRuleUntil(addDaysToDate(recurrenceId, -1), series);
  return replaceRuleEnd(series.rrule, { UNTIL });
}

/** Returns the part of a series from recurrenceId on, as a series of its own. */
export function getRemainingSeries(series, recurrenceId) {
  const parts = parseRuleParts(series.rrule);
  if (parts.COUNT) {
    const { firstDate, listDates } = compileRecurrence(series);
    parts.COUNT = Math.max(1, parts.COUNT - listDates(firstDate, addDaysToDate(recurrenceId, -1)).length);
  }
  return { ...series, ...moveEventToDate(series, recurrenceId), rrule: formatRuleParts(parts) };
}

/** Returns the date of `recurrence`, if any, that corresponds to `date` after its series moved from fromDate to toDate. */
export function findShiftedDate({ frequency, listDates }, date, { fromDate, toDate }) {
  const shiftedDate = addDaysToDate(date, countDaysBetween(fromDate, toDate));
  // The distance between two monthly patterns, such as the second Tuesday and the second Friday, varies by month.
  const toleranceDays = ['MONTHLY', 'YEARLY'].includes(frequency) && fromDate !== toDate ? 7 : 0;
  const dates = listDates(addDaysToDate(shiftedDate, -toleranceDays), addDaysToDate(shiftedDate, toleranceDays));
  return dates.includes(shiftedDate) ? shiftedDate : dates[0];
}
