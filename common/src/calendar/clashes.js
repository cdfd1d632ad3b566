import { addDaysToDate } from '../time/index.js';
import { getEventStartDate } from './eventTimes.js';
import { expandOccurrences } from './expandOccurrences.js';

const BUSY_CHECK_DAYS = 56;

function isOverlapping(left, right) {
  return left.startMs === right.startMs || (left.startMs < right.endMs && right.startMs < left.endMs);
}

/** An event that was copied to a second space does not clash with itself. */
function isSameEvent(left, right) {
  const isCopy = left.event.spaceId !== right.event.spaceId && left.title === right.title && left.start === right.start;
  return left === right || isCopy;
}

/** Returns the keys of the timed occurrences that overlap another. */
export function findClashingKeys(occurrences) {
  const timedOccurrences = occurrences.filter(({ allDay }) => !allDay);
  const hasClash = (occurrence) =>
    timedOccurrences.some((other) => !isSameEvent(occurrence, other) && isOverlapping(occurrence, other));
  return new Set(timedOccurrences.filter(hasClash).map(({ key }) => key));
}

/** A timed event without assignees occupies everyone. An all-day one, such as a public holiday, occupies no one. */
function isOccupying({ assigneeIds, allDay }, userId) {
  return assigneeIds.length === 0 ? !allDay : assigneeIds.includes(userId);
}

/**
 * Returns `{ userId, occurrence }` for each assignee of draftEvent who has another event during one of its
 * occurrences in its first BUSY_CHECK_DAYS days. editedEventId is the event or series that the draft replaces.
 */
export function findBusyAssignees(events, draftEvent, editedEventId) {
  if (draftEvent.assigneeIds.length === 0) return [];
  const startDate = getEventStartDate(draftEvent);
  const range = { startDate, endDate: addDaysToDate(startDate, BUSY_CHECK_DAYS), timeZone: draftEvent.timeZone };
  const draftOccurrences = expandOccurrences([draftEvent], range);
  if (draftOccurrences.length === 0) return [];
  const lastDate = draftOccurrences.at(-1).endDate;
  const endDate = lastDate < range.endDate ? addDaysToDate(lastDate, 1) : range.endDate;
  const overlappingOccurrences = expandOccurrences(events, { ...range, endDate }).filter(
    (occurrence) =>
      (occurrence.event.seriesId ?? occurrence.event.id) !== editedEventId &&
      draftOccurrences.some((draftOccurrence) => isOverlapping(draftOccurrence, occurrence)),
  );
  return draftEvent.assigneeIds
    .map((userId) => ({ userId, occurrence: overlappingOccurrences.find(({ event }) => isOccupying(event, userId)) }))
    .filter(({ occurrence }) => occurrence);
}
