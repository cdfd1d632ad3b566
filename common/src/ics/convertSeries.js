import {
  buildExceptionFields,
  compileRecurrence,
  getEventStartDate,
  getExceptionId,
  moveEventToDate,
} from '../calendar/index.js';
import { getLocalDate } from '../time/index.js';
import { getKeyword, getProperty } from './components.js';
import { createSeriesParts } from './createSeriesParts.js';
import { getEndInstant, readEventFields } from './readEventFields.js';
import { getAllDayDate } from './timeValues.js';

export const isCancelled = (component) =>
  component.isCancellation || /^CANCELL?ED$/.test(getKeyword(component, 'status'));

/** Reads a VEVENT with a RECURRENCE-ID as `{ original, fields, isForFuture }`, where `original` is a time value. */
function readOverride(component, series, context) {
  const [original] = context.readTimes(component, 'recurrence-id', series?.timeZone);
  const [start = original] = context.readTimes(component, 'dtstart');
  if (!original || !start) {
    context.addWarning(component, 'invalid-start');
    return [];
  }
  const fields = readEventFields(component, start, { ...context, defaultTitle: series?.title ?? context.defaultTitle });
  const isForFuture = String(getProperty(component, 'recurrence-id').params.range).toUpperCase() === 'THISANDFUTURE';
  return { original, fields: { ...fields, isCancelled: isCancelled(component) }, isForFuture };
}

/** Converts the overrides of a series that is not in the file, as in an invitation to one of its occurrences. */
export function convertOrphanOverrides(seriesId, overrideComponents, context) {
  return overrideComponents
    .flatMap((component) => readOverride(component, null, context))
    .map(({ original, fields }) => {
      const recurrenceId = original.offsetMs === null ? original.date : getLocalDate(original.instant, fields.timeZone);
      return { ...fields, id: getExceptionId(seriesId, recurrenceId), seriesId, recurrenceId };
    })
    .map(createDuplicateIdResolver());
}

/** Only one exception fits on a date, so a further one becomes a single event. */
function createDuplicateIdResolver() {
  const usedIds = new Set();
  return (event) => {
    if (usedIds.has(event.id))
      return { ...event, id: getExceptionId(event.id, event.start), seriesId: null, recurrenceId: null };
    usedIds.add(event.id);
    return event;
  };
}

/** Returns the time fields of the occurrence that an RDATE adds. */
function getExtraTimeFields(series, value) {
  if (series.allDay || !value.time) return moveEventToDate(series, value.date);
  const endMs = value.periodEnd ? getEndInstant(value, value.periodEnd) : NaN;
  const durationMs = endMs >= value.instant ? endMs - value.instant : Date.parse(series.end) - Date.parse(series.start);
  return { start: new Date(value.instant).toISOString(), end: new Date(value.instant + durationMs).toISOString() };
}

/** Returns `(value) => date`: the date of the occurrence of the series that a time value falls on, if there is one. */
export function createDateFinder(series) {
  const recurrence = compileRecurrence(series);
  const isOccurrenceDate = (date) =>
    recurrence ? recurrence.listDates(date, date).length > 0 : date === getEventStartDate(series);
  return (value) => {
    const isInstant = value.time && !series.allDay;
    return [isInstant ? getLocalDate(value.instant, series.timeZone) : getAllDayDate(value), value.date].find(
      isOccurrenceDate,
    );
  };
}

/**
 * Converts an event with its RDATE, EXDATE and overrides. An occurrence of its rule that is changed or excluded becomes
 * an exception, and an occurrence outside the rule becomes a single event. Each id starts with that of the series.
 * excludedDates count as EXDATE values, and an RDATE or override whose time value fails isInSeries is ignored.
 */
export function convertSeries(series, options, context) {
  const { component, overrideComponents, excludedDates = [], isInSeries = () => true } = options;
  const hasListedDates = getProperty(component, 'rdate') || getProperty(component, 'exdate');
  if (!hasListedDates && overrideComponents.length + excludedDates.length === 0) return [series];
  const findDate = createDateFinder(series);
  const getStart = (value) => getExtraTimeFields(series, value).start;
  const isOccurrenceStart = (value, date) => series.allDay || getStart(value) === moveEventToDate(series, date).start;
  const [extraValues, excludedValues] = ['rdate', 'exdate'].map((name) => {
    const values = context.readTimes(component, name, series.timeZone);
    if (values.includes(null)) context.addWarning(component, 'partial-repeat');
    return values.filter(Boolean);
  });

  const extrasByStart = new Map();
  const changesByDate = new Map();
  const futureChangesByDate = new Map();
  for (const value of extraValues.filter(isInSeries)) {
    const date = findDate(value);
    if (!date || !isOccurrenceStart(value, date))
      extrasByStart.set(getStart(value), { ...series, ...getExtraTimeFields(series, value) });
  }
  for (const { original, fields, isForFuture } of overrideComponents.flatMap((override) =>
    readOverride(override, series, context),
  )) {
    if (!isInSeries(original)) continue;
    const date = findDate(original);
    if (!date || extrasByStart.has(getStart(original))) extrasByStart.set(getStart(original), fields);
    else (isForFuture && series.rrule ? futureChangesByDate : changesByDate).set(date, fields);
  }
  for (const value of [...excludedValues, ...excludedDates.map((date) => ({ date }))]) {
    if (extrasByStart.delete(getStart(value))) continue;
    // An EXDATE at another time of day excludes nothing, except that exporters write midnight to mean the whole date.
    const candidates = value.time === '00:00:00' ? [value, { date: value.date }] : [value];
    const match = candidates.find(
      (candidate) => findDate(candidate) && isOccurrenceStart(candidate, findDate(candidate)),
    );
    if (match) changesByDate.set(findDate(match), { isCancelled: true });
  }

  const singleEvents = [...extrasByStart].map(([start, fields]) => ({
    ...fields,
    rrule: null,
    id: getExceptionId(series.id, start),
  }));
  const isActive = (event) => !event.isCancelled;
  if (!series.rrule)
    return [{ ...series, ...changesByDate.get(getEventStartDate(series)) }, ...singleEvents].filter(isActive);
  const { events, locateOccurrence } = createSeriesParts(series, futureChangesByDate);
  const exceptions = [...changesByDate].map(([date, fields]) => {
    const { series: part, recurrenceId } = locateOccurrence(date);
    return { ...buildExceptionFields(part, recurrenceId), ...fields, id: getExceptionId(part.id, recurrenceId) };
  });
  return [...[...events, ...singleEvents].filter(isActive), ...exceptions];
}
