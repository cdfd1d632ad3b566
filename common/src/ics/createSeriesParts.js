import {
  buildEventRule,
  compileRecurrence,
  findShiftedDate,
  getEventStartDate,
  getRemainingSeries,
  getRuleEndingBefore,
  parseEventRepeat,
} from '../calendar/index.js';
import { addDaysToDate, countDaysBetween } from '../time/index.js';

function shiftRule(series, { fromDate, toDate }, { allDay, timeZone }) {
  const dayCount = countDaysBetween(fromDate, toDate);
  const repeat = parseEventRepeat(series, fromDate);
  const shiftedRepeat = {
    ...repeat,
    weekdays: repeat.weekdays.map((index) => (((index + dayCount) % 7) + 7) % 7),
    startWeekday: null,
    untilDate: addDaysToDate(repeat.untilDate, dayCount),
  };
  return buildEventRule(shiftedRepeat, { date: toDate, allDay, timeZone });
}

/**
 * Splits a series at each `[date, fields]` of changesByDate, the overrides with RANGE=THISANDFUTURE. Returns the
 * parts as `events`, and `locateOccurrence(date)`, which gives the `{ series, recurrenceId }` of an original date.
 */
export function createSeriesParts(series, changesByDate) {
  const parts = [];
  let earlierSeries = series;
  for (const fromDate of [...changesByDate.keys()].sort().reverse()) {
    const fields = { ...changesByDate.get(fromDate), timeZone: series.timeZone };
    const move = { fromDate, toDate: getEventStartDate(fields) };
    const isFirst = fromDate === getEventStartDate(series);
    const rrule = shiftRule(getRemainingSeries(earlierSeries, fromDate), move, fields);
    parts.push({ move, series: { ...fields, rrule, id: isFirst ? series.id : `${series.id}_from-${fromDate}` } });
    earlierSeries = isFirst ? null : { ...series, rrule: getRuleEndingBefore(series, fromDate) };
  }

  function locateOccurrence(date) {
    const part = parts.find(({ move }) => move.fromDate <= date);
    if (!part) return { series: earlierSeries, recurrenceId: date };
    const shiftedDate = findShiftedDate(compileRecurrence(part.series), date, part.move);
    return { series: part.series, recurrenceId: shiftedDate ?? date };
  }

  return { events: [earlierSeries, ...parts.map((part) => part.series)].filter(Boolean), locateOccurrence };
}
