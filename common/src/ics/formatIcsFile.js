import ICAL from 'ical.js';
import { compileRecurrence } from '../calendar/index.js';
import { getOffsetMs } from '../time/index.js';
import { buildRuleProperty } from './buildRuleProperty.js';
import { buildTimeZoneComponent } from './buildTimeZoneComponent.js';
import { getEventUid } from './eventIds.js';
import { replaceControlCharacters } from './replaceControlCharacters.js';

// Components and properties are jCal (RFC 7265), which ical.js escapes and folds.

// RFC 5545 allows 75 bytes in a line, and ical.js does not count the space that begins a folded one.
ICAL.foldLength = 74;

const ALL_DAY_REMINDER_MINUTE = 9 * 60;

const formatUtcTime = (instant) => `${new Date(instant).toISOString().slice(0, 19)}Z`;
const formatLocalTime = (instant, timeZone) => formatUtcTime(instant + getOffsetMs(instant, timeZone)).slice(0, -1);

function buildTextProperty(name, text) {
  return text && [name, {}, 'text', replaceControlCharacters(text)];
}

/** `value` is a date or an ISO instant. An instant is written in UTC unless timeZone is given. */
function buildTimeProperty(name, value, { allDay, timeZone }) {
  if (allDay) return [name, {}, 'date', value];
  if (!timeZone) return [name, {}, 'date-time', formatUtcTime(value)];
  return [name, { tzid: timeZone }, 'date-time', formatLocalTime(Date.parse(value), timeZone)];
}

function buildOriginalStartProperty(name, series, recurrenceId) {
  const [, params, type, firstStart] = buildTimeProperty(name, series.start, series);
  return [name, params, type, recurrenceId + firstStart.slice(recurrenceId.length)];
}

function buildAlarm({ title, allDay, reminderMinutes }) {
  const trigger = ICAL.Duration.fromSeconds(((allDay ? ALL_DAY_REMINDER_MINUTE : 0) - reminderMinutes) * 60).toString();
  return [
    'valarm',
    [
      buildTextProperty('action', 'DISPLAY'),
      buildTextProperty('description', title),
      ['trigger', {}, 'duration', trigger],
    ],
    [],
  ];
}

function buildEvent(event, { id = event.id, timeZone, now, extraProperties = [] }) {
  const { allDay } = event;
  const end = allDay ? ICAL.Time.fromDateString(event.end).adjust(1, 0, 0, 0).toString() : event.end;
  const properties = [
    buildTextProperty('uid', getEventUid(id)),
    buildTimeProperty('dtstamp', now, {}),
    buildTextProperty('summary', event.title),
    buildTimeProperty('dtstart', event.start, { allDay, timeZone }),
    buildTimeProperty('dtend', end, { allDay, timeZone }),
    ...extraProperties,
    buildTextProperty('location', event.location),
    buildTextProperty('description', event.note),
  ];
  return ['vevent', properties.filter(Boolean), Number.isInteger(event.reminderMinutes) ? [buildAlarm(event)] : []];
}

function buildSeries({ series, exceptions }, now) {
  const isOverride = (exception) => exception.seriesId === series.id && !exception.isCancelled;
  const overrides = exceptions.filter(isOverride);
  const excludedDates = new Set(exceptions.map(({ recurrenceId }) => recurrenceId));
  for (const { recurrenceId } of overrides) excludedDates.delete(recurrenceId);
  const extraProperties = [
    buildRuleProperty(series.rrule),
    ...[...excludedDates].sort().map((date) => buildOriginalStartProperty('exdate', series, date)),
  ];
  return [
    buildEvent(series, { timeZone: series.timeZone, now, extraProperties }),
    ...overrides.map((override) =>
      buildEvent(override, {
        id: series.id,
        now,
        extraProperties: [buildOriginalStartProperty('recurrence-id', series, override.recurrenceId)],
      }),
    ),
  ];
}

/** Returns each `{ series, exceptions }` with the exceptions that replace one of its occurrences, and the other events. */
function groupBySeries(events) {
  const exceptionsBySeriesId = new Map();
  const recurrencesById = new Map();
  for (const event of events) {
    if (!event.recurrenceId) recurrencesById.set(event.id, !event.isCancelled && compileRecurrence(event));
    else if (exceptionsBySeriesId.has(event.seriesId)) exceptionsBySeriesId.get(event.seriesId).push(event);
    else exceptionsBySeriesId.set(event.seriesId, [event]);
  }
  const groups = events
    .filter(({ id }) => recurrencesById.get(id))
    .map((series) => {
      const previousLastDate = recurrencesById.get(series.previousSeriesId)?.lastDate ?? '';
      const exceptions = [
        ...(exceptionsBySeriesId.get(series.id) ?? []),
        ...(exceptionsBySeriesId.get(series.previousSeriesId) ?? []).filter(
          ({ recurrenceId }) => recurrenceId > previousLastDate,
        ),
      ];
      const { listDates } = recurrencesById.get(series.id);
      return {
        series,
        exceptions: exceptions.filter(({ recurrenceId }) => listDates(recurrenceId, recurrenceId).length > 0),
      };
    });
  const groupedEvents = new Set(
    groups.flatMap(({ series, exceptions }) => [
      series,
      ...exceptions.filter(({ seriesId }) => seriesId === series.id),
    ]),
  );
  return { groups, singleEvents: events.filter((event) => !groupedEvents.has(event) && !event.isCancelled) };
}

/** Returns the text of an iCalendar file with the events of one space. It names no member. */
export function formatIcsFile(events, { calendarName, now }) {
  const { groups, singleEvents } = groupBySeries(events);
  const firstInstantsByTimeZone = new Map();
  for (const { series } of groups.filter((group) => !group.series.allDay)) {
    firstInstantsByTimeZone.set(
      series.timeZone,
      Math.min(firstInstantsByTimeZone.get(series.timeZone) ?? now, Date.parse(series.start)),
    );
  }
  const properties = [
    buildTextProperty('version', '2.0'),
    buildTextProperty('prodid', '-//Porchlight//Calendar//EN'),
    buildTextProperty('x-wr-calname', calendarName),
  ];
  const components = [
    ...[...firstInstantsByTimeZone].map(([timeZone, firstMs]) => buildTimeZoneComponent(timeZone, { firstMs, now })),
    ...groups.flatMap((group) => buildSeries(group, now)),
    ...singleEvents.map((event) => buildEvent(event, { now })),
  ];
  return ICAL.stringify(['vcalendar', properties.filter(Boolean), components]);
}
