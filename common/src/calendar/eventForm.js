import { dequal } from 'dequal';
import * as v from 'valibot';
import { eventDefinition } from '../collections/definitions/calendar.js';
import { HOUR_MS } from '../limits/index.js';
import { getLocalTime } from '../time/index.js';
import {
  buildEventTimeFields,
  createEventTiming,
  eventTimingSchema,
  getEventStartDate,
  getEventTiming,
  moveEventToDate,
} from './eventTimes.js';
import { findRuleDate } from './recurrenceRules.js';
import { buildEventRule, createEventRepeat, findSeriesRepeat } from './repeatOptions.js';

// A draft is `{ values, timeZone, series, repeatDate }`: the form's initial values and what they are relative to.

export const EVENT_CONTENT_FIELD_NAMES = ['title', 'location', 'note', 'assigneeIds', 'reminderMinutes'];

const POSITIVE_INTEGER_PATTERN = /^\s*0*[1-9]\d{0,3}\s*$/;

export function pickEventContent(source) {
  return Object.fromEntries(EVENT_CONTENT_FIELD_NAMES.map((name) => [name, source[name]]));
}

/** The event starts at `time` on `date`. They default to today, and to the next full hour today or else 09:00. */
export function createEventDraft({ date, time, ...content }, { now, timeZone }) {
  const isToday = !date || getLocalTime(now, timeZone).startsWith(date);
  const nextHour = `${getLocalTime(now + HOUR_MS, timeZone).slice(0, 13)}:00`;
  const todayStart = !date || nextHour.startsWith(date) ? nextHour : `${date}T23:00`;
  const start = isToday && !time ? todayStart : `${date}T${time ?? '09:00'}`;
  const emptyContent = { title: '', location: null, note: null, assigneeIds: [], reminderMinutes: null };
  const values = {
    ...emptyContent,
    ...content,
    timing: createEventTiming({ start }),
    repeat: createEventRepeat(start.slice(0, 10)),
  };
  return { values, timeZone, series: null };
}

/** A timed series is edited in its own time zone, where its weekdays and its time of day are fixed. */
export function createOccurrenceDraft(occurrence, series, deviceTimeZone) {
  const timeZone = series && !series.allDay ? series.timeZone : deviceTimeZone;
  const timing = getEventTiming(occurrence, timeZone);
  const { repeat, date } = series
    ? findSeriesRepeat(series, occurrence.recurrenceId)
    : { repeat: createEventRepeat(timing.start.slice(0, 10)) };
  return { values: { ...pickEventContent(occurrence.event), timing, repeat }, timeZone, series, repeatDate: date };
}

/** Returns the date that the repeat is relative to: for a series, draft.repeatDate until the user picks another. */
export function getDraftRepeatDate(draft, timing) {
  const date = timing.start.slice(0, 10);
  return draft.series && draft.values.timing.start.startsWith(date) ? draft.repeatDate : date;
}

function buildDraftRule(draft, { timing, repeat }) {
  return buildEventRule(repeat, {
    date: getDraftRepeatDate(draft, timing),
    allDay: timing.allDay,
    timeZone: draft.timeZone,
  });
}

/** Returns the name of the `validation.*` dictionary entry for an invalid repeat, or null. */
function getRepeatErrorName(draft, values) {
  const { frequency, interval, weekdays, endMode, count, untilDate } = values.repeat;
  if (!frequency || !v.is(eventTimingSchema, values.timing)) return null;
  if (!POSITIVE_INTEGER_PATTERN.test(interval)) return 'repeatInterval';
  if (frequency === 'WEEKLY' && weekdays.length === 0) return 'repeatWeekdays';
  if (dequal(values.repeat, draft.values.repeat)) return null;
  if (endMode === 'count' && !POSITIVE_INTEGER_PATTERN.test(count)) return 'repeatCount';
  if (endMode !== 'until') return null;
  const anchorDate = getDraftRepeatDate(draft, values.timing);
  const firstDate = draft.series
    ? getEventStartDate(draft.series)
    : findRuleDate(buildDraftRule(draft, values), { anchorDate });
  return untilDate >= (firstDate ?? anchorDate) ? null : 'repeatUntil';
}

export function createEventFormSchema(draft) {
  return v.pipe(
    v.object({ ...pickEventContent(eventDefinition.schema.entries), timing: eventTimingSchema, repeat: v.any() }),
    v.forward(
      v.check(
        (values) => getRepeatErrorName(draft, values) === null,
        ({ input }) => getRepeatErrorName(draft, input),
      ),
      ['repeat'],
    ),
  );
}

/** Returns the time fields and rrule of form values, or null if they are invalid. A new repeat starts on its first date. */
export function buildEventSchedule(draft, values) {
  if (!v.is(eventTimingSchema, values.timing) || getRepeatErrorName(draft, values)) return null;
  const timeFields = buildEventTimeFields(values.timing, draft.timeZone);
  const rrule = buildDraftRule(draft, values);
  const firstDate = rrule && !draft.series && findRuleDate(rrule, { anchorDate: values.timing.start.slice(0, 10) });
  return { ...(firstDate ? moveEventToDate(timeFields, firstDate) : timeFields), rrule };
}

/** Returns only the event fields that the user changed, so that saving overwrites no concurrent edit of another. */
export function getChangedEventFields(draft, values) {
  const changedNames = EVENT_CONTENT_FIELD_NAMES.filter((name) => !dequal(values[name], draft.values[name]));
  const { rrule, ...timeFields } = buildEventSchedule(draft, values);
  return {
    ...Object.fromEntries(changedNames.map((name) => [name, values[name]])),
    ...(!dequal(timeFields, buildEventTimeFields(draft.values.timing, draft.timeZone)) && timeFields),
    ...(rrule !== buildDraftRule(draft, draft.values) && { rrule }),
  };
}

/** Whether the user chose another repeat, as opposed to the rule following a new start. */
export function isDraftRepeatChanged(draft, values) {
  return buildDraftRule(draft, values) !== buildDraftRule(draft, { ...values, repeat: draft.values.repeat });
}
