import { WEEKDAY_SOURCE } from './calendarNames.js';
import { selectPhrase } from './selectTitle.js';
import { compileTerms, foldText } from './text.js';
import { ARRIVAL_TERMS, ENDING_TERMS } from './vocabulary.js';

const LABEL_LENGTH = 45;
const HALF_DAY_MINUTES = 12 * 60;
const ARRIVAL_PATTERN = compileTerms(ARRIVAL_TERMS);
const ENDING_PATTERN = compileTerms(ENDING_TERMS);
const START_PATTERN = compileTerms(
  'starts? starting begins? beginning commences? commencing kick.?off ko leaves? departs? empieza',
);
const SHARED_PATTERN = compileTerms(`
  all(?!_welcome|_ages?|_are|.school|_saints) each every both always unless daily nightly ${WEEKDAY_SOURCE}(?<=day)s todos todas cada
  (?:games|matches|sessions|classes|lessons|meetings|rehearsals|practices|performances|shows)_(?:are|start|begin|run|kick|at|will)`);
const EVENING_PATTERN = compileTerms('night evening dinner supper disco dance fireworks party concert quiz cena noche');
const MORNING_PATTERN = compileTerms('morning breakfast sunrise run sale donuts muffins desayuno');

/** Returns 'start', 'arrival', 'end' or 'plain', from the words that label the time. */
function getRole(token, line, index) {
  if (line.isEnd) return 'end';
  const nextToken = line.timeTokens[index + 1];
  if (nextToken && /^ for( an?)? $/.test(token.textAfter)) return 'arrival';
  const isLabelAfter = !/[a-z]{2}/.test(line.timeTokens[0].textBefore.slice(-LABEL_LENGTH));
  const labelBefore = token.textBefore
    .slice(-LABEL_LENGTH)
    .split(/[,;(|]|\band\b/)
    .at(-1);
  const labelAfter = token.textAfter.slice(0, LABEL_LENGTH).split(/[,;(|.\t]| - (?=.*\w $)/)[0];
  const isLastLabeledBefore = !/[a-z]{2}/.test(line.timeTokens.at(-1).textAfter.slice(0, LABEL_LENGTH));
  const label = isLabelAfter && !isLastLabeledBefore ? labelAfter : labelBefore;
  if (START_PATTERN.test(label)) return 'start';
  if (ENDING_PATTERN.test(label)) return 'end';
  return ARRIVAL_PATTERN.test(label) ? 'arrival' : 'plain';
}

export function listTimes(line) {
  const isNamed = line.spans.length === 0 && Boolean(selectPhrase(line));
  return line.timeTokens.map((token, index) => ({ ...token, line, isNamed, role: getRole(token, line, index) }));
}

/** True if an undated line states a time for every row, as in `All games start at 10am`. */
export function isSharedTimeLine(line) {
  return line.spans.length === 0 && line.timeTokens.length > 0 && SHARED_PATTERN.test(line.foldedText);
}

/**
 * Returns `{ startClock, endClock }` for each sitting of the event that lines describe, most relevant line first.
 * With hasArrivalColumn, the first of two unlabeled times is the arrival; with hasEndTime, the second is the end.
 */
export function selectTimes(lines, { hasArrivalColumn, hasEndTime }) {
  const times = lines.flatMap(listTimes);
  const startTimes = times.filter(({ role }) => role === 'start' || role === 'plain');
  if (hasArrivalColumn && startTimes.length > 1) startTimes.shift();
  const time =
    startTimes.find(({ line, isNamed, role }) => line === lines[0] || !isNamed || role === 'start') ??
    times.find(({ line, endClock }) => line === lines[0] && endClock) ??
    startTimes[0] ??
    times.find(({ line, role }) => role === 'arrival' || line === lines[0] || line === lines[1]);
  if (!time) return [];
  const laterTimes = times.slice(times.indexOf(time) + 1);
  const isAlternative = ({ line, textBefore }) =>
    line === time.line && /^,? ?(,|&|\/|and|or|y)( again)?( at)? ?$/.test(textBefore);
  if (laterTimes[0] && isAlternative(laterTimes[0])) return [time, ...laterTimes.filter(isAlternative)];
  const endTime = laterTimes.find(
    ({ role, line }) => role === 'end' || (hasEndTime && (line === time.line || line.phrases.length === 0)),
  );
  return [{ ...time, endClock: time.endClock ?? endTime?.startClock }];
}

function getMinutes({ hour, minute }, meridiem) {
  return (meridiem === 'none' ? hour : (hour % 12) + (meridiem === 'pm' ? 12 : 0)) * 60 + minute;
}

function inferMeridiem({ hour }, title) {
  if (hour === 12 || hour < 6) return 'pm';
  if (hour < 8) return MORNING_PATTERN.test(foldText(title)) ? 'am' : 'pm';
  return hour < 10 && EVENING_PATTERN.test(foldText(title)) ? 'pm' : 'am';
}

/** Returns minutes after midnight. A clock with no am or pm takes the reading that gives the shortest duration. */
export function resolveClocks({ startClock, endClock }, title) {
  const getDuration = () => {
    const difference = getMinutes(endClock, 'am') - getMinutes(startClock, 'am');
    return (difference + HALF_DAY_MINUTES) % HALF_DAY_MINUTES || HALF_DAY_MINUTES;
  };
  const wrapMinutes = (minutes) => (minutes + 2 * HALF_DAY_MINUTES) % (2 * HALF_DAY_MINUTES);
  const endMinutes = endClock?.meridiem ? wrapMinutes(getMinutes(endClock, endClock.meridiem)) : null;
  const startMeridiem = startClock.meridiem ?? (endClock?.meridiem === 'none' ? 'none' : undefined);
  if (!startMeridiem && endMinutes !== null)
    return { startMinutes: wrapMinutes(endMinutes - getDuration()), endMinutes };
  const startMinutes = getMinutes(startClock, startMeridiem ?? inferMeridiem(startClock, title));
  return { startMinutes, endMinutes: endMinutes ?? (endClock ? wrapMinutes(startMinutes + getDuration()) : null) };
}
