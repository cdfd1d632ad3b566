import { dequal } from 'dequal';
import { addDaysToDate } from '../time/index.js';
import { EVENT_CONTENT_FIELD_NAMES, pickEventContent } from './eventForm.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { compileRecurrence, formatRuleParts, parseRuleParts } from './recurrenceRules.js';
import { rescheduleSeries } from './rescheduleSeries.js';
import {
  findShiftedDate,
  getExceptionId,
  getOccurrenceSeries,
  getRemainingSeries,
  getRuleEndingBefore,
} from './series.js';

// A plan is a list of changes `{ operation, event, fields }`. For a create, `event` has only the new id.

const planCreate = (id, fields) => ({ operation: 'create', event: { id }, fields });
const planUpdate = (event, fields) => ({ operation: 'update', event, fields });
const planDelete = (event) => ({ operation: 'delete', event });

function pickScheduledFields(event) {
  const { start, end, allDay, timeZone, rrule, source } = event;
  return { ...pickEventContent(event), start, end, allDay, timeZone, rrule, source };
}

export function buildExceptionFields(series, recurrenceId) {
  const timeFields = moveEventToDate(series, recurrenceId);
  return { ...pickScheduledFields(series), ...timeFields, rrule: null, seriesId: series.id, recurrenceId };
}

function planExceptionCopy(exception, seriesId, recurrenceId) {
  const fields = { ...pickScheduledFields(exception), isCancelled: exception.isCancelled, seriesId, recurrenceId };
  return planCreate(getExceptionId(seriesId, recurrenceId), fields);
}

function listExceptions(series, eventsById, fromDate = '') {
  return [...eventsById.values()].filter((event) => event.seriesId === series.id && event.recurrenceId >= fromDate);
}

function planSeriesEnd(series, recurrenceId) {
  // An exception can lie after the end of its series, which must not grow to reach it.
  if (compileRecurrence(series).listDates(recurrenceId, addDaysToDate(recurrenceId, 366)).length === 0) return [];
  return [planUpdate(series, { rrule: getRuleEndingBefore(series, recurrenceId) })];
}

/** An exception follows its series in each field in which the two were equal, and moves with its occurrence. */
function planExceptionUpdates(exceptions, { series, newSeries, move, editedEvent, changedFields }) {
  const recurrence = compileRecurrence(newSeries);
  const exceptionDates = new Set(exceptions.map(({ recurrenceId }) => recurrenceId));
  const isOccurrenceDate = (date) => recurrence.listDates(date, date).length > 0;
  return exceptions.flatMap((exception) => {
    const { recurrenceId } = exception;
    const shiftedDate = findShiftedDate(recurrence, recurrenceId, move);
    const isShifted = !isOccurrenceDate(recurrenceId) && shiftedDate && !exceptionDates.has(shiftedDate);
    const newRecurrenceId = isShifted ? shiftedDate : recurrenceId;
    exceptionDates.add(newRecurrenceId);
    const inherited = buildExceptionFields(series, recurrenceId);
    const inheritedNames = EVENT_CONTENT_FIELD_NAMES.filter((name) => dequal(exception[name], inherited[name]));
    const inheritsTimes = exception.start === inherited.start && exception.end === inherited.end;
    const fields = {
      ...Object.fromEntries(inheritedNames.map((name) => [name, newSeries[name]])),
      ...(inheritsTimes && moveEventToDate(newSeries, newRecurrenceId)),
      ...(exception.id === editedEvent.id && { ...changedFields, rrule: null }),
    };
    if (!isShifted && exception.seriesId === newSeries.id) return [planUpdate(exception, fields)];
    return [planExceptionCopy({ ...exception, ...fields }, newSeries.id, newRecurrenceId), planDelete(exception)];
  });
}

function planOccurrenceUpdate({ event, recurrenceId }, changedFields, eventsById) {
  const id = event.seriesId ? event.id : getExceptionId(event.id, recurrenceId);
  if (event.seriesId || eventsById.has(id)) return [planUpdate(eventsById.get(id) ?? event, changedFields)];
  // The copy of the series' fields is no edit of them, so it must lose to any member's concurrent edit.
  const fields = buildExceptionFields(eventsById.get(event.id), recurrenceId);
  return [{ ...planCreate(id, fields), isBaseline: true }, planUpdate({ ...fields, id }, changedFields)];
}

