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
  `\\b(${HOURS.join('|')})([ -]thirty)?(?= o'clock| in the (?:morning|afternoon|evening)|(?: (?:to|until) \\w{3,6})? [ap]\\.?m\\b)`,
  'gi',
);

const MINUTES_BY_FRACTION = { 'half past': 30, 'quarter past': 15, 'quarter to': 45 };
const FRACTION_PATTERN = new RegExp(
  `\\b(?:a )?(${Object.keys(MINUTES_BY_FRACTION).join('|')}) (${HOURS.join('|')}|1[0-2]|[1-9])\\b`,
  'gi',
);

function formatFraction(_, fraction, hourText) {
  const hour = Number(hourText) || HOURS.indexOf(hourText.toLowerCase()) + 1;
  const minute = MINUTES_BY_FRACTION[fraction.toLowerCase()];
  return `${minute > 30 ? hour - 1 || 12 : hour}:${minute}`;
}

function parseDay(text) {
  const words = text.toLowerCase().split(/[ -]/);
  return words.reduce((sum, word) => sum + (TENS_BY_NAME[word] ?? ORDINALS.indexOf(word) + 1), 0);
}

/** Writes the days and hours that a formal invitation spells out as digits. */
export function replaceNumberWords(text) {
  return text
    .replace(DAY_PATTERN, (day) => `${parseDay(day)}th`)
    .replace(FRACTION_PATTERN, formatFraction)
    .replace(HOUR_PATTERN, (_, hour, thirty) => {
      return `${HOURS.indexOf(hour.toLowerCase()) + 1}:${thirty ? '30' : '00'}`;
    });
}
