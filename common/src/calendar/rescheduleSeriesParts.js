import { dequal } from 'dequal';
import { addDaysToDate, countDaysBetween } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { compileRecurrence, MAX_DATE } from './recurrenceRules.js';
import { parseRuleParts, replaceRuleEnd } from './ruleParts.js';
import { rescheduleSeries } from './rescheduleSeries.js';
import { countSeriesDates, endSeriesOnDate } from './seriesParts.js';

// A pattern is a rule without its end. A result is `{ newSeries, move, lastDate }` for one part.

const PATTERN_SEARCH_DAYS = 4 * 366;

const getPattern = ({ rrule }) => replaceRuleEnd(rrule, {});
const getEarliestDate = (...dates) => dates.sort()[0];
const getDateBeforeStart = (series) => addDaysToDate(getEventStartDate(series), -1);

function listPatternDates(series, fromDate = getEventStartDate(series)) {
  const { listDates } = compileRecurrence({ ...series, rrule: getPattern(series) });
  return listDates(fromDate, addDaysToDate(fromDate, PATTERN_SEARCH_DAYS));
}

/** Concurrent splits can leave a part without an end although nextPart continues it. */
function getPartLastDate(part, nextPart) {
  const { lastDate } = compileRecurrence(part);
  return lastDate === MAX_DATE ? getDateBeforeStart(nextPart) : lastDate;
}

function keepPartDates(parts, openedResult, { openedIndex, changedFields: { rrule, ...changedFields } }) {
  return parts.map((part, index) => {
    const lastDate = parts[index + 1] ? getPartLastDate(part, parts[index + 1]) : MAX_DATE;
    if (index === openedIndex) return { ...openedResult, lastDate };
    const move = { fromDate: getEventStartDate(part), toDate: getEventStartDate(part) };
    return { newSeries: rescheduleSeries(part, changedFields, move), move, lastDate };
  });
}

/** A part that followed the previous one without a pause continues its new pattern, so that no date is lost. */
function applyOpenedPattern(parts, openedResult, { openedIndex, changedFields }) {
  const { move } = openedResult;
  const shiftDate = (date) => addDaysToDate(date, countDaysBetween(move.fromDate, move.toDate));
  const results = [];
  for (const [index, part] of parts.entries()) {
    const previousResult = results.at(-1);
    const startDate = getEventStartDate(part);
    const splitDate =
      previousResult && getEarliestDate(addDaysToDate(getPartLastDate(parts[index - 1], part), 1), startDate);
    const result = { ...openedResult, lastDate: MAX_DATE };
    if (index !== openedIndex) {
      const isContiguous = previousResult && !(listPatternDates(parts[index - 1], splitDate)[1] <= startDate);
      const [firstDate] = isContiguous ? listPatternDates(previousResult.newSeries, shiftDate(splitDate)) : [];
      const newSeries = rescheduleSeries(part, { ...changedFields, rrule: getPattern(openedResult.newSeries) }, move);
      result.newSeries = { ...newSeries, ...(firstDate && moveEventToDate(newSeries, firstDate)) };
      if (getPattern(part) !== getPattern(parts[openedIndex])) {
        result.move = { fromDate: startDate, toDate: getEventStartDate(result.newSeries) };
      }
    }
    if (previousResult) {
      const shiftedLastDate = shiftDate(addDaysToDate(splitDate, -1));
      previousResult.lastDate = getEarliestDate(shiftedLastDate, getDateBeforeStart(result.newSeries));
    }
    results.push(result);
  }
  return results;
}

/** Ends each part on its lastDate, and the whole series as the rule of the opened part says. */
function applyFinalEnd(results, openedIndex) {
  const openedSeries = results[openedIndex].newSeries;
  const finalDate = compileRecurrence(openedSeries).lastDate;
  let remainingCount = Number(parseRuleParts(openedSeries.rrule).COUNT ?? Infinity);
  return results.map(({ newSeries, move, lastDate }, index) => {
    const startDate = getEventStartDate(newSeries);
    const cappedDate = getEarliestDate(lastDate, finalDate);
    const endDate = index === openedIndex && cappedDate < startDate ? startDate : cappedDate;
    if (remainingCount <= 0 || endDate < startDate) return { newSeries: null, move };
    const COUNT = remainingCount;
    if (index >= openedIndex && COUNT !== Infinity) {
      remainingCount =
        endDate === MAX_DATE ? 0 : COUNT - countSeriesDates(endSeriesOnDate(newSeries, endDate), endDate);
    }
    const { rrule } = endSeriesOnDate(newSeries, endDate);
    return { newSeries: { ...newSeries, rrule: remainingCount > 0 ? rrule : replaceRuleEnd(rrule, { COUNT }) }, move };
  });
}

/**
 * Returns `{ newSeries, move }` for each of `parts`, where newSeries is null if the part has no date left. `series` is
 * parts[openedIndex] with the final end (see getSeriesWithFinalEnd); changedFields and `move` are as in rescheduleSeries.
 */
export function rescheduleSeriesParts(parts, { openedIndex, series, changedFields, move }) {
  const isRescheduled = changedFields.rrule || move.fromDate !== move.toDate;
  const newSeries = rescheduleSeries(isRescheduled ? series : parts[openedIndex], changedFields, move);
  if (parts.length === 1) return [{ newSeries, move }];
  const isPatternChanged = isRescheduled && !dequal(listPatternDates(series), listPatternDates(newSeries));
  const updateParts = isPatternChanged ? applyOpenedPattern : keepPartDates;
  const results = updateParts(parts, { newSeries, move }, { openedIndex, changedFields });
  return isRescheduled ? applyFinalEnd(results, openedIndex) : results;
}
