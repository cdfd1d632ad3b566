import { extractPhrases } from './extractPhrases.js';
import { isListItem, isProse } from './normalizeLines.js';
import { readDateTokens } from './readDateTokens.js';
import { readTimeTokens } from './readTimeTokens.js';
import { scanLexemes } from './scanLexemes.js';
import { foldText, isUpperCase } from './text.js';

const CLAUSE_SEPARATORS = [/[;(]|[.!] /g, /,? (?:and|but|with|followed by|then|y) /g, /[|\t]| \/ /g, /, /g];
const TIMED_RANGE_GAP_PATTERN = /^([,@]?T,?[-~]|-)(T[,w]?)?$/;
const OPPONENT_PATTERN = /(^|\s)(vs?\.?|versus|opponents?|fixtures|varsity|home games|\((home|away)\))(\s|$)/i;

/** Joins `Friday 5 June 5pm to Sunday 7 June 2pm` into one range. */
function mergeTimedRanges(dateTokens, symbols) {
  const tokens = [];
  for (const token of dateTokens) {
    const previousToken = tokens.at(-1);
    const isRangeEnd =
      previousToken?.parts?.length === 1 &&
      TIMED_RANGE_GAP_PATTERN.test(symbols.slice(previousToken.nextIndex, token.firstIndex));
    if (isRangeEnd) previousToken.parts.push({ ...token.parts[0], isRangeEnd: true });
    tokens.push(isRangeEnd ? { ...token, parts: undefined } : token);
  }
  return tokens;
}

/** Returns the index in text at which the clause of tokens.at(-1) starts. tokens[0] is the previous date. */
function findClauseStart(text, tokens, isDateFirst) {
  const gapStartIndex = tokens[0].endIndex;
  if (isDateFirst && !/\b(by|on|date|due|rsvp):? $/i.test(text.slice(gapStartIndex, tokens.at(-1).startIndex))) {
    return tokens.at(-1).startIndex;
  }
  const gap = text.slice(gapStartIndex, tokens.at(-1).startIndex);
  const isTimeOfNextDate = tokens.length > 2 && text.slice(tokens.at(-2).endIndex, tokens.at(-1).startIndex) === ' on ';
  const timesEndIndex = tokens.at(isTimeOfNextDate ? -3 : -2).endIndex;
  for (const separator of CLAUSE_SEPARATORS) {
    const match = [...gap.matchAll(separator)].find(({ index }) => gapStartIndex + index >= timesEndIndex - 1);
    if (match) return Math.max(gapStartIndex + match.index, timesEndIndex);
  }
  return timesEndIndex;
}

/** Splits a line with several dates into clauses with one date token each. */
function splitClauses(text, tokens, isSentence) {
  const isDateFirst = !isSentence && tokens[0]?.parts && tokens[0].startIndex === 0;
  const clauses = [{ startIndex: 0, tokens: [] }];
  let previousDateIndex = -1;
  tokens.forEach((token, index) => {
    if (token.parts && previousDateIndex >= 0) {
      const startIndex = findClauseStart(text, tokens.slice(previousDateIndex, index + 1), isDateFirst);
      const clause = Object.assign(clauses.at(-1), { endIndex: startIndex });
      clauses.push({ startIndex, tokens: clause.tokens.at(-1).startIndex >= startIndex ? [clause.tokens.pop()] : [] });
    }
    if (token.parts) previousDateIndex = index;
    clauses.at(-1).tokens.push(token);
  });
  return clauses;
}

/** Reads what a line with no date says about the dates below it. */
function readHeading({ lexemes, symbols }) {
  const findValue = (symbol) => lexemes[symbols.indexOf(symbol)]?.value;
  return {
    month: findValue('M'),
    year: /^(of|since|est)$/.test(lexemes[symbols.indexOf('Y') - 1]?.text) ? undefined : findValue('Y'),
    schoolYear: findValue('S'),
    weekdayIndex: /^W(?![-~&,]W)./.test(symbols) ? findValue('W') : undefined,
    isCalendarOnly: /^[MWYS|,&f~-]+$/.test(symbols),
  };
}

function tokenizeLine({ text, blockIndex }, { isMonthFirst, hasOpponents, isInList }) {
  const scan = scanLexemes(text);
  const dateTokens = mergeTimedRanges(readDateTokens(scan, isMonthFirst), scan.symbols);
  const tokens = [...dateTokens, ...readTimeTokens(scan, dateTokens)]
    .sort((first, second) => first.firstIndex - second.firstIndex)
    .map(({ firstIndex, nextIndex, ...token }) => ({
      ...token,
      startIndex: scan.lexemes[firstIndex].startIndex,
      endIndex: scan.lexemes[nextIndex - 1].endIndex,
    }));
  const isSentence = !isInList && isProse(text);
  const heading = dateTokens.length === 0 ? readHeading(scan) : {};

  return splitClauses(text, tokens, isSentence).map((clause) => {
    const gaps = [...clause.tokens, { startIndex: clause.endIndex }].map((token, index) =>
      text.slice(clause.tokens[index - 1]?.endIndex ?? clause.startIndex, token.startIndex),
    );
    const labeledTokens = clause.tokens.map((token, index) => ({
      ...token,
      textBefore: foldText(gaps[index]),
      textAfter: foldText(gaps[index + 1]),
    }));
    const clauseText = text.slice(clause.startIndex, clause.endIndex);
    return {
      text: clauseText,
      foldedText: foldText(clauseText),
      blockIndex,
      isSentence,
      heading,
      dateToken: labeledTokens.find(({ parts }) => parts),
      timeTokens: labeledTokens.filter(({ startClock }) => startClock),
      phrases: heading.isCalendarOnly ? [] : extractPhrases(gaps, { isSentence, hasOpponents }),
    };
  });
}

/** A line in capitals above a paragraph is its headline, even if it ends like the name of a place. */
function promoteHeadline({ text, phrases }, nextLine) {
  const isHeadline =
    isUpperCase(text) && !/\d/.test(text) && / [a-z]+ [a-z]+.*\.$/.test(nextLine?.text.slice(-200) ?? '');
  return isHeadline && ['location', 'organizer'].includes(phrases[0]?.kind)
    ? [{ text, kind: 'name', score: 1.5 }]
    : phrases;
}

/** Gives each line its `index`, at most one `dateToken`, its `timeTokens` and the `phrases` of the remaining text. */
export function tokenizeLines(lines, { isMonthFirst }) {
  const hasOpponents = lines.some(({ text }) => OPPONENT_PATTERN.test(text));
  const itemFlags = lines.map(({ text }) => isListItem(text));
  const isInList = (index) => itemFlags[index] && (itemFlags[index - 1] || itemFlags[index + 1]);
  return lines
    .flatMap((line, index) => tokenizeLine(line, { isMonthFirst, hasOpponents, isInList: isInList(index) }))
    .map((line, index, allLines) => ({ ...line, index, phrases: promoteHeadline(line, allLines[index + 1]) }));
}
