import { getMessageTime, getSingleLineExcerpt } from '@porchlight/common/chat';
import { parseFlyerText } from '@porchlight/common/flyer';
import { LIMITS } from '@porchlight/common/limits';
import { addDaysToDate, getLocalDate, getWeekdayIndex } from '@porchlight/common/time';

const WEEKDAY_NAMES = [
  'sunday|domingo',
  'monday|lunes',
  'tuesday|martes',
  'wednesday|mi[eé]rcoles',
  'thursday|jueves',
  'friday|viernes',
  'saturday|s[aá]bado',
];

/** Replaces the first word for a day, which the flyer parser does not resolve, with that day's date. */
function resolveRelativeDay(text, referenceDate) {
  const dayOffsetsByName = [
    ['day after tomorrow|pasado mañana', 2],
    ...WEEKDAY_NAMES.map((names, index) => [names, (index - getWeekdayIndex(referenceDate) + 7) % 7 || 7]),
    // After these determiners, "mañana" means morning.
    ['tomorrow|(?<!\\b(?:la|esta) )mañana', 1],
    ['today|tonight|hoy|esta noche', 0],
  ].map(([names, dayOffset]) => [new RegExp(`\\b(?:${names})\\b`, 'i'), dayOffset]);
  const [pattern, dayOffset] = dayOffsetsByName.find(([candidate]) => candidate.test(text)) ?? [];
  return pattern ? text.replace(pattern, addDaysToDate(referenceDate, dayOffset)) : text;
}

/** Returns the initialValues of the event form. Dates are relative to the day on which the message was sent. */
export function getEventPrefill(message, { languageTag, timeZone }) {
  const { text } = message;
  const referenceDate = getLocalDate(getMessageTime(message), timeZone);
  const findDraft = (input) => parseFlyerText([input], { referenceDate, locale: languageTag })[0];
  const draft = findDraft(text) ?? findDraft(resolveRelativeDay(text, referenceDate));
  const title = getSingleLineExcerpt(draft?.title || text.split('\n')[0], LIMITS.titleLength);
  const [date, time] = draft?.start.split('T') ?? [];
  return { title, date, time, location: draft?.location ?? null, note: title === text ? null : text };
}
