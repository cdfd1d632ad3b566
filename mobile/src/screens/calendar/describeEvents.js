import { getEventTiming } from '@porchlight/common/calendar';
import { formatDate, formatTime } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/index.js';

const REMINDER_UNITS = [
  ['weeks', 10_080],
  ['days', 1440],
  ['hours', 60],
  ['minutes', 1],
];

export function formatRange(start, end) {
  return start === end ? start : i18n.t('calendar.range', { start, end });
}

/** Names a shared half of the day once, as in "4:30 – 5:15 PM". */
function formatTimeRange(start, end) {
  const [startText, endText] = [formatTime(start), formatTime(end)];
  const [clockText, dayPeriod] = startText.split(/ (.+)/);
  const isPeriodShared = dayPeriod && startText !== endText && endText.endsWith(dayPeriod) && !end.endsWith('00:00');
  return formatRange(isPeriodShared ? clockText : startText, endText);
}

export const formatOverflowCount = (count) => `+${count}`;

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeAssignees(assignees, maxNameCount = Infinity) {
  if (assignees.length === 0) return i18n.t('member.everyone');
  const names = assignees
    .slice(0, maxNameCount)
    .map(({ displayName }) => displayName)
    .join(', ');
  const count = assignees.length - maxNameCount;
  return count > 0 ? `${names} ${formatOverflowCount(count)}` : names;
}

export function describeReminder(minutes, allDay) {
  if (minutes === null) return i18n.t('calendar.reminder.none');
  if (minutes === 0) return i18n.t(allDay ? 'calendar.reminder.onTheDay' : 'calendar.reminder.atStart');
  const [unit, unitMinutes] = REMINDER_UNITS.find(([, size]) => minutes % size === 0);
  return i18n.t(`calendar.reminder.${unit}`, { count: minutes / unitMinutes });
}

export function describeTimeZone(timeZone) {
  // The sign in an `Etc/GMT` name is the opposite of its UTC offset.
  if (/^Etc\/GMT[+-]/.test(timeZone)) return timeZone.replace('Etc/GMT+', 'UTC−').replace('Etc/GMT-', 'UTC+');
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Describes the part of an occurrence that falls on `date`, such as "17:00 – 18:00" or "Until 10:00". */
export function describeTimeOnDate(occurrence, date, timeZone) {
  const { allDay, startDate, endDate } = occurrence;
  if (allDay || (date > startDate && date < endDate)) return i18n.t('calendar.allDay');
  const { start, end } = getEventTiming(occurrence, timeZone);
  if (startDate === endDate) return formatTimeRange(start, end);
  const time = formatTime(date === startDate ? start : end);
  // `count` is the displayed hour, which selects the Spanish article: "la 1:30", but "las 2:30".
  return i18n.t(date === startDate ? 'calendar.fromTime' : 'calendar.untilTime', { time, count: parseInt(time, 10) });
}

/** Describes a whole occurrence with its dates, such as "Mon 4 Jan, 17:00 – 18:00". */
export function describeOccurrenceTime(occurrence, timeZone, dateStyle = 'short') {
  const { allDay, start, end } = getEventTiming(occurrence, timeZone);
  const [startDate, endDate] = [start, end].map((localTime) => formatDate(localTime.slice(0, 10), dateStyle));
  const addTime = (date, time) => i18n.t('date.withTime', { date, time });
  if (allDay) return formatRange(startDate, endDate);
  if (startDate === endDate) return addTime(startDate, formatTimeRange(start, end));
  return formatRange(addTime(startDate, formatTime(start)), addTime(endDate, formatTime(end)));
}
