import { addDaysToDate, getWeekdayIndex } from '@porchlight/common/time';
import { formatDate, formatTime } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/index.js';
import { formatRange } from '../calendar/describeEvents.js';

/** Shows the year only if it is not today's, and the end only if hasEnd. */
export function describeDraftTime({ timing, hasEnd }, today) {
  const { allDay, start, end } = timing;
  const [startDate, endDate] = [start, end].map((localTime) =>
    formatDate(localTime.slice(0, 10), localTime.startsWith(today.slice(0, 4)) ? 'short' : 'shortWithYear'),
  );
  if (allDay) return formatRange(startDate, endDate);
  const startText = i18n.t('date.withTime', { date: startDate, time: formatTime(start) });
  if (!hasEnd) return startText;
  const time = formatTime(end);
  return formatRange(startText, startDate === endDate ? time : i18n.t('date.withTime', { date: endDate, time }));
}

export function describeDoubt({ code, printedWeekdayIndex, printedText, alternativeDate }, { timing }) {
  const date = timing.start.slice(0, 10);
  const weekdayOffset = (printedWeekdayIndex ?? 0) - getWeekdayIndex(date);
  return i18n.t(`flyer.doubt.${code}`, {
    date: formatDate(date, 'dayAndMonth'),
    weekday: formatDate(date, 'weekday'),
    printedWeekday: formatDate(addDaysToDate(date, weekdayOffset), 'weekday'),
    printedText,
    alternativeDate: alternativeDate && formatDate(alternativeDate, 'dayAndMonth'),
  });
}
