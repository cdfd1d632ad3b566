import { addDaysToDate, countDaysBetween } from '../time/index.js';
import { expandOccurrences } from './expandOccurrences.js';
import { groupOccurrencesByDay } from './layout.js';

const FIRST_CHUNK_DAYS = 2;
const CHUNK_GROWTH_FACTOR = 3;

/**
 * Returns the days from startDate up to endDate (see groupOccurrencesByDay) with the occurrences that pass isIncluded.
 * With minOccurrenceCount it expands the range in growing chunks, and stops after the one that reaches that count.
 */
export function listCalendarDays(events, { startDate, endDate, timeZone, isIncluded, minOccurrenceCount = Infinity }) {
  const dayCount = countDaysBetween(startDate, endDate);
  const days = [];
  let occurrenceCount = 0;
  let chunkDays = minOccurrenceCount === Infinity ? dayCount : FIRST_CHUNK_DAYS;
  while (days.length < dayCount && occurrenceCount < minOccurrenceCount) {
    const range = {
      startDate: addDaysToDate(startDate, days.length),
      endDate: addDaysToDate(startDate, Math.min(dayCount, days.length + chunkDays)),
      timeZone,
    };
    const occurrences = expandOccurrences(events, range).filter(isIncluded);
    days.push(...groupOccurrencesByDay(occurrences, range));
    occurrenceCount += occurrences.length;
    chunkDays *= CHUNK_GROWTH_FACTOR;
  }
  return days;
}
