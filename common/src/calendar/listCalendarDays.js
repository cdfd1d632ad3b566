import { addDaysToDate, countDaysBetween } from '../time/index.js';
import { expandOccurrences } from './expandOccurrences.js';
import { groupOccurrencesByDay, listRangeDates } from './layout.js';

const FIRST_CHUNK_DAYS = 2;
const CHUNK_GROWTH_FACTOR = 3;
const MAX_CACHED_DAY_COUNT = 180;

// A changed list of events is a new array.
const dayCachesByEventList = new WeakMap();

/** Expands nothing if earlier ranges cover this one, as a month covers its weeks. */
function getRangeDays(events, range) {
  if (dayCachesByEventList.get(events)?.timeZone !== range.timeZone)
    dayCachesByEventList.set(events, { timeZone: range.timeZone, daysByDate: new Map() });
  const { daysByDate } = dayCachesByEventList.get(events);
  const cachedDays = listRangeDates(range).map((date) => daysByDate.get(date));
  if (cachedDays.every(Boolean)) return cachedDays;
  const days = groupOccurrencesByDay(expandOccurrences(events, range), range);
  if (daysByDate.size > MAX_CACHED_DAY_COUNT) daysByDate.clear();
  for (const day of days) daysByDate.set(day.date, day);
  return days;
}

/**
 * Returns the days from startDate up to endDate (see groupOccurrencesByDay), which callers share and must not modify.
 * The optional isIncluded filters the occurrences. With minOccurrenceCount it expands the range in growing chunks, and
 * stops after the one in which the days' occurrences add up to that count.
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
    for (const day of getRangeDays(events, range)) {
      days.push(isIncluded ? { ...day, occurrences: day.occurrences.filter(isIncluded) } : day);
      occurrenceCount += days.at(-1).occurrences.length;
    }
    chunkDays *= CHUNK_GROWTH_FACTOR;
  }
  return days;
}
