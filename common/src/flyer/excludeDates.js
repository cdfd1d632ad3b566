import { compileTerms } from './text.js';
import {
  DEADLINE_TERMS,
  PREREQUISITE_NOUNS,
  OPENING_HOURS_TERMS,
  PAST_TERMS,
  PUBLICATION_TERMS,
} from './vocabulary.js';

const MASTHEAD_LINE_COUNT = 6;
const DEADLINE_PATTERN = compileTerms(DEADLINE_TERMS);
const DEADLINE_PREPOSITION_PATTERN =
  /\b(by|before|since|dated|(?<!postponed )(through|thru|until)|except|excluding|not on|last|(moved|postponed|rescheduled) from):? (the |our )?$/;
const PREREQUISITE_PATTERN = compileTerms(PREREQUISITE_NOUNS);
const MOVE_PATTERN = /\b(moved|postponed|rescheduled|changed) from $/;
const PAST_PATTERN = compileTerms(PAST_TERMS);
const FUTURE_PATTERN = compileTerms('will next is are join now');
const PUBLICATION_PATTERN = compileTerms(PUBLICATION_TERMS);
const MASTHEAD_PATTERN = compileTerms(`${PUBLICATION_TERMS} news sheet weekly sunday_(?:after|in|of) \\d,?_week`);
const OPENING_HOURS_PATTERN = compileTerms(OPENING_HOURS_TERMS);
const SALUTATION_PATTERN = /^(dear|hi|hello|to all|estimad[oa]s?|querid[oa]s?)\b|^(re|subject):/;
const NO_FIXTURE_PATTERN = compileTerms(`
  (?<!good.)bye no_(?:games?|match|matches|fixtures?|play|sessions?|training|practice|lessons?|club|meeting|class)
  free_week rest_week cancell?ed descansa`);

/** True if a row or cell stands for a deadline or for a date on which nothing takes place. */
export function isNonEventText(foldedText) {
  return DEADLINE_PATTERN.test(foldedText) || NO_FIXTURE_PATTERN.test(foldedText);
}

/** A cue counts in the text that introduces the date, or else in the first phrase after it. */
function isNonEventLine({ dateToken, timeTokens, foldedText, isSentence, phrases }) {
  const { textBefore = '', textAfter = '' } = dateToken ?? {};
  const precedingTimes = timeTokens.filter(({ startIndex }) => startIndex < dateToken?.startIndex);
  const introduction = precedingTimes.map((time) => time.textBefore).join('') + textBefore;
  if (DEADLINE_PREPOSITION_PATTERN.test(introduction.slice(-40).replace(/ +(on )?$/, ' '))) return true;
  if (isSentence && /\b(return|pay|order|register|book|sign up)\b.{0,80}\b(by|before)\b/.test(introduction))
    return true;
  if (isSentence && PREREQUISITE_PATTERN.test(introduction) && phrases.every(({ score }) => score < 2)) return true;
  if (PAST_PATTERN.test(foldedText) && !FUTURE_PATTERN.test(foldedText)) return true;
  const isWeekRow = /^(w\/c|week)\b/.test(introduction) && /[a-z]{3}/.test(textAfter);
  if (!isSentence && !isWeekRow && PUBLICATION_PATTERN.test(introduction)) return true;
  const followingText = /[a-z]{3}/.test(textAfter) ? textAfter : (timeTokens.at(-1)?.textAfter ?? '');
  const label = /[a-z]{3}/.test(introduction) ? introduction : followingText.split(/(?<=[a-z] ?)[(,.;]/)[0];
  return isNonEventText(label) || /\bbye\b|^\W*(open|off)$/.test(textAfter) || OPENING_HOURS_PATTERN.test(label);
}

/** Finds the date of a letter or newsletter: the first date, with no time, above the salutation or in the masthead. */
function findIssueDateLine(lines, referenceDate) {
  const datedLines = lines.filter(({ spans }) => spans.length > 0);
  const [line] = datedLines;
  if (!line || line.isSentence || line.spans[0].endDate) return undefined;
  if (line.phrases.some(({ score }) => score > 2)) return undefined;
  const salutationIndex = lines.findIndex(({ foldedText }) => SALUTATION_PATTERN.test(foldedText));
  const isUpcoming = line.spans[0].startDate > referenceDate;
  if (line.index < salutationIndex) return datedLines.length > 1 || !isUpcoming ? line : undefined;
  if (line.index >= MASTHEAD_LINE_COUNT || line.timeTokens.length > 0) return undefined;
  if (!isUpcoming && line.phrases.some(({ kind }) => kind === 'heading')) return line;
  const hasYear = /\d{4}/.test(line.text);
  const hasMasthead = lines.slice(Math.max(0, line.index - 1), line.index + 2).some(isMastheadLine);
  const isOnlyYear = hasYear && datedLines.length > 1 && !/\d{4}/.test(datedLines[1].text);
  return (hasMasthead && (hasYear || !isUpcoming)) || (isOnlyYear && !isUpcoming) ? line : undefined;
}

/** True for a name that contains a date, such as `4th of July Parade`, above a line that prints only that date. */
function isDatedName(line, nextLine) {
  const isRepeated = line.spans.length === 1 && line.spans[0].startDate === nextLine?.spans[0]?.startDate;
  return isRepeated && line.phrases.length === 1 && line.timeTokens.length + nextLine.phrases.length === 0;
}

function isMastheadLine({ foldedText }) {
  return MASTHEAD_PATTERN.test(foldedText);
}

/** Empties the lines that hold a deadline, an issue date, a past event, a bye or opening hours. */
export function excludeDates(lines, { referenceDate }) {
  const issueDateLine = findIssueDateLine(lines, referenceDate);
  return lines.map((line) => {
    const newDate = MOVE_PATTERN.test(line.dateToken?.textBefore.slice(-30) ?? '') && line.spans[0]?.endDate;
    if (newDate) return { ...line, spans: [{ startDate: newDate, endDate: null, doubts: [] }] };
    if (line !== issueDateLine && isDatedName(line, lines[line.index + 1])) {
      return { ...line, spans: [], phrases: [{ ...line.phrases[0], text: line.text }] };
    }
    const isExcluded =
      line.spans.length > 0
        ? line === issueDateLine || isNonEventLine(line)
        : OPENING_HOURS_PATTERN.test(line.foldedText);
    return isExcluded ? { ...line, spans: [], timeTokens: [], phrases: [] } : line;
  });
}
