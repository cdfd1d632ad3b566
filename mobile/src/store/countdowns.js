import { countDaysBetween } from '@porchlight/common/time';

/** Returns `{ countdown, dayCount }` rows: today and later, soonest first; then past dates, latest first. */
export function getCountdownRows(countdowns, today) {
  return countdowns
    .map((countdown) => ({ countdown, dayCount: countDaysBetween(today, countdown.targetDate) }))
    .sort(
      (left, right) =>
        (left.dayCount < 0) - (right.dayCount < 0) ||
        Math.abs(left.dayCount) - Math.abs(right.dayCount) ||
        (left.countdown.id < right.countdown.id ? -1 : 1),
    );
}
