import { compileRecurrence, moveEventToDate } from '@porchlight/common/calendar';
import { isTombstone } from '@porchlight/common/collections';

// One edit of a series writes several documents, all with the same editedAt. Exactly one of those writes notifies for
// the edit: that of the series, or of its earlier part when "this and following" splits it. When an edit reaches several
// parts of a series that was split before, each part notifies for its own occurrences.

const readEvent = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);
const isWrittenBy = (event, { editedAt }) => Object.values(event?.fieldEditedAt ?? {}).includes(editedAt);
const isSplitOffBy = (event, { editedAt }) => event?.fieldEditedAt.previousSeriesId === editedAt;
const selectScheduled = (events) => events.filter((event) => event && !isTombstone(event) && !event.isCancelled);

export function buildEdit(oldEvents, newEvents, exceptions = []) {
  return { oldEvents: selectScheduled(oldEvents), newEvents: selectScheduled(newEvents), exceptions };
}

/** Returns the series' own occurrence on recurrenceId as a single event, or null if it has none. */
function getOriginalOccurrence(series, recurrenceId) {
  if (!series?.rrule || !compileRecurrence(series)?.listDates(recurrenceId, recurrenceId).length) return null;
  return { ...series, ...moveEventToDate(series, recurrenceId), rrule: null };
}

async function resolveExceptionEdit(eventCollection, write) {
  const { oldEvent, newEvent } = write;
  const exception = oldEvent ?? newEvent;
  const series = readEvent(await eventCollection.doc(exception.seriesId).get());
  if (isWrittenBy(series, write)) return null;
  const originalOccurrence = getOriginalOccurrence(series, exception.recurrenceId);
  return buildEdit([oldEvent ?? originalOccurrence], [newEvent ?? originalOccurrence]);
}

async function resolveSeriesEdit(eventCollection, write) {
  const { oldEvent, newEvent } = write;
  const { id, previousSeriesId } = oldEvent ?? newEvent;
  const isNewPart = previousSeriesId && isSplitOffBy(newEvent, write);
  if (isNewPart && isWrittenBy(readEvent(await eventCollection.doc(previousSeriesId).get()), write)) return null;
  const findEvents = async (...filter) => (await eventCollection.where(...filter).get()).docs.map(readEvent);
  const successors = (await findEvents('previousSeriesId', '==', id)).filter((event) => isSplitOffBy(event, write));
  const exceptions = await findEvents('seriesId', 'in', [id, ...successors.map((successor) => successor.id)]);
  const isDeletedCancellation = ({ isCancelled, deletedAt }) => isCancelled && deletedAt === write.editedAt;
  return buildEdit(
    [oldEvent],
    [newEvent, ...successors],
    exceptions.filter((exception) => !isTombstone(exception) || isDeletedCancellation(exception)),
  );
}

/**
 * Resolves to `{ oldEvents, newEvents, exceptions }` for the user's edit of which `write` is a part, or to null if
 * another write notifies for that edit. write.oldEvent and write.newEvent are null when missing or deleted.
 */
export async function resolveEventEdit(eventCollection, write) {
  const { oldEvent, newEvent, waitForRelatedWrites } = write;
  const { seriesId, previousSeriesId } = oldEvent ?? newEvent;
  if (!seriesId && !previousSeriesId && !oldEvent?.rrule) return buildEdit([oldEvent], [newEvent]);
  await waitForRelatedWrites();
  return seriesId ? resolveExceptionEdit(eventCollection, write) : resolveSeriesEdit(eventCollection, write);
}
