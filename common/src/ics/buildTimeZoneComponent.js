import { compileRecurrence, getWeekdayOrdinal, RULE_WEEKDAY_CODES } from '../calendar/index.js';
import { DAY_MS, MINUTE_MS } from '../limits/index.js';
import { getOffsetMs, getWeekdayIndex } from '../time/index.js';
import { buildRuleProperty } from './buildRuleProperty.js';

const SCAN_STEP_MS = 20 * DAY_MS;
const YEAR_MS = 366 * DAY_MS;
const FUTURE_MS = 12 * YEAR_MS;

function findTransitionInstant(fromMs, toMs, timeZone) {
  if (toMs - fromMs <= MINUTE_MS) return toMs;
  const middleMs = fromMs + Math.floor((toMs - fromMs) / MINUTE_MS / 2) * MINUTE_MS;
  return getOffsetMs(middleMs, timeZone) === getOffsetMs(fromMs, timeZone)
    ? findTransitionInstant(middleMs, toMs, timeZone)
    : findTransitionInstant(fromMs, middleMs, timeZone);
}

function createTransition(instant, timeZone) {
  const fromOffsetMs = getOffsetMs(instant - MINUTE_MS, timeZone);
  return {
    instant,
    fromOffsetMs,
    toOffsetMs: getOffsetMs(instant, timeZone),
    onset: new Date(instant + fromOffsetMs).toISOString().slice(0, 19),
  };
}

function listTransitions(timeZone, fromMs, toMs) {
  const transitions = [];
  for (let instant = fromMs; instant < toMs; instant += SCAN_STEP_MS) {
    if (getOffsetMs(instant, timeZone) === getOffsetMs(instant + SCAN_STEP_MS, timeZone)) continue;
    transitions.push(createTransition(findTransitionInstant(instant, instant + SCAN_STEP_MS, timeZone), timeZone));
  }
  return transitions;
}

/** Replaces transitions that fall on the same weekday of a month every year with the first and its rule. */
function compressToRule(transitions) {
  if (transitions.length < FUTURE_MS / YEAR_MS) return transitions;
  const dates = transitions.map(({ onset }) => onset.slice(0, 10));
  const [start] = dates;
  const rrule = [-1, getWeekdayOrdinal(start)]
    .map(
      (ordinal) =>
        `FREQ=YEARLY;BYMONTH=${Number(start.slice(5, 7))};BYDAY=${ordinal}${RULE_WEEKDAY_CODES[getWeekdayIndex(start)]}`,
    )
    .find(
      (rule) =>
        compileRecurrence({ start, end: start, allDay: true, rrule: rule }).listDates(start, dates.at(-1)).join() ===
        dates.join(),
    );
  return rrule ? [{ ...transitions[0], rrule }] : transitions;
}

function formatOffset(offsetMs) {
  return (offsetMs < 0 ? '-' : '+') + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
}

const isDaylight = ({ fromOffsetMs, toOffsetMs }) => toOffsetMs > fromOffsetMs;

function buildObservance(transition) {
  const { onset, fromOffsetMs, toOffsetMs, rrule } = transition;
  const properties = [
    ['dtstart', {}, 'date-time', onset],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(fromOffsetMs)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(toOffsetMs)],
    rrule && buildRuleProperty(rrule),
  ];
  return [isDaylight(transition) ? 'daylight' : 'standard', properties.filter(Boolean), []];
}

/** Returns the jCal VTIMEZONE that defines timeZone from the instant firstMs on. */
export function buildTimeZoneComponent(timeZone, { firstMs, now }) {
  const fromMs = Math.max(0, Math.floor((Math.min(firstMs, now) - YEAR_MS) / DAY_MS) * DAY_MS);
  const transitions = listTransitions(timeZone, fromMs, now + FUTURE_MS);
  const isCurrent = ({ instant }) => instant >= now - YEAR_MS;
  const observances = [
    createTransition(fromMs, timeZone),
    ...transitions.filter((transition) => !isCurrent(transition)),
    ...[true, false].flatMap((isForward) =>
      compressToRule(transitions.filter((transition) => isCurrent(transition) && isDaylight(transition) === isForward)),
    ),
  ];
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], observances.map(buildObservance)];
}