/** A COUNT that the user left alone still counts from the start of the original series. */
function carryOverCount(rrule, series, remainingSeries) {
  const parts = parseRuleParts(rrule);
  if (parts.COUNT !== parseRuleParts(series.rrule).COUNT) return rrule;
  return formatRuleParts({ ...parts, COUNT: parseRuleParts(remainingSeries.rrule).COUNT });
}

/** Plans changedFields (see getChangedEventFields) for an occurrence. newSeriesId is used if the series splits. */
export function planEventUpdate(eventsById, { occurrence, changedFields, scope, newSeriesId }) {
  const { event, recurrenceId } = occurrence;
  const storedSeries = getOccurrenceSeries(occurrence, eventsById);
  if (!storedSeries)
    return [
      planUpdate(event, { ...changedFields, ...(changedFields.rrule && { seriesId: null, recurrenceId: null }) }),
    ];
  if (scope === 'this') return planOccurrenceUpdate(occurrence, { ...changedFields, rrule: null }, eventsById);

  const isSplit = scope === 'following';
  const series = isSplit ? { ...getRemainingSeries(storedSeries, recurrenceId), id: newSeriesId } : storedSeries;
  const exceptions = listExceptions(storedSeries, eventsById, isSplit ? recurrenceId : '');
  const planSeriesWrite = (fields) =>
    isSplit
      ? [
          planCreate(newSeriesId, { ...fields, previousSeriesId: storedSeries.id }),
          ...planSeriesEnd(storedSeries, recurrenceId),
        ]
      : [planUpdate(storedSeries, fields)];
  const shownEvent = { ...event, start: occurrence.start, end: occurrence.end };
  if (changedFields.rrule === null) {
    return [
      ...planSeriesWrite(pickScheduledFields({ ...shownEvent, ...changedFields })),
      ...exceptions.map(planDelete),
    ];
  }

  const newDate = changedFields.start && getEventStartDate(changedFields);
  const isMoved = newDate && newDate !== getEventStartDate({ ...shownEvent, timeZone: changedFields.timeZone });
  const move = { fromDate: recurrenceId, toDate: isMoved ? newDate : recurrenceId };
  const ruleField = changedFields.rrule && { rrule: carryOverCount(changedFields.rrule, storedSeries, series) };
  const newSeries = rescheduleSeries(series, { ...changedFields, ...ruleField }, move);
  return [
    ...planSeriesWrite(pickScheduledFields(newSeries)),
    ...planExceptionUpdates(exceptions, { series, newSeries, move, editedEvent: event, changedFields }),
  ];
}

export function planEventDeletion(eventsById, { occurrence, scope }) {
  const { event, recurrenceId } = occurrence;
  const series = getOccurrenceSeries(occurrence, eventsById);
  if (!series) return [planDelete(event)];
  if (scope === 'all') return [series, ...listExceptions(series, eventsById)].map(planDelete);
  if (scope === 'following') {
    return [
      ...planSeriesEnd(series, recurrenceId),
      ...listExceptions(series, eventsById, recurrenceId).map(planDelete),
    ];
  }
  const id = event.seriesId ? event.id : getExceptionId(series.id, recurrenceId);
  if (eventsById.has(id)) return [planUpdate(eventsById.get(id), { isCancelled: true })];
  return [planCreate(id, { ...buildExceptionFields(series, recurrenceId), isCancelled: true })];
}

/** Plans a copy of an occurrence's whole event. It keeps only the assignees in memberIds, those of the target space. */
export function planEventCopy(eventsById, { occurrence, newEventId, memberIds }) {
  const series = getOccurrenceSeries(occurrence, eventsById);
  const exceptions = series ? listExceptions(series, eventsById) : [];
  return [
    planCreate(newEventId, pickScheduledFields(series ?? occurrence.event)),
    ...exceptions.map((exception) => planExceptionCopy(exception, newEventId, exception.recurrenceId)),
  ].map(({ event, fields }) =>
    planCreate(event.id, { ...fields, assigneeIds: fields.assigneeIds.filter((userId) => memberIds.includes(userId)) }),
  );
}
