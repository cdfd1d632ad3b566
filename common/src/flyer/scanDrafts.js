import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { createEventTiming, eventTimingSchema, moveTimingStart } from '../calendar/eventTimes.js';
import { eventDefinition } from '../collections/definitions/calendar.js';
import { LIMITS } from '../limits/index.js';
import { createTextSchema } from '../schemas/index.js';
import { getWeekdayIndex } from '../time/index.js';

export const flyerTextFormSchema = v.object({ text: createTextSchema(LIMITS.flyerTextLength) });

export const scanDraftFormSchema = v.object({
  ...v.pick(eventDefinition.schema, ['title', 'location']).entries,
  timing: eventTimingSchema,
});

/** Turns the result of parseFlyerText into editable `{ id, title, location, timing, hasEnd, confidence, doubts }`. */
export function createScanDrafts(parsedEvents, { defaultTitle }) {
  return parsedEvents.map(({ title, start, end, ...fields }, index) => ({
    ...fields,
    id: String(index),
    title: title.replace(/^(?!vs?\b|at )./, (letter) => letter.toUpperCase()) || defaultTitle,
    timing: createEventTiming({ start, end }),
    hasEnd: end !== null,
  }));
}

export function isScanDraftPast({ timing }, today) {
  return timing.end.slice(0, 10) < today;
}

function addYear(localTime) {
  return lightFormat(addYears(parseISO(localTime.slice(0, 10)), 1), 'yyyy-MM-dd') + localTime.slice(10);
}

/** Checks the printed weekday again, since it often disagrees only because the year was wrong. */
export function moveScanDraftToNextYear(draft) {
  const timing = { ...draft.timing, start: addYear(draft.timing.start), end: addYear(draft.timing.end) };
  const weekdayIndex = getWeekdayIndex(timing.start.slice(0, 10));
  const doubts = draft.doubts
    .filter(({ printedWeekdayIndex }) => printedWeekdayIndex !== weekdayIndex)
    .map((doubt) => (doubt.alternativeDate ? { ...doubt, alternativeDate: addYear(doubt.alternativeDate) } : doubt));
  // 28 and 29 February map to the same day, which can put the end before the start.
  return {
    ...draft,
    doubts,
    timing: timing.start <= timing.end ? timing : moveTimingStart(draft.timing, timing.start),
  };
}

export function moveScanDraftToDate(draft, date) {
  return {
    ...draft,
    timing: moveTimingStart(draft.timing, date + draft.timing.start.slice(10)),
    doubts: draft.doubts.filter(({ code }) => code !== 'ambiguous-date' && code !== 'weekday-mismatch'),
  };
}

/** `values` is the output of scanDraftFormSchema. The user has now checked the draft, so no doubt remains. */
export function editScanDraft(draft, values) {
  const isDurationChanged = moveTimingStart(draft.timing, values.timing.start).end !== values.timing.end;
  return { ...draft, ...values, hasEnd: draft.hasEnd || isDurationChanged, confidence: 1, doubts: [] };
}
