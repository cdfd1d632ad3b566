import {
  buildExceptionFields,
  listExceptions,
  pickScheduledFields,
  planCreate,
  planDelete,
  planExceptionCopy,
  planExceptionUpdates,
  planSeriesEnd,
  planUpdate,
} from './changeSteps.js';
import { getEventStartDate } from './eventTimes.js';
import { formatRuleParts, parseRuleParts } from './recurrenceRules.js';
import { rescheduleSeries } from './rescheduleSeries.js';
import { getExceptionId, getOccurrenceSeries, getRemainingSeries, listOtherSeriesParts } from './series.js';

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

function isSplitBy(series, { occurrence, scope }) {
  return scope === 'following' && occurrence.recurrenceId > getEventStartDate(series);
}

/** Another part of a split series takes the changed content and time of day, and keeps its own dates. */
function planOtherPartUpdate(series, eventsById, { rrule, ...changedFields }) {
  const date = getEventStartDate(series);
  const move = { fromDate: date, toDate: date };
  const newSeries = rescheduleSeries(series, changedFields, move);
  return [
    planUpdate(series, pickScheduledFields(newSeries)),
    ...planExceptionUpdates(listExceptions(series, eventsById), { series, newSeries, move, editedEvent: series }),
  ];
}

function planSeriesUpdate(storedSeries, eventsById, { occurrence, changedFields, scope, newSeriesId }) {
  const { event, recurrenceId } = occurrence;
  const isSplit = isSplitBy(storedSeries, { occurrence, scope });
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

/**
 * `edit` is `{ occurrence, changedFields, scope, newSeriesId }`. changedFields comes from getChangedEventFields, and
 * newSeriesId is used if the series splits.
 */
export function planEventUpdate(eventsById, edit) {
  const { occurrence, changedFields, scope } = edit;
  const series = getOccurrenceSeries(occurrence, eventsById);
  if (!series) {
    const detachedFields = changedFields.rrule && { seriesId: null, recurrenceId: null };
    return [planUpdate(occurrence.event, { ...changedFields, ...detachedFields })];
  }
  if (scope === 'this') return planOccurrenceUpdate(occurrence, { ...changedFields, rrule: null }, eventsById);
  return [
    ...planSeriesUpdate(series, eventsById, edit),
    ...listOtherSeriesParts(series, eventsById, scope).flatMap((part) =>
      planOtherPartUpdate(part, eventsById, changedFields),
    ),
  ];
}

export function planEventDeletion(eventsById, { occurrence, scope }) {
  const { event, recurrenceId } = occurrence;
  const series = getOccurrenceSeries(occurrence, eventsById);
  if (!series) return [planDelete(event)];
  if (scope !== 'this') {
    const planPartDeletion = (part) => [part, ...listExceptions(part, eventsById)].map(planDelete);
    const changes = isSplitBy(series, { occurrence, scope })
      ? [...planSeriesEnd(series, recurrenceId), ...listExceptions(series, eventsById, recurrenceId).map(planDelete)]
      : planPartDeletion(series);
    return [...changes, ...listOtherSeriesParts(series, eventsById, scope).flatMap(planPartDeletion)];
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
