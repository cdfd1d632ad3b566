import { dequal } from 'dequal';
import { addDaysToDate } from '../time/index.js';
import { EVENT_CONTENT_FIELD_NAMES, pickEventContent } from './eventForm.js';
import { moveEventToDate } from './eventTimes.js';
import { compileRecurrence } from './recurrenceRules.js';
import { findShiftedDate, getExceptionId, getRuleEndingBefore } from './series.js';

// A plan is a list of changes `{ operation, event, fields }`. For a create, `event` has only the new id.

export const planCreate = (id, fields) => ({ operation: 'create', event: { id }, fields });
export const planUpdate = (event, fields) => ({ operation: 'update', event, fields });
export const planDelete = (event) => ({ operation: 'delete', event });

export function pickScheduledFields(event) {
  const { start, end, allDay, timeZone, rrule, source } = event;
  return { ...pickEventContent(event), start, end, allDay, timeZone, rrule, source };
}

export function buildExceptionFields(series, recurrenceId) {
  const timeFields = moveEventToDate(series, recurrenceId);
  return { ...pickScheduledFields(series), ...timeFields, rrule: null, seriesId: series.id, recurrenceId };
}

export function planExceptionCopy(exception, seriesId, recurrenceId) {
  const fields = { ...pickScheduledFields(exception), isCancelled: exception.isCancelled, seriesId, recurrenceId };
  return planCreate(getExceptionId(seriesId, recurrenceId), fields);
}

export function listExceptions(series, eventsById, fromDate = '') {
  return [...eventsById.values()].filter((event) => event.seriesId === series.id && event.recurrenceId >= fromDate);
}

export function planSeriesEnd(series, recurrenceId) {
  // An exception can lie after the end of its series, which must not grow to reach it.
  if (compileRecurrence(series).listDates(recurrenceId, addDaysToDate(recurrenceId, 366)).length === 0) return [];
  return [planUpdate(series, { rrule: getRuleEndingBefore(series, recurrenceId) })];
}

/** An exception follows its series in each field in which the two were equal, and moves with its occurrence. */
export function planExceptionUpdates(exceptions, { series, newSeries, move, editedEvent, changedFields }) {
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
