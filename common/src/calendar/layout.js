import { MINUTE_MS } from '../limits/index.js';
import { addDaysToDate, countDaysBetween, getOffsetMs, getUtcDayStart, getWeekStartDate } from '../time/index.js';
import { addMonthsToDate, getMonthStartDate } from './months.js';

export const MINUTES_PER_DAY = 24 * 60;

const CROWDED_OVERFLOW_RATIO = 0.25;

/** Returns the dates of a range whose endDate is exclusive. */
export function listRangeDates({ startDate, endDate }) {
  return Array.from({ length: countDaysBetween(startDate, endDate) }, (_, index) => addDaysToDate(startDate, index));
}

export function getWeekRange(date, firstWeekdayIndex) {
  const startDate = getWeekStartDate(date, firstWeekdayIndex);
  return { startDate, endDate: addDaysToDate(startDate, 7) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date, firstWeekdayIndex) {
  const firstDate = getMonthStartDate(date);
  const lastDate = addDaysToDate(addMonthsToDate(firstDate, 1), -1);
  return {
    startDate: getWeekStartDate(firstDate, firstWeekdayIndex),
    endDate: getWeekRange(lastDate, firstWeekdayIndex).endDate,
  };
}

/** Returns the indexes of the first and last of the consecutive `dates` that an occurrence covers. */
function getCoveredIndexes({ startDate, endDate }, dates) {
  return {
    firstIndex: Math.max(0, countDaysBetween(dates[0], startDate)),
    lastIndex: Math.min(dates.length - 1, countDaysBetween(dates[0], endDate)),
  };
}

/** Returns `{ date, occurrences }` for each date of the range. A multi-day occurrence is in each of its days. */
export function groupOccurrencesByDay(occurrences, range) {
  const dates = listRangeDates(range);
  const days = dates.map((date) => ({ date, occurrences: [] }));
  for (const occurrence of occurrences) {
    const { firstIndex, lastIndex } = getCoveredIndexes(occurrence, dates);
    for (let index = firstIndex; index <= lastIndex; index++) days[index].occurrences.push(occurrence);
  }
  return days;
}

/** Gives each `{ occurrence, from, to }`, in the order of `from`, the lowest laneIndex that is free at its start. */
function assignLanes(intervals) {
  const laneEnds = [];
  return intervals.map(({ occurrence, from, to }) => {
    const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= from);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = to;
    return { occurrence, from, to, laneIndex };
  });
}

/** Merges `{ from, to }` intervals, in the order of `from`, into disjoint groups that are at least minimumLength long. */
function groupIntervals(intervals, minimumLength = 0) {
  const groups = [];
  for (const interval of intervals) {
    if (!(interval.from < groups.at(-1)?.to))
      groups.push({ from: interval.from, to: interval.from + minimumLength, blocks: [] });
    const group = groups.at(-1);
    group.to = Math.max(group.to, interval.to);
    group.blocks.push(interval);
  }
  return groups;
}

/**
 * Lays out the occurrences of consecutive `days` that pass isBar as `{ occurrence, from, to, laneIndex }`, where `from`
 * and `to` (exclusive) are indexes of `days`. Those that need more than maxLaneCount lanes are left out.
 */
export function layOutBars(days, { isBar, maxLaneCount }) {
  const dates = days.map(({ date }) => date);
  // Days from separate expansions hold different objects for one occurrence.
  const barOccurrences = days.flatMap(({ occurrences }) => occurrences.filter(isBar));
  const occurrencesByKey = new Map(barOccurrences.map((occurrence) => [occurrence.key, occurrence]));
  const intervals = [...occurrencesByKey.values()].map((occurrence) => {
    const { firstIndex, lastIndex } = getCoveredIndexes(occurrence, dates);
    return { occurrence, from: firstIndex, to: lastIndex + 1 };
  });
  const bars = assignLanes(intervals).filter(({ laneIndex }) => laneIndex < maxLaneCount);
  return { bars, laneCount: countLanes(bars), shownKeys: new Set(bars.map(({ occurrence }) => occurrence.key)) };
}

function countLanes(intervals) {
  return intervals.reduce((laneCount, { laneIndex }) => Math.max(laneCount, laneIndex + 1), 0);
}

/** Returns the clock time of an instant in minutes since midnight on `date`, limited to that day. */
export function getMinuteOfDay(instant, date, timeZone) {
  const minute = Math.floor((instant + getOffsetMs(instant, timeZone) - getUtcDayStart(date)) / MINUTE_MS);
  return Math.max(0, Math.min(MINUTES_PER_DAY, minute));
}

const hasOverlap = ({ blocks }) => blocks.some(({ laneIndex }) => laneIndex > 0);

/** Merges groups that touch and both have overlapping blocks, since a tap on either lists the same day. */
function mergeSharedGroups(groups) {
  const mergedGroups = [];
  for (const group of groups) {
    const previousGroup = mergedGroups.at(-1);
    if (previousGroup?.to === group.from && hasOverlap(previousGroup) && hasOverlap(group)) {
      Object.assign(previousGroup, { to: group.to, blocks: previousGroup.blocks.concat(group.blocks) });
    } else {
      mergedGroups.push(group);
    }
  }
  return mergedGroups;
}

/**
 * Lays out one day's timed occurrences as groups `{ from, to, blocks, overflows }`, in minutes. Overlapping blocks
 * `{ occurrence, from, to, laneIndex, laneCount }` are side by side. A group is large enough to be one touch target.
 * Each of `overflows` is a group of the consecutive blocks beyond their laneCount. That is at most maxLaneCount, and
 * crowdedLaneCount where more than CROWDED_OVERFLOW_RATIO of the overlapping blocks would still not fit.
 */
export function layOutDayColumn({ date, occurrences }, options) {
  const {
    timeZone,
    minimumBlockMinutes,
    minimumGroupMinutes,
    maxLaneCount = Infinity,
    crowdedLaneCount = maxLaneCount,
  } = options;
  const intervals = occurrences
    .map((occurrence) => {
      const from = getMinuteOfDay(occurrence.startMs, date, timeZone);
      return {
        occurrence,
        from,
        to: Math.max(from + minimumBlockMinutes, getMinuteOfDay(occurrence.endMs, date, timeZone)),
      };
    })
    .sort((left, right) => left.from - right.from);
  const blocks = groupIntervals(assignLanes(intervals)).flatMap((group) => {
    const overflowCount = group.blocks.filter(({ laneIndex }) => laneIndex >= maxLaneCount).length;
    const isCrowded = overflowCount > CROWDED_OVERFLOW_RATIO * group.blocks.length;
    const laneCount = isCrowded ? crowdedLaneCount : Math.min(countLanes(group.blocks), maxLaneCount);
    return group.blocks.map(({ occurrence, from, to, laneIndex }) => ({ occurrence, from, to, laneIndex, laneCount }));
  });
  return mergeSharedGroups(groupIntervals(blocks, minimumGroupMinutes)).map((group) => ({
    ...group,
    overflows: groupIntervals(group.blocks.filter(({ laneIndex, laneCount }) => laneIndex >= laneCount)),
  }));
}
