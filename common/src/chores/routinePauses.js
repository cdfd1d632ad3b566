import { addDaysToDate } from '../time/index.js';

/** How many days back a pause can still repair a streak. */
export const ROUTINE_HISTORY_DAY_COUNT = 31;

const formatPause = ({ startDate, endDate }) => `${startDate}/${endDate}`;

export function parsePause(pause) {
  const [startDate, endDate] = pause.split('/');
  return { startDate, endDate };
}

/** Returns the `{ startDate, endDate }` of a pause of `routine` that includes `date`, or undefined. */
export function findPause(routine, date) {
  return routine.pauses.map(parsePause).find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Returns `pauses` with dateRange added, and without those that are too old to affect a streak. */
export function addPause(pauses, dateRange, today) {
  const oldestDate = addDaysToDate(today, -ROUTINE_HISTORY_DAY_COUNT);
  const recentPauses = pauses.filter((pause) => parsePause(pause).endDate >= oldestDate);
  return [...new Set([...recentPauses, formatPause(dateRange)])].sort();
}

/** Returns `pauses` with endedPause cut off before today. Its past days stay unscheduled. */
export function endPause(pauses, endedPause, today) {
  const { startDate } = parsePause(endedPause);
  const otherPauses = pauses.filter((pause) => pause !== endedPause);
  return startDate < today
    ? addPause(otherPauses, { startDate, endDate: addDaysToDate(today, -1) }, today)
    : otherPauses;
}
