import { MONTH_SOURCE, WEEKDAY_SOURCE } from './calendarNames.js';
import { repairText } from './repairText.js';
import { replaceNumberWords } from './replaceNumberWords.js';
import { compileTerms, countWords, foldText, isUpperCase, joinTerms, splitWords, startsInLowerCase } from './text.js';
import { SENTENCE_WORDS } from './vocabulary.js';

const DAY_SOURCE = '\\d\\d?(?:st|nd|rd|th)?';
const SENTENCE_WORD_PATTERN = compileTerms(SENTENCE_WORDS);
const OPEN_ENDING_PATTERN = new RegExp(
  ` ${joinTerms('a an and at be before by for from is of on our the through to until will & de del el la las y AND OF THE')}$`,
);
const WEEKDAY_LINE_PATTERN = new RegExp(`^${WEEKDAY_SOURCE}[.,]?$`);
const DAY_LINE_PATTERN = new RegExp(`^(?:${WEEKDAY_SOURCE}[.,]? )?${DAY_SOURCE}$`);
const MONTH_LINE_PATTERN = new RegExp(`^${MONTH_SOURCE}\\.?(?: \\d{4})?$`);
const DAY_ENDING_PATTERN = new RegExp(`\\b${WEEKDAY_SOURCE},? ${DAY_SOURCE}$`);
const MONTH_START_PATTERN = new RegExp(`^${MONTH_SOURCE}(?: \\d{4})?(?:, | at | from )`);
const HOUR_RANGE_LINE_PATTERN = /^(1[0-2]|[1-9]) ?(-|to|'?till?|until) ?(1[0-2]|[1-9])$/;
const DATE_SOURCE = `(?:${DAY_SOURCE} ${MONTH_SOURCE}\\b|${MONTH_SOURCE}\\.? \\d|\\d\\d?/\\d)`;
const DATE_PATTERN = new RegExp(`\\b${DATE_SOURCE}`);
const ROW_START_PATTERN = new RegExp(`^(?:${WEEKDAY_SOURCE}[.,]{0,2} )?${DATE_SOURCE}|^[a-z]{2,12}:`);
const DATE_FRAGMENT_ENDING_PATTERN = new RegExp(`\\b(?:${WEEKDAY_SOURCE}|${MONTH_SOURCE}|${DAY_SOURCE}),?$`);
const OPEN_DATE_ENDING_PATTERN = new RegExp(
  ` ${joinTerms('and by from on through to until')} (?:${WEEKDAY_SOURCE},?(?: ${DAY_SOURCE}| ${MONTH_SOURCE})?|${MONTH_SOURCE})$`,
);
const ABBREVIATION_SOURCE = `${joinTerms('mr mrs ms dr st mt vs v no vol approx rd jr gr [a-z]')}|(?=\\w{3,5}\\.)${WEEKDAY_SOURCE}`;
const SENTENCE_BREAK_PATTERN = new RegExp(
  `(?:(?<=[.!?])(?<!\\b(?:${ABBREVIATION_SOURCE})\\.)|(?<=\\.m\\.))\\s(?=[a-z¡¿])`,
  'gi',
);

/** A capital within a sentence marks a name, so only the first word of each sentence is folded. */
export function hasSentenceWord(text) {
  const isShouted = isUpperCase(text) && countWords(text) > 8;
  return SENTENCE_WORD_PATTERN.test(isShouted ? foldText(text) : text.replace(/(^|[.!?] )[A-Z]|[à-ž]/g, foldText));
}

/** True if text reads as a sentence, and not as a name or a table row. */
export function isProse(text) {
  const words = splitWords(text);
  if (words.length < 4 || (words.filter(startsInLowerCase).length < 2 && !isUpperCase(text) && !/ is /.test(text)))
    return false;
  return hasSentenceWord(text) || (text.endsWith('.') && /[a-z] on [A-Z\d]/.test(text));
}

/** True for a dated line with no main verb and no full stop. Next to another, it is a row whatever words it uses. */
export function isListItem(text) {
  return DATE_PATTERN.test(foldText(text)) && !/\w{2}\.$|\b(is|are|will|was|were|has|have|[Pp]lease)\b/.test(text);
}

function normalizeCharacters(line) {
  const text = line
    .replace(/(?<=\d)\.?[ºª]/g, 'th')
    .normalize('NFKC')
    .replace(/\b(\d\d?) ?([|•·/]) ?(\d\d?) ?\2 ?(20\d\d)\b/g, '$1/$3/$4')
    .replace(/[‐-―−]|--/g, (dash) => (dash === '—' ? ' - ' : '-'))
    .replace(/[‘’`´]/g, "'")
    .replace(/["“”\u200b-\u200f\ufeff]|\ufe0f/g, '')
    .replace(/[•·●▪■◆★☆*~»►→]|\p{Extended_Pictographic}|[._]{3,}/gu, '\t')
    .trim()
    .replace(/^[->+]\s+/, '');
  const hasNarrowColumns = text.split(/\S {2}\S/).length > 2 && /\S \S/.test(text);
  return text.replace(/\s+/g, (gap) => (gap.includes('\t') || gap.length > (hasNarrowColumns ? 1 : 2) ? '\t' : ' '));
}

/** Repeats the month that a numeric range prints once, as in `3/19-21` and `19-21/3`. */
function expandNumericRanges(text) {
  return text
    .replace(
      /(?<![\d/])(\d\d?\/)(\d\d?)(-| ?& ?)(\d\d?)(?![\w/]|[:.-]\d| ?[ap]\.?m\b)/gi,
      (match, month, first, connector, last) =>
        Number(last) > Number(first) ? month + first + connector + month + last : match,
    )
    .replace(/(?<![\d/:.-])(\d\d?)(-| ?& ?)(\d\d?)(\/(?:1[0-2]|0?\d))\b/g, (match, first, connector, last, month) =>
      Number(last) > Math.max(first, 12) ? first + month + connector + last + month : match,
    );
}

function normalizeText(text) {
  return expandNumericRanges(replaceNumberWords(repairText(normalizeCharacters(text))));
}

function continuesSentence(previousText, text, isInSentence) {
  if (/[.!?:]$/.test(previousText) && !/\b[ap]\.m\.$/.test(previousText)) return false;
  if (OPEN_ENDING_PATTERN.test(previousText)) return !/what'?s on$/i.test(previousText);
  if (!isInSentence)
    return (
      startsInLowerCase(text) &&
      isProse(`${previousText} ${text}`) &&
      countWords(previousText) > 3 &&
      !/^dear\b/i.test(previousText)
    );
  const foldedPreviousText = foldText(previousText);
  if (OPEN_DATE_ENDING_PATTERN.test(foldedPreviousText)) return true;
  if (ROW_START_PATTERN.test(foldText(text))) {
    return !DATE_PATTERN.test(foldedPreviousText) && DATE_FRAGMENT_ENDING_PATTERN.test(foldedPreviousText);
  }
  return startsInLowerCase(text) || (countWords(previousText) >= 6 && /\.( |$)/.test(text));
}

function continuesDate(previousText, text, isDayAboveMonth) {
  if (/(\d|[ap]m) ?(-|to|until)$/.test(previousText) || /^(-|to|until|till) ?\d/.test(text)) return /\d/.test(text);
  if (DAY_ENDING_PATTERN.test(previousText) && MONTH_START_PATTERN.test(text)) return true;
  if (HOUR_RANGE_LINE_PATTERN.test(text)) return DATE_PATTERN.test(previousText);
  if (WEEKDAY_LINE_PATTERN.test(previousText)) return DAY_LINE_PATTERN.test(text);
  return isDayAboveMonth && DAY_LINE_PATTERN.test(previousText) && MONTH_LINE_PATTERN.test(text);
}

function joinWrappedLines(lines) {
  const foldedTexts = lines.map(({ text }) => foldText(text));
  const firstMonthIndex = foldedTexts.findIndex((text) => MONTH_LINE_PATTERN.test(text));
  const isDayAboveMonth = DAY_LINE_PATTERN.test(foldedTexts[firstMonthIndex - 1] ?? '');
  const joinedLines = [];
  let isInSentence = false;
  lines.forEach((line, index) => {
    const isContinuation =
      index > 0 &&
      (continuesDate(foldedTexts[index - 1], foldedTexts[index], isDayAboveMonth) ||
        continuesSentence(lines[index - 1].text, line.text, isInSentence));
    if (isContinuation) joinedLines.at(-1).text += ` ${line.text}`;
    else joinedLines.push({ ...line });
    isInSentence = (isContinuation && isInSentence) || isProse(line.text);
  });
  return joinedLines;
}

function splitSentences(line) {
  if (!isProse(line.text)) return [line];
  return line.text
    .replace(SENTENCE_BREAK_PATTERN, (gap, index) => (startsInLowerCase(line.text[index + 1]) ? gap : '\n'))
    .split('\n')
    .map((text) => ({ ...line, text }));
}

/**
 * Turns recognizer entries (lines on iOS, blocks on Android) into `{ text, blockIndex }`, one for each row or sentence.
 * A blank line within an entry starts a new block.
 */
export function normalizeLines(entries) {
  const lines = entries
    .flatMap((entry) => entry.replace(/\r\n?|[\u2028\u2029]/g, '\n').split(/\n[ \t]*\n/))
    .flatMap((block, blockIndex) => block.split('\n').map((text) => ({ text: normalizeText(text), blockIndex })))
    .filter(({ text }) => text);
  return joinWrappedLines(lines).flatMap(splitSentences);
}
