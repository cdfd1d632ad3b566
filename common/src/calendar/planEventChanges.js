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
import { formatRuleParts, parseRuleParts } from './ruleParts.js';
import { rescheduleSeriesParts } from './rescheduleSeriesParts.js';
import { getExceptionId, getOccurrenceSeries, getRemainingSeries } from './series.js';
import { getSeriesWithFinalEnd, listSeriesParts } from './seriesParts.js';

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

function planPartDeletion(part, eventsById) {
  return [part, ...listExceptions(part, eventsById)].map(planDelete);
}

/** Returns the previousSeriesId that keeps parts[index] linked if its previous part is deleted, else undefined. */
function getReplacementLink(parts, results, index) {
  const isUnlinked = parts.some(({ id }, other) => id === parts[index].previousSeriesId && !results[other].newSeries);
  const previousPart = parts.filter((_part, other) => other < index && results[other].newSeries).at(-1);
  return isUnlinked && previousPart ? { previousSeriesId: previousPart.id } : undefined;
}

function planSeriesUpdate(storedSeries, eventsById, { occurrence, changedFields, scope, newSeriesId }) {
  const { event, recurrenceId } = occurrence;
  const isSplit = isSplitBy(storedSeries, { occurrence, scope });
  const getEditedPart = (part) => (isSplit ? { ...getRemainingSeries(part, recurrenceId), id: newSeriesId } : part);
  const parts = listSeriesParts(storedSeries, eventsById, scope);
  const openedIndex = parts.indexOf(storedSeries);
  parts[openedIndex] = getEditedPart(storedSeries);
  const isNewPart = ({ id }) => id === newSeriesId;
  const listPartExceptions = (part) =>
    isNewPart(part) ? listExceptions(storedSeries, eventsById, recurrenceId) : listExceptions(part, eventsById);
  const planPartWrite = (part, fields) =>
    isNewPart(part)
      ? [
          planCreate(newSeriesId, { ...fields, previousSeriesId: storedSeries.id }),
          ...planSeriesEnd(storedSeries, recurrenceId),
        ]
      : [planUpdate(part, fields)];
  const shownEvent = { ...event, start: occurrence.start, end: occurrence.end };
  if (changedFields.rrule === null) {
    const fields = pickScheduledFields({ ...shownEvent, ...changedFields });
    return parts.flatMap((part, index) =>
      index === openedIndex
        ? [...planPartWrite(part, fields), ...listPartExceptions(part).map(planDelete)]
        : planPartDeletion(part, eventsById),
    );
  }

  const newDate = changedFields.start && getEventStartDate(changedFields);
  const isMoved = newDate && newDate !== getEventStartDate({ ...shownEvent, timeZone: changedFields.timeZone });
  const formSeries = getSeriesWithFinalEnd(storedSeries, eventsById);
  const series = getEditedPart(formSeries);
  const ruleField = changedFields.rrule && { rrule: carryOverCount(changedFields.rrule, formSeries, series) };
  const results = rescheduleSeriesParts(parts, {
    openedIndex,
    series,
    changedFields: { ...changedFields, ...ruleField },
    move: { fromDate: recurrenceId, toDate: isMoved ? newDate : recurrenceId },
  });
  return parts.flatMap((part, index) => {
    const { newSeries, move } = results[index];
    if (!newSeries) return planPartDeletion(part, eventsById);
    const change = { series: part, newSeries, move, editedEvent: event, changedFields };
    return [
      ...planPartWrite(part, { ...pickScheduledFields(newSeries), ...getReplacementLink(parts, results, index) }),
      ...planExceptionUpdates(listPartExceptions(part), change),
    ];
  });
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
  return planSeriesUpdate(series, eventsById, edit);
}

export function planEventDeletion(eventsById, { occurrence, scope }) {
  const { event, recurrenceId } = occurrence;
  const series = getOccurrenceSeries(occurrence, eventsById);
  if (!series) return [planDelete(event)];
  if (scope !== 'this') {
    return listSeriesParts(series, eventsById, scope).flatMap((part) =>
      part === series && isSplitBy(series, { occurrence, scope })
        ? [...planSeriesEnd(series, recurrenceId), ...listExceptions(series, eventsById, recurrenceId).map(planDelete)]
        : planPartDeletion(part, eventsById),
    );
  }
  const id = event.seriesId ? event.id : getExceptionId(series.id, recurrenceId);
  if (eventsById.has(id)) return [planUpdate(eventsById.get(id), { isCancelled: true })];
  return [planCreate(id, { ...buildExceptionFields(series, recurrenceId), isCancelled: true })];
}

/** Plans a copy of an occurrence's whole event. It keeps only the assignees in memberIds, those of the target space. */
export function planEventCopy(eventsById, { occurrence, newEventId, memberIds }) {
  const series = getOccurrenceSeries(occurrence, eventsById);
  const parts = series ? listSeriesParts(series, eventsById, 'all') : [occurrence.event];
  const copyIds = parts.map((_part, index) => (index === 0 ? newEventId : `${newEventId}-${index}`));
  const changes = parts.flatMap((part, index) => [
    planCreate(copyIds[index], { ...pickScheduledFields(part), previousSeriesId: copyIds[index - 1] ?? null }),
    ...listExceptions(part, eventsById).map((exception) =>
      planExceptionCopy(exception, copyIds[index], exception.recurrenceId),
    ),
  ]);
  return changes.map(({ event, fields }) =>
    planCreate(event.id, { ...fields, assigneeIds: fields.assigneeIds.filter((userId) => memberIds.includes(userId)) }),
  );
}
