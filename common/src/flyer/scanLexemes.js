import { MONTH_INDEX_BY_NAME, MONTH_SOURCE, WEEKDAY_INDEX_BY_NAME, WEEKDAY_SOURCE } from './calendarNames.js';
import { foldText, joinTerms } from './text.js';
import { FEAST_DAYS, NUMBERED_NOUNS, SCRIPTURE_BOOKS, UNIT_NOUNS } from './vocabulary.js';

const MERIDIEM_SOURCE = `(?: ?[ap]\\.? ?m\\b\\.?|[ap]\\b| (?:o'?clock )?(?:in the|de la) (?:morning|afternoon|evening|manana|tarde|noche))`;
const CLOCK_SUFFIX_SOURCE = `(?:${MERIDIEM_SOURCE}| ?(?:o'?clock|noon|midday|h|hrs|horas|ish)\\b)`;
const NOT_DAY_OR_HOUR_SOURCE = `(?![:./]?\\d|[a-z]|${CLOCK_SUFFIX_SOURCE}|(?: ?- ?\\d\\d?)? (?:de )?${MONTH_SOURCE}\\b(?!\\.? \\d\\d?\\b(?![:.]\\d| ?[ap]m|-\\d\\d? ?[ap:])))`;
const COMPACT_TIME_SOURCE = '\\b(?:[01]\\d|2[0-3])[0-5][05](?!\\d)';
const NUMBER_SOURCE = '\\d\\d?(?:st|nd|rd|th)?';

