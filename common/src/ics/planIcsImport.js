import { compileRecurrence } from '../calendar/index.js';

const FILE_FIELD_NAMES = [
  'title',
  'location',
  'note',
  'start',
  'end',
  'allDay',
  'rrule',
  'seriesId',
  'recurrenceId',
  'isCancelled',
];

const getRootId = (id) => id.split('_')[0];

/** Assignees and reminders are left as the members have set them. */
function getChangedFields(storedEvent, event) {
  if (storedEvent.isCancelled && event.isCancelled) return {};
  const names = event.rrule && !event.allDay ? [...FILE_FIELD_NAMES, 'timeZone'] : FILE_FIELD_NAMES;
  return Object.fromEntries(
    names.filter((name) => storedEvent[name] !== event[name]).map((name) => [name, event[name]]),
  );
}

/** Omits empty assignees and reminders, since a create merges into an event that this device has not received yet. */
function getCreatedFields(event, storedSeries) {
  const { assigneeIds, reminderMinutes } = storedSeries ?? event;
  return {
    ...Object.fromEntries([...FILE_FIELD_NAMES, 'timeZone'].map((name) => [name, event[name]])),
    ...(assigneeIds.length > 0 && { assigneeIds }),
    ...(reminderMinutes !== null && { reminderMinutes }),
  };
}

/** A series that a member has split keeps its stored end, or it would run beside its own continuation. */
function keepLocalSplits(events, storedEventsById, fileIds) {
  const splitSeriesById = new Map();
  for (const { id, previousSeriesId } of storedEventsById.values()) {
    const series = storedEventsById.get(previousSeriesId);
    if (series?.rrule && !fileIds.has(id)) splitSeriesById.set(series.id, series);
  }
  const isAfterSplit = ({ seriesId, recurrenceId }) =>
    splitSeriesById.has(seriesId) && recurrenceId > compileRecurrence(splitSeriesById.get(seriesId))?.lastDate;
  return events
    .filter((event) => !isAfterSplit(event))
    .map((event) =>
      event.rrule && splitSeriesById.has(event.id) ? { ...event, rrule: splitSeriesById.get(event.id).rrule } : event,
    );
}

/**
 * Compares the result of parseIcsFile with a space's events. Returns `changes` (see changeSteps.js) and
 * unchangedCount. It deletes only events that the file cancels, and imported exceptions that their series has lost.
 */
export function planIcsImport(storedEventsById, { events, warnings }) {
  const fileIds = new Set(events.map(({ id }) => id));
  const cancelledIds = new Set(warnings.map(({ params }) => params.eventId));
  const changes = [];
  let unchangedCount = 0;
  for (const { id, ...fields } of keepLocalSplits(events, storedEventsById, fileIds)) {
    const storedEvent = storedEventsById.get(id);
    const storedSeries = storedEventsById.get(fields.seriesId);
    if (storedEvent) {
      const changedFields = getChangedFields(storedEvent, fields);
      if (Object.keys(changedFields).length === 0) unchangedCount++;
      else changes.push({ operation: 'update', event: storedEvent, fields: changedFields });
    } else if (!fields.isCancelled || storedSeries || fileIds.has(fields.seriesId)) {
      changes.push({ operation: 'create', event: { id }, fields: getCreatedFields(fields, storedSeries) });
    }
  }
  for (const event of storedEventsById.values()) {
    const rootId = getRootId(event.id);
    const isObsolete = cancelledIds.has(rootId) || (event.importId && fileIds.has(rootId));
    if (isObsolete && !fileIds.has(event.id)) changes.push({ operation: 'delete', event });
  }
  return { changes, unchangedCount };
}
