import { getRepeatDayPattern, getRepeatWeekdays, getWeekdayOrdinal } from '@porchlight/common/calendar';
import { addDaysToDate, getWeekdayIndex, getWeekStartDate } from '@porchlight/common/time';
import { formatDate } from '../../i18n/formatDates.js';
import { getDeviceSettings, i18n } from '../../i18n/index.js';

/** Returns `{ index, date }` for each day of the week of `date`, in the device's order. */
export function listWeekdays(date) {
  const weekStartDate = getWeekStartDate(date, getDeviceSettings().firstWeekdayIndex);
  return Array.from({ length: 7 }, (_, offset) => addDaysToDate(weekStartDate, offset)).map((weekdayDate) => ({
    index: getWeekdayIndex(weekdayDate),
    date: weekdayDate,
  }));
}

export function describeDayPattern(dayPattern, date) {
  return i18n.t(`calendar.dayPattern.${dayPattern}`, {
    day: Number(date.slice(8)),
    position: i18n.t(`calendar.weekdayOrdinal.${Math.min(getWeekdayOrdinal(date), 4)}`),
    weekday: formatDate(date, 'weekday'),
  });
}

function describeDays(repeat, date) {
  if (repeat.frequency === 'DAILY') return null;
  if (repeat.frequency === 'WEEKLY') {
    const indexes = getRepeatWeekdays(repeat, date);
    const names = listWeekdays(date)
      .filter(({ index }) => indexes.includes(index))
      .map((weekday) => formatDate(weekday.date, indexes.length > 2 ? 'shortWeekday' : 'weekday'));
    const days =
      names.length > 1
        ? i18n.t('calendar.list', { first: names.slice(0, -1).join(', '), last: names.at(-1) })
        : names[0];
    return i18n.t('calendar.repeat.onDays', { days });
  }
  const dayPattern = getRepeatDayPattern(repeat, date);
  return repeat.frequency === 'YEARLY' && dayPattern === 'date'
    ? i18n.t('calendar.repeat.onDays', { days: formatDate(date, 'dayAndMonth') })
    : describeDayPattern(dayPattern, date);
}

/** Describes a repeat in plain words, such as "Every 2 weeks on Monday and Thursday, 10 times". */
export function describeRepeat({ repeat, date }) {
  const { frequency, interval, endMode, count, untilDate } = repeat;
  const pattern =
    frequency === 'CUSTOM'
      ? i18n.t('calendar.repeat.custom')
      : i18n.t(`calendar.repeat.${frequency}`, { count: Number(interval), days: describeDays(repeat, date) });
  if (endMode === 'count') return i18n.t('calendar.repeat.withCount', { pattern, count: Number(count) });
  if (endMode === 'until')
    return i18n.t('calendar.repeat.withUntil', { pattern, date: formatDate(untilDate, 'shortWithYear') });
  return pattern;
}
