import { compileRecurrence } from '../calendar/index.js';
import { addDaysToDate, getOffsetMs, isValidTimeZone } from '../time/index.js';
import { getProperties, getText, parseProperties } from './components.js';
import { parseOffsetMs, parseTimeValue } from './timeValues.js';

const SAMPLE_INTERVAL_DAYS = 3;
const SAMPLE_COUNT = 122;

function parseObservance(component) {
  const start = parseTimeValue(getText(component, 'dtstart'));
  const offsetMs = parseOffsetMs(getText(component, 'tzoffsetto'));
  if (!start || offsetMs === null) return [];
  const extraStarts = getProperties(component, 'rdate').flatMap(({ values }) => values.map(parseTimeValue));
  return {
    offsetMs,
    previousOffsetMs: parseOffsetMs(getText(component, 'tzoffsetfrom')) ?? offsetMs,
    time: start.time ?? '00:00:00',
    dates: [start, ...extraStarts].filter(Boolean).map(({ date }) => date),
    recurrence: compileRecurrence({
      start: start.date,
      end: start.date,
      allDay: true,
      rrule: getText(component, 'rrule'),
    }),
  };
}

/** Returns, latest first, the transitions that decide the offsets in `year`. */
function listTransitions(observances, year) {
  return observances
    .flatMap(({ dates, recurrence, time, ...offsets }) => {
      const [toDate] = [`${year}-12-31`, recurrence?.lastDate].sort();
      const ruleDates = recurrence?.listDates(addDaysToDate(toDate, -2 * 366), toDate) ?? [];
      return [...dates, ...ruleDates].map((date) => ({ onset: `${date}T${time}`, ...offsets }));
    })
    .sort((left, right) => (left.onset < right.onset ? 1 : -1));
}

/** Evaluates a VTIMEZONE, or returns null if it defines no offset. ICAL.Timezone is unbounded on a faulty rule. */
export function createCustomTimeZone(component) {
  const observances = component.children.map(parseProperties).flatMap(parseObservance);
  if (observances.length === 0) return null;
  const transitionsByYear = new Map();
  const matchesByKey = new Map();

  function getLocalOffsetMs(localTime) {
    const year = localTime.slice(0, 4);
    if (!transitionsByYear.has(year)) transitionsByYear.set(year, listTransitions(observances, year));
    const transitions = transitionsByYear.get(year);
    return transitions.find(({ onset }) => onset <= localTime)?.offsetMs ?? transitions.at(-1).previousOffsetMs;
  }

  function hasSameOffset(timeZone, localTime) {
    const offsetMs = getLocalOffsetMs(localTime);
    return getOffsetMs(Date.parse(`${localTime}Z`) - offsetMs, timeZone) === offsetMs;
  }

  function computeClosestMatch(localTime, candidates) {
    const samples = Array.from(
      { length: SAMPLE_COUNT },
      (_, index) => `${addDaysToDate(`${localTime.slice(0, 4)}-01-01`, index * SAMPLE_INTERVAL_DAYS)}T12:00:00`,
    );
    let closest = { timeZone: 'UTC', matchCount: 0 };
    for (const timeZone of candidates) {
      if (!isValidTimeZone(timeZone) || !hasSameOffset(timeZone, localTime)) continue;
      const matchCount = samples.filter((sample) => hasSameOffset(timeZone, sample)).length;
      if (matchCount === SAMPLE_COUNT) return { timeZone, isExact: true };
      if (matchCount > closest.matchCount) closest = { timeZone, matchCount };
    }
    return { timeZone: closest.timeZone, isExact: false };
  }

  /** Returns `{ timeZone, isExact }`: the first of the IANA `candidates` that agrees best in the year of localTime. */
  function findClosestMatch(localTime, candidates) {
    const key = `${localTime.slice(0, 4)}/${getLocalOffsetMs(localTime)}`;
    if (!matchesByKey.has(key)) matchesByKey.set(key, computeClosestMatch(localTime, candidates));
    return matchesByKey.get(key);
  }

  return { getLocalOffsetMs, findClosestMatch };
}
