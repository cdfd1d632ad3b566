import { buildEventTimeFields, getEventTiming, moveTimingStart } from '../calendar/eventTimes.js';
import { expandOccurrences } from '../calendar/expandOccurrences.js';
import { addDaysToDate, countDaysBetween } from '../time/index.js';
import { foldText } from './text.js';

const MAXIMUM_MOVE_DAYS = 60;
const IGNORED_WORDS = new Set(['v', 'vs', 'at', 'the', 'and']);

const getStartDate = ({ timing }) => timing.start.slice(0, 10);

function listTitleWords(title) {
  const words = foldText(title)
    .replace(/['’]/g, '')
    .match(/[\p{L}\d]+/gu)
    ?.filter((word) => !IGNORED_WORDS.has(word));
  return words?.length > 0 ? words : [title];
}

function getTitleKey({ title }) {
  return listTitleWords(title).join(' ');
}

/** `Bake sale` and `PTA bake sale` name the same event; `Year 3 trip` and `Year 4 trip` do not. */
function hasSimilarTitle(first, second) {
  const [firstWords, secondWords] = [first, second].map(({ title }) => listTitleWords(title));
  const isSubset = (words, otherWords) => words.every((word) => otherWords.includes(word));
  return isSubset(firstWords, secondWords) || isSubset(secondWords, firstWords);
}

function indexBy(items, getKey) {
  const itemsByKey = new Map(items.map((item) => [getKey(item), []]));
  for (const item of items) itemsByKey.get(getKey(item)).push(item);
  return itemsByKey;
}

function findDuplicates(drafts, events, timeZone) {
  const draftsByYear = indexBy(drafts, ({ timing }) => timing.start.slice(0, 4));
  return [...draftsByYear.values()].flatMap((yearDrafts) => {
    const dates = yearDrafts.map(getStartDate).sort();
    const range = { startDate: dates[0], endDate: addDaysToDate(dates.at(-1), 1), timeZone };
    const occurrencesByStart = indexBy(expandOccurrences(events, range), ({ start }) => start);
    return yearDrafts.flatMap((draft) => {
      const { start, end } = buildEventTimeFields(draft.timing, timeZone);
      const hasNewEnd = (occurrence) => draft.hasEnd && isUpdatable(occurrence.event) && occurrence.end !== end;
      const occurrence = occurrencesByStart
        .get(start)
        ?.find((each) => hasSimilarTitle(draft, each) && !hasNewEnd(each));
      return occurrence ? [[draft.id, { kind: 'duplicate', event: occurrence.event, isSelected: false }]] : [];
    });
  });
}

function isUpdatable({ source, rrule, seriesId }) {
  return source === 'scan' && !rrule && !seriesId;
}

/** A past event with the same title is an earlier meeting, and not an earlier time of this one. */
function listMoveCandidates(drafts, events, { timeZone, today }) {
  const eventsByTitle = indexBy(events.filter(isUpdatable), getTitleKey);
  const candidates = drafts.flatMap((draft) =>
    (eventsByTitle.get(getTitleKey(draft)) ?? []).flatMap((event) => {
      const { start, end } = getEventTiming(event, timeZone);
      const dayCount = Math.abs(countDaysBetween(start.slice(0, 10), getStartDate(draft)));
      const distanceMs = Math.abs(Date.parse(`${start}Z`) - Date.parse(`${draft.timing.start}Z`));
      const isUpcoming = end >= today && draft.timing.end >= today;
      return dayCount <= (isUpcoming ? MAXIMUM_MOVE_DAYS : 0) ? [{ draft, event, dayCount, distanceMs }] : [];
    }),
  );
  return candidates.sort((first, second) => first.distanceMs - second.distanceMs);
}

/**
 * Returns a Map from draft id to `{ kind, event, isSelected }`. The kind is 'duplicate' for a draft that is already in
 * the calendar, and 'moved' for a scanned event at a new time. A move starts selected only on the same day, or if other
 * drafts show that the flyer revises that event's import.
 */
export function matchScanDrafts(drafts, events, { timeZone, today }) {
  const matches = new Map(findDuplicates(drafts, events, timeZone));
  const matchedEvents = new Set([...matches.values()].map(({ event }) => event));
  const revisedImportIds = new Set([...matchedEvents].map(({ importId }) => importId).filter(Boolean));
  for (const { draft, event, dayCount } of listMoveCandidates(drafts, events, { timeZone, today })) {
    if (matches.has(draft.id) || matchedEvents.has(event)) continue;
    matchedEvents.add(event);
    matches.set(draft.id, { kind: 'moved', event, isSelected: dayCount === 0 || revisedImportIds.has(event.importId) });
  }
  return matches;
}

/**
 * Returns `{ selected, updatedEvent }`. `choice` is 'skip', 'select', 'add', 'update', or undefined before the user
 * chooses. 'select' moves the matched event only if that move would start selected.
 */
export function applyDraftChoice(match, choice) {
  const selected = choice ? choice !== 'skip' : (match?.isSelected ?? true);
  const isUpdate = choice === 'update' || (selected && choice !== 'add' && match?.isSelected);
  return { selected, updatedEvent: match?.kind === 'moved' && isUpdate ? match.event : undefined };
}

/** Returns the fields that move `event` to the draft's time. It keeps its duration unless the draft has an end. */
export function buildMovedEventFields({ timing, hasEnd, location }, event, timeZone) {
  const keepsDuration = !hasEnd && !event.allDay && !timing.allDay;
  const newTiming = keepsDuration ? moveTimingStart(getEventTiming(event, timeZone), timing.start) : timing;
  return { ...buildEventTimeFields(newTiming, timeZone), ...(location && { location }) };
}
