import { addDaysToDate } from '../time/index.js';
import { findClashingKeys } from './clashes.js';
import { compareOccurrences, expandOccurrences } from './expandOccurrences.js';
import { getEventRecipientIds } from './getEventRecipientIds.js';

/**
 * Merges the occurrences on `date` of which userId is a recipient into `{ occurrence, space, memberships, hasClash }`
 * entries. Each of `calendars` is one space's `{ space, events, memberships }`.
 */
export function buildMyDay(calendars, { userId, date, timeZone }) {
  const range = { startDate: date, endDate: addDaysToDate(date, 1), timeZone };
  const entries = calendars.flatMap(({ space, events, memberships }) =>
    expandOccurrences(events, range)
      .filter(({ event }) => getEventRecipientIds(event, memberships).includes(userId))
      .map((occurrence) => ({ occurrence, space, memberships })),
  );
  const clashingKeys = findClashingKeys(entries.map(({ occurrence }) => occurrence));
  return entries
    .map((entry) => ({ ...entry, hasClash: clashingKeys.has(entry.occurrence.key) }))
    .sort((left, right) => compareOccurrences(left.occurrence, right.occurrence));
}
