import * as v from 'valibot';
import { isoDateSchema } from '../schemas/index.js';
import { addDaysToDate } from '../time/index.js';
import { getEventStartDate, moveEventToDate } from './eventTimes.js';
import { createOccurrence } from './expandOccurrences.js';
import { compileRecurrence } from './recurrenceRules.js';
import { getExceptionId } from './series.js';

const LINK_SEARCH_DAYS = 366;

/** Returns the path that opens an occurrence's details. Pass an occurrence, or `{ event }` for an event's first. */
export function getEventLinkPath({ event, recurrenceId }) {
  const date = (event.rrule && recurrenceId) || getEventStartDate(event);
  return `spaces/${event.spaceId}/calendar?date=${date}&eventId=${event.id}`;
}

/** Returns the occurrence that a link names, the next one if its series has moved, or null if it was deleted. */
export function findLinkedOccurrence(eventsById, { eventId, date }, timeZone) {
  const event = eventsById.get(getExceptionId(eventId, date)) ?? eventsById.get(eventId);
  if (!event || event.isCancelled) return null;
  const recurrence = compileRecurrence(event);
  if (!recurrence) return createOccurrence(event, timeZone);
  const fromDate = v.is(isoDateSchema, date) ? date : recurrence.firstDate;
  const [recurrenceId] = recurrence.listDates(fromDate, addDaysToDate(fromDate, LINK_SEARCH_DAYS));
  if (!recurrenceId) return null;
  if (recurrenceId !== date) return findLinkedOccurrence(eventsById, { eventId, date: recurrenceId }, timeZone);
  return createOccurrence(event, timeZone, { ...moveEventToDate(event, date), recurrenceId });
}
