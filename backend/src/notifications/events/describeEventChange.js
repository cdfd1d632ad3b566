import { createOccurrence, expandOccurrences, getEventLinkPath } from '@porchlight/common/calendar';
import { DAY_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import { buildEdit } from './resolveEventEdit.js';

const NOTICE_PERIOD_MS = 14 * DAY_MS;

/** How far from now the other half of a moved occurrence of a series is searched for. */
const SEARCH_PERIOD_MS = 200 * DAY_MS;

function listOccurrences(event, now) {
  const { timeZone } = event;
  if (!event.rrule) return [createOccurrence(event, timeZone)];
  const [startDate, endDate] = [now - SEARCH_PERIOD_MS, now + SEARCH_PERIOD_MS].map((time) =>
    getLocalDate(time, timeZone),
  );
  return expandOccurrences([event], { startDate, endDate, timeZone });
}

function subtractOccurrences(occurrences, otherOccurrences) {
  const getTimeKey = ({ start, end }) => `${start}/${end}`;
  const otherKeys = new Set(otherOccurrences.map(getTimeKey));
  return occurrences.filter((occurrence) => !otherKeys.has(getTimeKey(occurrence)));
}

/** Leaves out the dates whose exception is cancelled or has its own time, which a change of the series leaves alone. */
function compareSchedules({ oldEvents, newEvents, exceptions }, now) {
  const [oldOccurrences, newOccurrences] = [oldEvents, newEvents].map((events) =>
    events.flatMap((event) => listOccurrences(event, now)),
  );
  const newStarts = new Set(newOccurrences.map(({ start }) => start));
  const fixedDates = new Set(
    exceptions
      .filter(({ isCancelled, start }) => isCancelled || !newStarts.has(start))
      .map(({ recurrenceId }) => recurrenceId),
  );
  const followsSeries = ({ recurrenceId }) => !fixedDates.has(recurrenceId);
  return {
    removed: subtractOccurrences(oldOccurrences, newOccurrences).filter(followsSeries),
    added: subtractOccurrences(newOccurrences, oldOccurrences).filter(followsSeries),
  };
}

/** Returns the one of `candidates` on the same day as `occurrence`, else the nearest, or undefined if there is none. */
function findCounterpart(candidates, { startDate, startMs }) {
  const getDistanceMs = (candidate) => (candidate.startDate === startDate ? 0 : Math.abs(candidate.startMs - startMs));
  return candidates.toSorted((left, right) => getDistanceMs(left) - getDistanceMs(right))[0];
}

function buildTimeParam(name, { allDay }, value) {
  return allDay ? { [`${name}Date`]: value } : { [`${name}At`]: Date.parse(value) };
}

function describeOccurrenceChange(oldOccurrence, newOccurrence) {
  const occurrence = newOccurrence ?? oldOccurrence;
  const params = { title: occurrence.title, ...buildTimeParam('start', occurrence, occurrence.start) };
  if (!newOccurrence) {
    const linkPath = `spaces/${occurrence.event.spaceId}/calendar?date=${occurrence.startDate}`;
    return { type: 'eventCancelled', linkPath, params };
  }
  const linkPath = getEventLinkPath(occurrence);
  if (!oldOccurrence) return { type: 'eventAdded', linkPath, params };
  if (oldOccurrence.start !== newOccurrence.start) {
    const oldStart = buildTimeParam('oldStart', oldOccurrence, oldOccurrence.start);
    return { type: 'eventMoved', linkPath, params: { ...params, ...oldStart } };
  }
  const oldEnd = buildTimeParam('oldEnd', oldOccurrence, oldOccurrence.end);
  const newEnd = buildTimeParam('end', newOccurrence, newOccurrence.end);
  return { type: 'eventEndMoved', linkPath, params: { ...params, ...oldEnd, ...newEnd } };
}

/**
 * Returns `{ type, linkPath, params }` for the soonest occurrence that `edit` (see resolveEventEdit) adds, moves or
 * cancels in the 14 days after `now`, or null if there is none.
 */
export function describeEventChange(edit, now) {
  const { removed, added } = compareSchedules(edit, now);
  const isUpcoming = ({ endMs }) => endMs > now;
  const [soonest] = [...removed, ...added].filter(isUpcoming).sort((left, right) => left.startMs - right.startMs);
  if (!soonest || soonest.startMs > now + NOTICE_PERIOD_MS) return null;
  const change = describeOccurrenceChange(findCounterpart(removed, soonest), findCounterpart(added, soonest));
  const isRepeated = [removed, added].some((occurrences) => occurrences.filter(isUpcoming).length > 1);
  return isRepeated ? { ...change, params: { ...change.params, context: 'series' } } : change;
}

/** Whether one write of an import adds, moves or cancels an occurrence in the 14 days after `now`. It reads nothing. */
export function affectsNoticePeriod({ oldEvent, newEvent }, now) {
  const { recurrenceId, timeZone } = newEvent ?? oldEvent;
  const [firstDate, lastDate] = [now, now + NOTICE_PERIOD_MS].map((time) => getLocalDate(time, timeZone));
  // Creating an exception replaces the occurrence of its series on recurrenceId, and deleting it restores that one.
  const changesSeriesOccurrence = Boolean(recurrenceId) && !(oldEvent && newEvent);
  if (changesSeriesOccurrence && recurrenceId >= firstDate && recurrenceId <= lastDate) return true;
  return describeEventChange(buildEdit([oldEvent], [newEvent]), now) !== null;
}