/** The first pattern that matches at a position gives the symbol. Symbol `w` is any text with no calendar meaning. */
const LEXEME_RULES = [
  ['w', '[$£€#] ?\\d[\\d,.]{0,9}|\\d[\\d,.]{0,9} ?[%€]|(?:https?:|www\\.)\\S+|[1-9][05]p\\b(?<!10p)'],
  ['N', '\\d{4}[-/]\\d\\d?[-/]\\d\\d?(?!\\d)|\\d\\d?(?:\\.\\d\\d?\\.|-\\d\\d?-)(?:20)?\\d\\d\\b(?![:.]\\d| ?[ap]m)'],
  ['S', '20\\d\\d ?[-/] ?(?:20)?[2-9]\\d\\b(?![:./]\\d| (?:de )?' + MONTH_SOURCE + '\\b)'],
  [
    'w',
    '\\(?\\d{3}\\)?[ .-]?\\d{3}[.-]\\d{4}|\\d{3}-\\d{4}|0\\d{3,4} \\d{3} ?\\d{3,4}|(?:open|available|access|support) 24/7',
  ],
  [
    'w',
    `(?:years?|yrs?|grades?|ages?|aged|stages?|levels?|rooms?|chapters?|pages?|sizes?) \\d\\d?(?:(?:[-/]| to | ?& ?| and )\\d\\d?){1,3}${NOT_DAY_OR_HOUR_SOURCE}`,
  ],
  ['w', `${joinTerms(NUMBERED_NOUNS)}\\.? ?\\d\\d?${NOT_DAY_OR_HOUR_SOURCE}(?!-\\d)`],
  [
    'w',
    `(?<!${MONTH_SOURCE}\\.? )(?:1/2|${NUMBER_SOURCE}(?:-${NUMBER_SOURCE})?)[ -]${joinTerms(UNIT_NOUNS)}\\b(?! \\d\\b)`,
  ],
  [
    'w',
    `(?:unit|flat|suite|shop|apt) \\d{1,3}/\\d+|\\d{1,4} ${MONTH_SOURCE} (?:avenue|ave|street|road|rd|lane|drive)\\b(?! \\d)`,
  ],
  ['w', '\\d\\d?/\\d\\d?(?= (?:[a-z]{3,20} ){1,2}(?:st|street|rd|road|ave|avenue|dr|pde)(?:,|$))'],
  ['w', `${joinTerms(SCRIPTURE_BOOKS)} \\d{1,3}:\\d\\d?(?:-\\d\\d?)?(?![\\d:-]| ?[ap]\\.?m)`],
  ['w', '(?:girls|boys|mixed|coed) [1-8]/[2-9]$'],
  [
    'w',
    '\\d/\\d (?:cups?|tsp|tbsp|inch|lb|oz|size|ft|feet|miles?|acres?|hours?|length)\\b(?! [a-z]*(?:final|match|game|round|v\\b))',
  ],
  [
    'T',
    `${COMPACT_TIME_SOURCE}(?= ?(?:-|to) ?${COMPACT_TIME_SOURCE})|(?<=${COMPACT_TIME_SOURCE} ?(?:-|to) ?)${COMPACT_TIME_SOURCE}(?: ?hrs)?`,
  ],
  ['T', '\\b0[6-9][0-5][05]\\b(?![ -]?\\d| ?h)'],
  ['N', '\\d\\d?/\\d\\d?(?:/(?:\\d{4}|\\d\\d))?(?![\\d/])'],
  ['T', `\\d\\d?(?:[:.h][0-5]\\d(?!\\d)${CLOCK_SUFFIX_SOURCE}?|(?:[0-5]\\d| [03]0)?${CLOCK_SUFFIX_SOURCE})`],
  ['T', '(?:noon|midday|mediodia|midnight(?! [a-z])|(?<=(?:-|to|till?|at) ?)midnight)\\b'],
  ['Y', `(?:19|20|'|(?<=\\d-${MONTH_SOURCE}-))\\d\\d\\b`],
  ['O', `(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd| ?th)(?:\\b|(?=${MONTH_SOURCE}\\b))`],
  ['D', `(?:3[01]|[12]\\d|0?[1-9])(?:\\b|(?=${MONTH_SOURCE}\\b))`],
  ['w', `${joinTerms(FEAST_DAYS)}(?! \\d\\w{0,3}\\b(?! ${MONTH_SOURCE}))`],
  ['w', 'may (?:be|not|have|also|attend|bring|wear|come)\\b'],
  ['W', `mar\\.?(?= \\d\\d? (?:de )?${MONTH_SOURCE}\\b(?! \\d\\d?\\b(?![:.])))`],
  ['M', `${MONTH_SOURCE}(?![a-z'])\\.?`],
  ['W', `${WEEKDAY_SOURCE}(?![a-z'])\\.?(?: (?:morning|afternoon|evening|night)(?=,))?`],
  ['-', "(?<! )-|-(?! )|(?:to|until|'?till?|through|thru|al|hasta(?: las?)?)\\b"],
  ['~', '-|a(?= \\d)'],
  ['&', '[&+/]|(?:and|or|y)\\b'],
  ['f', '(?:of|the|del?|el)\\b'],
  ['@', '@|(?:at|from|between|a las?)\\b'],
  [',', ','],
  ['|', '[|:;().!?]'],
  ['w', "[a-z][a-z\\d']*|\\d+[a-z]*|\\S"],
];
const LEXEME_PATTERN = new RegExp(LEXEME_RULES.map(([, source]) => `(${source})`).join('|'), 'g');

function getValue(symbol, text) {
  if (symbol === 'Y' && text.length < 4) return 2000 + Number(text.slice(-2));
  if (symbol !== 'M' && symbol !== 'W') return Number.parseInt(text, 10);
  const [name] = text.match(/^[a-z]*/);
  return symbol === 'M' ? MONTH_INDEX_BY_NAME.get(name) + 1 : WEEKDAY_INDEX_BY_NAME.get(name);
}

/**
 * Returns the lexemes of text, and `symbols` with one character for each, over which the grammars are written:
 * W weekday, M month, D number up to 31, O ordinal, Y year, S school year, N numeric date, T time, `-` range connector,
 * `~` spaced dash, `&` list connector, f filler, `@` preposition of time, `,` comma, `|` punctuation and w other.
 */
export function scanLexemes(text) {
  const lexemes = [...foldText(text).matchAll(LEXEME_PATTERN)].map((match) => {
    const [symbol] = LEXEME_RULES[match.indexOf(match[0], 1) - 1];
    const endIndex = match.index + match[0].length;
    return { symbol, text: match[0], value: getValue(symbol, match[0]), startIndex: match.index, endIndex };
  });
  return { lexemes, symbols: lexemes.map(({ symbol }) => symbol).join('') };
}

/** Returns the text that a sticky pattern matches at index, or undefined. */
export function matchAt(pattern, symbols, index) {
  pattern.lastIndex = index;
  return pattern.exec(symbols)?.[0];
}
