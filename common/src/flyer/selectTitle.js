import { countWords, isUpperCase, startsInLowerCase } from './text.js';

const MAXIMUM_STACKED_WORD_COUNT = 5;
const LETTERHEAD_LINE_COUNT = 6;
const ANNOUNCEMENT_PATTERN =
  /\b(presents?|production of|invited to|invites you to|join us for|presenta)( an?| the| our)?\W{0,3}$/;

/** Returns the phrase of a line that best names an event. An earlier phrase wins over a slightly better later one. */
export function selectPhrase({ phrases }) {
  const candidates = phrases.filter(({ score }) => score > 0);
  const getRank = (phrase, index) => phrase.score - Math.min(index, 2) * (phrase.isInSentence ? 0.2 : 2.3);
  return findBest(candidates, getRank);
}

export function isContentPhrase({ kind }) {
  return kind !== 'label' && kind !== 'counter';
}

export function hasText({ phrases }) {
  return phrases.some(isContentPhrase);
}

export function findBest(candidates, getRank) {
  let best = { rank: -Infinity };
  candidates.forEach((candidate, index) => {
    const rank = getRank(candidate, index);
    if (rank > best.rank) best = { candidate, rank };
  });
  return best.candidate;
}

function isNameOnly(line) {
  return (
    line?.phrases.length === 1 &&
    line.phrases[0].kind === 'name' &&
    !line.isSentence &&
    line.spans.length + line.timeTokens.length === 0
  );
}

/** Large poster type wraps after a word or two, so short neighbors in the same case belong to one title. */
export function joinStackedTitle(lines, titleLine) {
  let title = selectPhrase(titleLine).text;
  if (!isNameOnly(titleLine)) return title;
  const canJoin = (line) =>
    isNameOnly(line) &&
    isUpperCase(line.text) === isUpperCase(titleLine.text) &&
    countWords(line.text) <= 2 &&
    countWords(titleLine.text) <= 2 &&
    countWords(`${title} ${line.text}`) <= MAXIMUM_STACKED_WORD_COUNT;
  for (let index = titleLine.index - 1; canJoin(lines[index]); index -= 1) {
    title = `${lines[index].text} ${title}`;
  }
  for (let index = titleLine.index + 1; isUpperCase(title) && canJoin(lines[index]); index += 1) {
    title = `${title} ${lines[index].phrases[0].text}`;
  }
  return title;
}

/** A letter prints its subject just below the salutation, or between its date and the salutation. */
function isSubjectLine(lines, line) {
  const [previousLine, nextLine] = [lines[line.index - 1], lines[line.index + 1]];
  const isSalutation = (neighbor) => neighbor?.foldedText.startsWith('dear ');
  return (
    !line.isSentence &&
    !/[.!]$/.test(line.text) &&
    (isSalutation(previousLine) || (previousLine?.dateToken && isSalutation(nextLine)))
  );
}

function isLetterhead(lines, line) {
  const followingLines = lines.slice(1, LETTERHEAD_LINE_COUNT + 1);
  return (
    line.index === 0 && followingLines.some(({ foldedText }, index) => index > 0 && foldedText.startsWith('dear '))
  );
}

function rankTitleLine(lines, line, dateLine) {
  const phrase = selectPhrase(line);
  if (!phrase) return -Infinity;
  const isDateLine = line === dateLine;
  const adjustments = [
    [isDateLine, 1],
    [line.index > dateLine.index, -1.25],
    [line.index > dateLine.index && / [a-z]{4}/.test(line.text), -1],
    [!isDateLine && line.timeTokens.length > 0, -2],
    [!isDateLine && !line.isSentence && line.phrases.length > 2, -1.5],
    [!line.isSentence && /, .*(,|&|\band\b)/.test(phrase.text), -1.5],
    [isUpperCase(phrase.text) && phrase.kind === 'name', 1],
    [!phrase.isInSentence && / [a-z]{4}/.test(phrase.text), -0.75],
    [!phrase.isInSentence && / [a-z]{4}/.test(phrase.text) && countWords(line.text) > 5 && !isDateLine, -1.25],
    [dateLine.isSentence && isNameOnly(line) && lines[line.index + 1]?.isSentence, 0.75],
    [!line.isSentence && /^An? [a-z]/.test(line.text), -1.5],
    [line.index === 0 && phrase.score < 2, -0.2],
    [isLetterhead(lines, line), -2],
    [dateLine.isSentence && isSubjectLine(lines, line), 2],
    [phrase.isInSentence && !isDateLine && startsInLowerCase(phrase.text), -1],
    [phrase.isInSentence && isDateLine && startsInLowerCase(phrase.text) && isNameOnly(lines[line.index - 1]), -1.25],
    [/[!?.]$/.test(line.text) && !isDateLine, -0.5],
    [ANNOUNCEMENT_PATTERN.test(lines[line.index - 1]?.foldedText.slice(-40) ?? ''), 2],
    [/^(proudly )?presents?\b/.test(lines[line.index + 1]?.foldedText ?? ''), -3],
  ];
  const distancePenalty = Math.abs(line.index - dateLine.index) * (dateLine.isSentence ? 0.15 : 0);
  const rank = phrase.score - distancePenalty - (dateLine.isSentence ? 0 : line.index * 0.05);
  return adjustments.reduce((sum, [applies, amount]) => sum + (applies ? amount : 0), rank);
}

/** Returns the line among candidateLines that best names the event of dateLine, where no table layout decides it. */
export function selectTitleLine(lines, candidateLines, dateLine) {
  return findBest(candidateLines, (line) => rankTitleLine(lines, line, dateLine));
}
