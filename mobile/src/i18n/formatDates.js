import { countDaysBetween, getLocalTime } from '@porchlight/common/time';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { getDeviceSettings, i18n } from './index.js';

const DATE_LOCALES = { en: enUS, es };
const MONTH_FIRST_LANGUAGE_TAG_PATTERN = /^en(-(US|CA|PH).*)?$/;
const RELATIVE_DAY_KEYS = { '-1': 'date.yesterday', 0: 'date.today', 1: 'date.tomorrow' };
const MAX_CACHED_TEXT_COUNT = 2000;

// A calendar view formats the same dates and times in every render.
const textsByKey = new Map();

function formatLocalTime(localTime, patternName, getPattern) {
  const key = `${i18n.language}/${getDeviceSettings().languageTag}/${patternName}/${localTime}`;
  if (!textsByKey.has(key)) {
    if (textsByKey.size === MAX_CACHED_TEXT_COUNT) textsByKey.clear();
    textsByKey.set(key, format(new Date(localTime), getPattern(patternName), { locale: DATE_LOCALES[i18n.language] }));
  }
  return textsByKey.get(key);
}

function getDatePattern(style) {
  const context = MONTH_FIRST_LANGUAGE_TAG_PATTERN.test(getDeviceSettings().languageTag) ? 'monthFirst' : undefined;
  return i18n.t(`datePattern.${style}`, { context });
}

/** Formats a `YYYY-MM-DD` date. `style` names a `datePattern.*` dictionary entry. */
export function formatDate(date, style = 'short') {
  return formatLocalTime(`${date}T12:00`, style, getDatePattern);
}

/** Returns Yesterday, Today, Tomorrow or the date, with its year if that differs from today's. */
export function formatRelativeDate(date, today) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  return key ? i18n.t(key) : formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

/** Formats the `HH:mm` at the end of localTime on the device's 12-hour or 24-hour clock. */
export function formatTime(localTime) {
  const time = localTime.slice(-5);
  if (getDeviceSettings().uses24HourClock) return time;
  return formatLocalTime(`2001-01-15T${time}`, 'time', () => 'h:mm a');
}

/** Formats an instant as a relative date and a time, such as "Today, 5:00 PM". */
export function formatInstant(instant, { now, timeZone }) {
  const localTime = getLocalTime(instant, timeZone);
  const date = formatRelativeDate(localTime.slice(0, 10), getLocalTime(now, timeZone).slice(0, 10));
  return i18n.t('date.withTime', { date, time: formatTime(localTime) });
}
