import * as v from 'valibot';
import { LIMITS, MINUTE_MS } from '../limits/index.js';
import { isoDateSchema } from '../schemas/index.js';
import { addDaysToDate } from '../time/index.js';
import { describeGroups } from './describeGroups.js';
import { excludeDates } from './excludeDates.js';
import { groupTokens } from './groupTokens.js';
import { joinEndDates } from './joinEndDates.js';
import { normalizeLines } from './normalizeLines.js';
import { resolveDates } from './resolveDates.js';
import { scoreDraft } from './scoreDraft.js';
import { resolveClocks } from './selectTimes.js';
import { tokenizeLines } from './tokenizeLines.js';

// The region decides, not the language: a Spanish speaker in the US also receives month-first flyers.
const MONTH_FIRST_LOCALE_PATTERN = /^en$|^[a-z]{2,3}([-_][a-z]{4})?[-_](US|CA|PH|PR)\b/i;

function formatLocalTime(date, minutes) {
  return `${date}T${new Date(minutes * MINUTE_MS).toISOString().slice(11, 16)}`;
}

function getStartAndEnd({ startDate, endDate }, time, title) {
  if (!time) return { start: startDate, end: endDate };
  const { startMinutes, endMinutes } = resolveClocks(time, title);
  const start = formatLocalTime(startDate, startMinutes);
  if (endMinutes === null) return { start, end: endDate && formatLocalTime(endDate, startMinutes) };
  const end = formatLocalTime(endDate ?? startDate, endMinutes);
  return { start, end: end < start ? formatLocalTime(addDaysToDate(startDate, 1), endMinutes) : end };
}

function createDrafts(description) {
  const title = description.title.slice(0, LIMITS.titleLength);
  const location = description.location?.slice(0, LIMITS.shortTextLength) ?? null;
  const times = description.times.length > 0 ? description.times : [null];
  return description.spans.flatMap((span) =>
    times.map((time) => ({ title, ...getStartAndEnd(span, time, title), location, ...scoreDraft(description, span) })),
  );
}

/** Drops a later mention of a date that names no event of its own, such as `the trip on 27 August`. */
function removeBackReferences(descriptions) {
  const titlesByDate = new Map();
  return descriptions.filter(({ title, titleScore, layout, spans: [{ startDate }], times }) => {
    const earlierTitle = titlesByDate.get(startDate);
    const lastWord = title.toLowerCase().split(' ').at(-1);
    const isWeak = titleScore < 1.2 || (times.length === 0 && earlierTitle?.includes(lastWord));
    if (earlierTitle === undefined) titlesByDate.set(startDate, title.toLowerCase());
    return earlierTitle === undefined || layout !== 'sentence' || !isWeak;
  });
}

/** A flyer often repeats its event, as on a reply slip. A mention with a time replaces one with only the date. */
function removeRepeats(drafts) {
  const getKey = (title, start) => `${start} ${title.toLowerCase()}`;
  const timedDrafts = drafts.filter(({ start }) => start.includes('T'));
  const seenKeys = new Set(timedDrafts.map(({ title, start }) => getKey(title, start.slice(0, 10))));
  return drafts.filter(({ title, start }) => !seenKeys.has(getKey(title, start)) && seenKeys.add(getKey(title, start)));
}

/**
 * Returns `{ title, start, end, location, confidence, doubts }` for each event in entries, the recognized lines or
 * blocks. `start` and `end` are both dates (`end` inclusive) or both local times; `end` is null if none is printed.
 */
export function parseFlyerText(entries, { referenceDate, locale }) {
  if (!v.is(isoDateSchema, referenceDate)) {
    throw new RangeError(`Expected a YYYY-MM-DD date, got referenceDate=${referenceDate}`);
  }
  const textLength = entries.reduce((sum, entry) => sum + entry.length, 0);
  if (textLength > LIMITS.flyerTextLength) {
    throw new RangeError(`Expected at most ${LIMITS.flyerTextLength} characters, got textLength=${textLength}`);
  }
  const options = { referenceDate, isMonthFirst: MONTH_FIRST_LOCALE_PATTERN.test(locale) };
  const tokenizedLines = tokenizeLines(normalizeLines(entries), options);
  const lines = joinEndDates(excludeDates(resolveDates(tokenizedLines, options), options));
  return removeRepeats(removeBackReferences(describeGroups(groupTokens(lines), lines)).flatMap(createDrafts));
}
