import { MONTH_INDEX_BY_NAME, MONTH_SOURCE, WEEKDAY_INDEX_BY_NAME } from './calendarNames.js';
import { foldText, isUpperCase, splitWords, startsInLowerCase } from './text.js';
import { EVENT_NOUNS, ORGANIZER_NOUNS, LOCATION_NOUNS } from './vocabulary.js';

const DIGIT_BY_LETTER = { O: '0', o: '0', I: '1', l: '1', Z: '2', S: '5', B: '8' };
const LETTER_BY_DIGIT = { 0: 'o', 1: 'l', 3: 'e', 4: 'a', 5: 's', 8: 'b' };
const MINIMUM_FUZZY_NAME_LENGTH = 8;

const NUMBER_PATTERN =
  /\b([\dOoIlZSB]{1,4}?(?:[:./-][\dOoIlZSB]{1,4}?){0,3})(st|nd|rd|th|ST|ND|RD|TH| ?[ap]m| ?[AP]M|noon|(?<=:\w\w)[ap])?\b/g;
const DAY_BY_MONTH_PATTERN = new RegExp(
  `(?<=\\b${MONTH_SOURCE}\\.? )[\\dOIlZSB]{1,2}(?![\\w'])|(?<![\\w'])[\\dOIlZSB]{1,2}(?=(?:th)? ${MONTH_SOURCE}\\b)`,
  'gi',
);

/** The boundaries between a word and a number at which a recognizer has dropped the space. */
const LOST_SPACE_PATTERN = new RegExp(
  [
    /(?<=[a-z]{2})(?=\d[\dO]?(?:[:.][0-5O][\dO]|-\d| ?[ap]\.?m\b| ?[AP]M\b|st\b|nd\b|rd\b|th\b)|20\d\d\b)/,
    /(?<=\b\d\d(?:st|nd|rd|th)?)(?=[A-Z]{3})(?![OI]?(?:ST|ND|RD|TH|[AP]M|HRS)\b)/,
    /(?<=\b(?:at|to|till?|until|from))(?=\d\d?\b)/,
    /(?<=\b[\dlO]{0,3}\dO?(?:st|nd|rd|th|[ap]m)?|[ap]\.m\.)(?=[A-Z][a-z])(?![OISBZ](?:st|nd|rd|th|[ap](?:m|rn|nn)?|[lo]\w?\w?|hrs)\b)/,
    /(?<=\b\d\d?(?:st|nd|rd|th|[ap]m)?)(?=(?:at|to|till?|until|from|and|on|in|for|vs?)\b)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Maps the glyphs that a recognizer confuses to one representative each. */
function getGlyphKey(word) {
  return foldText(word)
    .replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit] ?? digit)
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replaceAll('l', 'i')
    .replaceAll('c', word.length > 4 ? 'e' : 'c');
}

const CALENDAR_NAMES = [...MONTH_INDEX_BY_NAME.keys(), ...WEEKDAY_INDEX_BY_NAME.keys()];
const NOUNS = splitWords(`${EVENT_NOUNS} ${LOCATION_NOUNS} ${ORGANIZER_NOUNS}`).filter((term) =>
  /^[a-z]{3,}$/.test(term),
);
const WORD_BY_GLYPH_KEY = new Map([
  ...CALENDAR_NAMES.filter((name) => name.length >= MINIMUM_FUZZY_NAME_LENGTH).flatMap((name) =>
    [...name].map((_, index) => [getGlyphKey(name.slice(0, index) + name.slice(index + 1)), name]),
  ),
  ...[...NOUNS, ...CALENDAR_NAMES].map((word) => [getGlyphKey(word), word]),
]);

function replaceLetters(number) {
  return number.replace(/[A-Za-z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

function repairNumber(match, number, suffix = '') {
  const isNumber = /\d/.test(number)
    ? suffix || /[:./]/.test(number) || !/[ZSB]/.test(number) || number.length === 4
    : /^[Il][IlO]?(:\w\w ?)?([ap]m| pm|st|th)$|^l[IlO]? am$|^\w\w?:[Oo]{2}|^[SB]pm$/i.test(match);
  return isNumber ? replaceLetters(number) + suffix : match;
}

function splitFusedWords(match, firstWord, secondWord) {
  const isFused =
    startsInLowerCase(firstWord) ||
    CALENDAR_NAMES.includes(foldText(firstWord)) ||
    WORD_BY_GLYPH_KEY.has(getGlyphKey(secondWord));
  return isFused ? `${firstWord} ${secondWord}` : match;
}

function splitFusedDay(match, word, day) {
  return MONTH_INDEX_BY_NAME.has(word.toLowerCase()) ? `${word} ${day}` : match;
}

function copyCase(word, original) {
  if (isUpperCase(original.replaceAll('l', '')) && /[A-Z].*[A-Z]/.test(original)) return word.toUpperCase();
  return /^[a-z]/.test(original) ? word : word[0].toUpperCase() + word.slice(1);
}

function repairWord(word) {
  if (/^\d+(st|nd|rd|th|[ap]m?|h\d*|hrs|km?|s|noon|ish)?$/i.test(word)) return word;
  const knownWord = WORD_BY_GLYPH_KEY.get(getGlyphKey(word));
  if (knownWord) return knownWord === foldText(word) ? word : copyCase(knownWord, word);
  const letterRuns = foldText(word).split(/\d+(?:st|nd|rd|th)?/);
  const isCompound = letterRuns.some((run) => CALENDAR_NAMES.includes(run) || /^([ap]m|to|years?|yrs?)$/.test(run));
  if (isCompound || /[2679]/.test(word) || letterRuns.join('').length < 2) return word;
  if (!/\d/.test(word)) return word.replace(/(?<=[a-z]{2}I?)I|(?<=^[A-Z][a-z]?)I(?=[a-zI]{2}|I$)/g, 'l');
  if (word.length < 4 && !word.includes('0')) return word;
  const repairedWord = word
    .toLowerCase()
    .replace(/(?<![aeiou01])1(?=[^aeiouy1])/g, 'i')
    .replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit]);
  return copyCase(repairedWord, word);
}

/** Corrects letters read in place of digits, digits read in place of letters, and split times. */
export function repairText(text) {
  return text
    .replace(/(?<=[\dOl] ?[ap])(rn|nn)\b/g, 'm')
    .replace(LOST_SPACE_PATTERN, ' ')
    .replace(/(?<=\b\d\d?)( ?[:;] ?)(?=[0-5][\dO] ?[ap]\.?m)/gi, ':')
    .replace(/\b([A-Za-z][a-z]{1,20}|v)([A-Z][a-z]{2,20})\b/g, splitFusedWords)
    .replace(/\b([A-Z][a-z]{2,8}?)(I[Il]|[Il][O\d]|\d[IlO])\b/g, splitFusedDay)
    .replace(/(?<![\w'])l(?= ?(?:[ap]\.m|[AP]M|- ?\d))/g, '1')
    .replace(NUMBER_PATTERN, repairNumber)
    .replace(/[\dA-Za-zÀ-ž]{2,24}/g, repairWord)
    .replace(DAY_BY_MONTH_PATTERN, (day) => (/^[Io]$/.test(day) ? day : replaceLetters(day)));
}
