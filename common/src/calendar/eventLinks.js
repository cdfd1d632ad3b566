import * as v from 'valibot';
import { isoDateSchema } from '../schemas/index.js';
import { addDaysToDate } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { createOccurrence } from './expandOccurrences.js';
import { compileRecurrence } from './recurrenceRules.js';
import { getExceptionId } from './series.js';

const LINK_SEARCH_DAYS = 366;

/** Whether `date`, which may come from a link, is a date that the views can show with the weeks around it. */
export function isNavigableDate(date) {
  return v.is(isoDateSchema, date) && date >= '1000' && date < '9000';
}

/** Returns the route params that name an occurrence. Pass an occurrence, or `{ event }` for an event's first. */
export function getEventLinkParams({ event, recurrenceId }) {
  return { date: (event.rrule && recurrenceId) || getEventStartDate(event), eventId: event.id };
}

/** Returns the path that opens the details of an occurrence, or of `{ event }`. */
export function getEventLinkPath(occurrence) {
  const { date, eventId } = getEventLinkParams(occurrence);
  return `spaces/${occurrence.event.spaceId}/calendar?date=${date}&eventId=${eventId}`;
}

/** Returns the occurrence that a link names, the next one if its series has moved, or null if it was deleted. */
export function findLinkedOccurrence(eventsById, { eventId, date }, timeZone) {
  const event = eventsById.get(getExceptionId(eventId, date)) ?? eventsById.get(eventId);
  if (!event || event.isCancelled) return null;
  const recurrence = compileRecurrence(event);
  if (!recurrence) return createOccurrence(event, timeZone);
  const fromDate = isNavigableDate(date) ? date : recurrence.firstDate;
  const [recurrenceId] = recurrence.listDates(fromDate, addDaysToDate(fromDate, LINK_SEARCH_DAYS));
  if (!recurrenceId) return null;
  if (recurrenceId !== date) return findLinkedOccurrence(eventsById, { eventId, date: recurrenceId }, timeZone);
  return createOccurrence(event, timeZone, { ...moveEventToDate(event, date), recurrenceId });
}
