import { addDaysToDate, getLocalDate } from '../time/index.js';

const TRACKED_MODULE_IDS = ['chores', 'routines'];

/** Returns space.moduleDisabledRanges brought into line with space.enabledModules. It is idempotent. */
export function getModuleDisabledRanges(space, now) {
  const switchDate = getLocalDate(Math.min(now, space.fieldEditedAt?.enabledModules ?? now), space.timeZone);
  return TRACKED_MODULE_IDS.flatMap((moduleId) => {
    const ranges = space.moduleDisabledRanges.filter((range) => range.moduleId === moduleId);
    const closedRanges = ranges.filter(({ endDate }) => endDate !== null);
    const openRange = ranges.find(({ endDate }) => endDate === null);
    if (!space.enabledModules.includes(moduleId)) {
      return [...closedRanges, openRange ?? { moduleId, startDate: switchDate, endDate: null }];
    }
    // A module that was off over no midnight exempts no day.
    return openRange?.startDate < switchDate ? [...closedRanges, { ...openRange, endDate: switchDate }] : closedRanges;
  });
}

/** Returns what the day logic of moduleId needs to know about a space at the instant `now`. */
export function createDayContext(space, moduleId, now) {
  return {
    now,
    timeZone: space.timeZone,
    today: getLocalDate(now, space.timeZone),
    disabledRanges: getModuleDisabledRanges(space, now).filter((range) => range.moduleId === moduleId),
  };
}

/** Returns the first date from `date` on that is in no disabled range, or null if the module is still off. */
export function getFirstEnabledDate(date, dayContext) {
  const range = dayContext.disabledRanges.find(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
  if (!range) return date;
  return range.endDate && getFirstEnabledDate(addDaysToDate(range.endDate, 1), dayContext);
}
