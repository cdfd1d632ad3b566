import { getEventStartDate } from './eventTimes.js';
import { compileRecurrence, formatRuleUntil, MAX_DATE } from './recurrenceRules.js';
import { parseRuleParts, replaceRuleEnd } from './ruleParts.js';

// An edit of "this and following" splits a series into parts, which previousSeriesId links into a tree.

/** Returns the parts of a series by start date: with scope='all' every one, else `series` and the later ones. */
export function listSeriesParts(series, eventsById, scope) {
  const continuations = [...eventsById.values()].filter(({ previousSeriesId }) => previousSeriesId);
  const partIds = new Set([series.id]);
  for (const partId of partIds) {
    for (const { id, previousSeriesId } of continuations) {
      if (previousSeriesId === partId) partIds.add(id);
      if (id === partId) partIds.add(previousSeriesId);
    }
  }
  const parts = [...partIds]
    .map((id) => eventsById.get(id))
    .filter((part) => part && compileRecurrence(part))
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
  return scope === 'all' ? parts : parts.slice(parts.findIndex(({ id }) => id === series.id));
}

export function endSeriesOnDate(series, lastDate) {
  const UNTIL = lastDate !== MAX_DATE && formatRuleUntil(lastDate, series);
  return { ...series, rrule: replaceRuleEnd(series.rrule, { UNTIL }) };
}

export function countSeriesDates(series, toDate) {
  return compileRecurrence(series).listDates(getEventStartDate(series), toDate).length;
}

/** Returns a part with the end of the last part, which is the end that its form shows and edits. */
export function getSeriesWithFinalEnd(series, eventsById) {
  const earlierParts = listSeriesParts(series, eventsById, 'following');
  const lastPart = earlierParts.pop();
  if (earlierParts.length === 0) return series;
  const lastCount = Number(parseRuleParts(lastPart.rrule).COUNT);
  if (!lastCount) return endSeriesOnDate(series, compileRecurrence(lastPart).lastDate);
  const lastStartDate = getEventStartDate(lastPart);
  const COUNT = earlierParts.reduce((count, part) => count + countSeriesDates(part, lastStartDate), lastCount);
  return { ...series, rrule: replaceRuleEnd(series.rrule, { COUNT }) };
}
