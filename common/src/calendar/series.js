import { getEventStartDate } from './eventTimes.js';

// A series is an event with an rrule. An exception is the event that replaces or cancels one of its occurrences;
// its recurrenceId is that occurrence's original date in the series' time zone.

export function getExceptionId(seriesId, recurrenceId) {
  return `${seriesId}_${recurrenceId}`;
}

/** Returns the series of an occurrence, or null for a single event or an exception whose series is gone. */
export function getOccurrenceSeries({ event, recurrenceId }, eventsById) {
  const series = recurrenceId && eventsById.get(event.seriesId ?? event.id);
  return series?.rrule ? series : null;
}

/** Returns the scopes in which an occurrence can be changed: 'this', 'following' and 'all'. */
export function listChangeScopes(occurrence, series, { isRepeatChanged = false } = {}) {
  if (!series) return ['this'];
  const isFirst = occurrence.recurrenceId <= getEventStartDate(series);
  return [!isRepeatChanged && 'this', !isFirst && 'following', 'all'].filter(Boolean);
}
