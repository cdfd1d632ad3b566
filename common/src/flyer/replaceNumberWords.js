import { MONTH_SOURCE } from './calendarNames.js';
import { splitWords } from './text.js';

const ORDINALS =
  splitWords(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`);
const HOURS = splitWords('one two three four five six seven eight nine ten eleven twelve');
const TENS_BY_NAME = { twenty: 20, thirty: 30, thirtieth: 30 };
const DAY_SOURCE = `(?:(?:twenty|thirty)[ -])?(?:${ORDINALS.join('|')}|thirtieth)`;
const DAY_PATTERN = new RegExp(
  `\\b${DAY_SOURCE}(?= of ${MONTH_SOURCE}\\b)|\\b(?<=\\b${MONTH_SOURCE} (?:the )?)${DAY_SOURCE}(?=[,.]|$| at )`,
  'gi',
);
const HOUR_PATTERN = new RegExp(
  `\\b(half past )?(${HOURS.join('|')})([ -]thirty)?(?= o'clock| in the (?:morning|afternoon|evening)| [ap]\\.?m\\b)`,
  'gi',
);

function parseDay(text) {
  const words = text.toLowerCase().split(/[ -]/);
  return words.reduce((sum, word) => sum + (TENS_BY_NAME[word] ?? ORDINALS.indexOf(word) + 1), 0);
}

/** Writes the days and hours that a formal invitation spells out as digits. */
export function replaceNumberWords(text) {
  return text
    .replace(DAY_PATTERN, (day) => `${parseDay(day)}th`)
    .replace(HOUR_PATTERN, (_, halfPast, hour, thirty) => {
      return `${HOURS.indexOf(hour.toLowerCase()) + 1}:${halfPast || thirty ? '30' : '00'}`;
    });
}
